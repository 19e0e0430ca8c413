import { z } from 'zod';
import { vineyardIdsSchema } from './links.ts';
import { dateSchema, nameSchema, uuidSchema } from './primitives.ts';

const seasonSchema = z.int('Enter the harvest year with four digits.').min(1990).max(2199);

export const seasonQuerySchema = z.object({
  season: z.coerce.number<number>().pipe(seasonSchema).optional(),
});
export type SeasonQuery = z.input<typeof seasonQuerySchema>;

const targetMetricSchema = z.enum(
  ['yield_t_ha', 'sugar_brix', 'treatments_max'],
  'Choose a kind of target.',
);
export type TargetMetric = z.infer<typeof targetMetricSchema>;

export const targetInputSchema = z.object({
  metric: targetMetricSchema,
  value: z.number('Enter a target above 0 and at most 100.').positive().max(100),
  season: seasonSchema,
});
export type TargetInput = z.input<typeof targetInputSchema>;

export const targetSchema = targetInputSchema.extend({
  id: uuidSchema,
  org_id: uuidSchema,
  /**
   * From the members' registers: tonnes per harvested hectare, mean Brix weighted by area, or the
   * most whole-area spray passes in one vineyard. Null without any such record.
   */
  actual: z.number().nullable(),
  /** The number of member vineyards with a record that counts towards `actual`. */
  reporting_vineyard_count: z.int(),
});
export type Target = z.infer<typeof targetSchema>;

export const lotInputSchema = z.object({
  name: nameSchema,
  season: seasonSchema,
  vineyard_ids: vineyardIdsSchema,
});
export type LotInput = z.input<typeof lotInputSchema>;

export const lotSchema = lotInputSchema.extend({
  id: uuidSchema,
  org_id: uuidSchema,
  vineyard_ids: z.array(uuidSchema),
  area_ha: z.number(),
});
export type Lot = z.infer<typeof lotSchema>;

export const deliveryInputSchema = z.object({
  lot_id: uuidSchema,
  date: dateSchema,
  expected_t: z
    .number('Enter the expected weight, above 0.')
    .positive()
    .max(1_000_000, 'Check the weight.'),
});
export type DeliveryInput = z.input<typeof deliveryInputSchema>;

export const deliverySchema = deliveryInputSchema.extend({ id: uuidSchema, lot_name: z.string() });
export type Delivery = z.infer<typeof deliverySchema>;
