import { DateTime } from 'luxon';

/** The reference instant and IANA zone for relative dates such as "tomorrow". */
export interface TimeContext {
  nowMs: number;
  timeZone: string;
}

const LOCALE = 'en-US';
const RELATIVE_DAY_LABELS = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** Parses a `YYYY-MM-DD` date as local midnight, or a timestamp as local time, in `timeZone`. */
function parseInZone(isoText: string, timeZone: string): DateTime {
  return DateTime.fromISO(isoText, { zone: timeZone, locale: LOCALE });
}

/** Returns the `YYYY-MM-DD` date of `epochMs` in `timeZone`. */
export function getLocalDate(epochMs: number, timeZone: string): string {
  return DateTime.fromMillis(epochMs, { zone: timeZone, locale: LOCALE }).toFormat('yyyy-MM-dd');
}

/** Converts a local `YYYY-MM-DD` date and `HH:mm` time to epoch milliseconds. */
export function getLocalTimeMs(date: string, time: string, timeZone: string): number {
  return parseInZone(`${date}T${time}`, timeZone).toMillis();
}

/** `2024-06-12` → `W` */
export function formatWeekdayInitial(date: string): string {
  return parseInZone(date, 'utc').toFormat('ccccc');
}

export function addDays(date: string, dayCount: number): string {
  return parseInZone(date, 'utc').plus({ days: dayCount }).toFormat('yyyy-MM-dd');
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return parseInZone(toDate, 'utc').diff(parseInZone(fromDate, 'utc')).as('days');
}

/** `2024-06-12` → `12 June 2024` */
export function formatFullDate(date: string): string {
  return parseInZone(date, 'utc').toFormat('d MMMM yyyy');
}

/** `2024-06-12` → `12 June` */
export function formatDayAndMonth(date: string): string {
  return parseInZone(date, 'utc').toFormat('d MMMM');
}

/** Formats a timestamp as `14:00` in `timeZone`. */
export function formatClockTime(timestamp: string, timeZone: string): string {
  return parseInZone(timestamp, timeZone).toFormat('HH:mm');
}

/** Formats a date or timestamp as `today`, `tomorrow`, `Fri 12 June`, or with its year if different. */
export function formatRelativeDay(isoText: string, { nowMs, timeZone }: TimeContext): string {
  const dateTime = parseInZone(isoText, timeZone);
  const today = getLocalDate(nowMs, timeZone);
  const dayOffset = countDaysBetween(today, dateTime.toFormat('yyyy-MM-dd'));
  const isCurrentYear = today.startsWith(String(dateTime.year));
  return (
    RELATIVE_DAY_LABELS.get(dayOffset) ??
    dateTime.toFormat(isCurrentYear ? 'ccc d MMMM' : 'd MMMM yyyy')
  );
}

/** Formats a timestamp as `tomorrow 14:00` or `Fri 12 June 14:00`. */
export function formatRelativeTime(timestamp: string, context: TimeContext): string {
  return `${formatRelativeDay(timestamp, context)} ${formatClockTime(timestamp, context.timeZone)}`;
}
