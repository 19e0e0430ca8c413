import { MS_PER_HOUR, type HourlyWeather } from '@rowrose/agronomy';
import { z } from 'zod';

export const instantSchema = z
  .string()
  .refine((text) => !Number.isNaN(Date.parse(text)), 'Expected an ISO 8601 timestamp.');
const measurementSchema = z.number().nullish();

/** A null or absent value is unknown. */
export const weatherHourSchema = z.object({
  time: instantSchema,
  temp_c: measurementSchema,
  rh_pct: measurementSchema,
  rain_mm: measurementSchema,
  leaf_wet_min: measurementSchema,
  wind_ms: measurementSchema,
});
export type WeatherHour = z.infer<typeof weatherHourSchema>;

const RAIN_TEMP_C = 17;
const RAIN_RH_PCT = 96;
const RAIN_WIND_MS = 3;

export function setWeatherHour(
  weather: HourlyWeather,
  hour: number,
  values: Omit<WeatherHour, 'time'>,
): void {
  weather.tempC[hour] = values.temp_c ?? NaN;
  weather.rhPct[hour] = values.rh_pct ?? NaN;
  weather.rainMm[hour] = values.rain_mm ?? NaN;
  weather.leafWetMin[hour] = values.leaf_wet_min ?? NaN;
  weather.windMs[hour] = values.wind_ms ?? NaN;
}

/** Unknown values stay NaN, which `JSON.stringify` writes as null. */
export function listWeatherHours(weather: HourlyWeather): WeatherHour[] {
  return Array.from(weather.tempC, (tempC, hour) => ({
    time: new Date(weather.startMs + hour * MS_PER_HOUR).toISOString(),
    temp_c: tempC,
    rh_pct: weather.rhPct[hour],
    rain_mm: weather.rainMm[hour],
    leaf_wet_min: weather.leafWetMin[hour],
    wind_ms: weather.windMs[hour],
  }));
}

/** A steady, mild rain of `totalMm` over `hourCount` hours. */
export function createRainHours(
  startMs: number,
  hourCount: number,
  totalMm: number,
): WeatherHour[] {
  return Array.from({ length: hourCount }, (_, hour) => ({
    time: new Date(startMs + hour * MS_PER_HOUR).toISOString(),
    temp_c: RAIN_TEMP_C,
    rh_pct: RAIN_RH_PCT,
    rain_mm: totalMm / hourCount,
    wind_ms: RAIN_WIND_MS,
  }));
}
