import { z } from 'zod';
import { alarmModelSchema, type AlarmFamily } from './models.ts';
import { uuidSchema } from './primitives.ts';

/** Android notification channel id. The app creates one per value at start-up. */
export type PushChannel = AlarmFamily | 'exports';

export const pushTokenRequestSchema = z.object({
  token: z
    .string()
    .regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/, 'This is not an Expo push token.'),
});
export type PushTokenRequest = z.input<typeof pushTokenRequestSchema>;

/** The `data` payload of a notification, which selects the screen that a tap opens. */
export const notificationDataSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alarm'), vineyard_id: uuidSchema, model: alarmModelSchema }),
  z.object({ kind: z.literal('alarm_list') }),
  z.object({ kind: z.literal('export'), export_id: uuidSchema }),
]);
export type NotificationData = z.infer<typeof notificationDataSchema>;
