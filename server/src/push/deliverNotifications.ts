import type { NotificationTopic } from '@rowrose/agronomy';
import {
  ALARM_FAMILY_BY_MODEL,
  formatAdvice,
  type Alarm,
  type AlarmModel,
  type Reason,
  type User,
  type VineyardVerdict,
} from '@rowrose/contract';
import { DateTime } from 'luxon';
import { listOpenAlarms } from '../alarms/alarmQueries.ts';
import {
  acquireTransactionLock,
  queryOptionalRow,
  queryRows,
  runInTransaction,
  type Queryable,
} from '../db/pool.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import type { Services } from '../services.ts';
import { composeMessage, type NotificationItem } from './composeMessage.ts';
import { sendPushToUser } from './sendPush.ts';

interface PendingNotification {
  vineyard_id: string;
  topic: NotificationTopic;
  vineyard_name: string;
  time_zone: string;
  verdict: VineyardVerdict | null;
  is_permitted: boolean;
}

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 6;
const ROUND_POLL_SECONDS = 3;

function isHeldOvernight({ topic, time_zone }: PendingNotification, nowMs: number): boolean {
  const { hour } = DateTime.fromMillis(nowMs, { zone: time_zone });
  return topic !== 'frost' && (hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR);
}

/**
 * Ignores vineyards more than 15 minutes overdue or due in a later hour, so that neither a failing
 * run nor a round that overruns its hour can hold a push back indefinitely.
 */
async function isRoundInProgress(db: Queryable, userId: string): Promise<boolean> {
  const waitingVineyard = await queryOptionalRow(
    db,
    `SELECT vineyard_id FROM list_permitted_vineyards($1) JOIN vineyard_states USING (vineyard_id)
     WHERE round_due_at BETWEEN now() - interval '15 minutes'
                            AND greatest(now(), date_trunc('hour', now(), 'UTC') + interval '55 minutes')
     LIMIT 1`,
    [userId],
  );
  return waitingVineyard !== undefined;
}

function listPendingNotifications(db: Queryable, userId: string): Promise<PendingNotification[]> {
  return queryRows<PendingNotification>(
    db,
    `SELECT vineyard_id, topic, vineyards.name AS vineyard_name, time_zone, verdict, role IS NOT NULL AS is_permitted
     FROM pending_notifications
     JOIN vineyard_states USING (vineyard_id)
     LEFT JOIN list_permitted_vineyards($1) USING (vineyard_id)
     JOIN vineyards ON vineyards.id = vineyard_id
     WHERE user_id = $1
     ORDER BY topic = 'frost' DESC, topic = 'spray' DESC, vineyards.name, topic`,
    [userId],
  );
}

/** Returns the current model and reason of `pending`, or undefined if it no longer holds. */
function findCurrentSubject(
  pending: PendingNotification,
  alarms: Alarm[],
): { model: AlarmModel; reason: Reason } | undefined {
  const { topic, verdict } = pending;
  if (!pending.is_permitted) return undefined;
  if (topic === 'spray')
    return verdict?.kind === 'spray'
      ? { model: verdict.disease, reason: verdict.reason }
      : undefined;
  return alarms.find(
    (alarm) =>
      alarm.vineyard_id === pending.vineyard_id &&
      alarm.model === topic &&
      alarm.low_since === null,
  );
}

function createItems(
  notifications: PendingNotification[],
  alarms: Alarm[],
  user: User,
  nowMs: number,
): NotificationItem[] {
  return notifications.flatMap((pending) => {
    const subject = findCurrentSubject(pending, alarms);
    if (!subject || !user.notifications[ALARM_FAMILY_BY_MODEL[subject.model]]) return [];
    const advice = formatAdvice(subject.reason, {
      nowMs,
      timeZone: pending.time_zone,
      units: user.units,
    });
    return {
      vineyardId: pending.vineyard_id,
      vineyardName: pending.vineyard_name,
      model: subject.model,
      advice,
    };
  });
}

/** Sends the user's due notifications as one push, once the round has run all their vineyards. */
export async function deliverNotifications(services: Services, userId: string): Promise<void> {
  if (await isRoundInProgress(services.db, userId)) {
    return enqueueJob(
      services.db,
      'deliver_notifications',
      { userId },
      { delaySeconds: ROUND_POLL_SECONDS },
    );
  }
  await runInTransaction(services.db, async (client) => {
    await acquireTransactionLock(client, `notifications ${userId}`);
    const nowMs = services.clock.getNowMs();
    const user = await queryOptionalRow<User>(client, 'SELECT * FROM users WHERE id = $1', [
      userId,
    ]);
    const due = (await listPendingNotifications(client, userId)).filter(
      (pending) => !isHeldOvernight(pending, nowMs),
    );
    if (!user || due.length === 0) return;

    const items = createItems(due, await listOpenAlarms(client, userId, {}, null, 0), user, nowMs);
    if (items.length > 0)
      await sendPushToUser({ ...services, db: client }, userId, composeMessage(items));
    await client.query(
      `DELETE FROM pending_notifications
       WHERE user_id = $1 AND (vineyard_id, topic) IN (SELECT * FROM unnest($2::uuid[], $3::text[]))`,
      [userId, due.map(({ vineyard_id }) => vineyard_id), due.map(({ topic }) => topic)],
    );
  });
}
