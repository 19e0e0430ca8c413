import type { Queryable } from '../db/pool.ts';

export const HEARTBEAT_INTERVAL_MS = 5_000;
const HEARTBEAT_TIMEOUT = '30 seconds';

/**
 * Records that the worker pool `poolId` is alive, and releases the jobs of pools that are not.
 * On its own, graphile-worker keeps the jobs of a killed process locked for 4 hours.
 */
export async function sendHeartbeat(db: Queryable, poolId: string): Promise<void> {
  await db.query(
    'INSERT INTO worker_heartbeats VALUES ($1, now()) ON CONFLICT (pool_id) DO UPDATE SET seen_at = now()',
    [poolId],
  );
  await db.query(
    `WITH expired AS (DELETE FROM worker_heartbeats WHERE seen_at < now() - $1::interval RETURNING pool_id)
     SELECT graphile_worker.force_unlock_workers(array_agg(pool_id)) FROM expired HAVING count(*) > 0`,
    [HEARTBEAT_TIMEOUT],
  );
}
