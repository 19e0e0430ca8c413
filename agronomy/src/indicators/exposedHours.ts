import type { ModelContext } from '../modelContext.ts';
import { isGrowingDay } from '../phenology/cropCalendar.ts';

/** The hours in `[start, end)` that have a temperature and lie between budburst and harvest. */
export function listExposedHours(
  { season, calendar }: ModelContext,
  start: number,
  end: number,
): number[] {
  const hours: number[] = [];
  for (let hour = start; hour < end; hour++) {
    if (
      !Number.isNaN(season.hours.tempC[hour]) &&
      isGrowingDay(calendar, season.grid.dayOfHour[hour])
    )
      hours.push(hour);
  }
  return hours;
}
