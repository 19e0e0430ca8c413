import { productSchema, type Product } from '@rowrose/contract';
import { queryRow, queryRows, type Queryable } from '../db/pool.ts';

const COLUMN_NAMES = Object.keys(productSchema.shape);
const COLUMNS = COLUMN_NAMES.join(', ');

function qualifyColumns(tableName: string): string {
  return COLUMN_NAMES.map((name) => `${tableName}.${name}`).join(', ');
}

/** Returns the number of rows that were inserted or changed. */
export async function upsertProducts(
  db: Queryable,
  products: Product[],
  ownerId: string | null,
): Promise<number> {
  const { rowCount } = await db.query(
    `INSERT INTO products (${COLUMNS}, owner_id)
     SELECT ${COLUMNS}, $2 FROM json_populate_recordset(NULL::products, $1)
     ON CONFLICT (id) DO UPDATE
     SET (${COLUMNS}) = (${qualifyColumns('excluded')}), updated_at = clock_timestamp()
     WHERE (${qualifyColumns('products')}) IS DISTINCT FROM (${qualifyColumns('excluded')})`,
    [JSON.stringify(products), ownerId],
  );
  return rowCount ?? 0;
}

/** Returns those of `productIds` that are in the shared catalogue or belong to `userId`. */
export function findVisibleProducts(
  db: Queryable,
  userId: string,
  productIds: string[],
): Promise<Product[]> {
  return queryRows<Product>(
    db,
    `SELECT ${COLUMNS} FROM products WHERE id = ANY ($2) AND (owner_id IS NULL OR owner_id = $1)`,
    [userId, productIds],
  );
}

export function listOwnProducts(db: Queryable, userId: string): Promise<Product[]> {
  return queryRows<Product>(
    db,
    `SELECT ${COLUMNS} FROM products WHERE owner_id = $1 ORDER BY lower(name), id`,
    [userId],
  );
}

/** Returns a loader of the shared catalogue that rereads it only after it has changed. */
export function createCatalogueLoader(db: Queryable): () => Promise<Product[]> {
  let cache: { version: string; products: Product[] } | undefined;
  return async () => {
    const { version } = await queryRow<{ version: string }>(
      db,
      'SELECT max(updated_at)::text AS version FROM products WHERE owner_id IS NULL',
    );
    if (cache?.version !== version) {
      const products = await queryRows<Product>(
        db,
        `SELECT ${COLUMNS} FROM products WHERE owner_id IS NULL ORDER BY withdrawn, source DESC, lower(name), id`,
      );
      cache = { version, products };
    }
    return cache.products;
  };
}
