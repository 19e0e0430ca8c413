import { describe, expect, it } from 'vitest';
import { computeReferenceEvapotranspiration } from '../../agronomy/src/indicators/water.ts';
import {
  createOperation,
  createProduct,
  createSpray,
  getAlarmStatus,
  runScenario,
} from './scenario.ts';

describe('frost', () => {
  it.each([
    [-1, 'critical', 'forecast'],
    [-0.9, 'low', 'near'],
    [2, 'low', 'near'],
    [2.1, 'low', 'clear'],
  ])('at %f °C after budburst is %s (%s)', (tempC, level, status) => {
    const { frost } = runScenario({
      now: '04-10T08',
      periods: [{ from: '04-11T04', hours: 1, tempC }],
    });
    expect(frost).toMatchObject({ level, reason: { status } });
  });

  it('is no risk before budburst', () => {
    expect(
      runScenario({ now: '02-10T08', periods: [{ from: '02-11T04', hours: 3, tempC: -8 }] }).frost
        .value,
    ).toBe(0);
  });
});

describe('heat', () => {
  it.each([
    [2, 36, 'low'],
    [3, 36, 'warning'],
    [5, 36, 'warning'],
    [6, 36, 'critical'],
    [6, 35, 'low'],
  ])('for %i hours at %i °C is %s', (hours, tempC, expectedLevel) => {
    expect(
      runScenario({ now: '07-10T08', periods: [{ from: '07-11T11', hours, tempC }] }).heat.level,
    ).toBe(expectedLevel);
  });
});

describe('water stress', () => {
  /** A rainless season with a daily range of 14 to 24 °C. */
  const periods = Array.from({ length: 250 }, (_, day) => ({
    from: `${new Date(Date.UTC(2024, 0, day + 1)).toISOString().slice(5, 10)}T13`,
    hours: 1,
    tempC: 24,
  }));
  const getDepletionMm = (scenario) =>
    runScenario({ now: '04-15T20', periods, ...scenario }).water.series[7].measure;

  it.each([
    [45, 196, 16, 30, 5.816],
    [45, 105, 6, 18, 3.217],
    [-20, 246, 12, 26, 4.16],
  ])('has ET0(%i, %i, %i, %i) = %f mm', (lat, dayOfYear, minTempC, maxTempC, expectedMm) => {
    expect(computeReferenceEvapotranspiration(lat, dayOfYear, minTempC, maxTempC)).toBeCloseTo(
      expectedMm,
      3,
    );
  });

  it('is 1 when the soil is empty', () => {
    expect(runScenario({ now: '08-30T08', periods }).water).toMatchObject({
      value: 1,
      reason: { depletion_mm: 130 * 1.5 },
    });
  });

  it('halves the daily deficit of an irrigated vineyard', () => {
    expect(getDepletionMm({ vineyard: { irrigated: true } })).toBeCloseTo(
      getDepletionMm({}) / 2,
      0,
    );
  });

  it('counts 10,000 L/ha of irrigation as 1 mm', () => {
    const operations = [createOperation('irrigation', '04-15T08', { waterLHa: 200_000 })];
    expect(getDepletionMm({}) - getDepletionMm({ operations })).toBeCloseTo(20, 5);
  });
});

describe('insects', () => {
  // At a constant 15 °C, base-10 degree-days are 5 × the day of the year.
  it('put the second moth flight at 500 degree-days', () => {
    expect(runScenario({ now: '04-09T08', tempC: 15 }).moth).toMatchObject({
      value: 0.5,
      reason: { event: { number: 2, active: true } },
    });
  });

  it('put leafhopper adults at 750 degree-days', () => {
    expect(runScenario({ now: '05-29T08', tempC: 15 }).leafhopper).toMatchObject({
      value: 0.5,
      reason: { event: { number: 3 } },
    });
  });

  it('put a mealybug generation at every 235 degree-days above 16.6 °C', () => {
    expect(runScenario({ now: '04-03T08', tempC: 21.6 }).mealybug).toMatchObject({
      value: 0.5,
      reason: { degree_days: 470 },
    });
  });

  it.each([
    [5, 'cleared'],
    [1, 'warning'],
  ])('after an insecticide on %i of 5 ha have the alarm status %s', (areaHa, expectedStatus) => {
    const operations = [createSpray('04-09T07', { targets: ['moth'], areaHa })];
    expect(getAlarmStatus(runScenario({ now: '04-09T08', tempC: 15, operations }), 'moth')).toBe(
      expectedStatus,
    );
  });
});

describe('nutrients', () => {
  it('derive the need from a default yield of 10 t/ha', () => {
    expect(runScenario({ now: '04-20T08' }).nutrients).toMatchObject({
      value: 0.5,
      reason: { need_kg_ha: { n: 13.9, p: 2.5, k: 19.8 } },
    });
  });

  it('subtract logged nitrogen in proportion to the area', () => {
    const products = [
      createProduct({ targets: [], category: 'fertiliser', amountPerHa: 69.5, n_pct: 20 }),
    ];
    const operations = [createOperation('fertilising', '04-01T08', { areaHa: 2.5, products })];
    expect(runScenario({ now: '04-20T08', operations }).nutrients.value).toBe(0.25);
  });
});

describe('weeds', () => {
  const periods = [{ from: '04-01T08', hours: 1, rainMm: 5 }];

  it('grow for the 14 days after 5 mm of rain', () => {
    expect(runScenario({ now: '05-01T08', periods }).weeds.value).toBe((14 * 9) / 1_500);
  });

  it('restart after weeding', () => {
    const operations = [createOperation('weeding', '04-10T08')];
    expect(runScenario({ now: '05-01T08', periods, operations }).weeds.reason.degree_days).toBe(
      5 * 9,
    );
  });
});
