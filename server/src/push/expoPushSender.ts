import { Expo, type ExpoPushErrorReceipt, type ExpoPushMessage } from 'expo-server-sdk';
import { Agent } from 'undici';
import type { PushOutcome, PushSender } from './pushSender.ts';

interface ExpoPushOptions {
  accessToken?: string;
  timeoutMs?: number;
}

/** Advice older than this is stale, so an unreachable phone must not receive it later. */
const MESSAGE_TTL_SECONDS = 12 * 3_600;

/** Keeps only the error code, because Expo's error message contains the push token. */
function convertError({ details }: ExpoPushErrorReceipt): PushOutcome {
  if (details?.error === 'DeviceNotRegistered') return { status: 'unregistered' };
  return { status: 'failed', errorCode: details?.error ?? 'Unknown' };
}

export function createExpoPushSender({
  accessToken,
  timeoutMs = 15_000,
}: ExpoPushOptions): PushSender {
  const httpAgent = new Agent({ headersTimeout: timeoutMs, bodyTimeout: timeoutMs });
  const expo = new Expo({ accessToken, httpAgent });

  return {
    async sendMessage(tokens, { channel, ...content }) {
      const messages = tokens.map((to): ExpoPushMessage => ({
        ...content,
        to,
        channelId: channel,
        priority: 'high',
        sound: 'default',
        ttl: MESSAGE_TTL_SECONDS,
      }));
      const tickets = await expo.sendPushNotificationsAsync(messages);
      return tickets.map((ticket) =>
        ticket.status === 'ok'
          ? { status: 'accepted', receiptId: ticket.id }
          : convertError(ticket),
      );
    },

    async fetchReceipts(receiptIds) {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds);
      return Object.fromEntries(
        Object.entries(receipts).map(([receiptId, receipt]) => [
          receiptId,
          receipt.status === 'ok' ? { status: 'accepted', receiptId } : convertError(receipt),
        ]),
      );
    },
  };
}
