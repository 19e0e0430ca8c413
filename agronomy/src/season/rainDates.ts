import { findMaximum } from '../numeric.ts';
import { WETTING_RAIN_MM } from './leafWetness.ts';
import type { Season } from './season.ts';

/** The season's dates on which wetting rain has fallen, up to the current hour. */
export function listRainDates({ grid, hours, today, currentHour }: Season): string[] {
  return grid.dates.slice(0, today + 1).filter((_, day) => {
    const endHour = Math.min(grid.firstHourOfDay[day + 1], currentHour + 1);
    return findMaximum(hours.rainMm, grid.firstHourOfDay[day], endHour) >= WETTING_RAIN_MM;
  });
}
