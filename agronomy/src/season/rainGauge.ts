import type { RunObservation } from '../runInput.ts';
import type { SeasonHours } from './season.ts';
import { getDayIndex, getHourIndex, type SeasonGrid } from './seasonGrid.ts';

type RainSeries = Pick<SeasonHours, 'rainMm' | 'rhPct'>;

// Estimate: the duration assigned to a shower that the weather model missed.
const UNMODELLED_RAIN_HOUR_COUNT = 4;

function distributeRain({ rainMm, rhPct }: RainSeries, hours: number[], totalMm: number): void {
  const modelledMm = hours.reduce((sum, hour) => sum + (rainMm[hour] || 0), 0);
  if (modelledMm > 0) {
    for (const hour of hours) rainMm[hour] = ((rainMm[hour] || 0) * totalMm) / modelledMm;
    return;
  }
  const mostHumidHours = hours
    .toSorted((a, b) => (rhPct[b] || 0) - (rhPct[a] || 0))
    .slice(0, UNMODELLED_RAIN_HOUR_COUNT);
  for (const hour of hours) {
    rainMm[hour] = mostHumidHours.includes(hour) ? totalMm / mostHumidHours.length : 0;
  }
}

/**
 * Replaces, in place, each gauged day's rain with its latest reading. Hours after the reading was
 * logged keep their modelled rain, so that a morning reading of 0 mm cannot erase an evening storm.
 */
export function applyRainGaugeReadings(
  series: RainSeries,
  grid: SeasonGrid,
  observations: RunObservation[],
): void {
  const readings = observations.filter((observation) => observation.kind === 'rain');
  const latestByDate = new Map(readings.map((reading) => [reading.date, reading]));
  for (const reading of latestByDate.values()) {
    const day = getDayIndex(grid, reading.date);
    const start = grid.firstHourOfDay[day];
    const end = Math.min(grid.firstHourOfDay[day + 1], getHourIndex(grid, reading.createdAtMs) + 1);
    const hours = Array.from({ length: end - start }, (_, offset) => start + offset);
    distributeRain(series, hours, reading.rain_mm);
  }
}
