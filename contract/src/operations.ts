import { z } from 'zod';
import {
  clientTimestampSchema,
  createTextSchema,
  dateSchema,
  MAX_NAME_LENGTH,
  pageQuerySchema,
  timestampSchema,
  uuidSchema,
} from './primitives.ts';
import { doseUnitSchema, productIdSchema, productSchema } from './products.ts';
import { areaSchema } from './vineyards.ts';

export const MAX_PRODUCTS_PER_OPERATION = 12;
/** Leaves room for the losing versions that conflicts append. */
const MAX_OPERATION_NOTE_LENGTH = 20_000;

const operationTypeSchema = z.enum(
  ['spray', 'fertilising', 'weeding', 'irrigation', 'pruning', 'canopy', 'harvest', 'other'],
  'Choose a type.',
);
export type OperationType = z.infer<typeof operationTypeSchema>;

export const OPERATION_TYPE_LABELS: Record<OperationType, string> = {
  spray: 'Spray',
  fertilising: 'Fertilising',
  weeding: 'Weeding',
  irrigation: 'Irrigation',
  pruning: 'Pruning',
  canopy: 'Canopy work',
  harvest: 'Harvest',
  other: 'Other',
};

const operationProductInputSchema = z.object({
  product_id: productIdSchema,
  dose: z
    .number('Enter the dose.')
    .positive('The dose must be more than 0.')
    .max(1_000_000, 'Check the dose.'),
  unit: doseUnitSchema,
});

/** The copy of a product that an operation keeps, so that catalogue updates rewrite no history. */
export const productSnapshotSchema = productSchema.pick({
  name: true,
  category: true,
  authorisation_number: true,
  active_substances: true,
  mobility: true,
  targets: true,
  protection: true,
  max_dose: true,
  max_dose_unit: true,
  harvest_interval_days: true,
  withdrawn: true,
  n_pct: true,
  p_pct: true,
  k_pct: true,
});
export type ProductSnapshot = z.infer<typeof productSnapshotSchema>;

const operationProductSchema = operationProductInputSchema.extend(productSnapshotSchema.shape);
export type OperationProduct = z.infer<typeof operationProductSchema>;

const operationFieldsSchema = z.object({
  id: uuidSchema,
  vineyard_id: uuidSchema,
  date: dateSchema,
  /** `HH:mm` in the vineyard's time zone. */
  start_time: z.iso
    .time({ precision: -1, error: 'Enter a time such as 07:30.' })
    .nullable()
    .default(null),
  type: operationTypeSchema,
  water_l_ha: z
    .number()
    .positive('The water volume must be more than 0.')
    .max(10_000_000, 'Check the water volume.')
    .nullable()
    .default(null),
  area_ha: areaSchema,
  operator: createTextSchema(MAX_NAME_LENGTH).default(''),
  notes: createTextSchema(MAX_OPERATION_NOTE_LENGTH).default(''),
  harvest_t: z
    .number('Enter the weight picked.')
    .positive()
    .max(1_000_000)
    .nullable()
    .default(null),
  harvest_brix: z
    .number('Enter the sugar, from 1 to 60 °Brix.')
    .min(1)
    .max(60)
    .nullable()
    .default(null),
  updated_at: timestampSchema,
});

export const operationInputSchema = operationFieldsSchema
  .extend({
    products: z.array(operationProductInputSchema).max(MAX_PRODUCTS_PER_OPERATION).default([]),
    updated_at: clientTimestampSchema,
    base_updated_at: timestampSchema.nullish(),
  })
  .refine((operation) => operation.type !== 'spray' || operation.products.length > 0, {
    path: ['products'],
    error: 'A spray needs at least one product.',
  });
export type OperationWrite = z.output<typeof operationInputSchema>;
export type OperationInput = z.input<typeof operationInputSchema>;

export const operationSchema = operationFieldsSchema.extend({
  notes: z.string(),
  products: z.array(operationProductSchema),
  /** Null after the author's account is deleted. */
  author_id: uuidSchema.nullable(),
  author_name: z.string().nullable(),
  vineyard_name: z.string(),
});
export type Operation = z.infer<typeof operationSchema>;

export const operationQuerySchema = pageQuerySchema.extend({
  vineyard_id: uuidSchema.optional(),
  type: operationTypeSchema.optional(),
});
export type OperationQuery = z.input<typeof operationQuerySchema>;
