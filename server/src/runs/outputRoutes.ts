import {
  expireOutputs,
  formatAdviceText,
  idParamsSchema,
  vineyardOutputsSchema,
} from '@rowrose/contract';
import { requireVineyardAccess } from '../access/vineyardAccess.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { loadOutputs } from './outputStore.ts';

export function registerOutputRoutes(router: Router, { db, clock }: Services): void {
  router.get('/vineyards/:id/outputs', {
    schema: { params: idParamsSchema, response: { 200: vineyardOutputsSchema } },
    handler: async ({ params, user }) => {
      const vineyard = await requireVineyardAccess(db, user.id, params.id, 'read');
      const context = { nowMs: clock.getNowMs(), timeZone: vineyard.time_zone, units: user.units };
      // Stored outputs also age if the worker stops.
      const outputs = expireOutputs(await loadOutputs(db, vineyard.id), context.nowMs);
      return {
        ...outputs,
        items: outputs.items.map((item) => ({
          ...item,
          advice: formatAdviceText(item.reason, context),
        })),
      };
    },
  });
}
