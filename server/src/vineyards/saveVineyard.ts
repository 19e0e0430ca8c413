import type { VineyardFields } from '@rowrose/contract';
import type { PoolClient } from 'pg';
import { enforceQuota } from '../access/quotas.ts';
import { requireVineyardAccess } from '../access/vineyardAccess.ts';
import {
  acquireTransactionLock,
  queryOptionalRow,
  queryRow,
  runInTransaction,
  type Queryable,
} from '../db/pool.ts';
import { createValidationError } from '../http/errors.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import { runAfterChange } from '../runs/runVineyard.ts';
import type { Services } from '../services.ts';
import { lockVineyard } from './lockVineyard.ts';
import { findTimeZone } from './timeZone.ts';
import { requireVariety } from './varietyQueries.ts';

const FIRST_FARM_NAME = 'My farm';

const EDITABLE_COLUMNS = `
  farm_id, name, lat, lon, time_zone, area_ha, variety_id, planting_year, training, soil, irrigated,
  parcel_reference, expected_yield_t_ha, black_rot_advice, grey_mould_advice`;

async function validateFields(db: Queryable, fields: VineyardFields, nowMs: number): Promise<void> {
  await requireVariety(db, fields.variety_id);
  if (
    fields.planting_year !== null &&
    fields.planting_year > new Date(nowMs).getUTCFullYear() + 1
  ) {
    throw createValidationError({ planting_year: 'The planting year is too far in the future.' });
  }
}

/** Returns `farmId` if `ownerId` owns it. Without one, returns the first farm, creating it if needed. */
async function resolveFarmId(
  client: PoolClient,
  ownerId: string,
  farmId: string | null,
): Promise<string> {
  await acquireTransactionLock(client, `farms ${ownerId}`);
  const farm = await queryOptionalRow<{ id: string }>(
    client,
    'SELECT id FROM farms WHERE owner_id = $1 AND ($2::uuid IS NULL OR id = $2) ORDER BY created_at LIMIT 1',
    [ownerId, farmId],
  );
  if (farm) return farm.id;
  if (farmId) throw createValidationError({ farm_id: 'Choose one of your own farms.' });
  const firstFarm = await queryRow<{ id: string }>(
    client,
    'INSERT INTO farms (owner_id, name) VALUES ($1, $2) RETURNING id',
    [ownerId, FIRST_FARM_NAME],
  );
  return firstFarm.id;
}

/** Discards the previous location's results, and queues the pull that replaces the season's weather. */
async function resetLocation(client: PoolClient, vineyardId: string, now: Date): Promise<void> {
  await client.query(
    `INSERT INTO vineyard_states (vineyard_id, located_at) VALUES ($1, $2)
     ON CONFLICT (vineyard_id) DO UPDATE
     SET located_at = $2, pull_started_at = now(), data_as_of = NULL,
         bbch = NULL, verdict = NULL, sugar = NULL, rain_dates = '{}'`,
    [vineyardId, now],
  );
  await client.query('DELETE FROM model_outputs WHERE vineyard_id = $1', [vineyardId]);
  await client.query(
    "UPDATE alarms SET state = 'resolved', closed_at = $2 WHERE vineyard_id = $1 AND closed_at IS NULL",
    [vineyardId, now],
  );
  await enqueueJob(client, 'refresh_vineyard', { vineyardId });
}

/** Returns the new vineyard's id. */
export async function createVineyard(
  { db, clock }: Services,
  ownerId: string,
  fields: VineyardFields,
): Promise<string> {
  const now = new Date(clock.getNowMs());
  await validateFields(db, fields, now.getTime());
  await enforceQuota(db, 'vineyards', ownerId);
  return runInTransaction(db, async (client) => {
    const farmId = await resolveFarmId(client, ownerId, fields.farm_id ?? null);
    const { id } = await queryRow<{ id: string }>(
      client,
      `INSERT INTO vineyards (${EDITABLE_COLUMNS}, created_at)
       SELECT ${EDITABLE_COLUMNS}, $2 FROM json_populate_record(NULL::vineyards, $1) RETURNING id`,
      [{ ...fields, farm_id: farmId, time_zone: findTimeZone(fields) }, now],
    );
    await resetLocation(client, id, now);
    return id;
  });
}

export async function updateVineyard(
  services: Services,
  ownerId: string,
  vineyardId: string,
  fields: VineyardFields,
): Promise<void> {
  const now = new Date(services.clock.getNowMs());
  await runInTransaction(services.db, async (client) => {
    await lockVineyard(client, vineyardId);
    const stored = await requireVineyardAccess(client, ownerId, vineyardId, 'manage');
    await validateFields(client, fields, now.getTime());
    const farmId = await resolveFarmId(client, ownerId, fields.farm_id ?? stored.farm_id);
    await client.query(
      `UPDATE vineyards
       SET (${EDITABLE_COLUMNS}) = (SELECT ${EDITABLE_COLUMNS} FROM json_populate_record(NULL::vineyards, $2))
       WHERE id = $1`,
      [vineyardId, { ...fields, farm_id: farmId, time_zone: findTimeZone(fields) }],
    );
    if (fields.lat !== stored.lat || fields.lon !== stored.lon)
      await resetLocation(client, vineyardId, now);
  });
  await runAfterChange(services, vineyardId);
}
