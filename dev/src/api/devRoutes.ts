import { MS_PER_HOUR } from '@rowrose/agronomy';
import { ApiError, codeRequestSchema, uuidSchema } from '@rowrose/contract';
import { createSession } from '@rowrose/server/auth/sessions.ts';
import { queryRows } from '@rowrose/server/db/pool.ts';
import type { Router } from '@rowrose/server/http/router.ts';
import { requeueHeldNotifications } from '@rowrose/server/push/queueNotifications.ts';
import { refreshVineyard } from '@rowrose/server/runs/runVineyard.ts';
import type { Services } from '@rowrose/server/services.ts';
import type { VineyardLocation } from '@rowrose/server/vineyards/lockVineyard.ts';
import { z } from 'zod';
import { SAMPLE_ACCOUNTS } from '../samples/sampleAccounts.ts';
import type { DevServices } from '../standIns/devServices.ts';
import { createRainHours, instantSchema, weatherHourSchema } from '../standIns/weatherHours.ts';
import type { DevState } from './devState.ts';

const config = { isPublic: true };
const MAX_WEATHER_BODY_BYTES = 16_000_000;

function listAllVineyards({ db }: Services): Promise<VineyardLocation[]> {
  return queryRows<VineyardLocation>(db, 'SELECT id, lat, lon, time_zone FROM vineyards');
}

/** `services` is what the API runs on. It differs from `standIns` only in live mode. */
export function registerDevRoutes(router: Router, services: Services, standIns: DevServices): void {
  const getState = (): DevState => ({
    now: new Date(services.clock.getNowMs()).toISOString(),
    is_live: services !== standIns,
    is_feed_down: standIns.weather.isDown,
    latest_mail: standIns.mail.findLatestCode(),
    latest_push: standIns.push.messages.at(-1) ?? null,
  });

  router.get('/dev/state', { config, handler: getState });

  router.get('/dev/mail', {
    config,
    schema: { querystring: z.object({ to: codeRequestSchema.shape.email }) },
    handler: ({ query }) => {
      const mail = standIns.mail.findLatestCode(query.to);
      if (!mail) throw new ApiError(404, `No mail has been sent to ${query.to}.`);
      return { code: mail.code };
    },
  });

  router.post('/dev/session', {
    config,
    schema: {
      body: z.object({ email: z.enum(Object.values(SAMPLE_ACCOUNTS).map(({ email }) => email)) }),
    },
    handler: ({ body }) => createSession(services.db, body.email),
  });

  router.post('/dev/clock', {
    config,
    schema: { body: z.object({ now: instantSchema }) },
    handler: ({ body }) => standIns.clock.setNowMs(Date.parse(body.now)).then(getState),
  });

  router.post('/dev/feed', {
    config,
    schema: { body: z.object({ down: z.boolean() }) },
    handler: ({ body }) => {
      standIns.weather.isDown = body.down;
      return getState();
    },
  });

  router.post('/dev/weather', {
    config,
    bodyLimit: MAX_WEATHER_BODY_BYTES,
    schema: {
      body: z.object({ lat: z.number(), lon: z.number(), hours: z.array(weatherHourSchema) }),
    },
    handler: ({ body }) => standIns.weather.overrideHours(body, body.hours).then(getState),
  });

  router.post('/dev/rain', {
    config,
    schema: {
      body: z.object({
        starts_in_hours: z.number(),
        hour_count: z.int().positive().max(240),
        rain_mm: z.number().positive(),
      }),
    },
    handler: async ({ body }) => {
      const hours = createRainHours(
        services.clock.getNowMs() + body.starts_in_hours * MS_PER_HOUR,
        body.hour_count,
        body.rain_mm,
      );
      for (const vineyard of await listAllVineyards(services))
        await standIns.weather.overrideHours(vineyard, hours);
      return getState();
    },
  });

  router.post('/dev/run', {
    config,
    schema: { body: z.object({ vineyard_id: uuidSchema.optional() }) },
    handler: async ({ body }) => {
      const vineyards = body.vineyard_id
        ? [{ id: body.vineyard_id }]
        : await listAllVineyards(services);
      for (const { id } of vineyards) await refreshVineyard(services, id, { isWholeSeason: true });
      await requeueHeldNotifications(services.db);
      return getState();
    },
  });
}
