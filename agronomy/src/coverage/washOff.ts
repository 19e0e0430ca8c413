import { SUM_TOLERANCE } from '../numeric.ts';
import type { IndexRange } from '../season/season.ts';

const RAIN_ENDING_DRY_HOUR_COUNT = 12;

/** The hours of `range` in which a rain's total since `range.start` passes `rainfastnessMm`, once per rain. */
export function findWashOffHours(
  rainMm: Float64Array,
  range: IndexRange,
  rainfastnessMm: number,
): number[] {
  const thresholdMm = rainfastnessMm + SUM_TOLERANCE;
  const end = Math.min(range.end, rainMm.length);
  const washOffHours: number[] = [];
  let totalMm = 0;
  let dryHourCount = 0;
  for (let hour = range.start; hour < end; hour++) {
    if (rainMm[hour] > 0) {
      if (totalMm <= thresholdMm && totalMm + rainMm[hour] > thresholdMm) washOffHours.push(hour);
      totalMm += rainMm[hour];
      dryHourCount = 0;
    } else if (rainMm[hour] === 0) {
      dryHourCount++;
      if (dryHourCount >= RAIN_ENDING_DRY_HOUR_COUNT) totalMm = 0;
    }
  }
  return washOffHours;
}
