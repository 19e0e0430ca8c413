import type { Vineyard } from '@rowrose/contract';
import { queryOptionalRow, queryRows, type Queryable } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';

const SELECT_PERMITTED_VINEYARDS = `
  SELECT vineyards.*, farms.name AS farm_name, farms.owner_id, owners.display_name AS owner_name,
         permitted.role AS caller_role, varieties.name AS variety_name,
         states.run_at, states.data_as_of, states.bbch, states.verdict, states.sugar,
         (SELECT max(level) FROM alarms
          WHERE alarms.vineyard_id = vineyards.id AND closed_at IS NULL) AS alarm_level
  FROM list_permitted_vineyards($1) permitted
  JOIN vineyards ON vineyards.id = permitted.vineyard_id
  JOIN vineyard_states states ON states.vineyard_id = vineyards.id
  JOIN varieties ON varieties.id = vineyards.variety_id
  JOIN farms ON farms.id = vineyards.farm_id
  JOIN users owners ON owners.id = farms.owner_id`;

/** A null `limit` returns all. */
export function listVineyards(
  db: Queryable,
  userId: string,
  growerId: string | undefined,
  limit: number | null,
  offset: number,
): Promise<Vineyard[]> {
  return queryRows<Vineyard>(
    db,
    `${SELECT_PERMITTED_VINEYARDS}
     WHERE $2::uuid IS NULL OR farms.owner_id = $2
     ORDER BY vineyards.name, vineyards.id LIMIT $3 OFFSET $4`,
    [userId, growerId, limit, offset],
  );
}

export async function getVineyard(
  db: Queryable,
  userId: string,
  vineyardId: string,
): Promise<Vineyard> {
  const vineyard = await queryOptionalRow<Vineyard>(
    db,
    `${SELECT_PERMITTED_VINEYARDS} WHERE vineyards.id = $2`,
    [userId, vineyardId],
  );
  if (!vineyard) throw createNotFoundError('vineyard');
  return vineyard;
}
