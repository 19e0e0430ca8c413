import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const weatherSettingsSchema = z.object({
  OPEN_METEO_FORECAST_URL: httpUrlSchema.default('https://api.open-meteo.com'),
  OPEN_METEO_HISTORY_URL: httpUrlSchema.default('https://historical-forecast-api.open-meteo.com'),
  OPEN_METEO_API_KEY: z.string().optional(),
  // 4,800 an hour, within the free plan's 600 a minute and 5,000 an hour.
  WEATHER_PULLS_PER_MINUTE: z.coerce.number().positive().default(80),
});
export type WeatherSettings = z.output<typeof weatherSettingsSchema>;

export const settingsSchema = weatherSettingsSchema.extend({
  DATABASE_URL: z.string('must be set to a postgres:// URL').regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be set to an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string('must be set to the sender address').includes('@'),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).max(8).default(4),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EPHY_URL: httpUrlSchema.optional(),
});

/** Validates `environment`, treating an empty variable as unset. The error names each invalid one. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (result.success) return result.data;
  throw new Error(
    result.error.issues
      .map(({ path, message }) => `Setting ${path.join('.')}: ${message}`)
      .join('\n'),
  );
}
