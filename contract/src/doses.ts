import type { DoseUnit } from './products.ts';
import { formatQuantity, type UnitSystem } from './units.ts';

export interface Dose {
  dose: number;
  unit: DoseUnit;
}

const DOSE_DECIMALS = 4;
const LITRES_PER_HECTOLITRE = 100;
const MILLI_UNITS_PER_UNIT = 1_000;
/** Absorbs the rounding of a dose that was displayed in other units. */
const DOSE_RELATIVE_TOLERANCE = 0.002;

function isPerHectare(unit: DoseUnit): boolean {
  return unit === 'kg_ha' || unit === 'l_ha';
}

function isMassUnit(unit: DoseUnit): boolean {
  return unit === 'kg_ha' || unit === 'g_hl';
}

/** Returns kg or L of product per hectare, or null for a dose per hL without a water volume. */
export function convertDoseToPerHectare(
  { dose, unit }: Dose,
  waterLHa: number | null,
): number | null {
  if (isPerHectare(unit)) return dose;
  return waterLHa === null
    ? null
    : (dose * waterLHa) / LITRES_PER_HECTOLITRE / MILLI_UNITS_PER_UNIT;
}

export function getPerHectareUnit(unit: DoseUnit): DoseUnit {
  return isMassUnit(unit) ? 'kg_ha' : 'l_ha';
}

export type DoseComparison = 'within' | 'exceeded' | 'needs_water_volume' | 'incomparable_units';

export function compareDoseWithMaximum(
  applied: Dose,
  maximum: Dose,
  waterLHa: number | null,
): DoseComparison {
  // Products carry no density, so a mass cannot be compared with a volume.
  if (isMassUnit(applied.unit) !== isMassUnit(maximum.unit)) return 'incomparable_units';
  const isSameUnit = applied.unit === maximum.unit;
  const appliedAmount = isSameUnit ? applied.dose : convertDoseToPerHectare(applied, waterLHa);
  const maximumAmount = isSameUnit ? maximum.dose : convertDoseToPerHectare(maximum, waterLHa);
  if (appliedAmount === null || maximumAmount === null) return 'needs_water_volume';
  return appliedAmount > maximumAmount * (1 + DOSE_RELATIVE_TOLERANCE) ? 'exceeded' : 'within';
}

/** `Copper 2 kg/ha` */
export function formatProductLine(
  { name, dose, unit }: Dose & { name: string },
  units: UnitSystem,
): string {
  return `${name} ${formatQuantity(dose, unit, units, DOSE_DECIMALS)}`;
}
