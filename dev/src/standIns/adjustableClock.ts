import type { Clock } from '@rowrose/contract';
import { queryRow, type Queryable } from '@rowrose/server/db/pool.ts';

export interface AdjustableClock extends Clock {
  /** The clock runs on from `epochMs`. */
  setNowMs: (epochMs: number) => Promise<void>;
}

/** Starts at `initialMs`. Its offset from real time is stored, so it survives a restart. */
export async function createAdjustableClock(
  db: Queryable,
  initialMs: number,
): Promise<AdjustableClock> {
  await db.query(
    'CREATE SCHEMA IF NOT EXISTS dev; CREATE TABLE IF NOT EXISTS dev.clock (offset_ms bigint NOT NULL)',
  );
  await db.query('INSERT INTO dev.clock SELECT $1 WHERE NOT EXISTS (SELECT FROM dev.clock)', [
    initialMs - Date.now(),
  ]);
  let { offsetMs } = await queryRow<{ offsetMs: number }>(
    db,
    'SELECT offset_ms AS "offsetMs" FROM dev.clock',
  );
  return {
    getNowMs: () => Date.now() + offsetMs,
    async setNowMs(epochMs) {
      offsetMs = epochMs - Date.now();
      await db.query('UPDATE dev.clock SET offset_ms = $1', [offsetMs]);
    },
  };
}
