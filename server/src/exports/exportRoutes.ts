import {
  ApiError,
  EXPORT_MIME_TYPES,
  exportInputSchema,
  exportJobSchema,
  getExportFileName,
  idParamsSchema,
  type ExportFormat,
  type ExportJob,
} from '@rowrose/contract';
import { Readable } from 'node:stream';
import { requireVineyardAccess } from '../access/vineyardAccess.ts';
import { queryRow, runInTransaction } from '../db/pool.ts';
import { createRateLimitHook } from '../http/rateLimits.ts';
import type { Router } from '../http/router.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import type { Services } from '../services.ts';
import { measureExport } from './exportJobs.ts';
import { pollExportJob, readFile } from './exportQueries.ts';

const MAX_OPERATION_COUNTS: Record<ExportFormat, number> = { csv: 500_000, pdf: 50_000 };
const MAX_BUILD_ATTEMPTS = 3;

export function registerExportRoutes(router: Router, { db }: Services): void {
  router.post('/exports', {
    schema: { body: exportInputSchema, response: { 201: exportJobSchema } },
    preHandler: createRateLimitHook(router, 'exports'),
    handler: async ({ body, user }, reply) => {
      if (body.vineyard_id) await requireVineyardAccess(db, user.id, body.vineyard_id, 'read');
      const { operation_count } = await measureExport(db, { ...body, user_id: user.id });
      const maxCount = MAX_OPERATION_COUNTS[body.format];
      if (operation_count > maxCount) {
        throw new ApiError(
          422,
          `A ${body.format.toUpperCase()} file holds at most ${maxCount} operations. Choose a shorter period.`,
        );
      }
      reply.status(201);
      return runInTransaction(db, async (client) => {
        const job = await queryRow<ExportJob>(
          client,
          `INSERT INTO export_jobs (user_id, kind, format, "from", "to", vineyard_id)
           VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
          [user.id, body.kind, body.format, body.from, body.to, body.vineyard_id],
        );
        await enqueueJob(
          client,
          'build_export',
          { exportId: job.id },
          { maxAttempts: MAX_BUILD_ATTEMPTS },
        );
        return job;
      });
    },
  });

  router.get('/exports/:id', {
    schema: { params: idParamsSchema, response: { 200: exportJobSchema } },
    handler: ({ params, user }) => pollExportJob(db, user.id, params.id),
  });

  router.get('/exports/:id/file', {
    schema: { params: idParamsSchema },
    handler: async ({ params, user }, reply) => {
      const job = await pollExportJob(db, user.id, params.id);
      if (job.state !== 'done')
        throw new ApiError(409, job.failure ?? 'This export is not ready yet.');
      return reply
        .type(EXPORT_MIME_TYPES[job.format])
        .header('content-disposition', `attachment; filename="${getExportFileName(job)}"`)
        .send(Readable.from(readFile(db, job.id), { objectMode: false }));
    },
  });
}
