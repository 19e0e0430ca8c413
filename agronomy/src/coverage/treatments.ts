import type { ProtectionEnd, TargetProtection } from '@rowrose/contract';
import { HOURS_PER_DAY } from '../numeric.ts';
import { roundScore } from '../riskLevel.ts';
import type { RunInput, RunOperation } from '../runInput.ts';
import type { IndexRange, Season } from '../season/season.ts';
import {
  getDayIndex,
  getHourIndex,
  getHourTimestamp,
  type SeasonGrid,
} from '../season/seasonGrid.ts';
import { findWashOffHours } from './washOff.ts';

/**
 * One product of one operation, against the targets that share a persistence and rainfastness.
 * `[start, end)` holds the hours in which it is within its persistence and not washed off.
 */
export interface Treatment extends IndexRange {
  operation: RunOperation;
  productName: string;
  targets: string[];
  day: number;
  persistenceDays: number;
  rainfastnessMm: number | null;
  washOffHours: number[];
}

/** After this many persistence periods, coverage is below 0.004 and counts as 0. */
const TRACKED_PERSISTENCE_MULTIPLE = 4;

function groupByTraits(protection: TargetProtection[]): TargetProtection[][] {
  const groups = new Map<string, TargetProtection[]>();
  for (const entry of protection) {
    if (entry.persistence_days <= 0) continue;
    const key = `${entry.persistence_days} ${entry.rainfastness_mm}`;
    groups.set(key, [...(groups.get(key) ?? []), entry]);
  }
  return [...groups.values()];
}

function createTreatment(
  season: Season,
  operation: RunOperation,
  productName: string,
  group: TargetProtection[],
): Treatment {
  const { persistence_days: persistenceDays, rainfastness_mm: rainfastnessMm } = group[0];
  // The default start time, noon, can lie after the current time on the spray's own day.
  const start = Math.min(getHourIndex(season.grid, operation.startedAtMs), season.currentHour);
  const persistenceHours = persistenceDays * HOURS_PER_DAY;
  const trackedHours = { start, end: start + TRACKED_PERSISTENCE_MULTIPLE * persistenceHours };
  const washOffHours = findWashOffHours(
    season.hours.rainMm,
    trackedHours,
    rainfastnessMm ?? Infinity,
  );
  return {
    operation,
    productName,
    targets: group.map(({ target }) => target),
    day: getDayIndex(season.grid, operation.date),
    persistenceDays,
    rainfastnessMm,
    washOffHours,
    start,
    end: Math.min(start + persistenceHours, washOffHours.at(0) ?? Infinity),
  };
}

/** In ascending order of `start`. */
export function listTreatments({ operations }: RunInput, season: Season): Treatment[] {
  return operations.flatMap((operation) =>
    operation.products.flatMap((product) =>
      groupByTraits(product.protection).map((group) =>
        createTreatment(season, operation, product.name, group),
      ),
    ),
  );
}

export function filterByTarget(treatments: Treatment[], target: string): Treatment[] {
  return treatments.filter((treatment) => treatment.targets.includes(target));
}

/**
 * The best coverage among `treatments`: now if `day` is today, else at the end of `day`.
 * Coverage halves every `persistenceDays / 2` whole local days, and once per wash-off.
 */
export function computeCoverage(treatments: Treatment[], season: Season, day: number): number {
  const hour = day === season.today ? season.currentHour : season.grid.firstHourOfDay[day + 1] - 1;
  let coverage = 0;
  for (const { day: sprayDay, persistenceDays, washOffHours } of treatments) {
    const ageDays = day - sprayDay;
    if (ageDays < 0 || ageDays >= TRACKED_PERSISTENCE_MULTIPLE * persistenceDays) continue;
    const washOffCount = washOffHours.findLastIndex((washOffHour) => washOffHour <= hour) + 1;
    coverage = Math.max(coverage, 0.5 ** (ageDays / (persistenceDays / 2) + washOffCount));
  }
  return roundScore(coverage);
}

export function describeTreatmentEnd(treatment: Treatment, grid: SeasonGrid): ProtectionEnd {
  return {
    kind: treatment.washOffHours.at(0) === treatment.end ? 'washed_off' : 'expired',
    product_name: treatment.productName,
    spray_date: treatment.operation.date,
    time: getHourTimestamp(grid, treatment.end),
  };
}
