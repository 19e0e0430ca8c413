import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createOperation,
  createProduct,
  createSpray,
  getAlarmStatus,
  runScenario,
} from './scenario.ts';

describe('coverage', () => {
  const operations = [createSpray('06-10T08', { rainfastnessMm: 15 })];

  it.each([
    ['06-10T23', 1],
    ['06-11T00', 0.8706],
    ['06-15T08', 0.5],
    ['06-20T08', 0.25],
  ])('at %s is %f for a persistence of 10 days', (now, expectedCoverage) => {
    expect(runScenario({ now, operations }).downy.coverage).toBe(expectedCoverage);
  });

  it.each([
    ['halves after 20 mm', [{ from: '06-10T10', hours: 2, rainMm: 10 }], 0.5],
    ['halves once per rain', [{ from: '06-10T10', hours: 8, rainMm: 10 }], 0.5],
    ['withstands exactly the rainfastness', [{ from: '06-10T10', hours: 3, rainMm: 5 }], 1],
    ['ignores forecast rain', [{ from: '06-10T22', hours: 2, rainMm: 10 }], 1],
  ])('%s', (_, periods, expectedCoverage) => {
    expect(runScenario({ now: '06-10T20', periods, operations }).downy.coverage).toBe(
      expectedCoverage,
    );
  });

  it.each([
    ['11 dry hours', '06-10T21', 0.5],
    ['12 dry hours', '06-10T22', 1],
  ])('treats two 10 mm showers with %s between them', (_, secondStart, expectedCoverage) => {
    const periods = ['06-10T09', secondStart].map((from) => ({ from, hours: 1, rainMm: 10 }));
    expect(runScenario({ now: '06-10T23', periods, operations }).downy.coverage).toBe(
      expectedCoverage,
    );
  });

  it('shows forecast rain in the forecast curve', () => {
    const { coverage } = runScenario({
      now: '06-10T20',
      periods: [{ from: '06-11T05', hours: 2, rainMm: 10 }],
      operations,
    });
    expect(coverage.series[0].daily_coverage.slice(0, 2)).toEqual([1, 0.4353]);
  });

  it('ignores morning rain before an evening spray', () => {
    const run = runScenario({
      now: '06-10T20',
      periods: [{ from: '06-10T05', hours: 4, rainMm: 10 }],
      operations: [createSpray('06-10T18')],
    });
    expect(run.downy.coverage).toBe(1);
  });

  it('counts a tank mix product by product', () => {
    const products = [
      createProduct({ persistenceDays: 10 }),
      createProduct({ targets: ['powdery'], persistenceDays: 5 }),
    ];
    const run = runScenario({
      now: '06-15T07',
      operations: [createOperation('spray', '06-10T08', { products })],
    });
    expect([run.downy.coverage, run.powdery.coverage, run.black_rot.coverage]).toEqual([
      0.5, 0.25, 0,
    ]);
  });

  it('has no curve for a product without persistence', () => {
    expect(
      runScenario({
        now: '06-10T20',
        operations: [createSpray('06-10T08', { persistenceDays: 0 })],
      }).coverage.series,
    ).toEqual([]);
  });

  it('stays within 0 to 1 and never rises without a spray', () => {
    const timeArbitrary = fc
      .tuple(fc.integer({ min: 10, max: 20 }), fc.integer({ min: 10, max: 23 }))
      .map(([day, hour]) => `06-${day}T${hour}`);
    const sprayArbitrary = fc.tuple(
      timeArbitrary,
      fc.record({ persistenceDays: fc.integer({ min: 1, max: 21 }), rainfastnessMm: fc.nat(60) }),
    );
    const rainArbitrary = fc.record({ from: timeArbitrary, hours: fc.nat(90), rainMm: fc.nat(12) });
    const property = fc.property(
      fc.array(sprayArbitrary),
      fc.array(rainArbitrary),
      (sprays, periods) => {
        const operations = sprays
          .map(([time, product]) => createSpray(time, product))
          .sort((a, b) => a.startedAtMs - b.startedAtMs);
        const { series } = runScenario({ now: '06-20T23', periods, operations }).downy;
        series.forEach(({ date, coverage }, index) => {
          const canRise = index === 0 || operations.some((operation) => operation.date === date);
          expect(coverage).toBeGreaterThanOrEqual(0);
          expect(coverage).toBeLessThanOrEqual(canRise ? 1 : series[index - 1].coverage);
        });
      },
    );
    fc.assert(property, { seed: 2, numRuns: 200 });
  });
});

describe('the treated area', () => {
  const periods = [{ from: '06-14T18', hours: 12, rainMm: 1.5 }];

  it('leaves a coverage alarm and the spray order when 0.2 of 5 ha are sprayed', () => {
    const run = runScenario({
      now: '06-13T10',
      periods,
      operations: [createSpray('06-13T08', { areaHa: 0.2 })],
    });
    expect(getAlarmStatus(run, 'coverage')).toBe('critical');
    expect(run.coverage.reason.gap).toEqual({
      kind: 'partial_area',
      unprotected_ha: 4.8,
      area_ha: 5,
    });
    expect(run.downy.verdict.kind).toBe('spray');
  });

  it.each([
    ['06-10T08', 'protected'],
    ['06-09T08', 'spray'],
  ])('of two part sprays, at %s and on 13 June, gives %s', (firstTime, expectedKind) => {
    const operations = [
      createSpray(firstTime, { areaHa: 2 }),
      createSpray('06-13T08', { areaHa: 2.5 }),
    ];
    expect(runScenario({ now: '06-13T10', periods, operations }).downy.verdict.kind).toBe(
      expectedKind,
    );
  });

  it('counts once for two products in one tank', () => {
    const operations = [
      createOperation('spray', '06-13T08', {
        areaHa: 2.5,
        products: [createProduct(), createProduct({ name: 'Folpet' })],
      }),
    ];
    expect(runScenario({ now: '06-13T10', periods, operations }).downy.verdict.kind).toBe('spray');
  });
});
