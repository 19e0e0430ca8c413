import { requireRecordAccess, requireVineyardAccess } from '../access/vineyardAccess.ts';
import { acquireTransactionLock, runInTransaction } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';
import { runAfterChange } from '../runs/runVineyard.ts';
import type { Services } from '../services.ts';
import { findDeletedOperation, findOperation } from './operationQueries.ts';

/** Replaces the operation with a tombstone, then runs the models. Repeating it succeeds. */
export async function deleteOperation(
  services: Services,
  userId: string,
  operationId: string,
): Promise<void> {
  const vineyardId = await runInTransaction(services.db, async (client) => {
    await acquireTransactionLock(client, `operation ${operationId}`);
    const deleted = await findDeletedOperation(client, operationId);
    if (deleted)
      return (await requireVineyardAccess(client, userId, deleted.vineyard_id, 'log')).id;

    const stored = await findOperation(client, operationId);
    if (!stored) throw createNotFoundError('operation');
    await requireRecordAccess(client, userId, stored);
    // No foreign key reaches into the tombstone's JSON, so it must hold no personal data.
    const lastVersion = { ...stored, author_id: null, author_name: null, operator: '', notes: '' };
    await client.query('INSERT INTO deleted_operations VALUES ($1, $2, $3)', [
      operationId,
      stored.vineyard_id,
      lastVersion,
    ]);
    await client.query('DELETE FROM operations WHERE id = $1', [operationId]);
    return stored.vineyard_id;
  });
  await runAfterChange(services, vineyardId);
}
