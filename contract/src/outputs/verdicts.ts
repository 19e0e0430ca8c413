import { z } from 'zod';
import { diseaseSchema } from '../models.ts';
import { dataGapReasonSchema } from './dataGaps.ts';
import { infectionSchema } from './infections.ts';

const verdictKindSchema = z.enum(['spray', 'unknown', 'scout', 'protected', 'watch', 'none']);
export type VerdictKind = z.infer<typeof verdictKindSchema>;

/** A `spray` verdict without `by` means "as soon as it is dry". */
export const verdictSchema = z.object({ kind: verdictKindSchema, by: z.iso.datetime().optional() });
export type Verdict = z.infer<typeof verdictSchema>;

const sprayWindowSchema = z.object({
  start: z.iso.datetime(),
  end: z.iso.datetime(),
  wind_known: z.boolean(),
});
export type SprayWindow = z.infer<typeof sprayWindowSchema>;

export const protectionEndSchema = z.object({
  kind: z.enum(['expired', 'washed_off']),
  product_name: z.string(),
  spray_date: z.iso.date(),
  time: z.iso.datetime(),
});
export type ProtectionEnd = z.infer<typeof protectionEndSchema>;

export const partialAreaSchema = z.object({
  kind: z.literal('partial_area'),
  unprotected_ha: z.number(),
  area_ha: z.number(),
});
export type PartialArea = z.infer<typeof partialAreaSchema>;

/** The cause of missing protection. */
const protectionGapSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('no_spray') }),
  protectionEndSchema,
  partialAreaSchema,
]);
export type ProtectionGap = z.infer<typeof protectionGapSchema>;

/** The rule under which an infection needs no spray. */
const watchCauseSchema = z.enum([
  'not_critical',
  'resistant_stage',
  'window_sprayed',
  'advice_off',
  'recently_sprayed',
  'began_protected',
]);
export type WatchCause = z.infer<typeof watchCauseSchema>;

const restCauseSchema = z.enum(['dormant', 'resistant_stage', 'harvested']);
export type RestCause = z.infer<typeof restCauseSchema>;

export const restReasonSchema = z.object({ code: z.literal('at_rest'), cause: restCauseSchema });
export type RestReason = z.infer<typeof restReasonSchema>;

const infectionFields = { disease: diseaseSchema, infection: infectionSchema };
const sprayFields = {
  ...infectionFields,
  gap: protectionGapSchema,
  window: sprayWindowSchema.nullable(),
};

export const diseaseAdviceReasonSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('spray_before'),
    ...sprayFields,
    by: z.iso.datetime(),
    /** The start of an earlier, exposed downy infection that a spray can still act on. */
    exposed_infection_start: z.iso.datetime().nullable(),
  }),
  z.object({ code: z.literal('spray_when_dry'), ...sprayFields }),
  z.object({
    code: z.literal('scout'),
    ...infectionFields,
    protection_end: protectionEndSchema.nullable(),
  }),
  z.object({
    code: z.literal('protected'),
    diseases: z.array(diseaseSchema),
    protection_end: protectionEndSchema,
    /** There is risk and coverage is 0.5 or less, so the alarm is open. */
    fading: z.boolean(),
  }),
  z.object({ code: z.literal('watch'), ...infectionFields, cause: watchCauseSchema }),
  z.object({
    code: z.literal('low_risk'),
    diseases: z.array(diseaseSchema),
    next_infection_start: z.iso.datetime().nullable(),
  }),
]);

export const diseaseReasonSchema = z.discriminatedUnion('code', [
  diseaseAdviceReasonSchema,
  restReasonSchema,
  dataGapReasonSchema,
]);
export type DiseaseReason = z.infer<typeof diseaseReasonSchema>;

export const vineyardVerdictSchema = verdictSchema.extend({
  /** The disease with the most urgent verdict. */
  disease: diseaseSchema,
  reason: diseaseReasonSchema,
  /** The diseases that the advised pass should cover; empty unless `kind` is `spray`. */
  targets: z.array(diseaseSchema),
  harvest_interval_reminder: z.boolean(),
});
export type VineyardVerdict = z.infer<typeof vineyardVerdictSchema>;
