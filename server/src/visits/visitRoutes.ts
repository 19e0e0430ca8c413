import {
  createPageSchema,
  idParamsSchema,
  visitInputSchema,
  visitQuerySchema,
  visitSchema,
  visitUpdateSchema,
  type Visit,
} from '@rowrose/contract';
import { requireVineyardAccess } from '../access/vineyardAccess.ts';
import { getAlarm } from '../alarms/alarmQueries.ts';
import { queryOptionalRow, queryRow, queryRows, type Queryable } from '../db/pool.ts';
import { createNotFoundError, createValidationError } from '../http/errors.ts';
import { loadPage } from '../http/pagination.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';

// A visit is visible to its technician and to the grower.
const SELECT_PERMITTED_VISITS = `
  SELECT visits.*, vineyards.name AS vineyard_name, owners.display_name AS owner_name,
         (SELECT display_name FROM users WHERE id = technician_id) AS technician_name,
         (SELECT json_build_object('model', model, 'level', level, 'state', state)
          FROM alarms WHERE id = alarm_id) AS alarm
  FROM list_permitted_vineyards($1) permitted
  JOIN visits USING (vineyard_id)
  JOIN vineyards ON vineyards.id = vineyard_id
  JOIN farms ON farms.id = farm_id
  JOIN users owners ON owners.id = owner_id
  WHERE (technician_id = $1 OR permitted.role = 'owner')`;

async function getVisit(db: Queryable, userId: string, visitId: string): Promise<Visit> {
  const visit = await queryOptionalRow<Visit>(db, `${SELECT_PERMITTED_VISITS} AND visits.id = $2`, [
    userId,
    visitId,
  ]);
  if (!visit) throw createNotFoundError('visit');
  return visit;
}

export function registerVisitRoutes(router: Router, { db }: Services): void {
  router.get('/visits', {
    schema: { querystring: visitQuerySchema, response: { 200: createPageSchema(visitSchema) } },
    // Planned visits come first, soonest first; the others follow, newest first.
    handler: ({ query, user }) =>
      loadPage(query, (limit, offset) =>
        queryRows<Visit>(
          db,
          `${SELECT_PERMITTED_VISITS}
             AND ($2::text IS NULL OR status = $2) AND ($3::uuid IS NULL OR vineyard_id = $3)
           ORDER BY CASE WHEN status = 'planned' THEN date END, date DESC, visits.id LIMIT $4 OFFSET $5`,
          [user.id, query.status, query.vineyard_id, limit, offset],
        ),
      ),
  });

  router.post('/visits', {
    config: { requiredRole: 'technician' },
    schema: { body: visitInputSchema, response: { 201: visitSchema } },
    handler: async ({ body, user }, reply) => {
      await requireVineyardAccess(db, user.id, body.vineyard_id, 'log');
      const alarm = body.alarm_id === null ? null : await getAlarm(db, user.id, body.alarm_id);
      if (alarm && alarm.vineyard_id !== body.vineyard_id)
        throw createValidationError({ alarm_id: 'This alarm belongs to another vineyard.' });
      const { id } = await queryRow<{ id: string }>(
        db,
        'INSERT INTO visits (technician_id, vineyard_id, alarm_id, date, reason) VALUES ($1, $2, $3, $4, $5) RETURNING id',
        [user.id, body.vineyard_id, body.alarm_id, body.date, body.reason],
      );
      reply.status(201);
      return getVisit(db, user.id, id);
    },
  });

  router.patch('/visits/:id', {
    config: { requiredRole: 'technician' },
    schema: { params: idParamsSchema, body: visitUpdateSchema, response: { 200: visitSchema } },
    handler: async ({ body, params, user }) => {
      const { id } = await getVisit(db, user.id, params.id);
      await db.query(
        `UPDATE visits
         SET date = coalesce($2, date), reason = coalesce($3, reason), status = coalesce($4, status),
             recommendation = coalesce($5, recommendation)
         WHERE id = $1`,
        [id, body.date, body.reason, body.status, body.recommendation],
      );
      return getVisit(db, user.id, id);
    },
  });
}
