import type { ExportJob } from '@rowrose/contract';
import { queryOptionalRow, type Queryable } from '../db/pool.ts';
import { createNotFoundError } from '../http/errors.ts';

export const EXPORT_LIFETIME = '7 days';
export const EXPORT_FAILURE_MESSAGE = 'The file could not be made. Try again.';

const MIN_CHUNK_BYTES = 512 * 1_024;

/** Returns the caller's unexpired job, and records that they have seen a final state. */
export async function pollExportJob(
  db: Queryable,
  userId: string,
  exportId: string,
): Promise<ExportJob> {
  const job = await queryOptionalRow<ExportJob>(
    db,
    `UPDATE export_jobs SET is_outcome_seen = state IN ('done', 'failed')
     WHERE user_id = $1 AND id = $2 AND created_at > now() - $3::interval RETURNING *`,
    [userId, exportId, EXPORT_LIFETIME],
  );
  if (!job) throw createNotFoundError('export');
  return job;
}

/** Fails the jobs whose worker was killed during their last attempt. */
export async function failAbandonedExports(db: Queryable): Promise<void> {
  await db.query(
    `UPDATE export_jobs SET state = 'failed', failure = $1
     WHERE state IN ('queued', 'running') AND created_at < now() - interval '1 hour'`,
    [EXPORT_FAILURE_MESSAGE],
  );
}

export async function storeFile(
  db: Queryable,
  exportId: string,
  content: AsyncIterable<Buffer>,
): Promise<void> {
  let buffers: Buffer[] = [];
  let byteCount = 0;
  let position = 0;
  async function flushBuffers(): Promise<void> {
    await db.query('INSERT INTO export_chunks VALUES ($1, $2, $3)', [
      exportId,
      position,
      Buffer.concat(buffers),
    ]);
    position++;
    buffers = [];
    byteCount = 0;
  }
  for await (const buffer of content) {
    buffers.push(buffer);
    byteCount += buffer.length;
    if (byteCount >= MIN_CHUNK_BYTES) await flushBuffers();
  }
  await flushBuffers();
}

export async function* readFile(db: Queryable, exportId: string): AsyncGenerator<Buffer> {
  for (let position = 0; ; position++) {
    const chunk = await queryOptionalRow<{ content: Buffer }>(
      db,
      'SELECT content FROM export_chunks WHERE export_id = $1 AND position = $2',
      [exportId, position],
    );
    if (!chunk) return;
    yield chunk.content;
  }
}
