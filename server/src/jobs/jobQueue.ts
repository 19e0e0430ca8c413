import type { Queryable } from '../db/pool.ts';

export interface JobPayloads {
  start_hourly_round: object;
  refresh_vineyard_in_round: { vineyardId: string };
  refresh_vineyard: { vineyardId: string };
  deliver_notifications: { userId: string };
  check_push_receipts: { tokenByReceiptId: Record<string, string> };
  build_export: { exportId: string };
  notify_export: { exportId: string };
  import_ephy: object;
  delete_expired_rows: object;
}

/** Lower values run first, so work that a user waits for (priority 0) overtakes a round. */
export const ROUND_JOB_PRIORITY = 10;

/** With the queue's exponential backoff, the tenth attempt is about 3.5 h after the first. */
const DEFAULT_MAX_ATTEMPTS = 10;

/** Adds a job within the transaction of `db`. It replaces a waiting job with the same payload. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0, maxAttempts = DEFAULT_MAX_ATTEMPTS } = {},
): Promise<void> {
  await db.query(
    `SELECT id FROM graphile_worker.add_job(
       $1, $2::text::json, job_key => $1 || md5($2), run_at => now() + make_interval(secs => $3), max_attempts => $4
     )`,
    [name, JSON.stringify(payload), delaySeconds, maxAttempts],
  );
}
