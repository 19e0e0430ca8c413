import { z } from 'zod';
import { timestampSchema, uuidSchema } from '../primitives.ts';
import { coverageReasonSchema, coverageResultSchema, type CoverageResult } from './coverage.ts';
import { dataGapReasonSchema } from './dataGaps.ts';
import { diseaseResultSchema, type DiseaseResult } from './diseases.ts';
import {
  indicatorAdviceReasonSchema,
  indicatorResultSchema,
  type IndicatorResult,
} from './indicators.ts';
import { phenologyReasonSchema, phenologyResultSchema, type PhenologyResult } from './phenology.ts';
import { diseaseAdviceReasonSchema, restReasonSchema, vineyardVerdictSchema } from './verdicts.ts';

/** Advice as a code with its figures. `formatAdvice` turns it into text. */
export const reasonSchema = z.discriminatedUnion('code', [
  phenologyReasonSchema,
  diseaseAdviceReasonSchema,
  indicatorAdviceReasonSchema,
  coverageReasonSchema,
  restReasonSchema,
  dataGapReasonSchema,
]);
export type Reason = z.infer<typeof reasonSchema>;
export type ReasonOf<Code extends Reason['code']> = Extract<Reason, { code: Code }>;

/** The engine's result for one model. */
export type ModelResult = PhenologyResult | DiseaseResult | IndicatorResult | CoverageResult;

const storedFields = {
  id: uuidSchema,
  vineyard_id: uuidSchema,
  run_at: timestampSchema,
  stage: z.string().nullable(),
  /** `reason` formatted at request time in the caller's units. */
  advice: z.string(),
};

const modelOutputSchema = z.discriminatedUnion('model', [
  phenologyResultSchema.extend(storedFields),
  diseaseResultSchema.extend(storedFields),
  indicatorResultSchema.extend(storedFields),
  coverageResultSchema.extend(storedFields),
]);
export type ModelOutput = z.infer<typeof modelOutputSchema>;

/** `items` is empty, and the nullable fields null, until the first run that has weather data. */
export const vineyardOutputsSchema = z.object({
  data_as_of: timestampSchema.nullable(),
  verdict: vineyardVerdictSchema.nullable(),
  leaf_wetness_estimated: z.boolean(),
  /** This season's dates with rain so far. A spray on one of them needs a start time. */
  rain_dates: z.array(z.string()),
  items: z.array(modelOutputSchema),
});
export type VineyardOutputs = z.infer<typeof vineyardOutputsSchema>;
