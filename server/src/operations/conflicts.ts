import {
  formatClockTime,
  formatFullDate,
  formatProductLine,
  formatQuantity,
  getLocalDate,
  joinParts,
  OPERATION_TYPE_LABELS,
  type MetricUnit,
  type Operation,
  type UnitSystem,
} from '@rowrose/contract';

interface NoteContext {
  timeZone: string;
  units: UnitSystem;
}

const NOTE_DECIMALS = 4;
const CONFLICT_NOTE_PREFIX = 'Replaced version of ';

/** One phrase per field, in a fixed order, so that two versions compare by index. */
function describeFields(operation: Operation, units: UnitSystem): string[] {
  const formatAmount = (value: number | null, unit: MetricUnit): string =>
    value === null ? 'not given' : formatQuantity(value, unit, units, NOTE_DECIMALS);
  return [
    `vineyard ${operation.vineyard_name}`,
    `type ${OPERATION_TYPE_LABELS[operation.type].toLowerCase()}`,
    `date ${formatFullDate(operation.date)}`,
    `start time ${operation.start_time ?? 'not given'}`,
    operation.products.map((product) => formatProductLine(product, units)).join(' + ') ||
      'no products',
    `water ${formatAmount(operation.water_l_ha, 'l_ha')}`,
    `area ${formatAmount(operation.area_ha, 'ha')}`,
    `operator ${operation.operator || 'not given'}`,
    `harvest ${formatAmount(operation.harvest_t, 't')}`,
    `Brix ${operation.harvest_brix ?? 'not given'}`,
  ];
}

/** Appends to the winner's notes whatever only the loser contains. */
function mergeNotes(winner: Operation, loser: Operation, { timeZone, units }: NoteContext): string {
  const winnerFields = describeFields(winner, units);
  const differences = describeFields(loser, units).filter(
    (phrase, index) => phrase !== winnerFields[index],
  );
  const winnerLines = winner.notes.split('\n');
  const lostNotes = loser.notes
    .split('\n')
    .filter((line) => line !== '' && !winnerLines.includes(line))
    .join(' / ');
  if (lostNotes) differences.push(`notes “${lostNotes}”`);
  if (differences.length === 0) return winner.notes;

  const savedDate = formatFullDate(getLocalDate(Date.parse(loser.updated_at), timeZone));
  const summary = `${CONFLICT_NOTE_PREFIX}${savedDate}, ${formatClockTime(loser.updated_at, timeZone)}: ${differences.join('; ')}.`;
  return joinParts([winner.notes, summary], '\n');
}

/**
 * A losing write adds a note without changing `updated_at`, so the winner's phone can edit again
 * without having seen it. An ordinary edit therefore never removes a conflict note.
 */
function keepConflictNotes(storedNotes: string, incomingNotes: string): string {
  const missingLines = storedNotes
    .split('\n')
    .filter((line) => line.startsWith(CONFLICT_NOTE_PREFIX) && !incomingNotes.includes(line));
  return joinParts([incomingNotes, ...missingLines], '\n');
}

/**
 * Returns the version to store. A write conflicts if it is older than `stored`, or was not based
 * on it. Then the later version wins, and the other is recorded in its notes.
 */
export function resolveConflict(
  stored: Operation,
  incoming: Operation,
  baseUpdatedAt: string | null,
  context: NoteContext,
): Operation {
  const storedMs = Date.parse(stored.updated_at);
  if (Date.parse(incoming.updated_at) < storedMs)
    return { ...stored, notes: mergeNotes(stored, incoming, context) };
  if (baseUpdatedAt !== null && Date.parse(baseUpdatedAt) !== storedMs)
    return { ...incoming, notes: mergeNotes(incoming, stored, context) };
  return { ...incoming, notes: keepConflictNotes(stored.notes, incoming.notes) };
}
