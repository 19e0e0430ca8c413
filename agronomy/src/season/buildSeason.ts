import { interpolateGaps, MS_PER_HOUR } from '../numeric.ts';
import type { RunInput } from '../runInput.ts';
import { projectDailyTemperatures } from './cosineClimate.ts';
import { summarizeDays } from './dailyWeather.ts';
import { classifyLeafState } from './leafWetness.ts';
import { findMissingData, MAX_INTERPOLATED_HOUR_COUNT } from './missingData.ts';
import { applyRainGaugeReadings } from './rainGauge.ts';
import type { Season, SeasonHours } from './season.ts';
import { getHourIndex, type SeasonGrid } from './seasonGrid.ts';

export const FORECAST_DAY_COUNT = 7;
export const LOOKBACK_HOUR_COUNT = 24;
export const LOOKAHEAD_HOUR_COUNT = 72;
const CHART_PAST_DAY_COUNT = 7;

/** Copies `length` values from `offset` in `source`, with NaN where `source` has none. */
function copyAligned(source: Float64Array, offset: number, length: number): Float64Array {
  const aligned = new Float64Array(length).fill(NaN);
  if (offset + length > 0)
    aligned.set(source.subarray(Math.max(0, offset), offset + length), Math.max(0, -offset));
  return aligned;
}

export function buildSeason(input: RunInput, grid: SeasonGrid, today: number): Season {
  const { weather } = input;
  const dayCount = today + FORECAST_DAY_COUNT + 1;
  const hourCount = grid.firstHourOfDay[dayCount];
  const offset = (grid.firstHourMs - weather.startMs) / MS_PER_HOUR;

  const sensorMinutes = copyAligned(weather.leafWetMin, offset, hourCount);
  const hours: SeasonHours = {
    count: hourCount,
    tempC: copyAligned(weather.tempC, offset, hourCount),
    rhPct: copyAligned(weather.rhPct, offset, hourCount),
    rainMm: copyAligned(weather.rainMm, offset, hourCount),
    windMs: copyAligned(weather.windMs, offset, hourCount),
    leafState: new Uint8Array(hourCount),
  };
  interpolateGaps(hours.tempC, MAX_INTERPOLATED_HOUR_COUNT);
  interpolateGaps(hours.rhPct, MAX_INTERPOLATED_HOUR_COUNT);
  applyRainGaugeReadings(hours, grid, input.observations);
  for (let hour = 0; hour < hourCount; hour++) {
    hours.leafState[hour] = classifyLeafState(
      sensorMinutes[hour],
      hours.rhPct[hour],
      hours.rainMm[hour],
    );
  }

  const days = summarizeDays(hours, grid, dayCount);
  const currentHour = getHourIndex(grid, input.nowMs);
  const valueHours = {
    start: Math.max(0, currentHour - LOOKBACK_HOUR_COUNT),
    end: currentHour + LOOKAHEAD_HOUR_COUNT + 1,
  };
  const firstChartDay = Math.max(0, today - CHART_PAST_DAY_COUNT);
  return {
    grid,
    hours,
    days,
    projectedMeanTempC: projectDailyTemperatures(days.meanTempC, grid, input.vineyard.lat),
    currentHour,
    today,
    valueHours,
    chartDays: Array.from(
      { length: dayCount - firstChartDay },
      (_, index) => firstChartDay + index,
    ),
    dataGap: input.isDataStale
      ? { code: 'data_stale', since: new Date(input.dataAsOfMs).toISOString() }
      : findMissingData(hours, grid, valueHours),
    isLeafWetnessEstimated: sensorMinutes
      .subarray(valueHours.start, valueHours.end)
      .some(Number.isNaN),
  };
}
