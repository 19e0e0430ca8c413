import { z } from 'zod';

/** How much observed data supports a variety's stage thresholds. */
export const calibrationSchema = z.enum(['three_stages', 'partial', 'budburst_only', 'estimated']);
export type Calibration = z.infer<typeof calibrationSchema>;

export const varietySchema = z.object({
  id: z.string(),
  name: z.string(),
  synonyms: z.array(z.string()),
  calibration: calibrationSchema,
});
export type Variety = z.infer<typeof varietySchema>;
