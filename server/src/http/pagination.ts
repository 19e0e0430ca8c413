import type { Page } from '@rowrose/contract';
import { createValidationError } from './errors.ts';

export interface PageQuery {
  cursor?: string;
  limit: number;
}

/** Loads one page. The cursor is a row offset; one extra row reveals whether a next page exists. */
export async function loadPage<Item>(
  { cursor = '0', limit }: PageQuery,
  loadItems: (limit: number, offset: number) => Promise<Item[]> | Item[],
): Promise<Page<Item>> {
  if (!/^\d{1,9}$/.test(cursor))
    throw createValidationError({ cursor: 'Pass the previous page’s "next" value as the cursor.' });
  const offset = Number(cursor);
  const items = await loadItems(limit + 1, offset);
  return {
    items: items.slice(0, limit),
    next: items.length > limit ? String(offset + limit) : null,
  };
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, next: null };
}
