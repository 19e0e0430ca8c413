import { createHourlyWeather, MS_PER_HOUR, type HourlyWeather } from '@rowrose/agronomy';
import { WEATHER_RANGES } from '@rowrose/server/weather/weatherProvider.ts';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { createMeasurementSchema, readCsv } from '../cli/readCsv.ts';
import { setWeatherHour } from '../standIns/weatherHours.ts';

const hourRowSchema = z.object({
  time: z
    .string()
    .transform((text) => DateTime.fromISO(text.replace(' ', 'T'), { zone: 'utc' }).toMillis())
    .refine(
      (epochMs) => epochMs % MS_PER_HOUR === 0,
      'expected the start of an hour, such as 2024-06-01T13:00:00Z',
    ),
  temp_c: createMeasurementSchema(...WEATHER_RANGES.tempC),
  rh_pct: createMeasurementSchema(...WEATHER_RANGES.rhPct),
  rain_mm: createMeasurementSchema(...WEATHER_RANGES.rainMm),
  leaf_wet_min: createMeasurementSchema(...WEATHER_RANGES.leafWetMin).prefault(''),
  wind_ms: createMeasurementSchema(...WEATHER_RANGES.windMs).prefault(''),
});

/** Reads hourly station weather. Rows may be in any order, and absent hours are unknown. */
export function readSeasonFile(path: string): HourlyWeather {
  const rows = readCsv(path, hourRowSchema).sort((a, b) => a.time - b.time);
  const startMs = rows[0].time;
  const weather = createHourlyWeather(
    startMs,
    (rows[rows.length - 1].time - startMs) / MS_PER_HOUR + 1,
  );
  for (const row of rows) setWeatherHour(weather, (row.time - startMs) / MS_PER_HOUR, row);
  return weather;
}
