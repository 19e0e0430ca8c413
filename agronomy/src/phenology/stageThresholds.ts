import { accumulateDegreeDays, SUM_TOLERANCE } from '../numeric.ts';
import { getMonthStartDay, type SeasonGrid } from '../season/seasonGrid.ts';
import type { PhenologyParams } from '../varieties/phenologyParams.ts';

export const DEFAULT_BASE_C = 10;
export const BBCH_BUDBURST = 9;
export const BBCH_VERAISON = 81;

type StageFractions = Record<number, number>;

// Fractions of thermal time, by BBCH code. 01, 05 and 60 are medians of the Prosser records
// (Washington State University); the others derive from the sums of Molitor et al. 2014.
/** Fraction of the budburst sum. */
const BUD_FRACTIONS: StageFractions = { 1: 0.8, 5: 0.9, 9: 1 };
/** Fraction of the span from budburst to full flowering. */
// prettier-ignore
const SHOOT_FRACTIONS: StageFractions = {
  11: 0.07, 12: 0.12, 13: 0.16, 14: 0.21, 15: 0.28, 16: 0.34,
  53: 0.37, 55: 0.48, 57: 0.73, 60: 0.89, 61: 0.91, 63: 0.96, 65: 1,
};
/** Fraction of the span from full flowering to veraison. */
// prettier-ignore
const BERRY_FRACTIONS: StageFractions = {
  68: 0.03, 69: 0.06, 71: 0.11, 73: 0.16, 75: 0.3, 77: 0.4, 79: 0.53,
  81: 0.86, 83: 0.92, 85: 1, 89: 1.47,
};

export interface StageThreshold {
  bbch: number;
  /** The value of `ThermalTime.sums` at which the stage begins. */
  sum: number;
}

/** All stage thresholds on one axis: degree-days since the season's first day. */
export interface ThermalTime {
  sums: Float64Array;
  thresholds: StageThreshold[];
}

/** The first day on which `sums` reaches `threshold`, or Infinity. */
export function findThresholdDay(sums: Float64Array, threshold: number): number {
  for (let day = 0; day < sums.length; day++) {
    if (sums[day] >= threshold - SUM_TOLERANCE) return day;
  }
  return Infinity;
}

export function getSumBeforeMonth(
  sums: Float64Array,
  grid: SeasonGrid,
  seasonMonth: number,
): number {
  return sums[getMonthStartDay(grid, seasonMonth) - 1] ?? 0;
}

function scaleFractions(
  fractions: StageFractions,
  startSum: number,
  endSum: number,
): StageThreshold[] {
  return Object.entries(fractions).map(([bbch, fraction]) => ({
    bbch: Number(bbch),
    sum: startSum + fraction * (endSum - startSum),
  }));
}

/** `midrangeTempC` holds (Tmax + Tmin) / 2 for every day of `grid`, without gaps. */
export function computeThermalTime(
  midrangeTempC: Float64Array,
  grid: SeasonGrid,
  params: PhenologyParams,
): ThermalTime {
  const sums = accumulateDegreeDays(
    midrangeTempC.subarray(0, grid.dayCount),
    params.base_c ?? DEFAULT_BASE_C,
  );
  const budOrigin = getSumBeforeMonth(sums, grid, params.budburst_start_month);
  const floweringOrigin = getSumBeforeMonth(sums, grid, params.flowering_start_month);
  const budburstSum = budOrigin + params.budburst_gdd;
  const floweringSum = floweringOrigin + params.flowering_gdd;
  const sumOnBudburstDay = sums[findThresholdDay(sums, budburstSum)] ?? budburstSum;
  return {
    sums,
    thresholds: [
      ...scaleFractions(BUD_FRACTIONS, budOrigin, budburstSum),
      ...scaleFractions(SHOOT_FRACTIONS, Math.max(floweringOrigin, sumOnBudburstDay), floweringSum),
      ...scaleFractions(BERRY_FRACTIONS, floweringSum, floweringOrigin + params.veraison_gdd),
    ],
  };
}
