import {
  formatNumber,
  formatQuantity,
  type TargetMetric,
  type UnitSystem,
} from '@rowrose/contract';

export const TARGET_METRIC_LABELS: Record<TargetMetric, string> = {
  yield_t_ha: 'Yield',
  sugar_brix: 'Sugar',
  treatments_max: 'Treatment limit',
};

export const TARGET_METRIC_METHODS: Record<TargetMetric, string> = {
  yield_t_ha: 'Weight per picked area, from logged harvests',
  sugar_brix: 'Mean of the logged harvests, weighted by area',
  treatments_max: 'Sprays in the most treated vineyard',
};

export function formatTargetValue(metric: TargetMetric, value: number, units: UnitSystem): string {
  if (metric === 'yield_t_ha') return formatQuantity(value, 't_ha', units);
  return metric === 'sugar_brix' ? `${formatNumber(value, 1)} °Brix` : formatNumber(value, 1);
}
