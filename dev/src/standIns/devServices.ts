import { createPool } from '@rowrose/server/db/pool.ts';
import { prepareDatabase } from '@rowrose/server/db/prepareDatabase.ts';
import type { Services } from '@rowrose/server/services.ts';
import type { Logger } from 'pino';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock.ts';
import { createFakeWeather, type FakeWeather } from './fakeWeather.ts';
import { createMailbox, createPushOutbox, type Mailbox, type PushOutbox } from './outboxes.ts';

export interface DevServices extends Services {
  clock: AdjustableClock;
  weather: FakeWeather;
  mail: Mailbox;
  push: PushOutbox;
}

/** Migrates the database at `databaseUrl`, and pairs it with a stand-in for every other service. */
export async function createDevServices(
  databaseUrl: string,
  initialClockMs: number,
  logger: Logger,
): Promise<DevServices> {
  const db = createPool(databaseUrl, logger);
  await prepareDatabase({ db, logger });
  return {
    db,
    clock: await createAdjustableClock(db, initialClockMs),
    weather: await createFakeWeather(db),
    mail: createMailbox(),
    push: createPushOutbox(),
    logger,
  };
}
