import type { NotificationData, PushChannel } from '@rowrose/contract';

export interface PushMessage {
  title: string;
  body: string;
  data: NotificationData;
  channel: PushChannel;
}

/** The push service's answer for one device, from a ticket or a receipt. */
export type PushOutcome =
  | { status: 'accepted'; receiptId: string }
  | { status: 'unregistered' }
  | { status: 'failed'; errorCode: string };

export interface PushSender {
  /** Returns one outcome per token, in order. Rejects if the request fails. */
  sendMessage: (tokens: string[], message: PushMessage) => Promise<PushOutcome[]>;
  /** Omits the receipts that are not available. */
  fetchReceipts: (receiptIds: string[]) => Promise<Record<string, PushOutcome>>;
}
