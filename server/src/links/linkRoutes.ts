import { createPageSchema, idParamsSchema, linkSchema, type Link } from '@rowrose/contract';
import { queryOptionalRow, queryRows, runInTransaction, type Queryable } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';
import { createSinglePage } from '../http/pagination.ts';
import { NO_CONTENT_RESPONSE, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';

/** The links in which `userId` is on either side, optionally with one grower only. */
export function listLinks(db: Queryable, userId: string, growerId?: string): Promise<Link[]> {
  return queryRows<Link>(
    db,
    `SELECT links.*, vineyard_ids IS NULL AS all_vineyards, totals.*,
            growers.display_name AS grower_name, users.display_name AS user_name
     FROM links
     JOIN users growers ON growers.id = grower_id
     JOIN users ON users.id = user_id,
     LATERAL (SELECT count(*) AS vineyard_count, coalesce(sum(area_ha), 0) AS area_ha
              FROM access JOIN vineyards ON vineyards.id = vineyard_id WHERE link_id = links.id) totals
     WHERE $1 IN (grower_id, user_id) AND ($2::uuid IS NULL OR grower_id = $2)
     ORDER BY grower_name, user_name`,
    [userId, growerId],
  );
}

export function registerLinkRoutes(router: Router, { db }: Services): void {
  router.get('/links', {
    schema: { response: { 200: createPageSchema(linkSchema) } },
    handler: async ({ user }) => createSinglePage(await listLinks(db, user.id)),
  });

  router.delete('/links/:id', {
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ params, user }, reply) => {
      await runInTransaction(db, async (client) => {
        const link = await queryOptionalRow<Link>(
          client,
          'DELETE FROM links WHERE id = $2 AND $1 IN (grower_id, user_id) RETURNING *',
          [user.id, params.id],
        );
        if (!link) throw createNotFoundError('link');
        await client.query(
          `UPDATE visits SET status = 'cancelled'
           WHERE technician_id = $1 AND status = 'planned'
             AND vineyard_id IN (SELECT vineyard_id FROM list_permitted_vineyards($2))`,
          [link.user_id, link.grower_id],
        );
      });
      return reply.status(204).send();
    },
  });
}
