import { z } from 'zod';
import { indicatorModelSchema, INSECT_MODELS, riskLevelSchema } from '../models.ts';
import { dataGapReasonSchema } from './dataGaps.ts';
import { protectionEndSchema, restReasonSchema } from './verdicts.ts';

const nutrientAmountsSchema = z.object({ n: z.number(), p: z.number(), k: z.number() });
export type NutrientAmounts = z.infer<typeof nutrientAmountsSchema>;

export const indicatorAdviceReasonSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('insect'),
    insect: z.enum(INSECT_MODELS),
    degree_days: z.number(),
    /** The current or next flight, generation or life stage, numbered from 1. Null after the last. */
    event: z.object({ number: z.int(), degree_days: z.number(), active: z.boolean() }).nullable(),
    protection_end: protectionEndSchema.nullable(),
  }),
  z.object({
    code: z.literal('frost'),
    status: z.enum(['forecast', 'past', 'near', 'clear']),
    time: z.iso.datetime(),
    min_temp_c: z.number(),
  }),
  z.object({
    code: z.literal('heat'),
    stressed: z.boolean(),
    date: z.iso.date(),
    hot_hours: z.int(),
    threshold_c: z.number(),
    max_temp_c: z.number(),
  }),
  z.object({
    code: z.literal('water'),
    stressed: z.boolean(),
    irrigated: z.boolean(),
    depletion_mm: z.number(),
    stress_threshold_mm: z.number(),
    capacity_mm: z.number(),
  }),
  z.object({
    code: z.literal('nutrients'),
    peak_uptake: z.boolean(),
    yield_t_ha: z.number(),
    need_kg_ha: nutrientAmountsSchema,
    supplied_kg_ha: nutrientAmountsSchema,
  }),
  z.object({
    code: z.literal('weeds'),
    control_due: z.boolean(),
    degree_days: z.number(),
    last_control_date: z.iso.date().nullable(),
  }),
]);
export type IndicatorAdviceReason = z.infer<typeof indicatorAdviceReasonSchema>;

const indicatorReasonSchema = z.discriminatedUnion('code', [
  indicatorAdviceReasonSchema,
  restReasonSchema,
  dataGapReasonSchema,
]);
export type IndicatorReason = z.infer<typeof indicatorReasonSchema>;

export const indicatorResultSchema = z.object({
  model: indicatorModelSchema,
  value: z.number(),
  level: riskLevelSchema,
  /** Insect models only: the coverage of whole-area insecticide sprays. */
  coverage: z.number().optional(),
  reason: indicatorReasonSchema,
  /** `measure` is the quantity behind the risk: a temperature, degree-days, mm or kg/ha. */
  series: z.array(
    z.object({
      date: z.iso.date(),
      risk: z.number(),
      level: riskLevelSchema,
      measure: z.number().nullable(),
    }),
  ),
});
export type IndicatorResult = z.infer<typeof indicatorResultSchema>;
