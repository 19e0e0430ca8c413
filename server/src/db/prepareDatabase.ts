import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';
import { createWorkerLogger } from '../jobs/workerLogger.ts';
import { upsertProducts } from '../products/productQueries.ts';
import { STARTER_PRODUCTS } from '../products/starterProducts.ts';
import type { Services } from '../services.ts';
import { upsertVarieties } from '../vineyards/varietyQueries.ts';
import { acquireTransactionLock, runInTransaction } from './pool.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Migrates the schema and loads the reference data. Several processes can call it at once. */
export async function prepareDatabase({
  db,
  logger,
}: Pick<Services, 'db' | 'logger'>): Promise<void> {
  const { connectionString } = db.options;
  await runInTransaction(db, async (client) => {
    await acquireTransactionLock(client, 'prepare database');
    await runner({
      databaseUrl: { connectionString },
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
    await runMigrations({ connectionString, logger: createWorkerLogger(logger) });
    await upsertVarieties(client);
    await upsertProducts(client, STARTER_PRODUCTS, null);
  });
}
