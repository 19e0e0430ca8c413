import { formatExportNotification, type ExportJob, type UnitSystem } from '@rowrose/contract';
import type { PoolClient } from 'pg';
import { queryOptionalRow, queryRow, runInTransaction, type Queryable } from '../db/pool.ts';
import { enqueueJob } from '../jobs/jobQueue.ts';
import { sendPushToUser } from '../push/sendPush.ts';
import type { Services } from '../services.ts';
import { getVineyard, listVineyards } from '../vineyards/vineyardQueries.ts';
import { renderCsv } from './csvExport.ts';
import { readSections } from './exportData.ts';
import { EXPORT_FAILURE_MESSAGE, storeFile } from './exportQueries.ts';
import { renderPdf } from './pdfExport.ts';

type ExportScope = Pick<ExportJob, 'user_id' | 'vineyard_id' | 'from' | 'to'>;
type RunningJob = ExportJob & { units: UnitSystem };

/** An app in the foreground polls well within this delay, and then needs no push. */
const PUSH_DELAY_SECONDS = 15;

export function measureExport(
  db: Queryable,
  scope: ExportScope,
): Promise<{ operation_count: number; max_product_count: number }> {
  return queryRow(
    db,
    `SELECT count(DISTINCT operations.id) AS operation_count, coalesce(max(position) + 1, 0) AS max_product_count
     FROM list_permitted_vineyards($1)
     JOIN operations USING (vineyard_id)
     LEFT JOIN operation_products ON operation_id = operations.id
     WHERE ($2::uuid IS NULL OR vineyard_id = $2) AND date BETWEEN $3 AND $4`,
    [scope.user_id, scope.vineyard_id, scope.from, scope.to],
  );
}

async function writeFile(client: PoolClient, job: RunningJob, nowMs: number): Promise<void> {
  // One snapshot, so that an edit during the export can neither drop nor duplicate a record.
  await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ');
  await client.query('DELETE FROM export_chunks WHERE export_id = $1', [job.id]);
  const vineyards = job.vineyard_id
    ? [await getVineyard(client, job.user_id, job.vineyard_id)]
    : await listVineyards(client, job.user_id, undefined, null, 0);
  const sections = readSections(client, vineyards, job, nowMs);
  const content =
    job.format === 'pdf'
      ? renderPdf(job, sections, job.units)
      : renderCsv(job.kind, sections, (await measureExport(client, job)).max_product_count);
  await storeFile(client, job.id, content);
}

async function finishExport(
  { db }: Services,
  exportId: string,
  outcome: Pick<ExportJob, 'state' | 'file_path' | 'failure'>,
): Promise<void> {
  await runInTransaction(db, async (client) => {
    await client.query(
      'UPDATE export_jobs SET state = $2, file_path = $3, failure = $4 WHERE id = $1',
      [exportId, outcome.state, outcome.file_path, outcome.failure],
    );
    await enqueueJob(client, 'notify_export', { exportId }, { delaySeconds: PUSH_DELAY_SECONDS });
  });
}

export async function buildExport(
  services: Services,
  exportId: string,
  { isLastAttempt }: { isLastAttempt: boolean },
): Promise<void> {
  const job = await queryOptionalRow<RunningJob>(
    services.db,
    `UPDATE export_jobs SET state = 'running' FROM users
     WHERE export_jobs.id = $1 AND state IN ('queued', 'running') AND users.id = user_id
     RETURNING export_jobs.*, users.units`,
    [exportId],
  );
  if (!job) return;
  try {
    await runInTransaction(services.db, (client) =>
      writeFile(client, job, services.clock.getNowMs()),
    );
  } catch (error) {
    if (isLastAttempt)
      await finishExport(services, exportId, {
        state: 'failed',
        file_path: null,
        failure: EXPORT_FAILURE_MESSAGE,
      });
    throw error;
  }
  await finishExport(services, exportId, {
    state: 'done',
    file_path: `/exports/${exportId}/file`,
    failure: null,
  });
}

/** Pushes the outcome unless the app has already polled it. */
export async function notifyExportOutcome(services: Services, exportId: string): Promise<void> {
  const job = await queryOptionalRow<ExportJob>(
    services.db,
    'SELECT * FROM export_jobs WHERE id = $1 AND NOT is_outcome_seen',
    [exportId],
  );
  if (!job) return;
  await sendPushToUser(services, job.user_id, {
    ...formatExportNotification(job),
    data: { kind: 'export', export_id: job.id },
    channel: 'exports',
  });
}
