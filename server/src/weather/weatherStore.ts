import {
  createHourlyWeather,
  HOURS_PER_DAY,
  MS_PER_DAY,
  type HourlyWeather,
} from '@rowrose/agronomy';
import { queryRows, type Queryable } from '../db/pool.ts';
import { WEATHER_RANGES, WEATHER_SERIES_NAMES, type WeatherSeriesName } from './weatherProvider.ts';

type EncodedSeries = (number | null)[];

/** Values are stored as integer hundredths. */
const STORAGE_SCALE = 100;

/** Returns a PostgreSQL array literal. A day without any known value is stored as an empty array. */
function encodeDay(weather: HourlyWeather, name: WeatherSeriesName, dayIndex: number): string {
  const [min, max] = WEATHER_RANGES[name];
  const hours = weather[name].subarray(dayIndex * HOURS_PER_DAY, (dayIndex + 1) * HOURS_PER_DAY);
  const values = Array.from(hours, (value) =>
    value >= min && value <= max ? Math.round(value * STORAGE_SCALE) : 'NULL',
  );
  return values.every((value) => value === 'NULL') ? '{}' : `{${values.join(',')}}`;
}

/** Replaces the days of `weather`, which must span whole UTC days. Unchanged rows are not rewritten. */
export async function storeWeather(
  db: Queryable,
  vineyardId: string,
  weather: HourlyWeather,
  source: string,
): Promise<void> {
  const dayCount = weather.tempC.length / HOURS_PER_DAY;
  const columns = WEATHER_SERIES_NAMES.map((name) =>
    Array.from({ length: dayCount }, (_, dayIndex) => encodeDay(weather, name, dayIndex)),
  );
  await queryRows(
    db,
    `INSERT INTO weather_days (vineyard_id, day, temp_c, rh_pct, rain_mm, leaf_wet_min, wind_ms, source)
     SELECT $1, date 'epoch' + $2::int + number::int - 1, temp_c::smallint[], rh_pct::smallint[],
            rain_mm::smallint[], leaf_wet_min::smallint[], wind_ms::smallint[], $3
     FROM unnest($4::text[], $5::text[], $6::text[], $7::text[], $8::text[]) WITH ORDINALITY
       AS pulled (temp_c, rh_pct, rain_mm, leaf_wet_min, wind_ms, number)
     ON CONFLICT (vineyard_id, day) DO UPDATE
     SET temp_c = excluded.temp_c, rh_pct = excluded.rh_pct, rain_mm = excluded.rain_mm,
         leaf_wet_min = excluded.leaf_wet_min, wind_ms = excluded.wind_ms, source = excluded.source
     WHERE weather_days IS DISTINCT FROM excluded`,
    [vineyardId, weather.startMs / MS_PER_DAY, source, ...columns],
  );
}

/** Reads the UTC days that overlap `[startMs, endMs)`. */
export async function loadWeather(
  db: Queryable,
  vineyardId: string,
  startMs: number,
  endMs: number,
): Promise<HourlyWeather> {
  const firstEpochDay = Math.floor(startMs / MS_PER_DAY);
  const dayCount = Math.ceil(endMs / MS_PER_DAY) - firstEpochDay;
  const rows = await queryRows<{ day_index: number; series: EncodedSeries[] }>(
    db,
    `SELECT day - (date 'epoch' + $2::int) AS day_index,
            json_build_array(temp_c, rh_pct, rain_mm, leaf_wet_min, wind_ms) AS series
     FROM weather_days
     WHERE vineyard_id = $1 AND day >= date 'epoch' + $2::int AND day < date 'epoch' + $2::int + $3::int`,
    [vineyardId, firstEpochDay, dayCount],
  );
  const weather = createHourlyWeather(firstEpochDay * MS_PER_DAY, dayCount * HOURS_PER_DAY);
  WEATHER_SERIES_NAMES.forEach((name, seriesIndex) => {
    const target = weather[name];
    for (const row of rows) {
      const values = row.series[seriesIndex];
      const offset = row.day_index * HOURS_PER_DAY;
      for (let hour = 0; hour < values.length; hour++)
        target[offset + hour] = (values[hour] ?? NaN) / STORAGE_SCALE;
    }
  });
  return weather;
}
