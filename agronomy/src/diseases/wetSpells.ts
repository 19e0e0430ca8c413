import { LEAF_DRY, LEAF_WET } from '../season/leafWetness.ts';
import type { IndexRange, SeasonHours } from '../season/season.ts';

/**
 * Finds the wet spells within `range`. A spell ends after `endingDryHourCount` dry hours without
 * a wet one between them. An unknown hour neither extends nor ends a spell.
 */
export function findWetSpells(
  hours: SeasonHours,
  endingDryHourCount: number,
  range: IndexRange = { start: 0, end: hours.count },
): IndexRange[] {
  const { leafState } = hours;
  const spells: IndexRange[] = [];
  let dryHourCount = endingDryHourCount;
  for (let hour = range.start; hour < range.end; hour++) {
    if (leafState[hour] === LEAF_DRY) dryHourCount++;
    if (leafState[hour] !== LEAF_WET) continue;
    if (dryHourCount >= endingDryHourCount) spells.push({ start: hour, end: hour + 1 });
    else spells[spells.length - 1].end = hour + 1;
    dryHourCount = 0;
  }
  return spells;
}
