import type { IndicatorResult, ReasonOf, Soil } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import { clampValue, interpolateCurve, type Curve } from '../numeric.ts';
import { isGrowingDay } from '../phenology/cropCalendar.ts';
import { roundScore, WARNING_SCORE } from '../riskLevel.ts';
import { computeExtraterrestrialRadiation } from '../season/solar.ts';
import { sumOperationsByDay } from './dailyInputs.ts';
import { createIndicatorResult } from './indicatorResult.ts';

// Allen et al. 1998 (FAO-56): field capacity minus wilting point, at the midpoints of their ranges.
const AVAILABLE_WATER_MM_PER_M: Record<Soil, number> = {
  sand: 75,
  loamy_sand: 85,
  sandy_loam: 120,
  loam: 130,
  silt_loam: 140,
  silt: 150,
  silty_clay_loam: 130,
  silty_clay: 130,
  clay: 140,
};
// FAO-56 for wine grapes. The root depth is the midpoint of its 1 to 2 m.
const ROOT_DEPTH_M = 1.5;
const STRESS_DEPLETION_FRACTION = 0.45;
// FAO-56 initial, mid-season and end coefficients. Their mapping to BBCH codes is an estimate.
const CROP_COEFFICIENT_BY_BBCH: Curve = [
  [15, 0.3],
  [71, 0.7],
  [81, 0.7],
  [89, 0.45],
];

const SCORE_BY_DEPLETION_FRACTION: Curve = [
  [0, 0],
  [STRESS_DEPLETION_FRACTION, WARNING_SCORE],
  [1, 1],
];
const IRRIGATED_DEFICIT_WEIGHT = 0.5;
const LITRES_PER_HA_PER_MM = 10_000;

/** The Hargreaves equation (FAO-56, equation 52), in mm/day. */
export function computeReferenceEvapotranspiration(
  lat: number,
  dayOfYear: number,
  minTempC: number,
  maxTempC: number,
): number {
  const radiationMm = 0.408 * computeExtraterrestrialRadiation(lat, dayOfYear);
  return Math.max(
    0,
    0.0023 * ((minTempC + maxTempC) / 2 + 17.8) * Math.sqrt(maxTempC - minTempC) * radiationMm,
  );
}

/** Root zone depletion at the end of each day. The soil starts the season at field capacity. */
function computeDepletionMm(context: ModelContext, capacityMm: number): Float64Array {
  const { days, grid } = context.season;
  const { lat, irrigated } = context.input.vineyard;
  const irrigationMm = sumOperationsByDay(context, ({ type, waterLHa }) =>
    type === 'irrigation' ? (waterLHa ?? 0) / LITRES_PER_HA_PER_MM : 0,
  );
  const depletionByDayMm = new Float64Array(days.count);
  let depletionMm = 0;
  for (let day = 0; day < days.count; day++) {
    const referenceMm = computeReferenceEvapotranspiration(
      lat,
      grid.dayOfYear[day],
      days.minTempC[day],
      days.maxTempC[day],
    );
    const cropMm =
      interpolateCurve(CROP_COEFFICIENT_BY_BBCH, context.calendar.bbchByDay[day]) * referenceMm;
    // A day with unknown weather leaves the balance unchanged, apart from logged irrigation.
    const deficitMm = (cropMm - days.rainMm[day] || 0) - irrigationMm[day];
    const weight = irrigated && deficitMm > 0 ? IRRIGATED_DEFICIT_WEIGHT : 1;
    depletionMm = clampValue(depletionMm + weight * deficitMm, 0, capacityMm);
    depletionByDayMm[day] = depletionMm;
  }
  return depletionByDayMm;
}

export function runWater(context: ModelContext): IndicatorResult {
  const {
    season: { today },
    calendar,
    input: { vineyard },
  } = context;
  const capacityMm = AVAILABLE_WATER_MM_PER_M[vineyard.soil] * ROOT_DEPTH_M;
  const depletionMm = computeDepletionMm(context, capacityMm);
  const getDayScore = (day: number): number =>
    isGrowingDay(calendar, day)
      ? interpolateCurve(SCORE_BY_DEPLETION_FRACTION, depletionMm[day] / capacityMm)
      : 0;
  const score = roundScore(getDayScore(today));
  const reason: ReasonOf<'water'> = {
    code: 'water',
    stressed: score >= WARNING_SCORE,
    irrigated: vineyard.irrigated,
    depletion_mm: Math.round(depletionMm[today]),
    stress_threshold_mm: Math.round(STRESS_DEPLETION_FRACTION * capacityMm),
    capacity_mm: Math.round(capacityMm),
  };
  return createIndicatorResult(context, {
    model: 'water',
    score,
    reason: isGrowingDay(calendar, today) ? reason : null,
    getDayScore,
    getDayMeasure: (day) => depletionMm[day],
  });
}
