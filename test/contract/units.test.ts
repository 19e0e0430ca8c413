import {
  compareDoseWithMaximum,
  convertToMetric,
  formatQuantity,
  getEarliestHarvestDate,
} from '@rowrose/contract';
import { describe, expect, it } from 'vitest';

describe('imperial units', () => {
  it.each([
    [1, 'ha', '2.47 ac'],
    [25.4, 'mm', '1 in'],
    [35, 'celsius', '95 °F'],
    [100, 'degree_days', '180 °F·d'],
    [1, 'kg_ha', '0.892 lb/ac'],
    [1_000, 'l_ha', '106.907 US gal/ac'],
    [10, 't_ha', '4.5 US tons/ac'],
  ])('show %f %s as %s', (value, unit, expectedText) => {
    expect(formatQuantity(value, unit, 'imperial')).toBe(expectedText);
  });

  it('convert 2.5 acres to hectares without rounding', () => {
    expect(convertToMetric(2.5, 'ha', 'imperial')).toBeCloseTo(1.0117141056, 12);
  });
});

describe('a dose against a label maximum of 2 kg/ha', () => {
  it.each([
    [2, 'kg_ha', null, 'within'],
    [2.1, 'kg_ha', null, 'exceeded'],
    [250, 'g_hl', null, 'needs_water_volume'],
    [250, 'g_hl', 800, 'within'],
    [250, 'g_hl', 1_000, 'exceeded'],
    [3, 'l_ha', null, 'incomparable_units'],
  ])('of %f %s in %s L/ha is %s', (dose, unit, waterLHa, expected) => {
    expect(compareDoseWithMaximum({ dose, unit }, { dose: 2, unit: 'kg_ha' }, waterLHa)).toBe(
      expected,
    );
  });
});

it('takes the earliest harvest date from the longest known interval', () => {
  const products = [
    { harvest_interval_days: 5 },
    { harvest_interval_days: null },
    { harvest_interval_days: 21 },
  ];
  expect(getEarliestHarvestDate('2024-08-20', products)).toBe('2024-09-10');
});
