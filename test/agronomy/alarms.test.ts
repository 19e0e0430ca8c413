import { planAlarmChanges, planNotifications } from '@rowrose/agronomy';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSpray, HOUR_MS, parseTime, runScenario } from './scenario.ts';

/** Carries the open alarms and the notification history from run to run, as the server does. */
function createAlarmTracker() {
  const openAlarms = new Map();
  let history = null;
  let previousRunAtMs = 0;
  function runStep(scenario) {
    const nowMs = parseTime(scenario.now);
    const run = runScenario(scenario);
    const changes = planAlarmChanges([...openAlarms.values()], run.alarmConditions, {
      nowMs,
      dataAsOfMs: scenario.dataAsOfMs ?? nowMs,
      previousRunAtMs,
    });
    for (const { kind, alarm } of changes) {
      if (kind === 'resolved') openAlarms.delete(alarm.model);
      else openAlarms.set(alarm.model, alarm);
    }
    const notifications = planNotifications(run, changes, history, nowMs);
    history = notifications.history;
    previousRunAtMs = nowMs;
    return { changes, topics: notifications.topics };
  }
  return { openAlarms, runStep };
}

const storm = { from: '06-14T18', hours: 12, rainMm: 1.5 };
const shower = { from: '06-14T18', hours: 2, rainMm: 6 };

describe('an alarm whose forecast rain is cancelled', () => {
  function createTrackerWithLowValue() {
    const tracker = createAlarmTracker();
    tracker.runStep({ now: '06-13T07', periods: [storm] });
    tracker.runStep({ now: '06-13T08' });
    return tracker;
  }

  it('stays at warning for 48 h', () => {
    const { openAlarms, runStep } = createTrackerWithLowValue();
    runStep({ now: '06-15T07' });
    expect(openAlarms.get('downy')).toMatchObject({
      level: 'warning',
      lowSinceMs: parseTime('06-13T08'),
    });
  });

  it('resolves after 48 h', () => {
    const { openAlarms, runStep } = createTrackerWithLowValue();
    runStep({ now: '06-15T08' });
    expect(openAlarms.has('downy')).toBe(false);
  });

  it('does not resolve while the feed is down', () => {
    const { openAlarms, runStep } = createTrackerWithLowValue();
    runStep({ now: '06-15T09', dataAsOfMs: parseTime('06-15T09') - 3 * HOUR_MS });
    expect(openAlarms.has('downy')).toBe(true);
  });
});

describe('an acknowledged alarm', () => {
  it.each([
    ['keeps its state at the same level', shower, 'acknowledged'],
    ['becomes active when its level rises', storm, 'active'],
  ])('%s', (_, period, expectedState) => {
    const { openAlarms, runStep } = createAlarmTracker();
    runStep({ now: '06-13T08', periods: [shower] });
    openAlarms.get('downy').state = 'acknowledged';
    runStep({ now: '06-13T09', periods: [period] });
    expect(openAlarms.get('downy').state).toBe(expectedState);
  });
});

describe('an alarm under a spray', () => {
  const operations = [createSpray('06-09T08', { targets: ['downy', 'black_rot'] })];

  it.each([
    ['06-13T23', false],
    ['06-14T00', true],
  ])('at %s is open: %s', (now, isOpen) => {
    const { openAlarms, runStep } = createAlarmTracker();
    runStep({ now, periods: [storm], operations });
    expect(openAlarms.has('downy')).toBe(isOpen);
  });

  it('is not notified when it reopens', () => {
    const { runStep } = createAlarmTracker();
    runStep({ now: '06-13T08', periods: [storm] });
    runStep({ now: '06-13T09', periods: [storm], operations });
    expect(runStep({ now: '06-14T00', periods: [storm], operations }).topics).toEqual([]);
  });
});

describe('notifications', () => {
  it("cover a new pass and each disease's first alarm", () => {
    expect(createAlarmTracker().runStep({ now: '06-13T08', periods: [storm] }).topics).toEqual([
      'downy',
      'black_rot',
      'spray',
    ]);
  });

  it('are repeated when the deadline moves a day forward', () => {
    const { runStep } = createAlarmTracker();
    runStep({ now: '06-13T08', periods: [storm] });
    expect(runStep({ now: '06-13T09', periods: [{ ...storm, from: '06-13T18' }] }).topics).toEqual([
      'spray',
    ]);
  });

  it('are not repeated when a disease that the pass already names gets its own order', () => {
    const { runStep } = createAlarmTracker();
    // The downy infection starts on 15 June at 00:00, and the black rot infection at 04:00.
    runStep({ now: '06-12T00', periods: [storm] });
    expect(runStep({ now: '06-12T06', periods: [storm] }).topics).toEqual(['black_rot']);
  });

  it('are not repeated when a forecast storm vanishes and returns', () => {
    const { runStep } = createAlarmTracker();
    runStep({ now: '06-13T08', periods: [storm] });
    runStep({ now: '06-13T09' });
    expect(runStep({ now: '06-13T10', periods: [storm] }).topics).toEqual([]);
  });
});

it('changes nothing and notifies nothing on a repeated run', () => {
  const timeArbitrary = fc
    .tuple(fc.integer({ min: 10, max: 25 }), fc.integer({ min: 10, max: 23 }))
    .map(([day, hour]) => `06-${day}T${hour}`);
  const periodArbitrary = fc.record({
    from: timeArbitrary,
    hours: fc.nat(48),
    rainMm: fc.constantFrom(0, 1, 4, NaN),
    tempC: fc.integer({ min: -3, max: 40 }),
  });
  const property = fc.property(
    timeArbitrary,
    fc.array(periodArbitrary),
    fc.array(periodArbitrary),
    fc.constantFrom(1, 5),
    (now, earlierPeriods, periods, areaHa) => {
      const { runStep } = createAlarmTracker();
      const scenario = { now, periods, operations: [createSpray('06-09T08', { areaHa })] };
      runStep({ now: '06-10T08', periods: earlierPeriods });
      runStep(scenario);
      expect(runStep(scenario)).toEqual({ changes: [], topics: [] });
    },
  );
  fc.assert(property, { seed: 3, numRuns: 200 });
});
