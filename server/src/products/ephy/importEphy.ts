import { productSchema, type Product } from '@rowrose/contract';
import { createReadStream } from 'node:fs';
import type { Pool } from 'pg';
import { z } from 'zod';
import { acquireTransactionLock, queryRow, runInTransaction } from '../../db/pool.ts';
import { upsertProducts } from '../productQueries.ts';
import { convertProduct } from './convertProduct.ts';
import { readArchive, type EphyArchive, type UseRow } from './readArchive.ts';

export interface ImportSummary {
  edition: string;
  productCount: number;
  changedCount: number;
  withdrawnCount: number;
}

const DOWNLOAD_TIMEOUT_MS = 120_000;
/** The real archive is about 4 MB. */
const MAX_ARCHIVE_BYTES = 50_000_000;
/** In a complete edition, every authorised product other than a fertiliser (MFSC) has a use. */
const MAX_FRACTION_WITHOUT_USES = 0.005;

async function openSource(source: string): Promise<AsyncIterable<Uint8Array>> {
  if (!/^https?:\/\//.test(source)) return createReadStream(source);
  const response = await fetch(source, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok || !response.body)
    throw new Error(`the download returned HTTP ${response.status}`);
  return response.body;
}

async function readSource(source: string): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of await openSource(source)) {
    byteCount += chunk.length;
    if (byteCount > MAX_ARCHIVE_BYTES)
      throw new Error(`the archive exceeds ${MAX_ARCHIVE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return new Uint8Array(Buffer.concat(chunks));
}

/** Detects a table that was truncated at a line end, by checking each table against the other. */
function assertComplete({ products, uses }: EphyArchive): void {
  const productNumbers = new Set(products.map(({ number }) => number));
  const orphanUse = uses.find(({ number }) => !productNumbers.has(number));
  if (orphanUse)
    throw new Error(`the product table is incomplete: it lacks product ${orphanUse.number}`);

  const numbersWithUses = new Set(uses.map(({ number }) => number));
  const authorised = products.filter(
    ({ state, productType }) => state === 'AUTORISE' && productType !== 'MFSC',
  );
  const countWithoutUses = authorised.filter(({ number }) => !numbersWithUses.has(number)).length;
  if (countWithoutUses > authorised.length * MAX_FRACTION_WITHOUT_USES) {
    throw new Error(
      `the use table is incomplete: ${countWithoutUses} authorised products have no use`,
    );
  }
}

function isAuthorisedVineUse({ identifier, state }: UseRow): boolean {
  return identifier.startsWith('Vigne*') && state.startsWith('Autorisé');
}

function extractVineProducts(archive: EphyArchive): Product[] {
  assertComplete(archive);
  const vineUses = archive.uses.filter(isAuthorisedVineUse);
  const numbers = new Set(vineUses.map(({ number }) => number));
  const rows = archive.products.filter(
    ({ number, state }) => state === 'AUTORISE' && numbers.has(number),
  );
  if (rows.length === 0) throw new Error('the archive has no product with an authorised vine use');
  return rows.map((row) => {
    const result = productSchema.safeParse(
      convertProduct(
        row,
        vineUses.filter(({ number }) => number === row.number),
        archive.edition,
      ),
    );
    if (!result.success) throw new Error(`product ${row.number}: ${z.prettifyError(result.error)}`);
    return result.data;
  });
}

function storeEdition(db: Pool, edition: string, products: Product[]): Promise<ImportSummary> {
  return runInTransaction(db, async (client) => {
    await acquireTransactionLock(client, 'import ephy');
    const stored = await queryRow<{ edition: string | null }>(
      client,
      "SELECT max(edition) AS edition FROM products WHERE source = 'ephy'",
    );
    if (stored.edition !== null && stored.edition > edition) {
      throw new Error(`edition ${edition} is older than the stored edition ${stored.edition}`);
    }
    const changedCount = await upsertProducts(client, products, null);
    const { rowCount } = await client.query(
      `UPDATE products SET withdrawn = true, edition = $2, updated_at = clock_timestamp()
       WHERE source = 'ephy' AND NOT withdrawn AND id <> ALL ($1)`,
      [products.map(({ id }) => id), edition],
    );
    return { edition, productCount: products.length, changedCount, withdrawnCount: rowCount ?? 0 };
  });
}

/** Imports the vine products of the E-Phy ZIP at the path or URL `source`, completely or not at all. */
export async function importEphy(db: Pool, source: string): Promise<ImportSummary> {
  try {
    const archive = await readArchive(await readSource(source));
    return await storeEdition(db, archive.edition, extractVineProducts(archive));
  } catch (error) {
    throw new Error(`E-Phy import failed and changed nothing: ${(error as Error).message}`, {
      cause: error,
    });
  }
}
