import { buildDevApi } from '@rowrose/dev/src/api/buildDevApi.ts';
import { createTemporaryDatabase } from '@rowrose/dev/src/databases.ts';
import { createDevServices } from '@rowrose/dev/src/standIns/devServices.ts';
import { createSession } from '@rowrose/server/auth/sessions.ts';
import { createTaskList } from '@rowrose/server/jobs/tasks.ts';
import { createWorkerLogger } from '@rowrose/server/jobs/workerLogger.ts';
import { runOnce } from 'graphile-worker';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, beforeAll, beforeEach, expect, vi } from 'vitest';

/** 10:00 in Rome. At a constant 14 °C, Merlot is at BBCH 71. */
const START_TIME = '2024-06-13T08:00:00.000Z';
export const VINEYARD_FIELDS = {
  name: 'River Terrace',
  lat: 45.07,
  lon: 7.68,
  area_ha: 5,
  variety_id: 'merlot',
  soil: 'loam',
};

/** `count` dry, calm hours at 14 °C from `from`, with `values` overriding. */
export function createHours(from, count, values = {}) {
  return Array.from({ length: count }, (_, index) => ({
    time: new Date(Date.parse(from) + index * 3_600_000).toISOString(),
    temp_c: 14,
    rh_pct: 50,
    rain_mm: 0,
    wind_ms: 1,
    ...values,
  }));
}

/** 18 mm tomorrow evening: a critical downy mildew infection. */
export const STORM_HOURS = createHours('2024-06-14T16:00Z', 12, { rain_mm: 1.5 });
const DRY_SEASON_HOURS = createHours('2023-12-31T00:00Z', 190 * 24);

export function createSprayInput(vineyard, fields = {}) {
  return {
    id: randomUUID(),
    vineyard_id: vineyard.id,
    date: '2024-06-13',
    type: 'spray',
    area_ha: vineyard.area_ha,
    updated_at: START_TIME,
    products: [{ product_id: 'generic-copper', dose: 2, unit: 'kg_ha' }],
    ...fields,
  };
}

/** Gives the test file a real API on its own database, with the clock reset before each test. */
export function setUpTestBackend() {
  let database;
  let vineyardCount = 0;
  const backend = {
    services: null,
    router: null,

    /** Each method sends one request and resolves to `{ status, body }`. */
    createClient(token) {
      async function sendRequest(method, url, payload) {
        const response = await backend.router.inject({
          method,
          url,
          payload,
          headers: token ? { authorization: `Bearer ${token}` } : {},
        });
        const isJson = response.headers['content-type']?.includes('json');
        return {
          status: response.statusCode,
          body: isJson ? response.json() : response.rawPayload,
        };
      }
      const methods = ['get', 'post', 'put', 'patch', 'delete'].map((method) => [
        method,
        (url, body) => sendRequest(method, url, body),
      ]);
      return {
        ...Object.fromEntries(methods),
        listItems: async (url) => (await sendRequest('get', url)).body.items,
      };
    },

    async createUser(role = 'grower', displayName = 'Sofia Gallo') {
      const { token, user } = await createSession(
        backend.services.db,
        `${randomUUID()}@example.com`,
      );
      const client = backend.createClient(token);
      await client.post('/auth/role', { role, display_name: displayName });
      return { ...client, id: user.id, email: user.email, role, token };
    },

    /** Creates and runs a vineyard at its own point, on a dry season overridden by `hours`. */
    async createVineyard(grower, { hours = [], ...fields } = {}) {
      vineyardCount++;
      const input = { ...VINEYARD_FIELDS, lon: 7.68 + vineyardCount / 1_000, ...fields };
      // The weather comes first, since a running worker pulls a new vineyard at once.
      await backend.overrideWeather(input, [...DRY_SEASON_HOURS, ...hours]);
      const { status, body: vineyard } = await grower.post('/vineyards', input);
      expect(status).toBe(201);
      await backend.runVineyard(vineyard);
      return vineyard;
    },

    async createGrowerWithVineyard(fields) {
      const grower = await backend.createUser();
      return { grower, vineyard: await backend.createVineyard(grower, fields) };
    },

    async createLink(grower, user, fields = {}) {
      const { body: invitation } = await grower.post('/invitations', {
        role: user.role,
        ...fields,
      });
      return (await user.post('/invitations/redeem', { code: invitation.code })).body;
    },

    overrideWeather: ({ lat, lon }, hours) =>
      backend.createClient().post('/dev/weather', { lat, lon, hours }),

    async setWeather(vineyard, hours) {
      await backend.overrideWeather(vineyard, hours);
      await backend.runVineyard(vineyard);
    },

    setClock: (now) => backend.createClient().post('/dev/clock', { now }),
    runVineyard: (vineyard) =>
      backend.createClient().post('/dev/run', { vineyard_id: vineyard.id }),
    queryRows: async (sql, values) => (await backend.services.db.query(sql, values)).rows,

    async getOutput(user, vineyard, model) {
      return (await user.listItems(`/vineyards/${vineyard.id}/outputs`)).find(
        (output) => output.model === model,
      );
    },

    async findAlarm(user, model) {
      return (await user.listItems('/alarms')).find((alarm) => alarm.model === model);
    },

    /** Runs every queued job once, including those scheduled for later. */
    async runJobs() {
      const { db, logger } = backend.services;
      await db.query(
        'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
      );
      const taskList = createTaskList(backend.services, { weatherPullsPerMinute: Infinity });
      await runOnce({
        pgPool: db,
        taskList,
        logger: createWorkerLogger(logger),
        noHandleSignals: true,
      });
      // runOnce resolves before the last job's outcome is written.
      await vi.waitUntil(
        async () =>
          (await db.query('SELECT id FROM graphile_worker.jobs WHERE locked_at IS NOT NULL'))
            .rowCount === 0,
        10_000,
      );
    },
  };

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    backend.services = await createDevServices(
      database.url,
      Date.parse(START_TIME),
      pino({ level: process.env.LOG_LEVEL ?? 'silent' }),
    );
    backend.router = await buildDevApi(backend.services);
  });
  beforeEach(async () => {
    backend.services.weather.isDown = false;
    await backend.setClock(START_TIME);
  });
  afterAll(async () => {
    await backend.router.close();
    await backend.services.db.end();
    await database.drop();
  });
  return backend;
}
