import type { ModelContext } from '../modelContext.ts';
import { clampValue, interpolateCurve, type Curve } from '../numeric.ts';
import { LEAF_WET } from '../season/leafWetness.ts';
import type { DiseaseModel, DiseaseRisk } from './diseaseModel.ts';
import { predictFixedSymptomDays } from './incubation.ts';
import { createDiseaseRisk, recordScore } from './infectionPeriods.ts';
import { findWetSpells } from './wetSpells.ts';

// Broome et al. 1995, Phytopathology 85:97.
const ENDING_DRY_HOUR_COUNT = 5;
const MIN_WET_HOUR_COUNT = 4;
const MIN_FITTED_TEMP_C = 12;
const MAX_FITTED_TEMP_C = 32;
const LETHAL_TEMP_C = 40;

// Estimate.
const SCORE_BY_INFECTION_INDEX: Curve = [
  [-1, 0],
  [0, 0.3],
  [1, 0.6],
  [2, 1],
];

/** Flowering, and bunch closure onwards. */
function isSusceptibleStage(bbch: number): boolean {
  return (bbch >= 61 && bbch <= 69) || bbch >= 79;
}

function computeScore(wetHourCount: number, meanTempC: number): number {
  if (wetHourCount < MIN_WET_HOUR_COUNT || meanTempC >= LETHAL_TEMP_C) return 0;
  const tempC = clampValue(meanTempC, MIN_FITTED_TEMP_C, MAX_FITTED_TEMP_C);
  const infectionIndex =
    -2.647866 + wetHourCount * (-0.374927 + 0.061601 * tempC - 0.001511 * tempC * tempC);
  return interpolateCurve(SCORE_BY_INFECTION_INDEX, infectionIndex);
}

function computeRisk({ season: { hours, grid }, calendar }: ModelContext): DiseaseRisk {
  const risk = createDiseaseRisk(hours.count);
  for (const spell of findWetSpells(hours, ENDING_DRY_HOUR_COUNT)) {
    let wetHourCount = 0;
    let tempSum = 0;
    for (let hour = spell.start; hour < spell.end; hour++) {
      if (hours.leafState[hour] !== LEAF_WET || Number.isNaN(hours.tempC[hour])) continue;
      wetHourCount++;
      tempSum += hours.tempC[hour];
      const day = grid.dayOfHour[hour];
      if (day < calendar.harvestDay && isSusceptibleStage(calendar.bbchByDay[day])) {
        recordScore(risk, hour, computeScore(wetHourCount, tempSum / wetHourCount), spell.start);
      }
    }
  }
  return risk;
}

export const greyMouldModel: DiseaseModel = {
  disease: 'grey_mould',
  isSusceptibleStage,
  computeRisk,
  predictSymptomDays: predictFixedSymptomDays,
};
