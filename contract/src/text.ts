export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `['a', 'b', 'c']` → `a, b and c`. Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** Joins the non-empty `parts`. */
export function joinParts(
  parts: readonly (string | false | null | undefined)[],
  separator = ' ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Removes case, diacritics and repeated separators, so that `Müller-Thurgau` matches `muller thurgau`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[\s'’-]+/g, ' ')
    .trim();
}
