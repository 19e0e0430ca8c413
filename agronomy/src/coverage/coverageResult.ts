import type { AlarmLevel, CoverageReason, CoverageResult, TreatmentCurve } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import { CRITICAL_SCORE, WARNING_SCORE } from '../riskLevel.ts';
import type { Season } from '../season/season.ts';
import { getHourTimestamp } from '../season/seasonGrid.ts';
import type { DiseaseRun } from '../verdicts/diseaseResult.ts';
import {
  describeCurrentProtectionEnd,
  findPartialArea,
  findProtectedPeriod,
} from './protection.ts';
import { computeCoverage, describeTreatmentEnd, type Treatment } from './treatments.ts';

interface CoverageAlarm {
  level: AlarmLevel;
  reason: CoverageReason;
}

const MAX_CURVE_COUNT = 30;
/** A curve is listed until twice its persistence, when coverage has fallen to 0.06. */
const LISTED_PERSISTENCE_MULTIPLE = 2;

function describeCurve(treatment: Treatment, season: Season): TreatmentCurve {
  return {
    operation_id: treatment.operation.id,
    targets: treatment.targets,
    area_ha: treatment.operation.areaHa,
    persistence_days: treatment.persistenceDays,
    rainfastness_mm: treatment.rainfastnessMm,
    coverage: computeCoverage([treatment], season, season.today),
    protection_end: describeTreatmentEnd(treatment, season.grid),
    wash_off_times: treatment.washOffHours.map((hour) => getHourTimestamp(season.grid, hour)),
    daily_coverage: Array.from({ length: season.days.count - treatment.day }, (_, ageDays) =>
      computeCoverage([treatment], season, treatment.day + ageDays),
    ),
  };
}

function findPartialAreaAlarm(runsAtRisk: DiseaseRun[], season: Season): CoverageAlarm | undefined {
  for (const { assessment, result } of runsAtRisk.toSorted(
    (a, b) => b.result.value - a.result.value,
  )) {
    const gap = findPartialArea(assessment.protection, season.currentHour);
    if (!gap) continue;
    return {
      level: result.value > CRITICAL_SCORE ? 'critical' : 'warning',
      reason: {
        code: 'coverage_partial',
        disease: result.model,
        gap,
        spray_advised: result.verdict.kind === 'spray',
      },
    };
  }
  return undefined;
}

function findProtectionEndAlarm(runs: DiseaseRun[], season: Season): CoverageAlarm | undefined {
  let earliestHour = Infinity;
  let reason: CoverageReason | undefined;
  for (const { assessment, result } of runs) {
    const protectionEnd = describeCurrentProtectionEnd(assessment.protection, season);
    const exposureHour = assessment.infections
      .filter(({ exemption, period }) => exemption === null && period.end > season.currentHour)
      .flatMap(({ exposureHours }) => exposureHours)
      .find((hour) => hour > season.currentHour);
    if (!protectionEnd || exposureHour === undefined || exposureHour >= earliestHour) continue;
    earliestHour = exposureHour;
    reason = {
      code: 'coverage_ending',
      disease: result.model,
      protection_end: protectionEnd,
      exposure_start: getHourTimestamp(season.grid, exposureHour),
      spray_by: result.verdict.by ?? null,
    };
  }
  return reason && { level: 'info', reason };
}

/** The value is the lowest coverage among the diseases at risk; with none at risk, the highest. */
export function runCoverage(
  { season, treatments }: ModelContext,
  runs: DiseaseRun[],
): { result: CoverageResult; alarmLevel: AlarmLevel | null } {
  const runsAtRisk = runs.filter(({ result }) => result.value >= WARNING_SCORE);
  const value =
    runsAtRisk.length > 0
      ? Math.min(...runsAtRisk.map(({ result }) => result.coverage))
      : Math.max(...runs.map(({ result }) => result.coverage));
  const protectedDiseases = runs
    .filter(({ assessment }) => findProtectedPeriod(assessment.protection, season.currentHour))
    .map(({ result }) => result.model);
  const series = treatments
    .filter(
      ({ day, persistenceDays }) =>
        season.today - day <= LISTED_PERSISTENCE_MULTIPLE * persistenceDays,
    )
    .slice(-MAX_CURVE_COUNT)
    .reverse()
    .map((treatment) => describeCurve(treatment, season));

  const alarm = findPartialAreaAlarm(runsAtRisk, season) ?? findProtectionEndAlarm(runs, season);
  const reason = alarm?.reason ?? {
    code: 'coverage_summary',
    protected_diseases: protectedDiseases,
  };
  return { result: { model: 'coverage', value, reason, series }, alarmLevel: alarm?.level ?? null };
}
