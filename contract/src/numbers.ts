/** Formats `value` with at most `maxDecimals` decimals and no trailing zeros. */
export function formatNumber(value: number, maxDecimals: number): string {
  return String(Number(value.toFixed(maxDecimals)));
}

/** Formats a count with its noun, such as `1 vineyard` or `3 vineyards`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
