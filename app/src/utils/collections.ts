/** Keeps the first item per key. */
export function deduplicateItems<Item>(items: Item[], getKey: (item: Item) => string): Item[] {
  const itemByKey = new Map<string, Item>();
  for (const item of items) {
    if (!itemByKey.has(getKey(item))) itemByKey.set(getKey(item), item);
  }
  return [...itemByKey.values()];
}

export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

export function createOptions<Value extends string>(
  labels: Record<Value, string>,
): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
