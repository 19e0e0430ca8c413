import { z } from 'zod';
import { diseaseSchema, riskLevelSchema } from '../models.ts';
import { infectionSchema } from './infections.ts';
import { diseaseReasonSchema, verdictSchema } from './verdicts.ts';

/** One local day of the timeline, which spans 7 days before and after today. Null is unknown. */
const diseaseDaySchema = z.object({
  date: z.iso.date(),
  rain_mm: z.number().nullable(),
  wet_hours: z.number().nullable(),
  risk: z.number(),
  level: riskLevelSchema,
  coverage: z.number(),
});
export type DiseaseDay = z.infer<typeof diseaseDaySchema>;

export const diseaseResultSchema = z.object({
  model: diseaseSchema,
  value: z.number(),
  level: riskLevelSchema,
  coverage: z.number(),
  /** The active sprays took in less than 90% of the area. */
  partial_area: z.boolean(),
  verdict: verdictSchema,
  reason: diseaseReasonSchema,
  series: z.array(diseaseDaySchema),
  /** The last spray of each day in `series` that has one. */
  sprays: z.array(z.object({ date: z.iso.date(), product_name: z.string() })),
  /** Recent and forecast infections, oldest first. */
  infections: z.array(infectionSchema),
});
export type DiseaseResult = z.infer<typeof diseaseResultSchema>;
