import { z } from 'zod';
import { riskLevelSchema } from '../models.ts';

export const infectionSchema = z.object({
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  peak: z.number(),
  level: riskLevelSchema,
  /** The 3-10 rule held during this infection. */
  primary: z.boolean(),
  // Weather totals from the onset of rain or wetness to `end`.
  rain_mm: z.number(),
  wet_hours: z.int(),
  mean_temp_c: z.number().nullable(),
  /** The Gubler-Thomas index, where it caused a powdery mildew infection. */
  powdery_index: z.number().nullable(),
  needs_cover: z.boolean(),
  /** `sprayed_in_time`: a powdery mildew day that began unprotected but met its deadline. */
  protection: z.enum(['protected', 'outlasted', 'sprayed_in_time', 'unprotected', 'no_record']),
  /** The product that protected the first hour. */
  product_name: z.string().nullable(),
  symptoms_from: z.iso.date(),
  symptoms_to: z.iso.date(),
});
export type Infection = z.infer<typeof infectionSchema>;
