import type { ReasonOf } from '@rowrose/contract';
import {
  describeProtectionGap,
  findPartialArea,
  hasWholeAreaPass,
} from '../coverage/protection.ts';
import type { ModelContext } from '../modelContext.ts';
import { LOOKAHEAD_HOUR_COUNT } from '../season/buildSeason.ts';
import { getHourTimestamp } from '../season/seasonGrid.ts';
import {
  listPreventableInfections,
  type AssessedInfection,
  type DiseaseAssessment,
} from './assessDisease.ts';
import { describeInfection } from './describeInfection.ts';
import { listSprayWindows } from './sprayWindows.ts';

type SprayReason = ReasonOf<'spray_before' | 'spray_when_dry'>;

function createImmediateOrder(
  context: ModelContext,
  assessment: DiseaseAssessment,
  infection: AssessedInfection,
  exposureHour: number,
): SprayReason {
  const { season } = context;
  const { protection } = assessment;
  return {
    code: 'spray_when_dry',
    disease: assessment.model.disease,
    infection: describeInfection(assessment, season, infection),
    gap:
      findPartialArea(protection, season.currentHour) ??
      describeProtectionGap(protection, season.grid, exposureHour),
    window: listSprayWindows(context, season.valueHours.end).at(0) ?? null,
  };
}

/** The order for the next unprotected infection that needs cover and starts within 72 h. */
export function findPreventiveOrder(
  context: ModelContext,
  assessment: DiseaseAssessment,
): SprayReason | null {
  const { season } = context;
  const infection = listPreventableInfections(assessment, season, LOOKAHEAD_HOUR_COUNT).at(0);
  if (!infection) return null;
  if (infection.deadline <= season.currentHour)
    return createImmediateOrder(context, assessment, infection, infection.period.start);

  const window = listSprayWindows(context, infection.deadline).at(-1) ?? null;
  return {
    code: 'spray_before',
    disease: assessment.model.disease,
    infection: describeInfection(assessment, season, infection),
    gap: describeProtectionGap(assessment.protection, season.grid, infection.period.start),
    window,
    by: window?.end ?? getHourTimestamp(season.grid, infection.deadline),
    exposed_infection_start: findCurativeOrder(context, assessment)?.infection.start ?? null,
  };
}

/** The order for an exposed downy infection that is under way or ended within 24 h, with no spray since. */
export function findCurativeOrder(
  context: ModelContext,
  assessment: DiseaseAssessment,
): SprayReason | null {
  if (assessment.model.disease !== 'downy') return null;
  const { currentHour, valueHours } = context.season;
  for (const infection of assessment.infections) {
    if (infection.exemption !== null || infection.period.end <= valueHours.start) continue;
    const exposureHour = infection.exposureHours.findLast((hour) => hour <= currentHour);
    if (
      exposureHour !== undefined &&
      !hasWholeAreaPass(assessment.protection, exposureHour, currentHour)
    ) {
      return createImmediateOrder(context, assessment, infection, exposureHour);
    }
  }
  return null;
}
