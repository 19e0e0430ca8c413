import { MS_PER_HOUR } from '@rowrose/agronomy';
import type { Coordinates } from '@rowrose/contract';
import { queryRows, type Queryable } from '@rowrose/server/db/pool.ts';
import type { WeatherProvider } from '@rowrose/server/weather/weatherProvider.ts';
import { generateWeather } from './generatedClimate.ts';
import { setWeatherHour, type WeatherHour } from './weatherHours.ts';

/** The generated climate, with overrides that are stored in the database. */
export interface FakeWeather extends WeatherProvider {
  isDown: boolean;
  overrideHours: (coordinates: Coordinates, hours: WeatherHour[]) => Promise<void>;
}

function formatPoint({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(4)} ${lon.toFixed(4)}`;
}

export async function createFakeWeather(db: Queryable): Promise<FakeWeather> {
  await db.query(`
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.weather_overrides (
      point text, epoch_hour int, measurements json NOT NULL, PRIMARY KEY (point, epoch_hour)
    )`);

  const fakeWeather: FakeWeather = {
    name: 'generated',
    isDown: false,

    async overrideHours(coordinates, hours) {
      const hourByEpochHour = Object.fromEntries(
        hours.map((hour) => [Math.floor(Date.parse(hour.time) / MS_PER_HOUR), hour]),
      );
      await db.query(
        `INSERT INTO dev.weather_overrides SELECT $1, key::int, value FROM json_each($2)
         ON CONFLICT (point, epoch_hour) DO UPDATE SET measurements = excluded.measurements`,
        [formatPoint(coordinates), hourByEpochHour],
      );
    },

    async fetchHours(request) {
      if (fakeWeather.isDown) throw new Error('The fake weather feed is switched off');
      const weather = generateWeather(request);
      const overrides = await queryRows<{ hour: number; measurements: WeatherHour }>(
        db,
        `SELECT epoch_hour - $2 AS hour, measurements FROM dev.weather_overrides
         WHERE point = $1 AND epoch_hour >= $2 AND epoch_hour < $3`,
        [formatPoint(request), request.startMs / MS_PER_HOUR, request.endMs / MS_PER_HOUR],
      );
      for (const { hour, measurements } of overrides) setWeatherHour(weather, hour, measurements);
      return weather;
    },
  };
  return fakeWeather;
}
