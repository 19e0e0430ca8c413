import { SUM_TOLERANCE } from '../numeric.ts';
import { WETTING_RAIN_MM } from '../season/leafWetness.ts';
import type { SeasonHours } from '../season/season.ts';

// The 3-10 rule of Baldacci 1947, over a rolling window. The caller applies the shoot length.
const WINDOW_HOURS = 24;
const MIN_RAIN_MM = 10;
const MIN_MEAN_TEMP_C = 10;

/** Returns 1 for each hour whose trailing 24 h meet the rain and temperature thresholds. */
export function flagPrimaryWeather({ count, rainMm, tempC }: SeasonHours): Uint8Array {
  const flags = new Uint8Array(count);
  let windowRainMm = 0;
  // The sum of (T - threshold) over the known hours is non-negative if their mean reaches it.
  let windowExcessC = 0;
  for (let hour = 0; hour < count; hour++) {
    windowRainMm += rainMm[hour] || 0;
    windowExcessC += tempC[hour] - MIN_MEAN_TEMP_C || 0;
    if (hour >= WINDOW_HOURS) {
      windowRainMm -= rainMm[hour - WINDOW_HOURS] || 0;
      windowExcessC -= tempC[hour - WINDOW_HOURS] - MIN_MEAN_TEMP_C || 0;
    }
    if (windowRainMm >= MIN_RAIN_MM - SUM_TOLERANCE && windowExcessC >= -SUM_TOLERANCE)
      flags[hour] = 1;
  }
  return flags;
}

/** The first hour of wetting rain in the 24 h window that ends with `hour`. */
export function findPrimaryRainOnset({ rainMm }: SeasonHours, hour: number): number {
  for (let onset = Math.max(0, hour - WINDOW_HOURS + 1); onset < hour; onset++) {
    if (rainMm[onset] >= WETTING_RAIN_MM) return onset;
  }
  return hour;
}
