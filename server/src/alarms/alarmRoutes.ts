import {
  alarmQuerySchema,
  alarmSchema,
  alarmUpdateSchema,
  createPageSchema,
  idParamsSchema,
} from '@rowrose/contract';
import { requireVineyardAccess } from '../access/vineyardAccess.ts';
import { runInTransaction } from '../db/pool.ts';
import { loadPage } from '../http/pagination.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';
import { lockVineyard } from '../vineyards/lockVineyard.ts';
import { getAlarm, listOpenAlarms } from './alarmQueries.ts';

export function registerAlarmRoutes(router: Router, { db }: Services): void {
  router.get('/alarms', {
    schema: { querystring: alarmQuerySchema, response: { 200: createPageSchema(alarmSchema) } },
    handler: ({ query, user }) =>
      loadPage(query, (limit, offset) => listOpenAlarms(db, user.id, query, limit, offset)),
  });

  router.patch('/alarms/:id', {
    schema: { params: idParamsSchema, body: alarmUpdateSchema, response: { 200: alarmSchema } },
    handler: ({ params, user }) =>
      runInTransaction(db, async (client) => {
        const alarm = await getAlarm(client, user.id, params.id);
        await requireVineyardAccess(client, user.id, alarm.vineyard_id, 'log');
        // A concurrent run would overwrite the state with the one that it read.
        await lockVineyard(client, alarm.vineyard_id);
        await client.query(
          "UPDATE alarms SET state = 'acknowledged' WHERE id = $1 AND state = 'active'",
          [alarm.id],
        );
        return getAlarm(client, user.id, alarm.id);
      }),
  });
}
