import { z } from 'zod';
import { diseaseSchema } from './models.ts';
import { dateSchema, timestampSchema, uuidSchema } from './primitives.ts';
import { STAGE_CODES } from './stages.ts';

const MAX_DAILY_RAIN_MM = 1_000;

const stageObservationSchema = z.object({
  kind: z.literal('stage'),
  date: dateSchema,
  bbch: z.literal(STAGE_CODES, 'Choose a growth stage from the list.'),
});

const rainObservationSchema = z.object({
  kind: z.literal('rain'),
  date: dateSchema,
  rain_mm: z
    .number(`Enter the day's rain, from 0 to ${MAX_DAILY_RAIN_MM} mm.`)
    .min(0)
    .max(MAX_DAILY_RAIN_MM),
});

const symptomObservationSchema = z.object({
  kind: z.literal('symptoms'),
  date: dateSchema,
  disease: diseaseSchema,
  /** False records an inspection that found no symptoms. */
  found: z.boolean(),
});

export const observationInputSchema = z.discriminatedUnion('kind', [
  stageObservationSchema,
  rainObservationSchema,
  symptomObservationSchema,
]);
export type ObservationInput = z.infer<typeof observationInputSchema>;

const storedFields = {
  id: uuidSchema,
  vineyard_id: uuidSchema,
  author_id: uuidSchema.nullable(),
  created_at: timestampSchema,
};

export const observationSchema = z.discriminatedUnion('kind', [
  stageObservationSchema.extend(storedFields),
  rainObservationSchema.extend(storedFields),
  symptomObservationSchema.extend(storedFields),
]);
export type Observation = z.infer<typeof observationSchema>;
