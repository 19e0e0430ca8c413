import {
  getLocalDate,
  getLocalTimeMs,
  type Operation,
  type OperationQuery,
} from '@rowrose/contract';
import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../db/pool.ts';

/** A scalar subquery: the product lines of the enclosing query's `operations` row, as JSON. */
export const SELECT_OPERATION_PRODUCTS = `
  SELECT coalesce(jsonb_agg(
    snapshot || jsonb_build_object('product_id', product_id, 'dose', dose, 'unit', unit) ORDER BY position
  ), '[]')
  FROM operation_products WHERE operation_id = operations.id`;

export const OPERATION_COLUMNS = `
  operations.id, operations.vineyard_id, author_id, date, to_char(start_time, 'HH24:MI') AS start_time, type,
  water_l_ha, operations.area_ha, operator, notes, harvest_t, harvest_brix, updated_at,
  (SELECT name FROM vineyards WHERE id = operations.vineyard_id) AS vineyard_name,
  (SELECT display_name FROM users WHERE id = author_id) AS author_name,
  (${SELECT_OPERATION_PRODUCTS}) AS products`;

const SELECT_OPERATION_BY_ID = `SELECT ${OPERATION_COLUMNS} FROM operations WHERE id = $1`;

/** Newest first. */
export function listOperations(
  db: Queryable,
  userId: string,
  filters: OperationQuery,
  limit: number,
  offset: number,
): Promise<Operation[]> {
  return queryRows<Operation>(
    db,
    `SELECT ${OPERATION_COLUMNS}
     FROM (
       SELECT latest.* FROM list_permitted_vineyards($1) permitted, LATERAL (
         SELECT id, date, started_at FROM operations
         WHERE vineyard_id = permitted.vineyard_id AND ($3::text IS NULL OR type = $3)
         ORDER BY date DESC, started_at DESC, id DESC LIMIT $4::int + $5::int
       ) latest
       WHERE $2::uuid IS NULL OR permitted.vineyard_id = $2
       ORDER BY date DESC, started_at DESC, id DESC LIMIT $4 OFFSET $5
     ) page
     JOIN operations USING (id, date, started_at)
     ORDER BY date DESC, started_at DESC, id DESC`,
    [userId, filters.vineyard_id, filters.type, limit, offset],
  );
}

/** Not scoped: the caller checks access to the result's vineyard. */
export function findOperation(db: Queryable, operationId: string): Promise<Operation | undefined> {
  return queryOptionalRow<Operation>(db, SELECT_OPERATION_BY_ID, [operationId]);
}

/** Not scoped: the caller checks access to the result's vineyard. */
export async function findDeletedOperation(
  db: Queryable,
  operationId: string,
): Promise<Operation | undefined> {
  const row = await queryOptionalRow<{ last_version: Operation }>(
    db,
    'SELECT last_version FROM deleted_operations WHERE id = $1',
    [operationId],
  );
  return row?.last_version;
}

/** Inserts or replaces `operation`, and returns it as stored. The first author is kept. */
export async function storeOperation(
  db: Queryable,
  operation: Operation,
  timeZone: string,
): Promise<Operation> {
  const stored = await queryOptionalRow<{ first_updated_at: string }>(
    db,
    'SELECT first_updated_at FROM operations WHERE id = $1',
    [operation.id],
  );
  const firstUpdatedAt = stored?.first_updated_at ?? operation.updated_at;
  await db.query(
    `INSERT INTO operations SELECT * FROM json_populate_record(NULL::operations, $1)
     ON CONFLICT (id) DO UPDATE
     SET vineyard_id = excluded.vineyard_id, date = excluded.date, start_time = excluded.start_time,
         started_at = excluded.started_at, type = excluded.type, water_l_ha = excluded.water_l_ha,
         area_ha = excluded.area_ha, operator = excluded.operator, notes = excluded.notes,
         harvest_t = excluded.harvest_t, harvest_brix = excluded.harvest_brix, updated_at = excluded.updated_at`,
    [
      {
        ...operation,
        first_updated_at: firstUpdatedAt,
        started_at: resolveStartInstant(operation, firstUpdatedAt, timeZone),
      },
    ],
  );
  const lines = operation.products.map(({ product_id, dose, unit, ...snapshot }, position) => ({
    operation_id: operation.id,
    position,
    product_id,
    dose,
    unit,
    snapshot,
  }));
  await db.query('DELETE FROM operation_products WHERE operation_id = $1', [operation.id]);
  await db.query(
    'INSERT INTO operation_products SELECT * FROM json_populate_recordset(NULL::operation_products, $1)',
    [JSON.stringify(lines)],
  );
  return queryRow<Operation>(db, SELECT_OPERATION_BY_ID, [operation.id]);
}

/** The start time, else the time of the first save if that was on the operation's date, else noon. */
function resolveStartInstant(
  { date, start_time }: Operation,
  firstUpdatedAt: string,
  timeZone: string,
): Date {
  const isSavedSameDay = getLocalDate(Date.parse(firstUpdatedAt), timeZone) === date;
  if (start_time === null && isSavedSameDay) return new Date(firstUpdatedAt);
  return new Date(getLocalTimeMs(date, start_time ?? '12:00', timeZone));
}
