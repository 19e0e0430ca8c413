import type { Clock } from '@rowrose/contract';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { MailSender } from './mail/mailSender.ts';
import type { PushSender } from './push/pushSender.ts';
import type { WeatherProvider } from './weather/weatherProvider.ts';

/** The dependencies that an entry point passes to the API and the worker. */
export interface Services {
  db: Pool;
  /** Agronomic time. Codes, sessions, rate limits and job scheduling use the database's clock. */
  clock: Clock;
  weather: WeatherProvider;
  mail: MailSender;
  push: PushSender;
  logger: Logger;
}
