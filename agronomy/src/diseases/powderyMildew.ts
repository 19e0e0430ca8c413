import type { ModelContext } from '../modelContext.ts';
import {
  clampValue,
  findMaximum,
  interpolateCurve,
  SUM_TOLERANCE,
  type Curve,
} from '../numeric.ts';
import { isGrowingDay } from '../phenology/cropCalendar.ts';
import { roundScore, WARNING_SCORE } from '../riskLevel.ts';
import type { Season } from '../season/season.ts';
import type { DiseaseModel, DiseaseRisk } from './diseaseModel.ts';
import { predictFixedSymptomDays } from './incubation.ts';
import { createDiseaseRisk } from './infectionPeriods.ts';

// The Gubler-Thomas index (Gubler et al. 1999).
const MIN_FAVOURABLE_TEMP_C = 21;
const MAX_FAVOURABLE_TEMP_C = 30;
const FAVOURABLE_HOUR_COUNT = 6;
const HOT_TEMP_C = 35;
const FAVOURABLE_DAY_POINTS = 20;
const PENALTY_POINTS = 10;
const EPIDEMIC_START_INDEX = 60;
const MAX_INDEX = 100;

// The daily ascospore rule, after Gadoury.
const MIN_ASCOSPORE_RAIN_MM = 2.5;
const MIN_ASCOSPORE_TEMP_C = 10;
const MAX_ASCOSPORE_TEMP_C = 27;
const LAST_ASCOSPORE_BBCH = 68;

// Estimates.
const ASCOSPORE_SCORE = 0.45;
const SCORE_BY_INDEX: Curve = [
  [0, 0],
  [35, 0.3],
  [55, 0.6],
  [100, 1],
];

/** Estimates of age-related resistance: berries harden, while leaves stay susceptible. */
function getStageFactor(bbch: number): number {
  if (bbch < 13) return 0;
  if (bbch <= 77) return 1;
  return bbch <= 83 ? 0.55 : 0.25;
}

function isFavourableDay({ hours, grid }: Season, day: number): boolean {
  let consecutiveHourCount = 0;
  for (let hour = grid.firstHourOfDay[day]; hour < grid.firstHourOfDay[day + 1]; hour++) {
    const tempC = hours.tempC[hour];
    const isFavourable = tempC >= MIN_FAVOURABLE_TEMP_C && tempC <= MAX_FAVOURABLE_TEMP_C;
    consecutiveHourCount = isFavourable ? consecutiveHourCount + 1 : 0;
    if (consecutiveHourCount >= FAVOURABLE_HOUR_COUNT) return true;
  }
  return false;
}

function updateIndex(
  index: number,
  hasEpidemicStarted: boolean,
  season: Season,
  day: number,
): number {
  const { hours, days, grid } = season;
  if (!isFavourableDay(season, day)) {
    // A day without temperatures is unknown, so it must not lower the index.
    if (Number.isNaN(days.meanTempC[day])) return index;
    return hasEpidemicStarted ? Math.max(0, index - PENALTY_POINTS) : 0;
  }
  const isHot =
    findMaximum(hours.tempC, grid.firstHourOfDay[day], grid.firstHourOfDay[day + 1]) >= HOT_TEMP_C;
  const penalty = hasEpidemicStarted && isHot ? PENALTY_POINTS : 0;
  return clampValue(index + FAVOURABLE_DAY_POINTS - penalty, 0, MAX_INDEX);
}

function computeAscosporeScore({ days }: Season, day: number, bbch: number): number {
  const isRainy = days.rainMm[day] >= MIN_ASCOSPORE_RAIN_MM - SUM_TOLERANCE;
  const isMild =
    days.meanTempC[day] >= MIN_ASCOSPORE_TEMP_C && days.meanTempC[day] <= MAX_ASCOSPORE_TEMP_C;
  return bbch <= LAST_ASCOSPORE_BBCH && isRainy && isMild ? ASCOSPORE_SCORE : 0;
}

function computeRisk({ season, calendar }: ModelContext): DiseaseRisk {
  const risk = createDiseaseRisk(season.hours.count);
  let index = 0;
  let hasEpidemicStarted = false;
  for (let day = 0; day < season.days.count; day++) {
    if (!isGrowingDay(calendar, day)) continue;
    index = updateIndex(index, hasEpidemicStarted, season, day);
    hasEpidemicStarted ||= index >= EPIDEMIC_START_INDEX;

    const bbch = calendar.bbchByDay[day];
    const indexScore = interpolateCurve(SCORE_BY_INDEX, index);
    const ascosporeScore = computeAscosporeScore(season, day, bbch);
    const score = roundScore(getStageFactor(bbch) * Math.max(indexScore, ascosporeScore));
    const start = season.grid.firstHourOfDay[day];
    const end = season.grid.firstHourOfDay[day + 1];
    risk.scores.fill(score, start, end);
    if (score >= WARNING_SCORE) {
      const powderyIndex = indexScore >= ascosporeScore ? index : null;
      risk.periods.push({ start, end, onset: start, peak: score, isPrimary: false, powderyIndex });
    }
  }
  return risk;
}

export const powderyMildewModel: DiseaseModel = {
  disease: 'powdery',
  isSusceptibleStage: (bbch) => getStageFactor(bbch) > 0,
  computeRisk,
  predictSymptomDays: predictFixedSymptomDays,
};
