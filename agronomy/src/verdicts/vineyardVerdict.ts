import type {
  Disease,
  DiseaseReason,
  DiseaseResult,
  VerdictKind,
  VineyardVerdict,
} from '@rowrose/contract';
import { findWashOffHours } from '../coverage/washOff.ts';
import type { ModelContext } from '../modelContext.ts';
import { HOURS_PER_DAY } from '../numeric.ts';
import { BBCH_VERAISON } from '../phenology/stageThresholds.ts';
import { FORECAST_DAY_COUNT } from '../season/buildSeason.ts';
import type { Season } from '../season/season.ts';
import { getHourIndex } from '../season/seasonGrid.ts';
import { listPreventableInfections } from './assessDisease.ts';
import type { DiseaseRun } from './diseaseResult.ts';

// `watch` precedes `protected`: cover against one disease must not hide risk from another.
const KINDS_BY_URGENCY: VerdictKind[] = ['spray', 'unknown', 'scout', 'watch', 'protected', 'none'];

// Modern formulations withstand up to 30 mm (METOS, "Rain accumulation").
const TYPICAL_RAINFASTNESS_MM = 30;

/** Orders verdicts of one kind: the lowest value is the most urgent. */
function getUrgencyKey({ reason, value }: DiseaseResult): number {
  switch (reason.code) {
    case 'spray_before':
      return Date.parse(reason.by);
    case 'scout':
      return Date.parse(reason.infection.symptoms_from);
    case 'protected':
      return Date.parse(reason.protection_end.time);
    case 'low_risk':
      return reason.next_infection_start
        ? Date.parse(reason.next_infection_start)
        : Number.MAX_SAFE_INTEGER;
    case 'at_rest':
      return Number.MAX_VALUE;
    default:
      return -value;
  }
}

function compareUrgency(a: DiseaseResult, b: DiseaseResult): number {
  const kindOrder =
    KINDS_BY_URGENCY.indexOf(a.verdict.kind) - KINDS_BY_URGENCY.indexOf(b.verdict.kind);
  return kindOrder || getUrgencyKey(a) - getUrgencyKey(b);
}

function benefitsFromPass(
  { assessment, result }: DiseaseRun,
  season: Season,
  passHour: number,
): boolean {
  if (result.verdict.kind === 'spray') return true;
  // Grey mould has one spray per stage window, which must not be spent early.
  if (result.model === 'grey_mould') return false;
  const infection = listPreventableInfections(
    assessment,
    season,
    FORECAST_DAY_COUNT * HOURS_PER_DAY,
  ).at(0);
  if (!infection) return false;
  const hoursUntilInfection = { start: passHour, end: infection.period.start + 1 };
  return (
    findWashOffHours(season.hours.rainMm, hoursUntilInfection, TYPICAL_RAINFASTNESS_MM).length === 0
  );
}

function listPassTargets(runs: DiseaseRun[], mostUrgent: DiseaseResult, season: Season): Disease[] {
  if (!('window' in mostUrgent.reason)) return [];
  const { window } = mostUrgent.reason;
  const passHour = window
    ? getHourIndex(season.grid, Date.parse(window.start))
    : season.currentHour;
  return runs
    .filter((run) => run.result === mostUrgent || benefitsFromPass(run, season, passHour))
    .map(({ result }) => result.model);
}

/** Widens a `protected` or `low_risk` reason to every disease that shares the verdict. */
function mergeReasons(results: DiseaseResult[], { reason, verdict }: DiseaseResult): DiseaseReason {
  if (!('diseases' in reason)) return reason;
  const diseases = results
    .filter((result) => result.verdict.kind === verdict.kind)
    .map(({ model }) => model);
  if (reason.code === 'low_risk') return { ...reason, diseases };
  const fading = results.some(
    (result) => result.reason.code === 'protected' && result.reason.fading,
  );
  return { ...reason, diseases, fading };
}

export function decideVineyardVerdict(
  { season, calendar }: ModelContext,
  runs: DiseaseRun[],
): VineyardVerdict {
  const results = runs.map(({ result }) => result);
  const mostUrgent = results.toSorted(compareUrgency)[0];
  const targets = listPassTargets(runs, mostUrgent, season);
  return {
    ...mostUrgent.verdict,
    disease: mostUrgent.model,
    reason: mergeReasons(results, mostUrgent),
    targets,
    harvest_interval_reminder:
      targets.length > 0 && calendar.bbchByDay[season.today] >= BBCH_VERAISON,
  };
}
