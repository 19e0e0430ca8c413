import {
  formatClockTime,
  formatDayAndMonth,
  formatRelativeDay,
  formatRelativeTime,
  type TimeContext,
} from '../dates.ts';
import { MODEL_LABELS, type Disease } from '../models.ts';
import { formatCount, formatNumber } from '../numbers.ts';
import type { Infection } from '../outputs/infections.ts';
import type { SugarEstimate } from '../outputs/phenology.ts';
import type { PartialArea, ProtectionEnd, SprayWindow } from '../outputs/verdicts.ts';
import { formatList, joinParts } from '../text.ts';
import { convertFromMetric, formatQuantity, type UnitSystem } from '../units.ts';

export function isPast(timestamp: string, { nowMs }: TimeContext): boolean {
  return Date.parse(timestamp) <= nowMs;
}

/** Adds the preposition that a calendar date needs and a relative day does not. */
function addDayPreposition(dayText: string): string {
  return /^(yesterday|today|tomorrow)/.test(dayText) ? dayText : `on ${dayText}`;
}

/** `tomorrow` or `on Fri 12 June` */
export function formatOnDay(isoText: string, context: TimeContext): string {
  return addDayPreposition(formatRelativeDay(isoText, context));
}

/** `tomorrow at 14:00` or `on Fri 12 June at 14:00` */
export function formatAtTime(timestamp: string, context: TimeContext): string {
  return `${formatOnDay(timestamp, context)} at ${formatClockTime(timestamp, context.timeZone)}`;
}

export function formatDiseaseNames(diseases: readonly Disease[]): string {
  return formatList(diseases.map((disease) => MODEL_LABELS[disease].toLowerCase()));
}

/** `14 mm of rain, 9 wet hours at 16 °C` */
export function formatInfectionWeather(infection: Infection, units: UnitSystem): string {
  if (infection.powdery_index !== null) {
    return `warm days have put the risk index at ${infection.powdery_index} of 100`;
  }
  const rain =
    infection.rain_mm > 0 && `${formatQuantity(infection.rain_mm, 'mm', units)} of rain,`;
  const temperature =
    infection.mean_temp_c !== null &&
    `at ${formatQuantity(infection.mean_temp_c, 'celsius', units)}`;
  return joinParts([rain, formatCount(infection.wet_hours, 'wet hour'), temperature]);
}

/** `4.8 of 5 ha are unprotected` */
export function formatPartialArea(gap: PartialArea, units: UnitSystem): string {
  const unprotectedArea = formatNumber(convertFromMetric(gap.unprotected_ha, 'ha', units), 2);
  return `${unprotectedArea} of ${formatQuantity(gap.area_ha, 'ha', units)} are unprotected`;
}

/** `runs out tomorrow at 08:00`, in the tense that `end.time` requires. */
export function formatProtectionOutcome(end: ProtectionEnd, context: TimeContext): string {
  const verbs = isPast(end.time, context)
    ? { expired: 'ran out', washed_off: 'was washed off' }
    : { expired: 'runs out', washed_off: 'is likely to be washed off' };
  return `${verbs[end.kind]} ${formatAtTime(end.time, context)}`;
}

export function formatProtectionEnd(end: ProtectionEnd, context: TimeContext): string {
  const spray = `The spray of ${formatDayAndMonth(end.spray_date)} (${end.product_name})`;
  return `${spray} ${formatProtectionOutcome(end, context)}.`;
}

/** `tomorrow 06:00–11:00`, or `now until 11:00` once the window has opened. */
export function formatSprayWindow(window: SprayWindow, context: TimeContext): string {
  const endTime = formatClockTime(window.end, context.timeZone);
  const span = isPast(window.start, context)
    ? `now until ${endTime}`
    : `${formatRelativeTime(window.start, context)}–${endTime}`;
  return window.wind_known ? span : `${span} (wind not known)`;
}

export function formatSugar({ brix, basis }: SugarEstimate): string {
  const prefixes = {
    below: 'Below',
    interpolated: 'About',
    above: 'At least',
    measured: 'Picked at',
  };
  return `${prefixes[basis]} ${formatNumber(brix, 1)} °Brix`;
}
