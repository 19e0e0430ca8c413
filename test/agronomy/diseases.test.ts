import { describe, expect, it } from 'vitest';
import {
  computeLongestDownyIncubationDays,
  computeShortestDownyIncubationDays,
} from '../../agronomy/src/diseases/incubation.ts';
import { createObservation, createOperation, formatTimestamp, runScenario } from './scenario.ts';

/** A wet spell that starts with 1 mm of rain. */
function createWetSpell(from, hours, tempC) {
  return [
    { from, hours, tempC, rhPct: 95 },
    { from, hours: 1, rainMm: 1 },
  ];
}

describe('downy mildew: the 3-10 rule', () => {
  const tenMillimetres = { from: '06-10T05', hours: 5, rainMm: 2 };

  it('scores 0.5 from the hour in which the rain reaches 10 mm', () => {
    const { downy } = runScenario({ now: '06-10T12', periods: [tenMillimetres] });
    expect(downy.infections).toMatchObject([
      { start: formatTimestamp('06-10T09'), peak: 0.5, primary: true },
    ]);
  });

  it('triggers on exactly 10 mm despite floating-point error', () => {
    const periods = [
      { from: '06-10T00', hours: 1, rainMm: 9 },
      { from: '06-10T01', hours: 10, rainMm: 0.1 },
    ];
    expect(runScenario({ now: '06-10T18', periods }).downy.value).toBe(0.5);
  });

  it('does not trigger on 9.9 mm', () => {
    expect(
      runScenario({ now: '06-10T12', periods: [{ ...tenMillimetres, rainMm: 1.98 }] }).downy.value,
    ).toBe(0.25);
  });

  it('does not trigger below a mean of 10 °C', () => {
    const periods = [{ from: '06-08T00', hours: 120, tempC: 9.9 }, tenMillimetres];
    expect(runScenario({ now: '06-10T12', periods }).downy.infections).toEqual([]);
  });

  it('does not trigger before BBCH 13', () => {
    expect(
      runScenario({ now: '03-18T12', periods: [{ ...tenMillimetres, from: '03-18T00' }] }).downy
        .value,
    ).toBe(0);
  });

  it('is halved from BBCH 85', () => {
    expect(
      runScenario({ now: '09-10T12', periods: [{ from: '09-10T00', hours: 1, rainMm: 12 }] }).downy
        .value,
    ).toBe(0.25);
  });

  it('stops when 90% of the area is harvested', () => {
    const operations = [
      createOperation('harvest', '06-08T08', { areaHa: 2 }),
      createOperation('harvest', '06-09T08', { areaHa: 2.5 }),
    ];
    const { downy } = runScenario({ now: '06-10T12', periods: [tenMillimetres], operations });
    expect(downy).toMatchObject({ value: 0, reason: { code: 'at_rest', cause: 'harvested' } });
  });
});

describe('downy mildew: secondary infection', () => {
  const sporulationNight = { from: '06-07T22', hours: 4, rhPct: 95 };
  const observations = [
    createObservation('06-01T10', { kind: 'symptoms', disease: 'downy', found: true }),
  ];

  it.each([
    [20, 2, 0.24],
    [10, 5, 0.3],
    [20, 4, 0.48],
    [20, 5, 0.6],
    [18, 8, 0.776],
  ])('%i °C for %i wet hours scores %f', (tempC, wetHours, expectedScore) => {
    const periods = [sporulationNight, ...createWetSpell('06-10T08', wetHours, tempC)];
    expect(runScenario({ now: '06-10T08', periods, observations }).downy.value).toBe(expectedScore);
  });

  it('is held to 0.45 on dew alone', () => {
    const periods = [sporulationNight, { from: '06-10T08', hours: 10, tempC: 20, rhPct: 95 }];
    expect(runScenario({ now: '06-10T08', periods, observations }).downy.value).toBe(0.45);
  });

  it('is held to 0.25 without a sporulation night', () => {
    expect(
      runScenario({ now: '06-10T08', periods: createWetSpell('06-10T08', 8, 18), observations })
        .downy.value,
    ).toBe(0.25);
  });

  it.each([
    ['06-03T10', 0.25],
    // Incubation takes 11.11 days at 14 °C.
    ['05-25T10', 0.776],
  ])('after a primary infection at %s scores %f', (from, expectedScore) => {
    const periods = [
      { from, hours: 1, rainMm: 12 },
      sporulationNight,
      ...createWetSpell('06-10T08', 8, 18),
    ];
    expect(runScenario({ now: '06-10T08', periods }).downy.value).toBe(expectedScore);
  });

  it.each([
    ['one dry hour', '06-10T13', 0.84],
    ['two dry hours', '06-10T14', 0.48],
  ])('across %s', (_, secondStart, expectedScore) => {
    const periods = [
      sporulationNight,
      ...createWetSpell('06-10T08', 4, 20),
      ...createWetSpell(secondStart, 4, 20),
    ];
    expect(runScenario({ now: '06-10T08', periods, observations }).downy.value).toBe(expectedScore);
  });

  it.each([
    [10, 17.9, 23.9],
    [14, 11.11, 14.82],
    [18, 6.65, 8.78],
    [22, 4.53, 5.78],
    [26, 4.75, 5.82],
  ])('incubates at %i °C for %f to %f days', (tempC, shortestDays, longestDays) => {
    expect(computeShortestDownyIncubationDays(tempC)).toBeCloseTo(shortestDays, 2);
    expect(computeLongestDownyIncubationDays(tempC)).toBeCloseTo(longestDays, 2);
  });
});

describe('powdery mildew', () => {
  const createFavourableDay = (day, month = '06') => ({
    from: `${month}-${day}T08`,
    hours: 6,
    tempC: 25,
  });

  it('follows the Gubler-Thomas worked example', () => {
    const hotHours = [16, 17].map((day) => ({ from: `06-${day}T16`, hours: 1, tempC: 36 }));
    const periods = [
      ...[10, 11, 13, 14, 15, 16, 19].map((day) => createFavourableDay(day)),
      ...hotHours,
    ];
    const risks = runScenario({ now: '06-17T08', periods }).powdery.series.map(({ risk }) => risk);
    // Index 20, 40, 0, 20, 40, 60, 70, 60, 50, 70.
    expect(risks.slice(0, 10)).toEqual([
      0.1714, 0.375, 0, 0.1714, 0.375, 0.6444, 0.7333, 0.6444, 0.525, 0.7333,
    ]);
  });

  it('is weighted by 0.55 at bunch closure', () => {
    const periods = [25, 26, 27].map((day) => createFavourableDay(day, '07'));
    expect(runScenario({ now: '07-27T20', periods }).powdery.value).toBe(0.3544);
  });

  it('scores an ascospore day at 0.45', () => {
    expect(
      runScenario({ now: '05-01T12', periods: [{ from: '05-01T03', hours: 1, rainMm: 2.5 }] })
        .powdery.value,
    ).toBe(0.45);
  });
});

describe('grey mould', () => {
  it.each([
    [20, 4, 0],
    [20, 8, 0.1121],
    [20, 12, 0.4153],
    [20, 16, 0.7581],
    [12, 20, 0.3858],
    [30, 12, 0],
  ])('%i °C for %i wet hours scores %f', (tempC, wetHours, expectedScore) => {
    expect(
      runScenario({ now: '08-01T08', periods: createWetSpell('08-01T08', wetHours, tempC) })
        .grey_mould.value,
    ).toBe(expectedScore);
  });

  it('is at rest between flowering and bunch closure', () => {
    const { grey_mould } = runScenario({
      now: '06-20T08',
      periods: createWetSpell('06-20T08', 16, 20),
    });
    expect(grey_mould).toMatchObject({
      value: 0,
      reason: { code: 'at_rest', cause: 'resistant_stage' },
    });
  });
});

describe('black rot', () => {
  it.each([
    [10, 12, 0.15],
    [11.5, 18, 0.3],
    [17, 6, 0.2118],
    [21, 16, 0.7143],
    [30, 12, 0.36],
  ])('%f °C for %i wet hours scores %f', (tempC, wetHours, expectedScore) => {
    expect(
      runScenario({ now: '04-20T08', periods: createWetSpell('04-20T08', wetHours, tempC) })
        .black_rot.value,
    ).toBe(expectedScore);
  });

  it('needs rain to start', () => {
    expect(
      runScenario({
        now: '04-20T08',
        periods: [{ from: '04-20T08', hours: 16, tempC: 21, rhPct: 95 }],
      }).black_rot.value,
    ).toBe(0);
  });

  it('raises an infection of young berries to 0.65', () => {
    expect(
      runScenario({ now: '06-15T08', periods: createWetSpell('06-15T08', 7, 21) }).black_rot.value,
    ).toBe(0.65);
  });

  it('shows symptoms after 13 days at 20 °C', () => {
    const { black_rot } = runScenario({
      now: '05-15T08',
      tempC: 20,
      periods: createWetSpell('05-01T08', 10, 20),
    });
    expect(black_rot.infections[0].symptoms_from).toBe('2024-05-14');
  });
});

describe('rain gauge readings', () => {
  it('add rain that the weather model missed', () => {
    const observations = [createObservation('06-10T20', { kind: 'rain', rain_mm: 12 })];
    expect(runScenario({ now: '06-10T21', observations }).downy.infections).toMatchObject([
      { primary: true, rain_mm: 12 },
    ]);
  });

  it('remove modelled rain that did not fall', () => {
    const observations = [createObservation('06-10T20', { kind: 'rain', rain_mm: 0 })];
    expect(
      runScenario({
        now: '06-10T21',
        periods: [{ from: '06-10T03', hours: 2, rainMm: 8 }],
        observations,
      }).downy.infections,
    ).toEqual([]);
  });

  it('keep rain that falls after the reading', () => {
    const observations = [createObservation('06-10T08', { kind: 'rain', rain_mm: 0 })];
    expect(
      runScenario({
        now: '06-11T08',
        periods: [{ from: '06-10T20', hours: 2, rainMm: 8 }],
        observations,
      }).downy.value,
    ).toBe(0.5);
  });
});
