import {
  accountUpdateSchema,
  recordCountsSchema,
  userSchema,
  uuidSchema,
  type RecordCounts,
  type User,
} from '@rowrose/contract';
import { z } from 'zod';
import { queryRow, runInTransaction } from '../db/pool.ts';
import { NO_CONTENT_RESPONSE, type Router } from '../http/router.ts';
import type { Services } from '../services.ts';

export function registerAccountRoutes(router: Router, { db }: Services): void {
  router.get('/account', {
    schema: { response: { 200: userSchema } },
    handler: ({ user }) => user,
  });

  router.patch('/account', {
    schema: { body: accountUpdateSchema, response: { 200: userSchema } },
    handler: ({ body, user }) =>
      queryRow<User>(
        db,
        `UPDATE users
         SET display_name = coalesce($2, display_name), units = coalesce($3, units),
             notifications = notifications || $4::jsonb
         WHERE id = $1 RETURNING *`,
        [user.id, body.display_name, body.units, body.notifications ?? {}],
      ),
  });

  router.get('/account/records', {
    schema: {
      querystring: z.object({ vineyard_id: uuidSchema.optional() }),
      response: { 200: recordCountsSchema },
    },
    handler: ({ query, user }) =>
      queryRow<RecordCounts>(
        db,
        `SELECT count(DISTINCT vineyard_id) AS vineyard_count, count(operations.id) AS operation_count
         FROM list_permitted_vineyards($1) LEFT JOIN operations USING (vineyard_id)
         WHERE role = 'owner' AND ($2::uuid IS NULL OR vineyard_id = $2)`,
        [user.id, query.vineyard_id],
      ),
  });

  router.delete('/account', {
    schema: { response: NO_CONTENT_RESPONSE },
    handler: async ({ user }, reply) => {
      // Foreign keys delete what the user owns, and anonymise what they wrote in other registers.
      await runInTransaction(db, async (client) => {
        await client.query("DELETE FROM visits WHERE technician_id = $1 AND status <> 'done'", [
          user.id,
        ]);
        // Export files of linked accounts can contain the user's name and records.
        await client.query(
          `DELETE FROM export_jobs USING links
           WHERE $1 IN (grower_id, links.user_id) AND export_jobs.user_id IN (grower_id, links.user_id)`,
          [user.id],
        );
        await client.query('DELETE FROM sign_in_codes WHERE email = $1', [user.email]);
        await client.query('DELETE FROM users WHERE id = $1', [user.id]);
      });
      return reply.status(204).send();
    },
  });
}
