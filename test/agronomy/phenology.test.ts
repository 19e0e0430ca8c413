import { findSeasonGrid, VARIETIES } from '@rowrose/agronomy';
import { STAGE_CODES } from '@rowrose/contract';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createObservation, createOperation, runScenario } from './scenario.ts';

function getStageDate(run, bbch) {
  return run.phenology.stages.find((stage) => stage.bbch === bbch).date;
}

describe('stage dates for Merlot at a constant 14 °C', () => {
  it.each([
    // ceil(584 / 14) = day 42 from 1 February
    [9, '2024-03-13'],
    // ceil((182 + 0.16 × (1266 − 182)) / 14) = day 26 from 1 March
    [13, '2024-03-26'],
    // ceil(1266 / 14) = day 91 from 1 March
    [65, '2024-05-30'],
    // ceil(2627 / 14) = day 188 from 1 March
    [85, '2024-09-04'],
  ])('reaches BBCH %i on %s', (bbch, expectedDate) => {
    expect(getStageDate(runScenario({ now: '10-01T08' }), bbch)).toBe(expectedDate);
  });

  it('produces exactly the stages that the app has names for', () => {
    const codes = runScenario({ now: '12-01T08' }).phenology.stages.map(({ bbch }) => bbch);
    expect([0, ...codes]).toEqual(STAGE_CODES);
  });

  it('reports growing degree-days at base 10 °C', () => {
    expect(runScenario({ now: '01-31T08' }).phenology.gdd).toBe(31 * 4);
  });

  it('uses base 10 °C if the variety sets no base', () => {
    const { base_c, ...params } = VARIETIES[0].phenology_params;
    const run = runScenario({
      now: '06-01T08',
      vineyard: { phenologyParams: { ...params, budburst_gdd: 40 } },
    });
    expect(getStageDate(run, 9)).toBe('2024-02-10');
  });

  it('interpolates three missing days instead of counting them as 0 °C', () => {
    const run = runScenario({
      now: '06-01T08',
      periods: [{ from: '02-10T00', hours: 72, tempC: NaN }],
    });
    expect(getStageDate(run, 9)).toBe('2024-03-13');
  });
});

describe('the next stage', () => {
  it('comes from the forecast within seven days', () => {
    expect(runScenario({ now: '05-28T08' }).phenology.reason.next_stage).toEqual({
      bbch: 65,
      date: '2024-05-30',
      basis: 'forecast',
    });
  });

  it('is approximate in winter', () => {
    expect(runScenario({ now: '01-08T08' }).phenology.reason.next_stage).toMatchObject({
      bbch: 1,
      basis: 'approximate',
    });
  });

  it("is next season's bud swell after ripeness", () => {
    const { value, reason } = runScenario({ now: '12-31T23' }).phenology;
    expect(value).toBe(89);
    expect(reason.next_stage).toMatchObject({
      bbch: 1,
      date: expect.stringMatching(/^2025-0[34]/),
    });
  });
});

describe('stage observations', () => {
  it('shift the later stages', () => {
    const observations = [createObservation('05-20T10', { kind: 'stage', bbch: 65 })];
    // BBCH 71 follows after ceil(0.11 × (2627 − 1266) / 14) = 11 days.
    expect(getStageDate(runScenario({ now: '06-20T08', observations }), 71)).toBe('2024-05-31');
  });

  it('always hold on the date of the latest one', () => {
    const stageArbitrary = fc.constantFrom(...STAGE_CODES);
    const property = fc.property(
      stageArbitrary,
      stageArbitrary,
      fc.integer({ min: 3, max: 9 }),
      (earlierBbch, bbch, month) => {
        const now = `0${month}-15T10`;
        const observations = [
          createObservation('03-01T10', { kind: 'stage', bbch: earlierBbch }),
          createObservation(now, { kind: 'stage', bbch }),
        ];
        expect(runScenario({ now, observations }).phenology.value).toBe(bbch);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('the sugar estimate for Merlot at a constant 20 °C', () => {
  it.each([
    // Brix = (g/L + 35.8) / 11.39. The published curve spans 170 to 220 g/L.
    ['07-01T08', { basis: 'below', brix: 18.1 }],
    // 141 days × 20 = 2820 degree-days, which gives 194.2 g/L.
    ['08-19T08', { basis: 'interpolated', brix: 20.2 }],
    ['10-20T08', { basis: 'above', brix: 22.5 }],
  ])('at %s is %o', (now, expected) => {
    expect(runScenario({ now, tempC: 20 }).phenology.sugar).toEqual(expected);
  });

  it('is replaced by the Brix of a logged harvest', () => {
    const operations = [createOperation('harvest', '09-01T08', { harvestBrix: 23.4 })];
    expect(runScenario({ now: '09-02T08', tempC: 20, operations }).phenology.sugar).toEqual({
      basis: 'measured',
      brix: 23.4,
    });
  });
});

describe('the season grid', () => {
  it('starts on 1 July in the south and is named for the harvest year', () => {
    const grid = findSeasonGrid(Date.parse('2021-11-09T12:00Z'), 'America/Sao_Paulo', -29);
    expect([grid.year, grid.dates[0]]).toEqual([2022, '2021-07-01']);
  });

  it('starts at local midnight', () => {
    expect(findSeasonGrid(Date.parse('2023-12-31T23:30Z'), 'Europe/Rome', 45).year).toBe(2024);
  });

  it('gives the day of the spring clock change 23 hours', () => {
    const { dates, firstHourOfDay } = findSeasonGrid(
      Date.parse('2024-06-01T00:00Z'),
      'Europe/Rome',
      45,
    );
    const day = dates.indexOf('2024-03-31');
    expect(firstHourOfDay[day + 1] - firstHourOfDay[day]).toBe(23);
  });
});
