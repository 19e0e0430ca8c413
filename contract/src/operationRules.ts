import { addDays, getLocalDate, getLocalTimeMs } from './dates.ts';
import type { FieldErrors } from './errors.ts';
import type { Operation } from './operations.ts';
import { formatQuantity, type UnitSystem } from './units.ts';
import type { Vineyard, VineyardRole } from './vineyards.ts';

/** Absorbs floating-point error from converting acres to hectares. */
const AREA_RELATIVE_TOLERANCE = 1e-9;
/** Allows for clock skew, and for logging a spray while filling the tank. */
const START_TIME_TOLERANCE_MS = 60 * 60_000;

interface ValidationContext {
  nowMs: number;
  units: UnitSystem;
  /** The server's current version, if the write is an edit. */
  stored?: Pick<Operation, 'vineyard_id' | 'area_ha'>;
}

/** The validation that depends on the vineyard and the clock, shared by the form and the server. */
export function findOperationErrors(
  operation: Pick<Operation, 'date' | 'start_time' | 'area_ha'>,
  vineyard: Pick<Vineyard, 'id' | 'area_ha' | 'time_zone'>,
  { nowMs, units, stored }: ValidationContext,
): FieldErrors {
  const errors: FieldErrors = {};
  const { date, start_time } = operation;
  if (date > getLocalDate(nowMs, vineyard.time_zone)) {
    errors.date = 'The date cannot be in the future.';
  } else if (
    start_time &&
    getLocalTimeMs(date, start_time, vineyard.time_zone) > nowMs + START_TIME_TOLERANCE_MS
  ) {
    errors.start_time = 'The start time cannot be in the future.';
  }
  // An accepted area stays valid after the vineyard shrinks.
  const isAreaAccepted =
    stored?.vineyard_id === vineyard.id && stored.area_ha === operation.area_ha;
  if (!isAreaAccepted && operation.area_ha > vineyard.area_ha * (1 + AREA_RELATIVE_TOLERANCE)) {
    errors.area_ha = `The area cannot be more than the vineyard's ${formatQuantity(vineyard.area_ha, 'ha', units, 4)}.`;
  }
  return errors;
}

export function canLogRecords(role: VineyardRole): boolean {
  return role !== 'org_manager';
}

/** An owner can change every operation and observation, and a technician only their own. */
export function canEditRecord(
  role: VineyardRole,
  record: { author_id: string | null },
  userId: string,
): boolean {
  return role === 'owner' || (role === 'technician' && record.author_id === userId);
}

/** Returns null if none of `products` has a known harvest interval. */
export function getEarliestHarvestDate(
  date: string,
  products: { harvest_interval_days: number | null }[],
): string | null {
  const intervalsDays = products.flatMap(
    ({ harvest_interval_days }) => harvest_interval_days ?? [],
  );
  return intervalsDays.length > 0 ? addDays(date, Math.max(...intervalsDays)) : null;
}
