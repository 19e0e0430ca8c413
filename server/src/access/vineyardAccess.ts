import { ApiError, canEditRecord, canLogRecords, type Vineyard } from '@rowrose/contract';
import { queryOptionalRow, type Queryable } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';

export type PermittedVineyard = Pick<
  Vineyard,
  'id' | 'farm_id' | 'name' | 'lat' | 'lon' | 'area_ha' | 'time_zone' | 'caller_role'
>;

/** `log` adds operations and observations. `manage` changes or deletes the vineyard itself. */
type Permission = 'read' | 'log' | 'manage';

/** Throws 404 if `userId` cannot see the vineyard, and 403 if they lack `permission`. */
export async function requireVineyardAccess(
  db: Queryable,
  userId: string,
  vineyardId: string,
  permission: Permission,
): Promise<PermittedVineyard> {
  const vineyard = await queryOptionalRow<PermittedVineyard>(
    db,
    `SELECT id, farm_id, name, lat, lon, area_ha, time_zone, role AS caller_role
     FROM list_permitted_vineyards($1) JOIN vineyards ON id = vineyard_id
     WHERE vineyard_id = $2`,
    [userId, vineyardId],
  );
  if (!vineyard) throw createNotFoundError('vineyard');
  if (permission === 'log' && !canLogRecords(vineyard.caller_role)) {
    throw new ApiError(403, 'An organisation can read its members’ records, but not change them.');
  }
  if (permission === 'manage' && vineyard.caller_role !== 'owner') {
    throw new ApiError(403, 'Only the grower can change this vineyard.');
  }
  return vineyard;
}

/** Throws unless `userId` can edit or delete the operation or observation `record`. */
export async function requireRecordAccess(
  db: Queryable,
  userId: string,
  record: { vineyard_id: string; author_id: string | null },
): Promise<void> {
  const vineyard = await requireVineyardAccess(db, userId, record.vineyard_id, 'log');
  if (!canEditRecord(vineyard.caller_role, record, userId))
    throw new ApiError(403, 'You can change only the records that you wrote.');
}
