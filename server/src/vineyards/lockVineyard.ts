import type { Vineyard } from '@rowrose/contract';
import type { PoolClient } from 'pg';
import { queryOptionalRow } from '../db/pool.ts';

export type VineyardLocation = Pick<Vineyard, 'id' | 'lat' | 'lon' | 'time_zone'>;

/**
 * Serialises a vineyard's runs, weather writes and edits until the transaction ends. The lock mode
 * does not block inserts that reference the vineyard. Returns undefined for a deleted vineyard.
 */
export function lockVineyard(
  client: PoolClient,
  vineyardId: string,
): Promise<VineyardLocation | undefined> {
  return queryOptionalRow<VineyardLocation>(
    client,
    'SELECT id, lat, lon, time_zone FROM vineyards WHERE id = $1 FOR NO KEY UPDATE',
    [vineyardId],
  );
}
