import { z } from 'zod';

const weatherVariableSchema = z.enum(['temperature', 'humidity', 'rain']);
export type WeatherVariable = z.infer<typeof weatherVariableSchema>;

export const dataGapReasonSchema = z.discriminatedUnion('code', [
  /** `since` is null if no weather pull has succeeded. */
  z.object({ code: z.literal('data_stale'), since: z.iso.datetime().nullable() }),
  z.object({
    code: z.literal('data_missing'),
    since: z.iso.datetime(),
    variables: z.array(weatherVariableSchema),
  }),
]);
export type DataGapReason = z.infer<typeof dataGapReasonSchema>;
