import { z } from 'zod';
import { queryRow } from '../db/pool.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';

/** One hour until the next round, and one for the round itself. */
const OVERDUE_AFTER = '2 hours';

const healthSchema = z.object({
  /** `behind` still has HTTP 200: the API can serve, so a load balancer must keep it. */
  status: z.enum(['ok', 'behind']),
  overdue_run_count: z.int(),
  overdue_weather_count: z.int(),
});
type OverdueCounts = Omit<z.infer<typeof healthSchema>, 'status'>;

export function registerHealthRoutes(router: Router, { db, clock }: Services): void {
  router.get('/health', {
    config: { isPublic: true },
    logLevel: 'warn',
    schema: { response: { 200: healthSchema } },
    handler: async () => {
      const counts = await queryRow<OverdueCounts>(
        db,
        `SELECT count(*) FILTER (WHERE coalesce(run_at, located_at) < cutoff) AS overdue_run_count,
                count(*) FILTER (WHERE coalesce(data_as_of, located_at) < cutoff) AS overdue_weather_count
         FROM vineyard_states, (SELECT $1::timestamptz - $2::interval AS cutoff) parameters`,
        [new Date(clock.getNowMs()), OVERDUE_AFTER],
      );
      const isBehind = counts.overdue_run_count > 0 || counts.overdue_weather_count > 0;
      return { status: isBehind ? 'behind' : 'ok', ...counts } as const;
    },
  });
}
