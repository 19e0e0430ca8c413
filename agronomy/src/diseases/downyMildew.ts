import type { ModelContext } from '../modelContext.ts';
import { CRITICAL_SCORE, roundScore } from '../riskLevel.ts';
import type { IndexRange, SeasonHours } from '../season/season.ts';
import { getDayIndex } from '../season/seasonGrid.ts';
import type { DiseaseModel, DiseaseRisk } from './diseaseModel.ts';
import { findPrimaryRainOnset, flagPrimaryWeather } from './downyPrimary.ts';
import { flagRecentSporulation, forEachWetHourScore } from './downySecondary.ts';
import {
  computeShortestDownyIncubationDays,
  findIncubationEndHour,
  predictDownySymptomDays,
} from './incubation.ts';
import { createDiseaseRisk, recordScore } from './infectionPeriods.ts';

// Shoots reach 10 cm between BBCH 13 and 15 (Coombe 1995). A modelled stage can be a week late.
const FIRST_SUSCEPTIBLE_BBCH = 13;

// Estimates.
const MIN_PRIMARY_SCORE = 0.5;
const MAX_SCORE_WITHOUT_SPORES = 0.25;
const RIPENING_BBCH = 85;
const RIPENING_FACTOR = 0.5;

function isSusceptibleStage(bbch: number): boolean {
  return bbch >= FIRST_SUSCEPTIBLE_BBCH;
}

/** The first hour with lesions: a primary infection has incubated, or symptoms were seen. */
function findFirstLesionHour({ season, input }: ModelContext, firstPrimaryHour: number): number {
  const sighting = input.observations.find(
    (observation) =>
      observation.kind === 'symptoms' && observation.disease === 'downy' && observation.found,
  );
  return Math.min(
    sighting ? season.grid.firstHourOfDay[getDayIndex(season.grid, sighting.date)] : Infinity,
    firstPrimaryHour >= 0
      ? findIncubationEndHour(season, firstPrimaryHour, computeShortestDownyIncubationDays)
      : Infinity,
  );
}

function computeRisk(context: ModelContext): DiseaseRisk {
  const { hours, grid } = context.season;
  const { bbchByDay, harvestDay } = context.calendar;
  const risk = createDiseaseRisk(hours.count);
  const firstDay = bbchByDay.findIndex(isSusceptibleStage);
  if (firstDay < 0) return risk;

  const firstHour = grid.firstHourOfDay[firstDay];
  const endHour = Math.min(hours.count, grid.firstHourOfDay[harvestDay]);
  const primaryFlags = flagPrimaryWeather(hours);
  const sporulationFlags = flagRecentSporulation(context);
  const firstLesionHour = findFirstLesionHour(context, primaryFlags.indexOf(1, firstHour));
  const wetScores = new Float64Array(hours.count);
  const spellAgeHours = new Uint16Array(hours.count);
  forEachWetHourScore(hours, { start: 0, end: endHour }, (hour, score, spellStart) => {
    wetScores[hour] = score;
    spellAgeHours[hour] = hour - spellStart;
  });

  for (let hour = firstHour; hour < endHour; hour++) {
    const factor = bbchByDay[grid.dayOfHour[hour]] >= RIPENING_BBCH ? RIPENING_FACTOR : 1;
    const spellStart = hour - spellAgeHours[hour];
    if (primaryFlags[hour]) {
      const onset = Math.min(spellStart, findPrimaryRainOnset(hours, hour));
      recordScore(risk, hour, factor * Math.max(MIN_PRIMARY_SCORE, wetScores[hour]), onset, true);
    } else if (wetScores[hour] > 0) {
      const maxScore =
        hour >= firstLesionHour && sporulationFlags[hour] ? 1 : MAX_SCORE_WITHOUT_SPORES;
      recordScore(risk, hour, factor * Math.min(maxScore, wetScores[hour]), spellStart);
    }
  }
  return risk;
}

/** Tests whether the part `range` of an infection is critical on its own wetness and rain. */
export function isCriticalInIsolation(
  hours: SeasonHours,
  risk: DiseaseRisk,
  range: IndexRange,
): boolean {
  let peak = 0;
  forEachWetHourScore(hours, range, (hour, score) => {
    peak = Math.max(peak, Math.min(score, risk.scores[hour]));
  });
  return roundScore(peak) > CRITICAL_SCORE;
}

export const downyMildewModel: DiseaseModel = {
  disease: 'downy',
  isSusceptibleStage,
  computeRisk,
  predictSymptomDays: predictDownySymptomDays,
};
