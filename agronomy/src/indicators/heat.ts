import type { IndicatorResult, ReasonOf } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import { findMaximum, interpolateCurve, type Curve } from '../numeric.ts';
import { isGrowingDay } from '../phenology/cropCalendar.ts';
import type { Season } from '../season/season.ts';
import { listExposedHours } from './exposedHours.ts';
import { createIndicatorResult } from './indicatorResult.ts';

const HOT_TEMP_C = 35;
const WARNING_HOUR_COUNT = 3;

// Estimate: critical from 6 consecutive hours.
const SCORE_BY_HOT_HOUR_COUNT: Curve = [
  [0, 0],
  [WARNING_HOUR_COUNT, 0.35],
  [6, 0.65],
  [10, 1],
];

/** The number of consecutive hot hours that end with `hour`. */
function countHotHours({ hours }: Season, hour: number): number {
  let count = 0;
  while (count <= hour && hours.tempC[hour - count] > HOT_TEMP_C) count++;
  return count;
}

function computeDayScore(season: Season, day: number): number {
  let hotHourCount = 0;
  for (
    let hour = season.grid.firstHourOfDay[day];
    hour < season.grid.firstHourOfDay[day + 1];
    hour++
  ) {
    hotHourCount = Math.max(hotHourCount, countHotHours(season, hour));
  }
  return interpolateCurve(SCORE_BY_HOT_HOUR_COUNT, hotHourCount);
}

/** Describes the day of the longest hot spell among `hours`, else of the highest temperature. */
function createReason(season: Season, hours: number[]): ReasonOf<'heat'> {
  const {
    grid,
    hours: { tempC },
  } = season;
  const worstHour = hours.reduce((worst, hour) => {
    const difference =
      countHotHours(season, hour) - countHotHours(season, worst) || tempC[hour] - tempC[worst];
    return difference > 0 ? hour : worst;
  });
  const day = grid.dayOfHour[worstHour];
  const hotHourCount = countHotHours(season, worstHour);
  return {
    code: 'heat',
    stressed: hotHourCount >= WARNING_HOUR_COUNT,
    date: grid.dates[day],
    hot_hours: hotHourCount,
    threshold_c: HOT_TEMP_C,
    max_temp_c: findMaximum(tempC, grid.firstHourOfDay[day], grid.firstHourOfDay[day + 1]),
  };
}

/** The value is the score of the longest hot spell from 24 h back to the end of the forecast. */
export function runHeat(context: ModelContext): IndicatorResult {
  const { season, calendar } = context;
  const hours = listExposedHours(context, season.valueHours.start, season.hours.count);
  const reason = hours.length > 0 ? createReason(season, hours) : null;
  return createIndicatorResult(context, {
    model: 'heat',
    score: interpolateCurve(SCORE_BY_HOT_HOUR_COUNT, reason?.hot_hours ?? 0),
    reason,
    getDayScore: (day) => (isGrowingDay(calendar, day) ? computeDayScore(season, day) : 0),
    getDayMeasure: (day) => season.days.maxTempC[day],
  });
}
