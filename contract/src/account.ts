import { z } from 'zod';
import { alarmFamilySchema } from './models.ts';
import { nameSchema } from './primitives.ts';
import { unitSystemSchema } from './units.ts';

export const accountUpdateSchema = z.object({
  display_name: nameSchema.optional(),
  units: unitSystemSchema.optional(),
  notifications: z.partialRecord(alarmFamilySchema, z.boolean()).optional(),
});
export type AccountUpdate = z.input<typeof accountUpdateSchema>;

/** The rows that deleting a vineyard or an account would remove. */
export const recordCountsSchema = z.object({ vineyard_count: z.int(), operation_count: z.int() });
export type RecordCounts = z.infer<typeof recordCountsSchema>;
