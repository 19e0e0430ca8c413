import {
  createPageSchema,
  seasonQuerySchema,
  targetInputSchema,
  targetSchema,
  type Target,
  type TargetMetric,
} from '@rowrose/contract';
import { queryRows, type Queryable } from '../db/pool.ts';
import { registerDeleteRoute } from '../http/deleteRoute.ts';
import { createSinglePage } from '../http/pagination.ts';
import type { Router } from '../http/router.ts';
import type { Services } from '../services.ts';

// One row per member vineyard with records in the target's season, which starts on 1 July in the south.
const SELECT_VINEYARD_TOTALS = `
  SELECT sum(harvest_t) AS harvest_t,
         -- Several picking rounds can cover the same rows.
         least(vineyards.area_ha, coalesce(sum(operations.area_ha) FILTER (WHERE harvest_t IS NOT NULL), 0)) AS weighed_ha,
         sum(harvest_brix * operations.area_ha) AS brix_ha,
         sum(operations.area_ha) FILTER (WHERE harvest_brix IS NOT NULL) AS sampled_ha,
         -- Part sprays add up to one pass over the whole area.
         sum(operations.area_ha) FILTER (WHERE type = 'spray') / vineyards.area_ha AS pass_count
  FROM list_permitted_vineyards($1)
  JOIN operations USING (vineyard_id)
  JOIN vineyards ON vineyards.id = vineyard_id
  WHERE type = CASE targets.metric WHEN 'treatments_max' THEN 'spray' ELSE 'harvest' END
    AND date BETWEEN make_date(targets.season - 1, 7, 1) AND make_date(targets.season, 12, 31)
    AND extract(year FROM date + CASE WHEN lat < 0 THEN interval '6 months' ELSE interval '0' END) = targets.season
  GROUP BY vineyards.id`;

function listTargets(
  db: Queryable,
  orgId: string,
  season?: number,
  metric?: TargetMetric,
): Promise<Target[]> {
  return queryRows<Target>(
    db,
    `SELECT targets.*, progress.*
     FROM targets, LATERAL (
       SELECT CASE metric
                WHEN 'yield_t_ha' THEN sum(harvest_t) / nullif(sum(weighed_ha), 0)
                WHEN 'sugar_brix' THEN sum(brix_ha) / sum(sampled_ha)
                ELSE max(pass_count)
              END AS actual,
              CASE metric
                WHEN 'yield_t_ha' THEN count(harvest_t)
                WHEN 'sugar_brix' THEN count(brix_ha)
                ELSE count(pass_count)
              END AS reporting_vineyard_count
       FROM (${SELECT_VINEYARD_TOTALS}) totals
     ) progress
     WHERE org_id = $1 AND ($2::int IS NULL OR season = $2) AND ($3::text IS NULL OR metric = $3)
     ORDER BY season DESC, metric DESC`,
    [orgId, season, metric],
  );
}

export function registerTargetRoutes(router: Router, { db }: Services): void {
  router.get('/targets', {
    config: { requiredRole: 'org_manager' },
    schema: { querystring: seasonQuerySchema, response: { 200: createPageSchema(targetSchema) } },
    handler: async ({ query, user }) =>
      createSinglePage(await listTargets(db, user.id, query.season)),
  });

  router.post('/targets', {
    config: { requiredRole: 'org_manager' },
    schema: { body: targetInputSchema, response: { 200: targetSchema } },
    handler: async ({ body, user }) => {
      await db.query(
        `INSERT INTO targets (org_id, season, metric, value) VALUES ($1, $2, $3, $4)
         ON CONFLICT (org_id, season, metric) DO UPDATE SET value = $4`,
        [user.id, body.season, body.metric, body.value],
      );
      const [target] = await listTargets(db, user.id, body.season, body.metric);
      return target;
    },
  });

  registerDeleteRoute(router, db, {
    url: '/targets/:id',
    requiredRole: 'org_manager',
    recordName: 'target',
    sql: 'DELETE FROM targets WHERE org_id = $1 AND id = $2',
  });
}
