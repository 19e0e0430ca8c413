import { idParamsSchema, type Role } from '@rowrose/contract';
import type { Queryable } from '../db/pool.ts';
import { createNotFoundError } from './errors.ts';
import { NO_CONTENT_RESPONSE, type Router } from './router.ts';

interface DeleteRoute {
  url: string;
  requiredRole: Role;
  recordName: string;
  /** Takes the caller's id as $1 and the record's id as $2. */
  sql: string;
}

/** Registers a route that deletes one of the caller's own rows, or responds with 404. */
export function registerDeleteRoute(
  router: Router,
  db: Queryable,
  { url, requiredRole, recordName, sql }: DeleteRoute,
): void {
  router.delete(url, {
    config: { requiredRole },
    schema: { params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    handler: async ({ params, user }, reply) => {
      const { rowCount } = await db.query(sql, [user.id, params.id]);
      if (rowCount === 0) throw createNotFoundError(recordName);
      return reply.status(204).send();
    },
  });
}
