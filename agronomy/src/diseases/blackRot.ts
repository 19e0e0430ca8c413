import type { ModelContext } from '../modelContext.ts';
import { interpolateCurve, SUM_TOLERANCE, type Curve } from '../numeric.ts';
import { LEAF_WET, WETTING_RAIN_MM } from '../season/leafWetness.ts';
import type { IndexRange, SeasonHours } from '../season/season.ts';
import type { DiseaseModel, DiseaseRisk } from './diseaseModel.ts';
import { predictBlackRotSymptomDays } from './incubation.ts';
import { createDiseaseRisk, recordScore } from './infectionPeriods.ts';
import { findWetSpells } from './wetSpells.ts';

// Spotts 1977, Phytopathology 67:1378.
const MIN_TEMP_C = 10;
const MAX_TEMP_C = 32;
const REQUIRED_WET_HOURS_BY_TEMP_C: Curve = [
  [10, 24],
  [13, 12],
  [15.5, 9],
  [18.5, 8],
  [21, 7],
  [24, 7],
  [26.5, 6],
  [29, 9],
  [32, 12],
];

// The convention of the GrapeCast service.
const ENDING_DRY_HOUR_COUNT = 9;

// Estimates. Berries are most susceptible for 3 to 5 weeks from bloom (Hoffman et al. 2002).
const SCORE_BY_PROGRESS: Curve = [
  [0, 0],
  [1, 0.3],
  [2, 0.6],
  [3, 1],
];
const MIN_YOUNG_BERRY_SCORE = 0.65;

function isSusceptibleStage(bbch: number): boolean {
  return bbch >= 11 && bbch <= 83;
}

function computeScore(progress: number, bbch: number): number {
  const score = interpolateCurve(SCORE_BY_PROGRESS, progress);
  const infectsYoungBerries = progress >= 1 - SUM_TOLERANCE && bbch >= 61 && bbch <= 77;
  return infectsYoungBerries ? Math.max(score, MIN_YOUNG_BERRY_SCORE) : score;
}

/** Returns `spell.end` for a spell without rain: spores travel with rain, so dew starts nothing. */
function findRainOnset({ rainMm }: SeasonHours, spell: IndexRange): number {
  for (let hour = spell.start; hour < spell.end; hour++) {
    if (rainMm[hour] >= WETTING_RAIN_MM) return hour;
  }
  return spell.end;
}

function computeRisk({ season: { hours, grid }, calendar }: ModelContext): DiseaseRisk {
  const risk = createDiseaseRisk(hours.count);
  for (const spell of findWetSpells(hours, ENDING_DRY_HOUR_COUNT)) {
    const onset = findRainOnset(hours, spell);
    let progress = 0;
    for (let hour = onset; hour < spell.end; hour++) {
      if (hours.leafState[hour] !== LEAF_WET) continue;
      const tempC = hours.tempC[hour];
      if (tempC >= MIN_TEMP_C && tempC <= MAX_TEMP_C)
        progress += 1 / interpolateCurve(REQUIRED_WET_HOURS_BY_TEMP_C, tempC);
      const day = grid.dayOfHour[hour];
      const bbch = calendar.bbchByDay[day];
      if (day < calendar.harvestDay && isSusceptibleStage(bbch))
        recordScore(risk, hour, computeScore(progress, bbch), onset);
    }
  }
  return risk;
}

export const blackRotModel: DiseaseModel = {
  disease: 'black_rot',
  isSusceptibleStage,
  computeRisk,
  predictSymptomDays: predictBlackRotSymptomDays,
};
