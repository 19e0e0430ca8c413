import cors from '@fastify/cors';
import { registerApi } from '@rowrose/server/api.ts';
import { createRouter, type Router } from '@rowrose/server/http/router.ts';
import type { Services } from '@rowrose/server/services.ts';
import type { DevServices } from '../standIns/devServices.ts';
import { registerDevRoutes } from './devRoutes.ts';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The production API, plus the dev routes and CORS for the browser preview. */
export async function buildDevApi(
  standIns: DevServices,
  services: Services = standIns,
): Promise<Router> {
  const router = createRouter(services.logger);
  await router.register(cors, {
    origin: LOOPBACK_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3_600,
  });
  await registerApi(router, services);
  registerDevRoutes(router, services, standIns);
  return router;
}
