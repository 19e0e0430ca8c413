export function roundNumber(value: number, decimals: number): number {
  return Number(value.toFixed(decimals));
}

/** Formats `value` with at most `maxDecimals` decimals and no trailing zeros. */
export function formatNumber(value: number, maxDecimals: number): string {
  return String(roundNumber(value, maxDecimals));
}

/** Formats a count with its noun, such as `1 vineyard` or `3 vineyards`. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
