import { z } from 'zod';
import { alarmStateSchema } from './alarms.ts';
import { alarmLevelSchema, alarmModelSchema } from './models.ts';
import {
  createTextSchema,
  dateSchema,
  MAX_NOTE_LENGTH,
  pageQuerySchema,
  uuidSchema,
} from './primitives.ts';

const MAX_REASON_LENGTH = 500;

const visitStatusSchema = z.enum(['planned', 'done', 'cancelled']);
export type VisitStatus = z.infer<typeof visitStatusSchema>;

export const visitInputSchema = z.object({
  vineyard_id: uuidSchema,
  alarm_id: uuidSchema.nullable().default(null),
  date: dateSchema,
  reason: createTextSchema(MAX_REASON_LENGTH).default(''),
});
export type VisitInput = z.input<typeof visitInputSchema>;

export const visitUpdateSchema = z.object({
  date: dateSchema.optional(),
  reason: createTextSchema(MAX_REASON_LENGTH).optional(),
  status: visitStatusSchema.optional(),
  recommendation: createTextSchema(MAX_NOTE_LENGTH).optional(),
});
export type VisitUpdate = z.input<typeof visitUpdateSchema>;

export const visitSchema = visitInputSchema.extend({
  id: uuidSchema,
  /** Null after the technician's account is deleted. */
  technician_id: uuidSchema.nullable(),
  technician_name: z.string().nullable(),
  status: visitStatusSchema,
  recommendation: z.string(),
  vineyard_name: z.string(),
  owner_name: z.string(),
  alarm: z
    .object({ model: alarmModelSchema, level: alarmLevelSchema, state: alarmStateSchema })
    .nullable(),
});
export type Visit = z.infer<typeof visitSchema>;

export const visitQuerySchema = pageQuerySchema.extend({
  status: visitStatusSchema.optional(),
  vineyard_id: uuidSchema.optional(),
});
export type VisitQuery = z.input<typeof visitQuerySchema>;
