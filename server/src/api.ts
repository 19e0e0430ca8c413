import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { registerAccountRoutes } from './account/accountRoutes.ts';
import { registerAlarmRoutes } from './alarms/alarmRoutes.ts';
import { registerAuthentication } from './auth/authentication.ts';
import { registerAuthRoutes } from './auth/authRoutes.ts';
import { registerExportRoutes } from './exports/exportRoutes.ts';
import { registerHealthRoutes } from './health/healthRoutes.ts';
import { registerOpenApi } from './http/openApi.ts';
import { registerRateLimiting } from './http/rateLimits.ts';
import type { Router } from './http/router.ts';
import { registerInvitationRoutes } from './links/invitationRoutes.ts';
import { registerLinkRoutes } from './links/linkRoutes.ts';
import { registerObservationRoutes } from './observations/observationRoutes.ts';
import { registerOperationRoutes } from './operations/operationRoutes.ts';
import { registerDeliveryRoutes } from './organisation/deliveryRoutes.ts';
import { registerLotRoutes } from './organisation/lotRoutes.ts';
import { registerTargetRoutes } from './organisation/targetRoutes.ts';
import { registerProductRoutes } from './products/productRoutes.ts';
import { registerPushRoutes } from './push/pushRoutes.ts';
import { registerOutputRoutes } from './runs/outputRoutes.ts';
import type { Services } from './services.ts';
import { registerFarmRoutes } from './vineyards/farmRoutes.ts';
import { registerVineyardRoutes } from './vineyards/vineyardRoutes.ts';
import { registerVisitRoutes } from './visits/visitRoutes.ts';

const ROUTE_REGISTRARS = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerPushRoutes,
  registerFarmRoutes,
  registerVineyardRoutes,
  registerOutputRoutes,
  registerAlarmRoutes,
  registerObservationRoutes,
  registerOperationRoutes,
  registerProductRoutes,
  registerExportRoutes,
  registerInvitationRoutes,
  registerLinkRoutes,
  registerVisitRoutes,
  registerTargetRoutes,
  registerLotRoutes,
  registerDeliveryRoutes,
];

export async function registerApi(router: Router, services: Services): Promise<void> {
  await router.register(helmet);
  await router.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await registerRateLimiting(router, services.db);
  await registerOpenApi(router);
  registerAuthentication(router, services.db);
  for (const registerRoutes of ROUTE_REGISTRARS) registerRoutes(router, services);
}
