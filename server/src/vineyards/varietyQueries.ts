import { VARIETIES } from '@rowrose/agronomy';
import type { Variety } from '@rowrose/contract';
import { queryOptionalRow, queryRows, type Queryable } from '../db/pool.ts';
import { createValidationError } from '../http/errors.ts';

export async function upsertVarieties(db: Queryable): Promise<void> {
  await db.query(
    `INSERT INTO varieties SELECT * FROM json_populate_recordset(NULL::varieties, $1)
     ON CONFLICT (id) DO UPDATE
     SET name = excluded.name, synonyms = excluded.synonyms, calibration = excluded.calibration,
         phenology_params = excluded.phenology_params`,
    [JSON.stringify(VARIETIES)],
  );
}

export function listVarieties(db: Queryable): Promise<Variety[]> {
  return queryRows<Variety>(
    db,
    'SELECT id, name, synonyms, calibration FROM varieties ORDER BY id',
  );
}

export async function requireVariety(db: Queryable, varietyId: string): Promise<void> {
  const variety = await queryOptionalRow(db, 'SELECT id FROM varieties WHERE id = $1', [varietyId]);
  if (!variety) throw createValidationError({ variety_id: 'Choose a variety from the list.' });
}
