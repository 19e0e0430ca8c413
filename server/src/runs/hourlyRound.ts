import { runInTransaction } from '../db/pool.ts';
import { ROUND_JOB_PRIORITY } from '../jobs/jobQueue.ts';
import { requeueHeldNotifications } from '../push/queueNotifications.ts';
import type { Services } from '../services.ts';

/**
 * Queues one refresh per vineyard, spaced to `pullsPerMinute` across all workers. A grower's
 * vineyards are adjacent, so that their single push is not delayed by the rest of the round.
 */
export async function scheduleHourlyRound({ db }: Services, pullsPerMinute: number): Promise<void> {
  await runInTransaction(db, async (client) => {
    await client.query(
      `WITH schedule AS (
         SELECT vineyards.id,
                now() + (row_number() OVER (ORDER BY owner_id, vineyards.id) - 1) * interval '1 minute' / $1 AS due_at
         FROM vineyards JOIN farms ON farms.id = farm_id
       ), marked AS (
         UPDATE vineyard_states SET round_due_at = due_at FROM schedule WHERE vineyard_id = schedule.id
       )
       SELECT count(*) FROM graphile_worker.add_jobs(ARRAY(
         SELECT json_populate_record(NULL::graphile_worker.job_spec, json_build_object(
           'identifier', 'refresh_vineyard_in_round', 'payload', json_build_object('vineyardId', id),
           'job_key', 'round ' || id, 'run_at', due_at, 'max_attempts', 3, 'priority', $2::int
         )) FROM schedule
       ), job_key_preserve_run_at => true)`,
      [pullsPerMinute, ROUND_JOB_PRIORITY],
    );
    await requeueHeldNotifications(client);
  });
}
