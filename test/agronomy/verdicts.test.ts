import { describe, expect, it } from 'vitest';
import {
  createObservation,
  createSpray,
  formatTimestamp,
  getAlarmStatus,
  parseTime,
  runScenario,
} from './scenario.ts';

/** 18 mm in 12 h at 14 °C: a critical downy infection from 15 June 00:00. */
const storm = { from: '06-14T18', hours: 12, rainMm: 1.5 };

describe('a forecast infection', () => {
  it('orders a spray by 2 h before the rain', () => {
    expect(runScenario({ now: '06-13T08', periods: [storm] }).downy.verdict).toEqual({
      kind: 'spray',
      by: formatTimestamp('06-14T16'),
    });
  });

  it('gives the reason in figures', () => {
    const { infection } = runScenario({ now: '06-13T08', periods: [storm] }).downy.reason;
    expect(infection).toMatchObject({ rain_mm: 18, wet_hours: 12, mean_temp_c: 14, peak: 0.872 });
  });

  it('reports the mean temperature of the wet hours only', () => {
    const periods = [storm, { from: '06-15T06', hours: 12, tempC: 28 }];
    expect(runScenario({ now: '06-13T08', periods }).downy.reason.infection.mean_temp_c).toBe(14);
  });

  it('moves a night deadline to the last daylight hour', () => {
    // The sun sets at 19:42 UTC at 45° N, 0° E in mid-June.
    const { downy } = runScenario({ now: '06-13T08', periods: [{ ...storm, from: '06-15T03' }] });
    expect(downy.verdict.by).toBe(formatTimestamp('06-14T19'));
  });

  it('ends the window when the wind reaches 5 m/s', () => {
    const { downy } = runScenario({
      now: '06-13T08',
      periods: [storm, { from: '06-14T11', hours: 12, windMs: 5 }],
    });
    expect(downy.reason.window).toEqual({
      start: formatTimestamp('06-14T05'),
      end: formatTimestamp('06-14T11'),
      wind_known: true,
    });
  });

  it('reports unknown wind', () => {
    const { downy } = runScenario({
      now: '06-13T08',
      periods: [storm, { from: '06-13T00', hours: 72, windMs: NaN }],
    });
    expect(downy.reason.window.wind_known).toBe(false);
  });

  it('reports that there is no window', () => {
    const { downy } = runScenario({
      now: '06-13T08',
      periods: [storm, { from: '06-13T00', hours: 72, windMs: 9 }],
    });
    expect(downy.reason).toMatchObject({ window: null, by: formatTimestamp('06-14T16') });
  });

  it('orders nothing more than 72 h ahead', () => {
    expect(runScenario({ now: '06-11T08', periods: [storm] }).downy.reason).toMatchObject({
      code: 'low_risk',
      next_infection_start: formatTimestamp('06-15T00'),
    });
  });

  it('is not covered by a product for another disease', () => {
    const run = runScenario({
      now: '06-13T10',
      periods: [storm],
      operations: [createSpray('06-13T08', { targets: ['powdery'] })],
    });
    expect(run.verdict).toMatchObject({ kind: 'spray', disease: 'downy' });
    expect(getAlarmStatus(run, 'downy')).toBe('critical');
  });

  it('is met by a spray in the 48 h before the deadline, even if the rain will wash it off', () => {
    const operations = [createSpray('06-13T08', { rainfastnessMm: 5 })];
    expect(runScenario({ now: '06-13T10', periods: [storm], operations }).downy.verdict.kind).toBe(
      'protected',
    );
  });

  it('is not met by a spray that an earlier rain has already washed off', () => {
    const periods = [{ from: '06-13T10', hours: 1, rainMm: 8 }, storm];
    const operations = [createSpray('06-13T08', { rainfastnessMm: 5 })];
    expect(runScenario({ now: '06-13T14', periods, operations }).downy.reason).toMatchObject({
      code: 'spray_before',
      gap: { kind: 'washed_off' },
    });
  });

  it('names the other diseases that the same pass should cover', () => {
    expect(runScenario({ now: '06-13T08', periods: [storm] }).verdict.targets).toEqual([
      'downy',
      'black_rot',
    ]);
  });

  it('keeps the black rot alarm but orders no spray if its advice is switched off', () => {
    const run = runScenario({
      now: '06-13T08',
      periods: [storm],
      vineyard: { blackRotAdvice: false },
    });
    expect(run.black_rot.reason).toMatchObject({ code: 'watch', cause: 'advice_off' });
    expect(getAlarmStatus(run, 'black_rot')).toBe('critical');
  });
});

describe('protection that ends before a forecast storm', () => {
  const operations = [createSpray('06-04T08')];

  it('opens an info alarm while the storm is more than 72 h away', () => {
    const run = runScenario({ now: '06-10T08', periods: [storm], operations });
    expect([run.downy.verdict.kind, getAlarmStatus(run, 'coverage')]).toEqual([
      'protected',
      'info',
    ]);
  });

  it('orders a spray within 72 h and names the expired product', () => {
    const { reason } = runScenario({ now: '06-13T08', periods: [storm], operations }).downy;
    expect(reason).toMatchObject({
      code: 'spray_before',
      gap: { kind: 'expired', product_name: 'Copper', time: formatTimestamp('06-14T08') },
    });
  });
});

describe('an unprotected infection', () => {
  const lateSpray = createSpray('06-15T10');

  it('orders a spray as soon as it is dry', () => {
    expect(runScenario({ now: '06-15T08', periods: [storm] }).downy.reason.code).toBe(
      'spray_when_dry',
    );
  });

  it('is reported within the order for a later storm', () => {
    const { downy } = runScenario({
      now: '06-15T08',
      periods: [storm, { ...storm, from: '06-17T18' }],
    });
    expect(downy.reason).toMatchObject({
      code: 'spray_before',
      exposed_infection_start: formatTimestamp('06-15T00'),
    });
  });

  it('resolves the alarm but leaves "scout" after a late spray', () => {
    const run = runScenario({ now: '06-15T12', periods: [storm], operations: [lateSpray] });
    expect([getAlarmStatus(run, 'downy'), run.downy.verdict.kind]).toEqual(['cleared', 'scout']);
  });

  it('has symptoms due after 11.11 to 14.82 days at 14 °C', () => {
    const [infection] = runScenario({ now: '07-01T12', periods: [storm] }).downy.infections;
    expect([infection.symptoms_from, infection.symptoms_to]).toEqual(['2024-06-26', '2024-06-29']);
  });

  it.each([
    ['06-25T10', 'scout'],
    ['06-26T10', 'none'],
  ])('after an inspection at %s gives %s', (time, expectedKind) => {
    const observations = [
      createObservation(time, { kind: 'symptoms', disease: 'downy', found: false }),
    ];
    expect(
      runScenario({ now: '06-27T08', periods: [storm], observations }).downy.verdict.kind,
    ).toBe(expectedKind);
  });

  it.each([
    ['07-06T08', 'scout'],
    ['07-07T08', 'none'],
  ])('without an inspection at %s gives %s', (now, expectedKind) => {
    expect(runScenario({ now, periods: [storm] }).downy.verdict.kind).toBe(expectedKind);
  });

  it('reads "no record" if it predates the vineyard', () => {
    const { downy } = runScenario({
      now: '06-20T08',
      periods: [storm],
      vineyard: { createdAtMs: parseTime('06-19T08') },
    });
    expect(downy.infections[0].protection).toBe('no_record');
  });
});

describe('a long rain', () => {
  const operations = [createSpray('06-14T08')];

  it('outlasts the cover if its remainder is critical', () => {
    const { downy } = runScenario({
      now: '06-16T08',
      periods: [{ ...storm, hours: 36 }],
      operations,
    });
    expect(downy.reason).toMatchObject({
      code: 'spray_when_dry',
      infection: { protection: 'outlasted' },
      gap: { kind: 'washed_off' },
    });
  });

  it('counts as protected if it ends soon after the wash-off', () => {
    const { downy } = runScenario({
      now: '06-16T08',
      periods: [{ ...storm, hours: 23 }],
      operations,
    });
    expect(downy.reason).toMatchObject({
      cause: 'began_protected',
      infection: { protection: 'protected' },
    });
  });
});

describe('a warning outside BBCH 57 to 75', () => {
  const periods = [{ from: '04-21T18', hours: 2, rainMm: 6 }];

  it('needs no cover', () => {
    expect(runScenario({ now: '04-20T08', periods }).downy.reason).toMatchObject({
      code: 'watch',
      cause: 'not_critical',
    });
  });

  it('needs cover within three weeks of symptoms', () => {
    const observations = [
      createObservation('04-10T10', { kind: 'symptoms', disease: 'downy', found: true }),
    ];
    expect(runScenario({ now: '04-20T08', periods, observations }).downy.verdict.kind).toBe(
      'spray',
    );
  });

  it('outranks protection against another disease in the vineyard verdict', () => {
    const operations = [createSpray('04-19T08', { targets: ['powdery'] })];
    expect(runScenario({ now: '04-20T08', periods, operations }).verdict).toMatchObject({
      kind: 'watch',
      disease: 'downy',
    });
  });
});

describe('grey mould after veraison', () => {
  const periods = [{ from: '09-20T18', hours: 18, tempC: 20, rhPct: 95 }];

  it('orders a spray with a reminder of the harvest interval', () => {
    expect(runScenario({ now: '09-19T08', periods }).verdict).toMatchObject({
      kind: 'spray',
      targets: ['grey_mould'],
      harvest_interval_reminder: true,
    });
  });

  it('orders no second spray in the same stage window', () => {
    const operations = [createSpray('08-25T08', { targets: ['grey_mould'] })];
    expect(runScenario({ now: '09-19T08', periods, operations }).grey_mould.reason.cause).toBe(
      'window_sprayed',
    );
  });
});

describe('incomplete data', () => {
  const staleFeed = { dataAsOfMs: parseTime('06-12T20'), isDataStale: true };

  it('turns an all-clear into unknown when stale', () => {
    const { verdict } = runScenario({ now: '06-13T08', ...staleFeed });
    expect(verdict).toMatchObject({
      kind: 'unknown',
      reason: { code: 'data_stale', since: formatTimestamp('06-12T20') },
    });
  });

  it('keeps a spray order when stale', () => {
    expect(runScenario({ now: '06-13T08', periods: [storm], ...staleFeed }).verdict.kind).toBe(
      'spray',
    );
  });

  it('names the missing variable and its first hour', () => {
    const { verdict } = runScenario({
      now: '06-13T08',
      periods: [{ from: '06-13T00', hours: 8, rainMm: NaN }],
    });
    expect(verdict.reason).toEqual({
      code: 'data_missing',
      since: formatTimestamp('06-13T00'),
      variables: ['rain'],
    });
  });

  it.each([
    [3, 'none'],
    [4, 'unknown'],
  ])('with %i hours of temperature and humidity missing gives %s', (hours, expectedKind) => {
    expect(
      runScenario({
        now: '06-13T08',
        periods: [{ from: '06-13T00', hours, tempC: NaN, rhPct: NaN }],
      }).verdict.kind,
    ).toBe(expectedKind);
  });

  it('does not matter to dormant vines', () => {
    const { verdict } = runScenario({
      now: '01-13T08',
      periods: [{ from: '01-13T00', hours: 8, rainMm: NaN }],
    });
    expect(verdict.reason).toEqual({ code: 'at_rest', cause: 'dormant' });
  });
});
