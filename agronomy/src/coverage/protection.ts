import type { PartialArea, ProtectionEnd, ProtectionGap } from '@rowrose/contract';
import { isWholeArea } from '../phenology/cropCalendar.ts';
import type { RunOperation } from '../runInput.ts';
import type { IndexRange, Season } from '../season/season.ts';
import type { SeasonGrid } from '../season/seasonGrid.ts';
import { describeTreatmentEnd, filterByTarget, type Treatment } from './treatments.ts';

/** Consecutive hours in which the whole vineyard is protected. */
interface ProtectedPeriod extends IndexRange {
  /** The treatment whose expiry or wash-off ends the period. */
  lastTreatment: Treatment;
}

/** A season's protection against one target. */
export interface Protection {
  treatments: Treatment[];
  vineyardAreaHa: number;
  periods: ProtectedPeriod[];
}

/** Sprays within this many days of one another add up their areas. */
const PASS_SPAN_DAYS = 3;

/** The largest area of one spray together with the others near it. A tank mix counts once. */
function computePassAreaHa(treatments: Treatment[]): number {
  const dayByOperation = new Map<RunOperation, number>();
  for (const { operation, day } of treatments) dayByOperation.set(operation, day);

  let maxAreaHa = 0;
  for (const centreDay of new Set(dayByOperation.values())) {
    let areaHa = 0;
    dayByOperation.forEach((day, operation) => {
      if (Math.abs(day - centreDay) <= PASS_SPAN_DAYS) areaHa += operation.areaHa;
    });
    maxAreaHa = Math.max(maxAreaHa, areaHa);
  }
  return maxAreaHa;
}

function coversWholeArea(treatments: Treatment[], vineyardAreaHa: number): boolean {
  if (treatments.some(({ operation }) => isWholeArea(operation.areaHa, vineyardAreaHa)))
    return true;
  return treatments.length > 1 && isWholeArea(computePassAreaHa(treatments), vineyardAreaHa);
}

export function listActiveTreatments(treatments: Treatment[], hour: number): Treatment[] {
  return treatments.filter(({ start, end }) => start <= hour && hour < end);
}

export function computeProtection(
  allTreatments: Treatment[],
  target: string,
  vineyardAreaHa: number,
): Protection {
  const treatments = filterByTarget(allTreatments, target);
  const treatmentByEnd = new Map(treatments.map((treatment) => [treatment.end, treatment]));
  const boundaryHours = new Set([
    ...treatments.map(({ start }) => start),
    ...treatmentByEnd.keys(),
  ]);

  const periods: ProtectedPeriod[] = [];
  let periodStart: number | null = null;
  for (const hour of [...boundaryHours].sort((a, b) => a - b)) {
    const endingTreatment = treatmentByEnd.get(hour);
    if (coversWholeArea(listActiveTreatments(treatments, hour), vineyardAreaHa)) {
      periodStart ??= hour;
    } else if (periodStart !== null && endingTreatment) {
      periods.push({ start: periodStart, end: hour, lastTreatment: endingTreatment });
      periodStart = null;
    }
  }
  return { treatments, vineyardAreaHa, periods };
}

export function findProtectedPeriod(
  { periods }: Protection,
  hour: number,
): ProtectedPeriod | undefined {
  return periods.find(({ start, end }) => start <= hour && hour < end);
}

/** Returns null if the vineyard is not protected now. */
export function describeCurrentProtectionEnd(
  protection: Protection,
  season: Season,
): ProtectionEnd | null {
  const period = findProtectedPeriod(protection, season.currentHour);
  return period ? describeTreatmentEnd(period.lastTreatment, season.grid) : null;
}

/** Tests whether the whole area was sprayed from `firstHour` to `lastHour` inclusive. */
export function hasWholeAreaPass(
  { treatments, vineyardAreaHa }: Protection,
  firstHour: number,
  lastHour: number,
): boolean {
  return coversWholeArea(
    treatments.filter(({ start }) => firstHour <= start && start <= lastHour),
    vineyardAreaHa,
  );
}

/** The parts of `range` that no protected period covers. */
export function listUnprotectedRanges({ periods }: Protection, range: IndexRange): IndexRange[] {
  const ranges: IndexRange[] = [];
  let start = range.start;
  for (const period of periods) {
    if (period.end <= start || period.start >= range.end) continue;
    if (period.start > start) ranges.push({ start, end: period.start });
    start = period.end;
  }
  if (start < range.end) ranges.push({ start, end: range.end });
  return ranges;
}

/** Returns null if `hour` is protected or has no active treatment. */
export function findPartialArea(protection: Protection, hour: number): PartialArea | null {
  const { treatments, vineyardAreaHa } = protection;
  const activeTreatments = listActiveTreatments(treatments, hour);
  if (activeTreatments.length === 0 || findProtectedPeriod(protection, hour)) return null;
  return {
    kind: 'partial_area',
    unprotected_ha: vineyardAreaHa - computePassAreaHa(activeTreatments),
    area_ha: vineyardAreaHa,
  };
}

/** The cause of the missing protection in the unprotected `hour`. */
export function describeProtectionGap(
  protection: Protection,
  grid: SeasonGrid,
  hour: number,
): ProtectionGap {
  const partialArea = findPartialArea(protection, hour);
  if (partialArea) return partialArea;
  const lastTreatment = protection.treatments
    .toSorted((a, b) => a.end - b.end)
    .findLast(({ end }) => end <= hour);
  return lastTreatment ? describeTreatmentEnd(lastTreatment, grid) : { kind: 'no_spray' };
}
