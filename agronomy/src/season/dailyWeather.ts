import { LEAF_UNKNOWN, LEAF_WET } from './leafWetness.ts';
import type { SeasonDays, SeasonHours } from './season.ts';
import type { SeasonGrid } from './seasonGrid.ts';

// Estimate: a daily statistic with fewer known hours is unknown.
const MIN_KNOWN_HOUR_COUNT = 20;

export function summarizeDays(hours: SeasonHours, grid: SeasonGrid, dayCount: number): SeasonDays {
  const createSeries = (): Float64Array => new Float64Array(dayCount).fill(NaN);
  const days: SeasonDays = {
    count: dayCount,
    minTempC: createSeries(),
    maxTempC: createSeries(),
    meanTempC: createSeries(),
    rainMm: createSeries(),
    wetHourCount: createSeries(),
  };
  for (let day = 0; day < dayCount; day++) {
    const summary = summarizeHours(hours, grid.firstHourOfDay[day], grid.firstHourOfDay[day + 1]);
    if (summary.knownTempCount >= MIN_KNOWN_HOUR_COUNT) {
      days.minTempC[day] = summary.minTempC;
      days.maxTempC[day] = summary.maxTempC;
      days.meanTempC[day] = summary.meanTempC;
    }
    if (summary.knownRainCount >= MIN_KNOWN_HOUR_COUNT) days.rainMm[day] = summary.rainMm;
    if (summary.knownLeafStateCount >= MIN_KNOWN_HOUR_COUNT)
      days.wetHourCount[day] = summary.wetHourCount;
  }
  return days;
}

interface HourSummary {
  minTempC: number;
  maxTempC: number;
  meanTempC: number;
  wetMeanTempC: number;
  rainMm: number;
  wetHourCount: number;
  knownTempCount: number;
  knownRainCount: number;
  knownLeafStateCount: number;
}

/** Statistics over the known values in the hours `[start, end)`. */
export function summarizeHours(hours: SeasonHours, start: number, end: number): HourSummary {
  let minTempC = Infinity;
  let maxTempC = -Infinity;
  let tempSum = 0;
  let wetTempSum = 0;
  let wetTempCount = 0;
  let rainMm = 0;
  let wetHourCount = 0;
  let knownTempCount = 0;
  let knownRainCount = 0;
  let knownLeafStateCount = 0;
  for (let hour = start; hour < end; hour++) {
    const tempC = hours.tempC[hour];
    if (!Number.isNaN(tempC)) {
      if (tempC < minTempC) minTempC = tempC;
      if (tempC > maxTempC) maxTempC = tempC;
      tempSum += tempC;
      knownTempCount++;
      if (hours.leafState[hour] === LEAF_WET) {
        wetTempSum += tempC;
        wetTempCount++;
      }
    }
    if (!Number.isNaN(hours.rainMm[hour])) {
      rainMm += hours.rainMm[hour];
      knownRainCount++;
    }
    if (hours.leafState[hour] === LEAF_WET) wetHourCount++;
    if (hours.leafState[hour] !== LEAF_UNKNOWN) knownLeafStateCount++;
  }
  const meanTempC = tempSum / knownTempCount;
  return {
    minTempC,
    maxTempC,
    meanTempC,
    wetMeanTempC: wetTempSum / wetTempCount,
    rainMm,
    wetHourCount,
    knownTempCount,
    knownRainCount,
    knownLeafStateCount,
  };
}
