import {
  createHourlyWeather,
  MS_PER_DAY,
  MS_PER_HOUR,
  type HourlyWeather,
} from '@rowrose/agronomy';
import { getLocalDate, type Clock } from '@rowrose/contract';
import { z } from 'zod';
import type { WeatherSettings } from '../settings.ts';
import type { WeatherProvider, WeatherRequest } from './weatherProvider.ts';

/** The forecast host keeps about two months of past hours, with no guarantee. */
const FORECAST_HOST_PAST_DAYS = 30;
/** The shortest quota window is one minute. */
const QUOTA_BACKOFF_MS = 60_000;
const MAX_LOGGED_BODY_LENGTH = 200;

const seriesSchema = z.array(z.number().nullable());

const responseSchema = z.object({
  hourly_units: z.object({
    time: z.literal('unixtime'),
    temperature_2m: z.literal('°C'),
    relative_humidity_2m: z.literal('%'),
    precipitation: z.literal('mm'),
    wind_speed_10m: z.literal('m/s'),
  }),
  hourly: z
    .object({
      time: z.array(z.int().multipleOf(3_600)),
      temperature_2m: seriesSchema,
      relative_humidity_2m: seriesSchema,
      precipitation: seriesSchema,
      wind_speed_10m: seriesSchema,
    })
    .refine(
      (hourly) => Object.values(hourly).every((series) => series.length === hourly.time.length),
      'hourly arrays differ in length',
    ),
});
type HourlyResponse = z.infer<typeof responseSchema>['hourly'];

function createUrl(baseUrl: string, { lat, lon, startMs, endMs }: WeatherRequest): string {
  const parameters = new URLSearchParams({
    latitude: lat.toFixed(4),
    longitude: lon.toFixed(4),
    hourly: 'temperature_2m,relative_humidity_2m,precipitation,wind_speed_10m',
    wind_speed_unit: 'ms',
    timezone: 'GMT',
    timeformat: 'unixtime',
    start_date: getLocalDate(startMs, 'utc'),
    // end_date is inclusive. The extra day holds the rain of the last requested hour.
    end_date: getLocalDate(endMs, 'utc'),
  });
  return `${baseUrl.replace(/\/$/, '')}/v1/forecast?${parameters.toString()}`;
}

function copyHours(hourly: HourlyResponse, weather: HourlyWeather): void {
  hourly.time.forEach((epochSeconds, index) => {
    const hour = (epochSeconds * 1_000 - weather.startMs) / MS_PER_HOUR;
    // Typed arrays ignore writes outside their bounds, which drops the hours beyond the request.
    weather.tempC[hour] = hourly.temperature_2m[index] ?? NaN;
    weather.rhPct[hour] = hourly.relative_humidity_2m[index] ?? NaN;
    weather.windMs[hour] = hourly.wind_speed_10m[index] ?? NaN;
    // Open-Meteo stamps precipitation with the end of its hour.
    weather.rainMm[hour - 1] = hourly.precipitation[index] ?? NaN;
  });
}

export function createOpenMeteoProvider(
  settings: WeatherSettings,
  clock: Clock,
  timeoutMs = 15_000,
): WeatherProvider {
  const {
    OPEN_METEO_FORECAST_URL: forecastUrl,
    OPEN_METEO_HISTORY_URL: historyUrl,
    OPEN_METEO_API_KEY: apiKey,
  } = settings;
  let pausedUntilMs = 0;

  async function fetchRange(baseUrl: string, request: WeatherRequest): Promise<HourlyResponse> {
    if (clock.getNowMs() < pausedUntilMs)
      throw new Error('Open-Meteo requests are paused after HTTP 429');
    const response = await fetch(createUrl(baseUrl, request), {
      headers: apiKey ? { 'X-Api-Key': apiKey } : {},
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.status === 429) pausedUntilMs = clock.getNowMs() + QUOTA_BACKOFF_MS;
    if (!response.ok) {
      const body = (await response.text()).slice(0, MAX_LOGGED_BODY_LENGTH);
      throw new Error(`Open-Meteo returned HTTP ${response.status}: ${body}`);
    }
    return responseSchema.parse(await response.json()).hourly;
  }

  return {
    name: 'open-meteo',
    async fetchHours(request) {
      const weather = createHourlyWeather(
        request.startMs,
        (request.endMs - request.startMs) / MS_PER_HOUR,
      );
      const historyEndMs =
        (Math.floor(clock.getNowMs() / MS_PER_DAY) - FORECAST_HOST_PAST_DAYS) * MS_PER_DAY;
      if (request.startMs < historyEndMs)
        copyHours(await fetchRange(historyUrl, { ...request, endMs: historyEndMs }), weather);
      copyHours(
        await fetchRange(forecastUrl, {
          ...request,
          startMs: Math.max(request.startMs, historyEndMs),
        }),
        weather,
      );
      return weather;
    },
  };
}
