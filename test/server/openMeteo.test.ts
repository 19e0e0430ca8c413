import { createOpenMeteoProvider } from '@rowrose/server/weather/openMeteo.ts';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { createOpenMeteoReply, startHttpServer } from '../support/loopbackServers.ts';

const REQUEST = {
  lat: 45.07,
  lon: 7.68,
  startMs: Date.parse('2024-06-10'),
  endMs: Date.parse('2024-06-22'),
};
let server;
let provider;
let nowMs;

beforeEach(async () => {
  nowMs = Date.parse('2024-06-13T08:00Z');
  server = await startHttpServer(createOpenMeteoReply);
  const settings = {
    OPEN_METEO_FORECAST_URL: server.url,
    OPEN_METEO_HISTORY_URL: `${server.url}/history/`,
    OPEN_METEO_API_KEY: 'secret',
  };
  provider = createOpenMeteoProvider(settings, { getNowMs: () => nowMs }, 2_000);
});

afterEach(() => server.close());

it('requests UTC seconds and m/s, with the key in a header', async () => {
  await provider.fetchHours(REQUEST);
  const [{ url, headers }] = server.requests;
  expect(Object.fromEntries(url.searchParams)).toMatchObject({
    timezone: 'GMT',
    timeformat: 'unixtime',
    wind_speed_unit: 'ms',
    start_date: '2024-06-10',
  });
  expect(headers['x-api-key']).toBe('secret');
});

it('moves rain stamped at midnight to the last hour of the previous day', async () => {
  server.handleRequest = (request) =>
    createOpenMeteoReply(request, (epochMs) =>
      epochMs === Date.parse('2024-06-11') ? { precipitation: 4 } : {},
    );
  const { rainMm } = await provider.fetchHours(REQUEST);
  expect([rainMm[23], rainMm[24]]).toEqual([4, 0]);
});

it('reads null as unknown', async () => {
  server.handleRequest = (request) =>
    createOpenMeteoReply(request, () => ({ precipitation: null }));
  expect((await provider.fetchHours(REQUEST)).rainMm[0]).toBeNaN();
});

it('backfills a season from the history host without a gap', async () => {
  const weather = await provider.fetchHours({ ...REQUEST, startMs: Date.parse('2023-12-31') });
  expect(server.requests.map(({ url }) => url.pathname)).toEqual([
    '/history/v1/forecast',
    '/v1/forecast',
  ]);
  expect([...weather.tempC, ...weather.rainMm].some(Number.isNaN)).toBe(false);
});

it('sends no request for a minute after a 429', async () => {
  server.handleRequest = () => ({
    status: 429,
    body: { error: true, reason: 'Minutely API request limit exceeded' },
  });
  await expect(provider.fetchHours(REQUEST)).rejects.toThrow('HTTP 429');
  server.handleRequest = createOpenMeteoReply;
  await expect(provider.fetchHours(REQUEST)).rejects.toThrow('paused');
  nowMs += 60_000;
  await provider.fetchHours(REQUEST);
  expect(server.requests).toHaveLength(2);
});

it.each([
  [
    'an error status',
    () => ({ status: 400, body: { error: true, reason: 'Invalid date' } }),
    /Invalid date/,
  ],
  [
    'text appended under HTTP 200',
    (body) => ({ body: `${JSON.stringify(body).slice(0, 900)}Unexpected error` }),
    /JSON/,
  ],
  [
    'wind in km/h',
    (body) => ({
      body: { ...body, hourly_units: { ...body.hourly_units, wind_speed_10m: 'km/h' } },
    }),
    /wind_speed_10m/,
  ],
  [
    'a short array',
    (body) => ({ body: { ...body, hourly: { ...body.hourly, precipitation: [0] } } }),
    /differ in length/,
  ],
  ['no answer', () => null, /timeout/],
])('fails on %s', async (_, corruptReply, expectedMessage) => {
  server.handleRequest = (request) => corruptReply(createOpenMeteoReply(request).body);
  await expect(provider.fetchHours(REQUEST)).rejects.toThrow(expectedMessage);
});
