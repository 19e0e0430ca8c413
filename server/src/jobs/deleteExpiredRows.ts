import { SESSION_IDLE_TIMEOUT } from '../auth/sessions.ts';
import type { Queryable } from '../db/pool.ts';
import { EXPORT_LIFETIME, failAbandonedExports } from '../exports/exportQueries.ts';

export async function deleteExpiredRows(db: Queryable): Promise<void> {
  await db.query('DELETE FROM sign_in_codes WHERE expires_at < now()');
  await db.query('DELETE FROM rate_limits WHERE expires_at < now()');
  await db.query('DELETE FROM invitations WHERE expires_at < now()');
  await db.query('DELETE FROM sessions WHERE last_used_at < now() - $1::interval', [
    SESSION_IDLE_TIMEOUT,
  ]);
  await db.query('DELETE FROM export_jobs WHERE created_at < now() - $1::interval', [
    EXPORT_LIFETIME,
  ]);
  await db.query(
    `SELECT count(*) FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND updated_at < now() - interval '1 day'
     ))`,
  );
  await failAbandonedExports(db);
}
