import {
  expireVineyardVerdict,
  formatAdvice,
  formatAdviceText,
  reasonSchema,
} from '@rowrose/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSpray, formatTimestamp, parseTime, runScenario } from './scenario.ts';

const storm = { from: '06-14T18', hours: 12, rainMm: 1.5 };

function createContext(now, units = 'metric') {
  return { nowMs: parseTime(now), timeZone: 'UTC', units };
}

describe('a stored spray reason', () => {
  const { reason } = runScenario({ now: '06-13T08', periods: [storm] }).verdict;

  it.each([
    ['06-13T08', 'Spray by tomorrow 16:00'],
    ['06-14T08', 'Spray by today 16:00'],
    ['06-15T08', 'Spray was due yesterday 16:00'],
  ])('read at %s says "%s"', (now, expectedHeadline) => {
    expect(formatAdvice(reason, createContext(now)).headline).toBe(expectedHeadline);
  });

  it.each([
    ['metric', '18 mm of rain, 12 wet hours at 14 °C'],
    ['imperial', '0.71 in of rain, 12 wet hours at 57 °F'],
  ])('in %s units says "%s"', (units, expectedText) => {
    expect(formatAdvice(reason, createContext('06-13T08', units)).detail).toContain(expectedText);
  });
});

describe('a cached verdict', () => {
  const dataAsOf = formatTimestamp('06-13T08');

  it.each([
    ['06-13T19', 'none'],
    ['06-13T20', 'unknown'],
  ])('of low risk read at %s is %s', (now, expectedKind) => {
    const { verdict } = runScenario({ now: '06-13T08' });
    expect(expireVineyardVerdict(verdict, dataAsOf, parseTime(now)).kind).toBe(expectedKind);
  });

  it('of protection is unknown once the protection has ended', () => {
    const { verdict } = runScenario({ now: '06-13T08', operations: [createSpray('06-03T10')] });
    expect(expireVineyardVerdict(verdict, dataAsOf, parseTime('06-13T10')).kind).toBe('unknown');
  });

  it('to spray does not expire', () => {
    const { verdict } = runScenario({ now: '06-13T08', periods: [storm] });
    expect(expireVineyardVerdict(verdict, dataAsOf, parseTime('06-20T08')).kind).toBe('spray');
  });
});

it('gives every model a valid reason and complete text in any weather and season', () => {
  const monthArbitrary = fc
    .integer({ min: 1, max: 12 })
    .map((month) => String(month).padStart(2, '0'));
  const valuesArbitrary = fc.record({
    hours: fc.nat(120),
    rainMm: fc.constantFrom(0, 0.3, 3, NaN),
    tempC: fc.constantFrom(-5, 1, 12, 22, 38, NaN),
  });
  const periodsArbitrary = fc.array(fc.tuple(fc.integer({ min: 10, max: 25 }), valuesArbitrary));
  const property = fc.property(
    monthArbitrary,
    periodsArbitrary,
    fc.constantFrom(1, 5),
    fc.constantFrom(45, -35, 5, 80),
    (month, entries, areaHa, lat) => {
      const now = `${month}-18T08`;
      const periods = entries.map(([day, values]) => ({ from: `${month}-${day}T06`, ...values }));
      const run = runScenario({
        now,
        periods,
        operations: [createSpray(`${month}-12T08`, { areaHa, targets: ['downy', 'moth'] })],
        vineyard: { lat },
      });
      for (const result of run.results) {
        const storedReason = reasonSchema.parse(JSON.parse(JSON.stringify(result.reason)));
        expect(result.value).toBeGreaterThanOrEqual(0);
        expect(formatAdviceText(storedReason, createContext(now))).not.toMatch(
          /NaN|undefined|null|Invalid/,
        );
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 300 });
});
