import { z } from 'zod';
import { alarmLevelSchema, alarmModelSchema } from './models.ts';
import { reasonSchema } from './outputs/modelOutputs.ts';
import { timestampSchema, uuidSchema } from './primitives.ts';
import { vineyardQuerySchema } from './vineyards.ts';

export const alarmStateSchema = z.enum(['active', 'acknowledged', 'resolved']);
export type AlarmState = z.infer<typeof alarmStateSchema>;

export const alarmSchema = z.object({
  id: uuidSchema,
  vineyard_id: uuidSchema,
  model: alarmModelSchema,
  level: alarmLevelSchema,
  state: alarmStateSchema,
  opened_at: timestampSchema,
  closed_at: timestampSchema.nullable(),
  /** Start of the 48 h period below 0.3 that resolves the alarm; null while the risk holds. */
  low_since: timestampSchema.nullable(),
  /** The reason of the model's latest output, so that an alarm never contradicts the dashboard. */
  reason: reasonSchema,
  data_as_of: timestampSchema.nullable(),
  vineyard_name: z.string(),
  time_zone: z.string(),
  owner_id: uuidSchema,
  owner_name: z.string(),
});
export type Alarm = z.infer<typeof alarmSchema>;

export const alarmQuerySchema = vineyardQuerySchema.extend({ vineyard_id: uuidSchema.optional() });
export type AlarmQuery = z.input<typeof alarmQuerySchema>;

export const alarmUpdateSchema = z.object({
  state: z.literal('acknowledged', 'An alarm can only be acknowledged.'),
});
