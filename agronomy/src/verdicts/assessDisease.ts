import type { Disease, Infection, WatchCause } from '@rowrose/contract';
import {
  computeProtection,
  hasWholeAreaPass,
  listUnprotectedRanges,
  type Protection,
} from '../coverage/protection.ts';
import { computeCoverage } from '../coverage/treatments.ts';
import type { DiseaseModel, DiseaseRisk, InfectionPeriod } from '../diseases/diseaseModel.ts';
import { isCriticalInIsolation } from '../diseases/downyMildew.ts';
import type { ModelContext } from '../modelContext.ts';
import { findMaximum, HOURS_PER_DAY } from '../numeric.ts';
import type { Season } from '../season/season.ts';
import { getHourStartMs } from '../season/seasonGrid.ts';
import { findCoverExemption } from './coverNeed.ts';
import { DRYING_HOURS } from './sprayWindows.ts';

export interface AssessedInfection {
  period: InfectionPeriod;
  /** Null if the infection needs cover. */
  exemption: WatchCause | null;
  /** The hour at whose start spraying must be complete. */
  deadline: number;
  isSprayedInTime: boolean;
  /** The first hour of each part that counts as unprotected. */
  exposureHours: number[];
  status: Infection['protection'];
}

/** One disease's risk, set against the sprays. */
export interface DiseaseAssessment {
  model: DiseaseModel;
  scores: Float64Array;
  infections: AssessedInfection[];
  protection: Protection;
  value: number;
  coverage: number;
  /** The vines are susceptible on some day from today to 72 h ahead. */
  isActive: boolean;
}

const TIMELY_SPRAY_HOURS = 48;

function findDeadline(
  { grid }: Season,
  disease: Disease,
  protection: Protection,
  period: InfectionPeriod,
): number {
  if (disease !== 'powdery') return period.onset - DRYING_HOURS;
  const hasGraceDay = protection.periods.some(
    ({ end }) => end <= period.start && period.start - end < HOURS_PER_DAY,
  );
  return hasGraceDay ? grid.firstHourOfDay[grid.dayOfHour[period.start] + 2] : period.end;
}

/**
 * A whole-area spray from 48 h before `deadline` meets the order even if forecast rain will wash
 * it off. One that has already ended before the infection's onset does not.
 */
function hasTimelySpray(
  { currentHour }: Season,
  protection: Protection,
  period: InfectionPeriod,
  deadline: number,
): boolean {
  const treatments = protection.treatments.filter(
    ({ end }) => end > currentHour || end >= period.onset,
  );
  return hasWholeAreaPass(
    { ...protection, treatments },
    deadline - TIMELY_SPRAY_HOURS,
    Math.max(deadline, period.start) - 1,
  );
}

function getProtectionStatus(
  { season, input }: ModelContext,
  disease: Disease,
  infection: Omit<AssessedInfection, 'status'>,
): Infection['protection'] {
  const { period, exposureHours } = infection;
  if (exposureHours.length === 0) return 'protected';
  if (exposureHours[0] > period.start) return 'outlasted';
  if (disease === 'powdery' && infection.isSprayedInTime) return 'sprayed_in_time';
  const predatesVineyard =
    getHourStartMs(season.grid, period.start) < Math.min(input.vineyard.createdAtMs, input.nowMs);
  return predatesVineyard ? 'no_record' : 'unprotected';
}

function assessInfection(
  context: ModelContext,
  disease: Disease,
  risk: DiseaseRisk,
  protection: Protection,
  period: InfectionPeriod,
): AssessedInfection {
  const { season } = context;
  const deadline = findDeadline(season, disease, protection, period);
  const exposedRanges = listUnprotectedRanges(protection, period).filter(
    (range) =>
      range.start === period.start ||
      (disease === 'downy' && isCriticalInIsolation(season.hours, risk, range)),
  );
  const infection = {
    period,
    exemption: findCoverExemption(context, disease, protection, period),
    deadline,
    isSprayedInTime: hasTimelySpray(season, protection, period, deadline),
    exposureHours: exposedRanges.map(({ start }) => start),
  };
  return { ...infection, status: getProtectionStatus(context, disease, infection) };
}

export function assessDisease(context: ModelContext, model: DiseaseModel): DiseaseAssessment {
  const { season, calendar, input } = context;
  const risk = model.computeRisk(context);
  const protection = computeProtection(context.treatments, model.disease, input.vineyard.areaHa);
  const endDay = Math.min(
    season.grid.dayOfHour[season.valueHours.end - 1] + 1,
    calendar.harvestDay,
  );
  return {
    model,
    scores: risk.scores,
    infections: risk.periods.map((period) =>
      assessInfection(context, model.disease, risk, protection, period),
    ),
    protection,
    value: findMaximum(risk.scores, season.valueHours.start, season.valueHours.end),
    coverage: computeCoverage(protection.treatments, season, season.today),
    isActive: calendar.bbchByDay.subarray(season.today, endDay).some(model.isSusceptibleStage),
  };
}

/** Infections that need cover, lack it, and can still be prevented by a spray; earliest first. */
export function listPreventableInfections(
  { infections }: DiseaseAssessment,
  season: Season,
  lookaheadHours: number,
): AssessedInfection[] {
  return infections.filter(({ period, exemption, deadline, exposureHours, isSprayedInTime }) => {
    const isAhead = Math.max(period.start, deadline) > season.currentHour;
    const isInRange = isAhead && period.start <= season.currentHour + lookaheadHours;
    return (
      isInRange && exemption === null && exposureHours.at(0) === period.start && !isSprayedInTime
    );
  });
}
