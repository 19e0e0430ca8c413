import {
  ApiError,
  createPageSchema,
  idParamsSchema,
  lotInputSchema,
  lotSchema,
  seasonQuerySchema,
  type Lot,
  type LotInput,
} from '@rowrose/contract';
import { enforceQuota } from '../access/quotas.ts';
import {
  queryOptionalRow,
  queryRow,
  queryRows,
  runInTransaction,
  type Queryable,
} from '../db/pool.ts';
import { registerDeleteRoute } from '../http/deleteRoute.ts';
import { createNotFoundError } from '../http/errors.ts';
import { createSinglePage } from '../http/pagination.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';

const SELECT_OWN_LOTS = `
  SELECT lots.*, members.*
  FROM lots, LATERAL (
    SELECT coalesce(array_agg(vineyard_id ORDER BY vineyards.name), '{}') AS vineyard_ids,
           coalesce(sum(area_ha), 0) AS area_ha
    FROM lot_vineyards JOIN vineyards ON vineyards.id = vineyard_id WHERE lot_id = lots.id
  ) members
  WHERE org_id = $1`;

export async function getLot(db: Queryable, orgId: string, lotId: string): Promise<Lot> {
  const lot = await queryOptionalRow<Lot>(db, `${SELECT_OWN_LOTS} AND id = $2`, [orgId, lotId]);
  if (!lot) throw createNotFoundError('lot');
  return lot;
}

/** Must run in a transaction, which its 404 or 409 error rolls back. */
async function assignVineyards(
  db: Queryable,
  orgId: string,
  lotId: string,
  { season, vineyard_ids }: LotInput,
): Promise<void> {
  // Inserting in id order prevents a deadlock between two overlapping requests.
  const members = await queryRows<{ name: string; is_assigned: boolean }>(
    db,
    `WITH members AS (
       SELECT vineyard_id, link_id FROM access WHERE user_id = $1 AND vineyard_id = ANY ($4)
     ), assigned AS (
       INSERT INTO lot_vineyards (lot_id, season, vineyard_id, link_id)
       SELECT $2, $3, vineyard_id, link_id FROM members ORDER BY vineyard_id
       ON CONFLICT DO NOTHING RETURNING vineyard_id
     )
     SELECT name, id IN (SELECT vineyard_id FROM assigned) AS is_assigned
     FROM members JOIN vineyards ON id = vineyard_id ORDER BY name`,
    [orgId, lotId, season, vineyard_ids],
  );
  if (members.length < vineyard_ids.length) throw createNotFoundError('vineyard');
  const conflict = members.find(({ is_assigned }) => !is_assigned);
  if (conflict)
    throw new ApiError(409, `${conflict.name} is already in another lot for ${season}.`);
}

export function registerLotRoutes(router: Router, { db }: Services): void {
  router.get('/lots', {
    config: { requiredRole: 'org_manager' },
    schema: { querystring: seasonQuerySchema, response: { 200: createPageSchema(lotSchema) } },
    handler: async ({ query, user }) =>
      createSinglePage(
        await queryRows<Lot>(
          db,
          `${SELECT_OWN_LOTS} AND ($2::int IS NULL OR season = $2) ORDER BY season DESC, name`,
          [user.id, query.season],
        ),
      ),
  });

  router.post('/lots', {
    config: { requiredRole: 'org_manager' },
    schema: { body: lotInputSchema, response: { 201: lotSchema } },
    handler: ({ body, user }, reply) =>
      runInTransaction(db, async (client) => {
        await enforceQuota(client, 'lots', user.id);
        const { id } = await queryRow<{ id: string }>(
          client,
          'INSERT INTO lots (org_id, name, season) VALUES ($1, $2, $3) RETURNING id',
          [user.id, body.name, body.season],
        );
        await assignVineyards(client, user.id, id, body);
        reply.status(201);
        return getLot(client, user.id, id);
      }),
  });

  router.put('/lots/:id', {
    config: { requiredRole: 'org_manager' },
    schema: { params: idParamsSchema, body: lotInputSchema, response: { 200: lotSchema } },
    handler: ({ body, params, user }) =>
      runInTransaction(db, async (client) => {
        const { id } = await getLot(client, user.id, params.id);
        await client.query('DELETE FROM lot_vineyards WHERE lot_id = $1', [id]);
        await client.query('UPDATE lots SET name = $2, season = $3 WHERE id = $1', [
          id,
          body.name,
          body.season,
        ]);
        await assignVineyards(client, user.id, id, body);
        return getLot(client, user.id, id);
      }),
  });

  registerDeleteRoute(router, db, {
    url: '/lots/:id',
    requiredRole: 'org_manager',
    recordName: 'lot',
    sql: 'DELETE FROM lots WHERE org_id = $1 AND id = $2',
  });
}
