import { ApiError } from '@rowrose/contract';
import { queryRow, type Queryable } from '../db/pool.ts';

/** `rows` is the FROM and WHERE clause that selects the rows counted against `max`. */
const QUOTAS = {
  farms: { max: 500, rows: 'farms WHERE owner_id = $1' },
  vineyards: { max: 5_000, rows: 'list_permitted_vineyards($1)' },
  products: { max: 1_000, rows: 'products WHERE owner_id = $1' },
  invitations: { max: 100, rows: 'invitations WHERE grower_id = $1 AND expires_at > now()' },
  observations: { max: 20_000, rows: 'observations WHERE vineyard_id = $1' },
  lots: { max: 10_000, rows: 'lots WHERE org_id = $1' },
  deliveries: { max: 1_000, rows: 'deliveries WHERE lot_id = $1' },
};

/** Throws 422 if the account, vineyard or lot `parentId` has reached the quota `name`. */
export async function enforceQuota(
  db: Queryable,
  name: keyof typeof QUOTAS,
  parentId: string,
): Promise<void> {
  const { max, rows } = QUOTAS[name];
  const { count } = await queryRow<{ count: number }>(db, `SELECT count(*) FROM ${rows}`, [
    parentId,
  ]);
  if (count >= max) throw new ApiError(422, `You have reached the limit of ${max} ${name}.`);
}
