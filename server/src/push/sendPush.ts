import { queryRows, type Queryable } from '../db/pool.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import type { Services } from '../services.ts';
import type { PushMessage, PushOutcome } from './pushSender.ts';

type PushServices = Pick<Services, 'push' | 'logger'> & { db: Queryable };

/** Expo accepts 100 recipients per request, and has receipts ready after about 15 minutes. */
const MAX_DEVICE_COUNT = 100;
const RECEIPT_DELAY_SECONDS = 15 * 60;

async function handleOutcome(
  { db, logger }: PushServices,
  token: string,
  outcome: PushOutcome,
): Promise<void> {
  if (outcome.status === 'unregistered')
    await db.query('DELETE FROM push_tokens WHERE token = $1', [token]);
  if (outcome.status === 'failed') logger.warn(`Push delivery failed: ${outcome.errorCode}`);
}

/** Sends `message` to the user's signed-in devices. Rejects, for a retry, if it failed for all of them. */
export async function sendPushToUser(
  services: PushServices,
  userId: string,
  message: PushMessage,
): Promise<void> {
  const rows = await queryRows<{ token: string }>(
    services.db,
    `SELECT token FROM push_tokens JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1 ORDER BY last_used_at DESC LIMIT $2`,
    [userId, MAX_DEVICE_COUNT],
  );
  const tokens = rows.map(({ token }) => token);
  if (tokens.length === 0) return;

  const outcomes = await services.push.sendMessage(tokens, message);
  const tokenByReceiptId: Record<string, string> = {};
  for (const [index, outcome] of outcomes.entries()) {
    if (outcome.status === 'accepted') tokenByReceiptId[outcome.receiptId] = tokens[index];
    await handleOutcome(services, tokens[index], outcome);
  }
  if (outcomes.some(({ status }) => status === 'accepted')) {
    await enqueueJob(
      services.db,
      'check_push_receipts',
      { tokenByReceiptId },
      { delaySeconds: RECEIPT_DELAY_SECONDS },
    );
  } else if (outcomes.some(({ status }) => status === 'failed')) {
    throw new Error(`The push service rejected all ${tokens.length} messages for user ${userId}`);
  }
}

export async function checkPushReceipts(
  services: PushServices,
  tokenByReceiptId: Record<string, string>,
): Promise<void> {
  const receipts = await services.push.fetchReceipts(Object.keys(tokenByReceiptId));
  for (const [receiptId, outcome] of Object.entries(receipts)) {
    await handleOutcome(services, tokenByReceiptId[receiptId], outcome);
  }
}
