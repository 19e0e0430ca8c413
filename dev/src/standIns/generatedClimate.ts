import {
  clampValue,
  createHourlyWeather,
  estimateMeanTempC,
  HOURS_PER_DAY,
  MS_PER_HOUR,
  roundToTenth,
  type HourlyWeather,
} from '@rowrose/agronomy';
import type { WeatherRequest } from '@rowrose/server/weather/weatherProvider.ts';

// Every figure here is an estimate of a temperate wine region, for development only.
const DAYS_PER_YEAR = 365.2425;
const DIURNAL_AMPLITUDE_C = 6.5;
const ANOMALY_AMPLITUDE_C = 4;
const WARMEST_SOLAR_HOUR = 15;
const RAIN_CLOUD_THRESHOLD = 0.76;
const RAIN_MM_PER_CLOUD_EXCESS = 17;

/** A deterministic pseudo-random value in [0, 1) for a pair of integers. */
function hashToUnit(seed: number, index: number): number {
  let hash = Math.imul(seed, 0x9e3779b1) ^ Math.imul(index, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = Math.imul(hash ^ (hash >>> 15), 0x846ca68b);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

/** Smooth value noise in [0, 1), with one random node every `periodHours`. */
function sampleNoise(seed: number, epochHour: number, periodHours: number): number {
  const node = Math.floor(epochHour / periodHours);
  const weight = (1 - Math.cos(Math.PI * (epochHour / periodHours - node))) / 2;
  const periodSeed = seed + periodHours * 7_919;
  return hashToUnit(periodSeed, node) * (1 - weight) + hashToUnit(periodSeed, node + 1) * weight;
}

/** Saturation vapour pressure in hPa (Tetens). */
function computeVapourPressure(tempC: number): number {
  return 6.108 * Math.exp((17.27 * tempC) / (tempC + 237.3));
}

/** Plausible weather for any point. The same point and hour always give the same values. */
export function generateWeather({ lat, lon, startMs, endMs }: WeatherRequest): HourlyWeather {
  const seed = Math.round(lat * 10) * 3_601 + Math.round(lon * 10);
  const weather = createHourlyWeather(startMs, (endMs - startMs) / MS_PER_HOUR);
  for (let hour = 0; hour < weather.tempC.length; hour++) {
    const epochHour = startMs / MS_PER_HOUR + hour;
    const dayOfYear = (epochHour / HOURS_PER_DAY) % DAYS_PER_YEAR;
    const cloud = 0.75 * sampleNoise(seed, epochHour, 41) + 0.25 * sampleNoise(seed, epochHour, 5);
    const meanTempC =
      estimateMeanTempC(lat, dayOfYear) +
      ANOMALY_AMPLITUDE_C * (2 * sampleNoise(seed, epochHour, 97) - 1);
    const diurnalPhase =
      (2 * Math.PI * (epochHour + lon / 15 - WARMEST_SOLAR_HOUR)) / HOURS_PER_DAY;
    const amplitudeC = DIURNAL_AMPLITUDE_C * (1 - cloud ** 2);
    const tempC = meanTempC + amplitudeC * Math.cos(diurnalPhase);
    const rainMm = Math.max(0, cloud - RAIN_CLOUD_THRESHOLD) * RAIN_MM_PER_CLOUD_EXCESS;
    const dewPointC = rainMm > 0 ? tempC - 1 : meanTempC - amplitudeC - 5 * (1 - cloud);

    weather.tempC[hour] = roundToTenth(tempC);
    weather.rhPct[hour] = Math.round(
      clampValue((100 * computeVapourPressure(dewPointC)) / computeVapourPressure(tempC), 20, 100),
    );
    weather.rainMm[hour] = roundToTenth(rainMm);
    weather.windMs[hour] = roundToTenth(
      1 + 4 * sampleNoise(seed, epochHour, 13) ** 2 + 0.7 * Math.cos(diurnalPhase),
    );
  }
  return weather;
}
