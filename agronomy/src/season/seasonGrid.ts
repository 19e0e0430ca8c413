import { DateTime } from 'luxon';
import { MS_PER_DAY, MS_PER_HOUR } from '../numeric.ts';

/** The division of one season into local days and UTC hours. Shared between runs: do not mutate. */
export interface SeasonGrid {
  /** The harvest year. */
  year: number;
  /** Local midnight of the first day. */
  startMs: number;
  /** Local midnight after the last day. */
  endMs: number;
  /** Start of hour 0: `startMs` rounded up to a whole UTC hour. */
  firstHourMs: number;
  /** 365 or 366. The arrays extend `OVERRUN_DAY_COUNT` days further. */
  dayCount: number;
  /** `YYYY-MM-DD` per day index. */
  dates: readonly string[];
  /** Local midnight per day index. */
  dayStartMs: Float64Array;
  dayOfYear: Uint16Array;
  /** Day `d` spans the hours `[firstHourOfDay[d], firstHourOfDay[d + 1])`. */
  firstHourOfDay: Uint16Array;
  dayOfHour: Uint16Array;
}

// Covers the forecast that extends past the season's last day.
const OVERRUN_DAY_COUNT = 10;

// Time zone arithmetic costs more than all models together. Bounded by zones × seasons in use.
const gridCache = new Map<string, SeasonGrid>();

function buildGrid(year: number, timeZone: string, isSouthern: boolean): SeasonGrid {
  const start = DateTime.fromObject(isSouthern ? { year: year - 1, month: 7 } : { year }, {
    zone: timeZone,
  });
  const startMs = start.toMillis();
  const endMs = start.plus({ years: 1 }).toMillis();
  const firstHourMs = Math.ceil(startMs / MS_PER_HOUR) * MS_PER_HOUR;
  const dayCount = Math.round((endMs - startMs) / MS_PER_DAY);
  const midnights = Array.from({ length: dayCount + OVERRUN_DAY_COUNT }, (_, days) =>
    start.plus({ days }),
  );
  const firstHourOfDay = Uint16Array.from(midnights, (midnight) =>
    Math.ceil((midnight.toMillis() - firstHourMs) / MS_PER_HOUR),
  );
  const dayOfHour = new Uint16Array(firstHourOfDay[midnights.length - 1]);
  firstHourOfDay.forEach((firstHour, day) =>
    dayOfHour.fill(day, firstHour, firstHourOfDay[day + 1]),
  );
  return {
    year,
    startMs,
    endMs,
    firstHourMs,
    dayCount,
    dates: midnights.map((midnight) => midnight.toFormat('yyyy-MM-dd')),
    dayStartMs: Float64Array.from(midnights, (midnight) => midnight.toMillis()),
    dayOfYear: Uint16Array.from(midnights, (midnight) => midnight.ordinal),
    firstHourOfDay,
    dayOfHour,
  };
}

/** A season is the calendar year in the north, and 1 July to 30 June in the south. */
export function getSeasonGrid(year: number, timeZone: string, lat: number): SeasonGrid {
  const isSouthern = lat < 0;
  const cacheKey = `${year} ${timeZone} ${isSouthern}`;
  const grid = gridCache.get(cacheKey) ?? buildGrid(year, timeZone, isSouthern);
  gridCache.set(cacheKey, grid);
  return grid;
}

/** Returns the grid of the season that contains `epochMs`. */
export function findSeasonGrid(epochMs: number, timeZone: string, lat: number): SeasonGrid {
  const grid = getSeasonGrid(new Date(epochMs).getUTCFullYear(), timeZone, lat);
  if (epochMs < grid.startMs) return getSeasonGrid(grid.year - 1, timeZone, lat);
  if (epochMs >= grid.endMs) return getSeasonGrid(grid.year + 1, timeZone, lat);
  return grid;
}

/** Negative for a `date` before the season. */
export function getDayIndex(grid: SeasonGrid, date: string): number {
  return (Date.parse(date) - Date.parse(grid.dates[0])) / MS_PER_DAY;
}

/** The index of the local day that contains `epochMs`. */
export function findDayAt(grid: SeasonGrid, epochMs: number): number {
  return grid.dayStartMs.findLastIndex((dayStartMs) => dayStartMs <= epochMs);
}

/** The inverse of `getDayIndex`, valid beyond the grid too. */
export function getDate(grid: SeasonGrid, day: number): string {
  return (
    grid.dates[day] ??
    new Date(Date.parse(grid.dates[0]) + day * MS_PER_DAY).toISOString().slice(0, 10)
  );
}

/** The day index of the first day of `seasonMonth`, where 1 is January (north) or July (south). */
export function getMonthStartDay(grid: SeasonGrid, seasonMonth: number): number {
  const seasonStart = new Date(grid.dates[0]);
  const monthStartMs = Date.UTC(
    seasonStart.getUTCFullYear(),
    seasonStart.getUTCMonth() + seasonMonth - 1,
  );
  return (monthStartMs - seasonStart.getTime()) / MS_PER_DAY;
}

/** The index of the hour that contains `epochMs`. */
export function getHourIndex(grid: SeasonGrid, epochMs: number): number {
  return Math.max(0, Math.floor((epochMs - grid.firstHourMs) / MS_PER_HOUR));
}

export function getHourStartMs(grid: SeasonGrid, hour: number): number {
  return grid.firstHourMs + hour * MS_PER_HOUR;
}

export function getHourTimestamp(grid: SeasonGrid, hour: number): string {
  return new Date(getHourStartMs(grid, hour)).toISOString();
}
