import { projectDailyTemperatures } from '../season/cosineClimate.ts';
import type { SeasonGrid } from '../season/seasonGrid.ts';
import type { PhenologyParams } from '../varieties/phenologyParams.ts';
import { alignThresholds, type ObservedStage } from './stageObservations.ts';
import { computeThermalTime, findThresholdDay, type ThermalTime } from './stageThresholds.ts';

interface StagePredictionInput {
  /** (Tmax + Tmin) / 2 per day index; NaN or absent where unknown. */
  midrangeTempC: ArrayLike<number>;
  grid: SeasonGrid;
  lat: number;
  params: PhenologyParams;
  observedStages?: ObservedStage[];
}

export interface StagePrediction extends ThermalTime {
  projectedTempC: Float64Array;
  /** The first day of each stage that is reached within the season. */
  stageDays: { bbch: number; day: number }[];
}

export function predictStages({
  midrangeTempC,
  grid,
  lat,
  params,
  observedStages = [],
}: StagePredictionInput): StagePrediction {
  const projectedTempC = projectDailyTemperatures(midrangeTempC, grid, lat);
  const thermalTime = computeThermalTime(projectedTempC, grid, params);
  const thresholds = alignThresholds(thermalTime, observedStages);
  const stageDays = thresholds
    .map(({ bbch, sum }) => ({ bbch, day: findThresholdDay(thermalTime.sums, sum) }))
    .filter(({ day }) => Number.isFinite(day));
  return { sums: thermalTime.sums, thresholds, projectedTempC, stageDays };
}
