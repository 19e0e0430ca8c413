import type { HourlyWeather } from '@rowrose/agronomy';
import type { Coordinates } from '@rowrose/contract';

export type WeatherSeriesName = Exclude<keyof HourlyWeather, 'startMs'>;

/** Physically plausible limits. A value outside them is stored as unknown. */
export const WEATHER_RANGES: Record<WeatherSeriesName, [min: number, max: number]> = {
  tempC: [-90, 60],
  rhPct: [0, 105],
  rainMm: [0, 320],
  leafWetMin: [0, 60],
  windMs: [0, 120],
};

export const WEATHER_SERIES_NAMES = Object.keys(WEATHER_RANGES) as WeatherSeriesName[];

/** Whole UTC days: `startMs` and the exclusive `endMs` are both midnights. */
export interface WeatherRequest extends Coordinates {
  startMs: number;
  endMs: number;
}

export interface WeatherProvider {
  /** Stored as the `source` of each hour. */
  name: string;
  /** Returns every hour of `request`, with NaN for unknown values. Rejects if the pull fails. */
  fetchHours: (request: WeatherRequest) => Promise<HourlyWeather>;
}
