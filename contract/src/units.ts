import { z } from 'zod';
import { formatNumber } from './numbers.ts';

export const unitSystemSchema = z.enum(['metric', 'imperial']);
export type UnitSystem = z.infer<typeof unitSystemSchema>;

// Exact definitions of the US customary units (NIST Handbook 44, appendix C).
const HECTARES_PER_ACRE = 0.40468564224;
const KILOGRAMS_PER_POUND = 0.45359237;
const LITRES_PER_GALLON = 3.785411784;
const TONNES_PER_SHORT_TON = 0.90718474;
const MILLIMETRES_PER_INCH = 25.4;
const GRAMS_PER_OUNCE = (KILOGRAMS_PER_POUND * 1_000) / 16;
const MILLILITRES_PER_FLUID_OUNCE = (LITRES_PER_GALLON * 1_000) / 128;

/** The unit in which a value is stored and sent. */
export type MetricUnit =
  'ha' | 'mm' | 'celsius' | 'degree_days' | 'kg_ha' | 'l_ha' | 'g_hl' | 'ml_hl' | 't' | 't_ha';

interface UnitDisplay {
  label: string;
  decimals: number;
}

/** imperial = metric × factor + offset */
interface UnitConversion extends Record<UnitSystem, UnitDisplay> {
  factor: number;
  offset?: number;
}

const CONVERSIONS: Record<MetricUnit, UnitConversion> = {
  ha: {
    metric: { label: 'ha', decimals: 2 },
    imperial: { label: 'ac', decimals: 2 },
    factor: 1 / HECTARES_PER_ACRE,
  },
  mm: {
    metric: { label: 'mm', decimals: 1 },
    imperial: { label: 'in', decimals: 2 },
    factor: 1 / MILLIMETRES_PER_INCH,
  },
  celsius: {
    metric: { label: '°C', decimals: 0 },
    imperial: { label: '°F', decimals: 0 },
    factor: 1.8,
    offset: 32,
  },
  degree_days: {
    metric: { label: '°C·d', decimals: 0 },
    imperial: { label: '°F·d', decimals: 0 },
    factor: 1.8,
  },
  kg_ha: {
    metric: { label: 'kg/ha', decimals: 3 },
    imperial: { label: 'lb/ac', decimals: 3 },
    factor: HECTARES_PER_ACRE / KILOGRAMS_PER_POUND,
  },
  l_ha: {
    metric: { label: 'L/ha', decimals: 3 },
    imperial: { label: 'US gal/ac', decimals: 3 },
    factor: HECTARES_PER_ACRE / LITRES_PER_GALLON,
  },
  g_hl: {
    metric: { label: 'g/hL', decimals: 2 },
    imperial: { label: 'oz/100 US gal', decimals: 2 },
    factor: LITRES_PER_GALLON / GRAMS_PER_OUNCE,
  },
  ml_hl: {
    metric: { label: 'mL/hL', decimals: 2 },
    imperial: { label: 'fl oz/100 US gal', decimals: 2 },
    factor: LITRES_PER_GALLON / MILLILITRES_PER_FLUID_OUNCE,
  },
  t: {
    metric: { label: 't', decimals: 1 },
    imperial: { label: 'US tons', decimals: 1 },
    factor: 1 / TONNES_PER_SHORT_TON,
  },
  t_ha: {
    metric: { label: 't/ha', decimals: 1 },
    imperial: { label: 'US tons/ac', decimals: 1 },
    factor: HECTARES_PER_ACRE / TONNES_PER_SHORT_TON,
  },
};

export function getUnitLabel(unit: MetricUnit, system: UnitSystem): string {
  return CONVERSIONS[unit][system].label;
}

export function convertFromMetric(
  metricValue: number,
  unit: MetricUnit,
  system: UnitSystem,
): number {
  const { factor, offset = 0 } = CONVERSIONS[unit];
  return system === 'metric' ? metricValue : metricValue * factor + offset;
}

export function convertToMetric(value: number, unit: MetricUnit, system: UnitSystem): number {
  const { factor, offset = 0 } = CONVERSIONS[unit];
  return system === 'metric' ? value : (value - offset) / factor;
}

/** Formats a stored value with its unit label in `system`, such as `3.2 ha` or `7.91 ac`. */
export function formatQuantity(
  metricValue: number,
  unit: MetricUnit,
  system: UnitSystem,
  maxDecimals: number = CONVERSIONS[unit][system].decimals,
): string {
  const value = convertFromMetric(metricValue, unit, system);
  return `${formatNumber(value, maxDecimals)} ${getUnitLabel(unit, system)}`;
}
