import type { IndicatorResult, ReasonOf } from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import { interpolateCurve, type Curve } from '../numeric.ts';
import { isGrowingDay } from '../phenology/cropCalendar.ts';
import type { Season } from '../season/season.ts';
import { getHourTimestamp } from '../season/seasonGrid.ts';
import { listExposedHours } from './exposedHours.ts';
import { createIndicatorResult } from './indicatorResult.ts';

const FROST_TEMP_C = -1;

// Estimates: critical from the frost threshold down, and below the warning level above it.
const NEAR_FROST_TEMP_C = 2;
const FROST_SCORE_BY_TEMP_C: Curve = [
  [-4, 1],
  [FROST_TEMP_C, 0.7],
];
const NEAR_FROST_SCORE_BY_TEMP_C: Curve = [
  [FROST_TEMP_C, 0.29],
  [NEAR_FROST_TEMP_C, 0.1],
];

function computeScore(tempC: number): number {
  if (tempC <= FROST_TEMP_C) return interpolateCurve(FROST_SCORE_BY_TEMP_C, tempC);
  return tempC <= NEAR_FROST_TEMP_C ? interpolateCurve(NEAR_FROST_SCORE_BY_TEMP_C, tempC) : 0;
}

function findColdestHour({ hours: { tempC } }: Season, hours: number[]): number {
  return hours.reduce((coldest, hour) => (tempC[hour] < tempC[coldest] ? hour : coldest));
}

function createReason(season: Season, hours: number[]): ReasonOf<'frost'> {
  const { tempC } = season.hours;
  const comingFrostHours = hours.filter(
    (hour) => hour >= season.currentHour && tempC[hour] <= FROST_TEMP_C,
  );
  if (comingFrostHours.length > 0) {
    const time = getHourTimestamp(season.grid, comingFrostHours[0]);
    return {
      code: 'frost',
      status: 'forecast',
      time,
      min_temp_c: tempC[findColdestHour(season, comingFrostHours)],
    };
  }
  const coldestHour = findColdestHour(season, hours);
  const minimum = {
    time: getHourTimestamp(season.grid, coldestHour),
    min_temp_c: tempC[coldestHour],
  };
  if (minimum.min_temp_c <= FROST_TEMP_C) return { code: 'frost', status: 'past', ...minimum };
  return {
    code: 'frost',
    status: minimum.min_temp_c <= NEAR_FROST_TEMP_C ? 'near' : 'clear',
    ...minimum,
  };
}

/** The value is the score of the coldest hour from 24 h back to the end of the forecast. */
export function runFrost(context: ModelContext): IndicatorResult {
  const { season, calendar } = context;
  const hours = listExposedHours(context, season.valueHours.start, season.hours.count);
  const isExposed = hours.length > 0;
  return createIndicatorResult(context, {
    model: 'frost',
    score: isExposed ? computeScore(season.hours.tempC[findColdestHour(season, hours)]) : 0,
    reason: isExposed ? createReason(season, hours) : null,
    getDayScore: (day) =>
      isGrowingDay(calendar, day) ? computeScore(season.days.minTempC[day]) : 0,
    getDayMeasure: (day) => season.days.minTempC[day],
  });
}
