import type { IndicatorResult, ReasonOf } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import { SUM_TOLERANCE } from '../numeric.ts';
import { isGrowingDay } from '../phenology/cropCalendar.ts';
import { BBCH_VERAISON } from '../phenology/stageThresholds.ts';
import { roundScore, WARNING_SCORE } from '../riskLevel.ts';
import type { RunOperation } from '../runInput.ts';
import { getDayIndex } from '../season/seasonGrid.ts';
import { createIndicatorResult } from './indicatorResult.ts';

// Estimates.
const BASE_C = 5;
const MOIST_SOIL_RAIN_MM = 5;
const MOIST_SOIL_DAY_COUNT = 14;
const FULL_PRESSURE_GDD = 1_500;
const MAX_SCORE = 0.6;
const MAX_RIPENING_SCORE = 0.25;

function isWeedControl({ type, products }: RunOperation): boolean {
  return type === 'weeding' || products.some(({ category }) => category === 'herbicide');
}

/** Degree-days on moist soil per day, counted since budburst or the last of `controlDays`. */
function accumulateWeedGrowth(
  { season, calendar }: ModelContext,
  controlDays: Set<number>,
): Float64Array {
  const { rainMm, count } = season.days;
  const gddByDay = new Float64Array(count);
  let gdd = 0;
  let precedingRainMm = 0;
  for (let day = 0; day < count; day++) {
    if (controlDays.has(day)) {
      gdd = 0;
    } else if (
      isGrowingDay(calendar, day) &&
      precedingRainMm >= MOIST_SOIL_RAIN_MM - SUM_TOLERANCE
    ) {
      gdd += Math.max(0, season.projectedMeanTempC[day] - BASE_C);
    }
    gddByDay[day] = gdd;
    precedingRainMm += rainMm[day] || 0;
    if (day >= MOIST_SOIL_DAY_COUNT) precedingRainMm -= rainMm[day - MOIST_SOIL_DAY_COUNT] || 0;
  }
  return gddByDay;
}

export function runWeeds(context: ModelContext): IndicatorResult {
  const { season, calendar, input } = context;
  const controlDates = input.operations.filter(isWeedControl).map(({ date }) => date);
  const gdd = accumulateWeedGrowth(
    context,
    new Set(controlDates.map((date) => getDayIndex(season.grid, date))),
  );
  const getDayScore = (day: number): number => {
    const maxScore = calendar.bbchByDay[day] >= BBCH_VERAISON ? MAX_RIPENING_SCORE : MAX_SCORE;
    return isGrowingDay(calendar, day) ? Math.min(maxScore, gdd[day] / FULL_PRESSURE_GDD) : 0;
  };
  const score = roundScore(getDayScore(season.today));
  const reason: ReasonOf<'weeds'> = {
    code: 'weeds',
    control_due: score >= WARNING_SCORE,
    degree_days: Math.round(gdd[season.today]),
    last_control_date: controlDates.at(-1) ?? null,
  };
  return createIndicatorResult(context, {
    model: 'weeds',
    score,
    reason: isGrowingDay(calendar, season.today) ? reason : null,
    getDayScore,
    getDayMeasure: (day) => gdd[day],
  });
}
