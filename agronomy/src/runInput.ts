import type {
  Calibration,
  ObservationInput,
  OperationProduct,
  OperationType,
  Soil,
} from '@rowrose/contract';
import type { PhenologyParams } from './varieties/phenologyParams.ts';

/** Consecutive hours from `startMs`, each stamped with its start. NaN marks an unknown value. */
export interface HourlyWeather {
  startMs: number;
  tempC: Float64Array;
  rhPct: Float64Array;
  rainMm: Float64Array;
  leafWetMin: Float64Array;
  windMs: Float64Array;
}

/** Allocates `hourCount` hours with every value unknown. */
export function createHourlyWeather(startMs: number, hourCount: number): HourlyWeather {
  const createSeries = (): Float64Array => new Float64Array(hourCount).fill(NaN);
  return {
    startMs,
    tempC: createSeries(),
    rhPct: createSeries(),
    rainMm: createSeries(),
    leafWetMin: createSeries(),
    windMs: createSeries(),
  };
}

export interface RunVineyard {
  lat: number;
  lon: number;
  timeZone: string;
  areaHa: number;
  phenologyParams: PhenologyParams;
  calibration: Calibration;
  soil: Soil;
  irrigated: boolean;
  expectedYieldTHa: number | null;
  blackRotAdvice: boolean;
  greyMouldAdvice: boolean;
  createdAtMs: number;
}

export interface RunProduct extends Pick<
  OperationProduct,
  'name' | 'category' | 'protection' | 'n_pct' | 'p_pct' | 'k_pct'
> {
  /** The dose in kg or L per hectare; null for a dose per hL without a water volume. */
  amountPerHa: number | null;
}

export interface RunOperation {
  id: string;
  type: OperationType;
  /** Local date, `YYYY-MM-DD`. */
  date: string;
  /** The start time, else the first `updated_at` if that is on `date`, else local noon. */
  startedAtMs: number;
  areaHa: number;
  waterLHa: number | null;
  harvestBrix: number | null;
  products: RunProduct[];
}

export type RunObservation = ObservationInput & { createdAtMs: number };

export interface RunInput {
  nowMs: number;
  /** Time of the last successful weather pull. Later hours are forecast. */
  dataAsOfMs: number;
  isDataStale: boolean;
  vineyard: RunVineyard;
  weather: HourlyWeather;
  /** In ascending order of `startedAtMs`. */
  operations: RunOperation[];
  /** In ascending order of date, then of creation. */
  observations: RunObservation[];
}
