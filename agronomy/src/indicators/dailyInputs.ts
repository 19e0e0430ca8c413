import type { ModelContext } from '../modelContext.ts';
import type { RunOperation } from '../runInput.ts';
import { getDayIndex } from '../season/seasonGrid.ts';

/** Sums a per-hectare amount of the operations by day, averaged over the whole vineyard. */
export function sumOperationsByDay(
  { input, season }: ModelContext,
  getAmountPerHa: (operation: RunOperation) => number,
): Float64Array {
  const amounts = new Float64Array(season.days.count);
  for (const operation of input.operations) {
    const amountPerHa = getAmountPerHa(operation);
    if (amountPerHa === 0) continue;
    const areaFraction = Math.min(1, operation.areaHa / input.vineyard.areaHa);
    amounts[getDayIndex(season.grid, operation.date)] += amountPerHa * areaFraction;
  }
  return amounts;
}
