import type { DataGapReason, WeatherVariable } from '@rowrose/contract';
import { LEAF_UNKNOWN, LEAF_WET } from './leafWetness.ts';
import type { IndexRange, SeasonHours } from './season.ts';
import { getHourTimestamp, type SeasonGrid } from './seasonGrid.ts';

export const MAX_INTERPOLATED_HOUR_COUNT = 3;

function listMissingVariables(hours: SeasonHours, hour: number): WeatherVariable[] {
  const variables: WeatherVariable[] = [];
  if (Number.isNaN(hours.tempC[hour])) variables.push('temperature');
  if (Number.isNaN(hours.rhPct[hour]) && hours.leafState[hour] === LEAF_UNKNOWN)
    variables.push('humidity');
  if (Number.isNaN(hours.rainMm[hour])) variables.push('rain');
  return variables;
}

/** Reports missing hours that could hide an infection: more than 3, or any beside wet leaves. */
export function findMissingData(
  hours: SeasonHours,
  grid: SeasonGrid,
  range: IndexRange,
): DataGapReason | null {
  const missingHours: number[] = [];
  for (let hour = range.start; hour < range.end; hour++) {
    if (listMissingVariables(hours, hour).length > 0) missingHours.push(hour);
  }
  const isBesideWetLeaves = missingHours.some((hour) =>
    [hour - 1, hour, hour + 1].some((neighbour) => hours.leafState[neighbour] === LEAF_WET),
  );
  if (missingHours.length <= MAX_INTERPOLATED_HOUR_COUNT && !isBesideWetLeaves) return null;
  return {
    code: 'data_missing',
    since: getHourTimestamp(grid, missingHours[0]),
    variables: [...new Set(missingHours.flatMap((hour) => listMissingVariables(hours, hour)))],
  };
}
