/** Keeps the first item per key. */
export function deduplicateItems<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const itemByKey = new Map<string, Item>();
  for (const item of items) {
    if (!itemByKey.has(getKey(item))) itemByKey.set(getKey(item), item);
  }
  return [...itemByKey.values()];
}
