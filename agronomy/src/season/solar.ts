import type { Coordinates } from '@rowrose/contract';
import { clampValue, HOURS_PER_DAY, MS_PER_HOUR } from '../numeric.ts';
import { getHourStartMs, type SeasonGrid } from './seasonGrid.ts';

// Equations 21 to 25 of Allen et al. 1998 (FAO-56).
const SOLAR_CONSTANT_MJ_PER_M2_MIN = 0.082;
const MINUTES_PER_DAY = 1_440;
const RADIANS_PER_DEGREE = Math.PI / 180;
const LONGITUDE_DEGREES_PER_HOUR = 15;

function computeDeclination(dayOfYear: number): number {
  return 0.409 * Math.sin((2 * Math.PI * dayOfYear) / 365 - 1.39);
}

function computeSunsetHourAngle(latRadians: number, declination: number): number {
  return Math.acos(clampValue(-Math.tan(latRadians) * Math.tan(declination), -1, 1));
}

/** Extraterrestrial radiation in MJ/m²/day. */
export function computeExtraterrestrialRadiation(lat: number, dayOfYear: number): number {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const declination = computeDeclination(dayOfYear);
  const sunsetAngle = computeSunsetHourAngle(latRadians, declination);
  const inverseSunDistance = 1 + 0.033 * Math.cos((2 * Math.PI * dayOfYear) / 365);
  const incidence =
    sunsetAngle * Math.sin(latRadians) * Math.sin(declination) +
    Math.cos(latRadians) * Math.cos(declination) * Math.sin(sunsetAngle);
  return (
    (MINUTES_PER_DAY / Math.PI) * SOLAR_CONSTANT_MJ_PER_M2_MIN * inverseSunDistance * incidence
  );
}

/** Hours from the midpoint of `hour` to the nearer of sunrise and sunset; negative at night. */
function computeDaylightMarginHours(
  grid: SeasonGrid,
  { lat, lon }: Coordinates,
  hour: number,
): number {
  const declination = computeDeclination(grid.dayOfYear[grid.dayOfHour[hour]]);
  const halfDayHours =
    (computeSunsetHourAngle(lat * RADIANS_PER_DEGREE, declination) * 12) / Math.PI;
  const midpointUtcHours = getHourStartMs(grid, hour) / MS_PER_HOUR + 0.5;
  const solarTimeHours = (midpointUtcHours + lon / LONGITUDE_DEGREES_PER_HOUR) % HOURS_PER_DAY;
  return halfDayHours - Math.abs(solarTimeHours - 12);
}

/** The sun is below the horizon for most of `hour`. */
export function isDarkHour(grid: SeasonGrid, coordinates: Coordinates, hour: number): boolean {
  return computeDaylightMarginHours(grid, coordinates, hour) < 0;
}

/** The sun is above the horizon for the whole of `hour`. */
export function isDaylightHour(grid: SeasonGrid, coordinates: Coordinates, hour: number): boolean {
  return computeDaylightMarginHours(grid, coordinates, hour) >= 0.5;
}
