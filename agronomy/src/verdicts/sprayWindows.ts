import type { SprayWindow } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import type { IndexRange, Season } from '../season/season.ts';
import { getHourTimestamp } from '../season/seasonGrid.ts';
import { isDaylightHour } from '../season/solar.ts';

// Estimates of good spraying practice.
export const DRYING_HOURS = 2;
const MIN_WINDOW_HOURS = 2;
const MAX_WIND_MS = 5;
const MIN_TEMP_C = 8;
const MAX_TEMP_C = 30;

/** Unknown rain or temperature rules an hour out. Unknown wind does not, and is reported. */
function isSprayableHour({ season, input }: ModelContext, hour: number): boolean {
  const { tempC, rainMm, windMs } = season.hours;
  for (let offset = 0; offset <= DRYING_HOURS; offset++) {
    if (rainMm[hour + offset] !== 0) return false;
  }
  if (windMs[hour] >= MAX_WIND_MS) return false;
  return (
    tempC[hour] >= MIN_TEMP_C &&
    tempC[hour] <= MAX_TEMP_C &&
    isDaylightHour(season.grid, input.vineyard, hour)
  );
}

function describeWindow({ grid, hours }: Season, { start, end }: IndexRange): SprayWindow {
  return {
    start: getHourTimestamp(grid, start),
    end: getHourTimestamp(grid, end),
    wind_known: !hours.windMs.subarray(start, end).some(Number.isNaN),
  };
}

/** The spray windows that are open now or later, cut off at `endHour`; earliest first. */
export function listSprayWindows(context: ModelContext, endHour: number): SprayWindow[] {
  const { season } = context;
  const runs: IndexRange[] = [];
  // Starting before the current hour keeps an open window valid during its last hour.
  for (let hour = Math.max(0, season.currentHour - MIN_WINDOW_HOURS + 1); hour < endHour; hour++) {
    if (!isSprayableHour(context, hour)) continue;
    const run = runs.at(-1);
    if (run?.end === hour) run.end++;
    else runs.push({ start: hour, end: hour + 1 });
  }
  return runs
    .filter(({ start, end }) => end - start >= MIN_WINDOW_HOURS)
    .map((run) => describeWindow(season, run));
}
