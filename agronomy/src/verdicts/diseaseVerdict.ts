import type { DiseaseReason, ProtectionEnd, Verdict, VerdictKind } from '@rowrose/contract';
import { describeCurrentProtectionEnd } from '../coverage/protection.ts';
import type { ModelContext } from '../modelContext.ts';
import { createRestReason } from '../phenology/cropCalendar.ts';
import { RESOLVING_COVERAGE, WARNING_SCORE } from '../riskLevel.ts';
import { getDayIndex, getHourTimestamp } from '../season/seasonGrid.ts';
import type { DiseaseAssessment } from './assessDisease.ts';
import { describeInfection, predictSymptomDays } from './describeInfection.ts';
import { findCurativeOrder, findPreventiveOrder } from './sprayOrders.ts';

const SCOUTING_DAYS_AFTER_SYMPTOMS = 7;

const VERDICT_KIND_BY_REASON: Record<DiseaseReason['code'], VerdictKind> = {
  spray_before: 'spray',
  spray_when_dry: 'spray',
  data_stale: 'unknown',
  data_missing: 'unknown',
  scout: 'scout',
  protected: 'protected',
  watch: 'watch',
  low_risk: 'none',
  at_rest: 'none',
};

/** Stale data always counts. Missing hours count only while the vines are susceptible. */
export function findRelevantDataGap(
  { season }: ModelContext,
  { isActive }: DiseaseAssessment,
): DiseaseReason | null {
  return isActive || season.dataGap?.code === 'data_stale' ? season.dataGap : null;
}

function findScoutReason(
  { season, input }: ModelContext,
  assessment: DiseaseAssessment,
  protectionEnd: ProtectionEnd | null,
): DiseaseReason | null {
  const { disease } = assessment.model;
  const lastInspection = input.observations.findLast(
    (observation) => observation.kind === 'symptoms' && observation.disease === disease,
  );
  const lastInspectionDay = lastInspection ? getDayIndex(season.grid, lastInspection.date) : -1;
  const infection = assessment.infections.find((candidate) => {
    const hasBegunUnprotected = candidate.exposureHours.some((hour) => hour <= season.currentHour);
    if (
      !hasBegunUnprotected ||
      candidate.exemption !== null ||
      candidate.status === 'sprayed_in_time'
    )
      return false;
    const { first, last } = predictSymptomDays(assessment, season, candidate);
    return lastInspectionDay < first && season.today <= last + SCOUTING_DAYS_AFTER_SYMPTOMS;
  });
  if (!infection) return null;
  return {
    code: 'scout',
    disease,
    infection: describeInfection(assessment, season, infection),
    protection_end: protectionEnd,
  };
}

function findProtectedReason(
  { model, value, coverage }: DiseaseAssessment,
  protectionEnd: ProtectionEnd | null,
): DiseaseReason | null {
  if (!protectionEnd) return null;
  const fading = value >= WARNING_SCORE && coverage <= RESOLVING_COVERAGE;
  return { code: 'protected', diseases: [model.disease], protection_end: protectionEnd, fading };
}

function findWatchReason(
  { season }: ModelContext,
  assessment: DiseaseAssessment,
): DiseaseReason | null {
  const infection = assessment.infections
    .filter(
      ({ period }) => period.end > season.valueHours.start && period.start < season.valueHours.end,
    )
    .sort((a, b) => b.period.peak - a.period.peak)
    .at(0);
  if (!infection) return null;
  return {
    code: 'watch',
    disease: assessment.model.disease,
    infection: describeInfection(assessment, season, infection),
    cause:
      infection.exemption ??
      (infection.status === 'protected' ? 'began_protected' : 'recently_sprayed'),
  };
}

function createNoRiskReason(
  { season, calendar }: ModelContext,
  assessment: DiseaseAssessment,
): DiseaseReason {
  if (!assessment.isActive) return createRestReason(calendar, season.today);
  const nextInfection = assessment.infections.find(
    ({ period }) => period.start > season.currentHour,
  );
  return {
    code: 'low_risk',
    diseases: [assessment.model.disease],
    next_infection_start: nextInfection
      ? getHourTimestamp(season.grid, nextInfection.period.start)
      : null,
  };
}

/** Applies the verdict rules in order; the first that fits decides. */
export function decideDiseaseReason(
  context: ModelContext,
  assessment: DiseaseAssessment,
): DiseaseReason {
  const { season, calendar } = context;
  const dataGap = findRelevantDataGap(context, assessment);
  if (season.today >= calendar.harvestDay)
    return dataGap ?? createRestReason(calendar, season.today);

  const protectionEnd = describeCurrentProtectionEnd(assessment.protection, season);
  return (
    findPreventiveOrder(context, assessment) ??
    findCurativeOrder(context, assessment) ??
    dataGap ??
    findScoutReason(context, assessment, protectionEnd) ??
    findProtectedReason(assessment, protectionEnd) ??
    findWatchReason(context, assessment) ??
    createNoRiskReason(context, assessment)
  );
}

export function deriveVerdict(reason: DiseaseReason): Verdict {
  const kind = VERDICT_KIND_BY_REASON[reason.code];
  return reason.code === 'spray_before' ? { kind, by: reason.by } : { kind };
}
