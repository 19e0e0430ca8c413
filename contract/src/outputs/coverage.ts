import { z } from 'zod';
import { diseaseSchema } from '../models.ts';
import { partialAreaSchema, protectionEndSchema } from './verdicts.ts';

export const coverageReasonSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('coverage_partial'),
    disease: diseaseSchema,
    gap: partialAreaSchema,
    spray_advised: z.boolean(),
  }),
  z.object({
    code: z.literal('coverage_ending'),
    disease: diseaseSchema,
    protection_end: protectionEndSchema,
    exposure_start: z.iso.datetime(),
    spray_by: z.iso.datetime().nullable(),
  }),
  z.object({ code: z.literal('coverage_summary'), protected_diseases: z.array(diseaseSchema) }),
]);
export type CoverageReason = z.infer<typeof coverageReasonSchema>;

/** The decay of one product of one operation, for the targets that share its persistence. */
const treatmentCurveSchema = z.object({
  operation_id: z.string(),
  targets: z.array(z.string()),
  area_ha: z.number(),
  persistence_days: z.int(),
  rainfastness_mm: z.number().nullable(),
  coverage: z.number(),
  protection_end: protectionEndSchema,
  wash_off_times: z.array(z.iso.datetime()),
  /** Coverage per day from the spray date: the current value for today, else the day's last. */
  daily_coverage: z.array(z.number()),
});
export type TreatmentCurve = z.infer<typeof treatmentCurveSchema>;

export const coverageResultSchema = z.object({
  model: z.literal('coverage'),
  value: z.number(),
  reason: coverageReasonSchema,
  /** Newest first. */
  series: z.array(treatmentCurveSchema),
});
export type CoverageResult = z.infer<typeof coverageResultSchema>;
