import type { PushMessage } from '@rowrose/server/push/pushSender.ts';

/** The response of the dev routes, which the dev panel displays. */
export interface DevState {
  now: string;
  is_live: boolean;
  is_feed_down: boolean;
  latest_mail: { to: string; code: string } | null;
  latest_push: PushMessage | null;
}
