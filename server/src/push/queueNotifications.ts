import type { NotificationTopic } from '@rowrose/agronomy';
import { queryRows, type Queryable } from '../db/pool.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';

/** Queues `topics` for everyone who can see the vineyard and has a device registered. */
export async function queueNotifications(
  db: Queryable,
  vineyardId: string,
  topics: NotificationTopic[],
): Promise<void> {
  if (topics.length === 0) return;
  // Ordered by user, so that concurrent runs lock the delivery jobs in the same order.
  const recipients = await queryRows<{ userId: string }>(
    db,
    `WITH recipients AS (
       SELECT DISTINCT user_id
       FROM (SELECT owner_id AS user_id FROM vineyards JOIN farms ON farms.id = farm_id WHERE vineyards.id = $1
             UNION ALL
             SELECT user_id FROM access WHERE vineyard_id = $1) readers
       JOIN sessions USING (user_id)
       JOIN push_tokens ON session_id = sessions.id
     ), inserted AS (
       INSERT INTO pending_notifications (user_id, vineyard_id, topic)
       SELECT user_id, $1, unnest($2::text[]) FROM recipients
       ON CONFLICT DO NOTHING
     )
     SELECT user_id AS "userId" FROM recipients ORDER BY user_id`,
    [vineyardId, topics],
  );
  for (const payload of recipients) await enqueueJob(db, 'deliver_notifications', payload);
}

/** Retries the notifications that quiet hours held back. */
export async function requeueHeldNotifications(db: Queryable): Promise<void> {
  const recipients = await queryRows<{ userId: string }>(
    db,
    'SELECT DISTINCT user_id AS "userId" FROM pending_notifications ORDER BY user_id',
  );
  for (const payload of recipients) await enqueueJob(db, 'deliver_notifications', payload);
}
