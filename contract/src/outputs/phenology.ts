import { z } from 'zod';
import { calibrationSchema } from '../varieties.ts';

const stageDateSchema = z.object({
  bbch: z.int(),
  date: z.iso.date(),
  /** `approximate` dates lie beyond the forecast and come from the cosine climate. */
  basis: z.enum(['observed', 'modelled', 'forecast', 'approximate']),
});
export type StageDate = z.infer<typeof stageDateSchema>;

export const sugarEstimateSchema = z.object({
  brix: z.number(),
  /** For `below` and `above`, `brix` is the nearest published point. `measured` is from a harvest. */
  basis: z.enum(['below', 'interpolated', 'above', 'measured']),
});
export type SugarEstimate = z.infer<typeof sugarEstimateSchema>;

export const phenologyReasonSchema = z.object({
  code: z.literal('stage'),
  bbch: z.int(),
  /** Null only where the climate is too cold for bud swell. */
  next_stage: stageDateSchema.nullable(),
});
export type PhenologyReason = z.infer<typeof phenologyReasonSchema>;

export const phenologyResultSchema = z.object({
  model: z.literal('phenology'),
  /** The current BBCH code. */
  value: z.number(),
  reason: phenologyReasonSchema,
  /** `gdd` is the base-10 sum since the start of the season. */
  series: z.array(
    z.object({ date: z.iso.date(), bbch: z.int(), mean_temp_c: z.number(), gdd: z.number() }),
  ),
  gdd: z.number(),
  /** Fraction of the thermal time from bud swell to ripeness. */
  progress: z.number(),
  stages: z.array(stageDateSchema),
  calibration: calibrationSchema,
  /** Past days without weather data, filled from the cosine climate. */
  estimated_day_count: z.int(),
  sugar: sugarEstimateSchema,
});
export type PhenologyResult = z.infer<typeof phenologyResultSchema>;
