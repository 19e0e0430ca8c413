import type { ModelContext } from '../modelContext.ts';
import { interpolateCurve, SUM_TOLERANCE, type Curve } from '../numeric.ts';
import { LEAF_WET } from '../season/leafWetness.ts';
import type { IndexRange, SeasonHours } from '../season/season.ts';
import { isDarkHour } from '../season/solar.ts';
import { findWetSpells } from './wetSpells.ts';

// Blaeser & Weltzien 1979, with the limits and bands used by Agroscope's plasmopy.
const MIN_INFECTION_TEMP_C = 3;
const MAX_INFECTION_TEMP_C = 29;
const ENDING_DRY_HOUR_COUNT = 2;
const SPORULATION_HOUR_COUNT = 4;
const MIN_SPORULATION_TEMP_C = 12;
const MIN_SPORULATION_RH_PCT = 92;

// Estimates.
const SCORE_BY_DEGREE_HOURS: Curve = [
  [0, 0],
  [50, 0.3],
  [100, 0.6],
  [200, 1],
];
const MIN_SPLASH_RAIN_MM = 1;
const MAX_DEW_SCORE = 0.45;
const SPORE_SURVIVAL_HOURS = 96;

/** Calls `visit` for each wet hour of `range` with its degree-hour score, counted within `range`. */
export function forEachWetHourScore(
  hours: SeasonHours,
  range: IndexRange,
  visit: (hour: number, score: number, spellStart: number) => void,
): void {
  for (const spell of findWetSpells(hours, ENDING_DRY_HOUR_COUNT, range)) {
    let degreeHours = 0;
    let rainMm = 0;
    for (let hour = spell.start; hour < spell.end; hour++) {
      if (hours.leafState[hour] !== LEAF_WET) continue;
      const tempC = hours.tempC[hour];
      if (tempC >= MIN_INFECTION_TEMP_C && tempC <= MAX_INFECTION_TEMP_C) degreeHours += tempC;
      rainMm += hours.rainMm[hour] || 0;
      const maxScore = rainMm >= MIN_SPLASH_RAIN_MM - SUM_TOLERANCE ? 1 : MAX_DEW_SCORE;
      visit(
        hour,
        Math.min(maxScore, interpolateCurve(SCORE_BY_DEGREE_HOURS, degreeHours)),
        spell.start,
      );
    }
  }
}

/** Returns 1 for each hour within 96 h after a night that allows sporulation. */
export function flagRecentSporulation({ season, input }: ModelContext): Uint8Array {
  const { count, tempC, rhPct, leafState } = season.hours;
  const flags = new Uint8Array(count);
  let consecutiveHourCount = 0;
  for (let hour = 0; hour < count; hour++) {
    const isMoist = leafState[hour] === LEAF_WET || rhPct[hour] >= MIN_SPORULATION_RH_PCT;
    const isSuitable =
      isMoist &&
      tempC[hour] >= MIN_SPORULATION_TEMP_C &&
      isDarkHour(season.grid, input.vineyard, hour);
    consecutiveHourCount = isSuitable ? consecutiveHourCount + 1 : 0;
    if (consecutiveHourCount >= SPORULATION_HOUR_COUNT)
      flags.fill(1, hour, hour + SPORE_SURVIVAL_HOURS + 1);
  }
  return flags;
}
