import {
  findOperationErrors,
  productSnapshotSchema,
  type Operation,
  type OperationProduct,
  type OperationWrite,
  type User,
} from '@rowrose/contract';
import { createHash } from 'node:crypto';
import type { PoolClient } from 'pg';
import {
  requireRecordAccess,
  requireVineyardAccess,
  type PermittedVineyard,
} from '../access/vineyardAccess.ts';
import {
  acquireTransactionLock,
  queryOptionalRow,
  runInTransaction,
  type Queryable,
} from '../db/pool.ts';
import { createValidationError } from '../http/errors.ts';
import { findVisibleProducts } from '../products/productQueries.ts';
import { runAfterChange } from '../runs/runVineyard.ts';
import type { Services } from '../services.ts';
import { resolveConflict } from './conflicts.ts';
import { findDeletedOperation, findOperation, storeOperation } from './operationQueries.ts';

interface WriteResult {
  operation: Operation;
  /** The version before the write, if there was one. */
  previous?: Operation;
}

function hashWrite({ base_updated_at, ...content }: OperationWrite): Buffer {
  return createHash('sha256').update(JSON.stringify(content)).digest();
}

async function isRepeatedWrite(db: Queryable, write: OperationWrite): Promise<boolean> {
  const row = await queryOptionalRow(
    db,
    'SELECT operation_id FROM operation_writes WHERE operation_id = $1 AND request_hash = $2',
    [write.id, hashWrite(write)],
  );
  return row !== undefined;
}

function validateWrite(
  write: OperationWrite,
  vineyard: PermittedVineyard,
  stored: Operation | undefined,
  user: User,
  nowMs: number,
): void {
  const errors = findOperationErrors(write, vineyard, { nowMs, units: user.units, stored });
  if (Object.keys(errors).length > 0) throw createValidationError(errors);
}

/** A product that the stored version already has keeps its snapshot. */
async function attachSnapshots(
  db: Queryable,
  userId: string,
  write: OperationWrite,
  stored: Operation | undefined,
): Promise<OperationProduct[]> {
  const products = await findVisibleProducts(
    db,
    userId,
    write.products.map(({ product_id }) => product_id),
  );
  return write.products.map((line, index) => {
    const source =
      stored?.products.find(({ product_id }) => product_id === line.product_id) ??
      products.find(({ id }) => id === line.product_id);
    if (!source)
      throw createValidationError({
        [`products.${index}.product_id`]: 'This product is not in the catalogue. Choose another.',
      });
    return { ...productSnapshotSchema.parse(source), ...line };
  });
}

async function applyWrite(
  client: PoolClient,
  user: User,
  write: OperationWrite,
  nowMs: number,
): Promise<WriteResult> {
  await acquireTransactionLock(client, `operation ${write.id}`);
  const vineyard = await requireVineyardAccess(client, user.id, write.vineyard_id, 'log');
  const deleted = await findDeletedOperation(client, write.id);
  if (deleted) {
    await requireVineyardAccess(client, user.id, deleted.vineyard_id, 'log');
    return { operation: deleted };
  }
  const stored = await findOperation(client, write.id);
  if (stored) {
    await requireRecordAccess(client, user.id, stored);
    // This precedes validation: a retry must succeed even if the vineyard has changed since.
    if (await isRepeatedWrite(client, write)) return { operation: stored };
  }

  validateWrite(write, vineyard, stored, user, nowMs);
  const { base_updated_at = null, ...fields } = write;
  const incoming: Operation = {
    ...fields,
    products: await attachSnapshots(client, user.id, write, stored),
    updated_at: new Date(Math.min(Date.parse(write.updated_at), nowMs)).toISOString(),
    author_id: user.id,
    author_name: user.display_name,
    vineyard_name: vineyard.name,
  };
  const winner = stored
    ? resolveConflict(stored, incoming, base_updated_at, {
        timeZone: vineyard.time_zone,
        units: user.units,
      })
    : incoming;
  const operation = await storeOperation(client, winner, vineyard.time_zone);
  await client.query('INSERT INTO operation_writes VALUES ($1, $2)', [write.id, hashWrite(write)]);
  return { operation, previous: stored };
}

/** Creates or updates an operation, then runs the models. Repeating a write changes nothing. */
export async function saveOperation(
  services: Services,
  user: User,
  write: OperationWrite,
): Promise<Operation> {
  const { operation, previous } = await runInTransaction(services.db, (client) =>
    applyWrite(client, user, write, services.clock.getNowMs()),
  );
  await runAfterChange(services, operation.vineyard_id);
  if (previous && previous.vineyard_id !== operation.vineyard_id)
    await runAfterChange(services, previous.vineyard_id);
  return operation;
}
