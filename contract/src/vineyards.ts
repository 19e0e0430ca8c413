import { z } from 'zod';
import { alarmLevelSchema } from './models.ts';
import { sugarEstimateSchema } from './outputs/phenology.ts';
import { vineyardVerdictSchema } from './outputs/verdicts.ts';
import {
  createTextSchema,
  MAX_NAME_LENGTH,
  MAX_PAGE_SIZE,
  nameSchema,
  pageQuerySchema,
  timestampSchema,
  uuidSchema,
} from './primitives.ts';

const MAX_AREA_HA = 10_000;

const soilSchema = z.enum(
  [
    'sand',
    'loamy_sand',
    'sandy_loam',
    'loam',
    'silt_loam',
    'silt',
    'silty_clay_loam',
    'silty_clay',
    'clay',
  ],
  'Choose a soil texture.',
);
export type Soil = z.infer<typeof soilSchema>;

export const SOIL_LABELS: Record<Soil, string> = {
  sand: 'Sand',
  loamy_sand: 'Loamy sand',
  sandy_loam: 'Sandy loam',
  loam: 'Loam',
  silt_loam: 'Silt loam',
  silt: 'Silt',
  silty_clay_loam: 'Silty clay loam',
  silty_clay: 'Silty clay',
  clay: 'Clay',
};

/** The caller's relation to a vineyard. */
const vineyardRoleSchema = z.enum(['owner', 'technician', 'org_manager']);
export type VineyardRole = z.infer<typeof vineyardRoleSchema>;

export const farmInputSchema = z.object({ name: nameSchema });
export type FarmInput = z.input<typeof farmInputSchema>;

export const farmSchema = z.object({ id: uuidSchema, owner_id: uuidSchema, name: z.string() });
export type Farm = z.infer<typeof farmSchema>;

export const areaSchema = z
  .number('Enter the area.')
  .positive('The area must be more than 0.')
  .max(MAX_AREA_HA, `The area can be at most ${MAX_AREA_HA} ha.`);

export const vineyardInputSchema = z.object({
  /** Defaults to the current farm on update, and to the owner's first farm on creation. */
  farm_id: uuidSchema.nullish(),
  name: nameSchema,
  lat: z.number('Enter a latitude between -90 and 90.').min(-90).max(90),
  lon: z.number('Enter a longitude between -180 and 180.').min(-180).max(180),
  area_ha: areaSchema,
  variety_id: z.string('Choose a variety from the list.').regex(/^[a-z0-9-]{1,80}$/),
  planting_year: z
    .int('Enter the planting year with four digits.')
    .min(1500)
    .max(2199)
    .nullable()
    .default(null),
  training: createTextSchema(MAX_NAME_LENGTH).default(''),
  soil: soilSchema,
  irrigated: z.boolean('Say whether the vineyard is irrigated.').default(false),
  parcel_reference: createTextSchema(MAX_NAME_LENGTH).default(''),
  expected_yield_t_ha: z
    .number('Enter a yield above 0 and at most 100 t/ha.')
    .positive()
    .max(100)
    .nullable()
    .default(null),
  black_rot_advice: z.boolean().default(true),
  grey_mould_advice: z.boolean().default(true),
});
export type VineyardInput = z.input<typeof vineyardInputSchema>;
export type VineyardFields = z.output<typeof vineyardInputSchema>;

export const vineyardSchema = vineyardInputSchema.extend({
  id: uuidSchema,
  farm_id: uuidSchema,
  farm_name: z.string(),
  owner_id: uuidSchema,
  owner_name: z.string(),
  caller_role: vineyardRoleSchema,
  variety_name: z.string(),
  time_zone: z.string(),
  created_at: timestampSchema,
  /** The highest level among open alarms. */
  alarm_level: alarmLevelSchema.nullable(),
  run_at: timestampSchema.nullable(),
  // The remaining fields are null until the first run that has weather data.
  data_as_of: timestampSchema.nullable(),
  bbch: z.int().nullable(),
  verdict: vineyardVerdictSchema.nullable(),
  sugar: sugarEstimateSchema.nullable(),
});
export type Vineyard = z.infer<typeof vineyardSchema>;

export const vineyardQuerySchema = pageQuerySchema.extend({
  limit: pageQuerySchema.shape.limit.unwrap().default(MAX_PAGE_SIZE),
  grower_id: uuidSchema.optional(),
});
export type VineyardQuery = z.input<typeof vineyardQuerySchema>;
