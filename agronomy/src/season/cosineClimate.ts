import { interpolateGaps } from '../numeric.ts';
import type { SeasonGrid } from './seasonGrid.ts';

// Estimates of a typical year from latitude alone.
const REFERENCE_LATITUDE = 20;
const REFERENCE_MEAN_C = 25;
const MEAN_DECREASE_C_PER_DEGREE = 0.48;
const AMPLITUDE_C_PER_DEGREE = 0.2;
const NORTHERN_PEAK_DAY_OF_YEAR = 201;
const SOUTHERN_PEAK_DAY_OF_YEAR = 20;

const MAX_INTERPOLATED_DAY_COUNT = 3;

export function estimateMeanTempC(lat: number, dayOfYear: number): number {
  const meanC =
    REFERENCE_MEAN_C - MEAN_DECREASE_C_PER_DEGREE * (Math.abs(lat) - REFERENCE_LATITUDE);
  const peakDayOfYear = lat < 0 ? SOUTHERN_PEAK_DAY_OF_YEAR : NORTHERN_PEAK_DAY_OF_YEAR;
  const phase = (2 * Math.PI * (dayOfYear - peakDayOfYear)) / 365;
  return meanC + AMPLITUDE_C_PER_DEGREE * Math.abs(lat) * Math.cos(phase);
}

/**
 * Returns a temperature for every day of `grid`. Short gaps in `dailyTempC` are interpolated.
 * Longer gaps and the days after its end come from the cosine climate.
 */
export function projectDailyTemperatures(
  dailyTempC: ArrayLike<number>,
  grid: SeasonGrid,
  lat: number,
): Float64Array {
  const projected = new Float64Array(grid.dates.length).fill(NaN);
  projected.set(dailyTempC);
  interpolateGaps(projected, MAX_INTERPOLATED_DAY_COUNT);
  for (let day = 0; day < projected.length; day++) {
    if (Number.isNaN(projected[day])) projected[day] = estimateMeanTempC(lat, grid.dayOfYear[day]);
  }
  return projected;
}
