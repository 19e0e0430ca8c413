import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  MAX_NAME_LENGTH,
  nameSchema,
  pageQuerySchema,
} from './primitives.ts';

export const productIdSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Choose a product.');

const productCategorySchema = z.enum(
  ['protection', 'herbicide', 'fertiliser'],
  'Choose a category.',
);
export type ProductCategory = z.infer<typeof productCategorySchema>;

const mobilitySchema = z.enum(['contact', 'translaminar', 'systemic']);
export type Mobility = z.infer<typeof mobilitySchema>;

export const doseUnitSchema = z.enum(['kg_ha', 'l_ha', 'g_hl', 'ml_hl'], 'Choose a unit.');
export type DoseUnit = z.infer<typeof doseUnitSchema>;

/** Residual action against one target, from the substances that act on that target. */
const targetProtectionSchema = z.object({
  target: z.string(),
  persistence_days: z.int(),
  /** Null disables wash-off. */
  rainfastness_mm: z.number().nullable(),
});
export type TargetProtection = z.infer<typeof targetProtectionSchema>;

/** One authorised vine use on an official label. Null means "not stated". */
const labelUseSchema = z.object({
  target: z.string(),
  /** The dose as the register states it, which may be in a unit that has no `DoseUnit`. */
  dose_text: z.string(),
  max_dose: z.number().nullable(),
  max_dose_unit: doseUnitSchema.nullable(),
  harvest_interval_days: z.int().nullable(),
  first_bbch: z.int().nullable(),
  last_bbch: z.int().nullable(),
});
export type LabelUse = z.infer<typeof labelUseSchema>;

const shortTextSchema = createTextSchema(MAX_NAME_LENGTH);
const percentSchema = z
  .number('Enter a percentage from 0 to 100.')
  .min(0)
  .max(100)
  .nullable()
  .default(null);

const productFieldsSchema = z.object({
  name: nameSchema,
  category: productCategorySchema,
  functions: z.array(shortTextSchema).max(10).default([]),
  active_substances: z.array(shortTextSchema).max(20).default([]),
  mobility: mobilitySchema.nullable().default(null),
  mode_of_action: shortTextSchema.default(''),
  formulation: shortTextSchema.default(''),
  concentration: shortTextSchema.default(''),
  targets: z.array(shortTextSchema).max(40).default([]),
  persistence_days: z
    .int('Enter whole days, from 0 to 365.')
    .min(0)
    .max(365)
    .nullable()
    .default(null),
  rainfastness_mm: z
    .number('Enter the rain that washes it off.')
    .min(0)
    .max(1_000)
    .nullable()
    .default(null),
  authorisation_number: shortTextSchema.default(''),
  max_dose: z.number().positive('The dose must be more than 0.').nullable().default(null),
  max_dose_unit: doseUnitSchema.nullable().default(null),
  harvest_interval_days: z
    .int('Enter whole days, from 0 to 365.')
    .min(0)
    .max(365)
    .nullable()
    .default(null),
  /** Elemental N, P and K, in percent by mass. */
  n_pct: percentSchema,
  p_pct: percentSchema,
  k_pct: percentSchema,
});

export const productInputSchema = productFieldsSchema.refine(
  (product) => product.max_dose === null || product.max_dose_unit !== null,
  {
    path: ['max_dose_unit'],
    error: 'Choose the unit of the maximum dose.',
  },
);
export type ProductFields = z.output<typeof productInputSchema>;
export type ProductInput = z.input<typeof productInputSchema>;

export const productSchema = productFieldsSchema.extend({
  id: z.string(),
  source: z.enum(['starter', 'ephy', 'user']),
  // Official registers exceed the length limits of user input.
  active_substances: z.array(z.string()),
  concentration: z.string(),
  aliases: z.array(z.string()),
  protection: z.array(targetProtectionSchema),
  uses: z.array(labelUseSchema),
  country: z.string().nullable(),
  edition: dateSchema.nullable(),
  withdrawn: z.boolean(),
});
export type Product = z.infer<typeof productSchema>;

export const productQuerySchema = pageQuerySchema.extend({
  q: shortTextSchema.optional(),
  category: productCategorySchema.optional(),
  function: shortTextSchema.optional(),
  active_substance: shortTextSchema.optional(),
  mobility: mobilitySchema.optional(),
  mode_of_action: shortTextSchema.optional(),
  formulation: shortTextSchema.optional(),
  concentration: shortTextSchema.optional(),
  target: shortTextSchema.optional(),
  /** Excludes other countries' registers. Generic and own products have no country, and stay. */
  country: shortTextSchema.optional(),
});
export type ProductQuery = z.input<typeof productQuerySchema>;
