import { MS_PER_HOUR, type RunResult } from '@rowrose/agronomy';
import { DISEASES, type Disease } from '@rowrose/contract';

export interface PlannedPass {
  timeMs: number;
  targets: readonly Disease[];
}

/** Decides the next pass from the run at `nowMs`. It is called once per day, in order. */
export type SprayPolicy = (run: RunResult, nowMs: number) => PlannedPass | null;

const CALENDAR_FIRST_BBCH = 13;
export const CALENDAR_END_BBCH = 85;

function findFirstDryHourMs({ season }: RunResult): number {
  const hour = season.hours.rainMm.indexOf(0, season.currentHour);
  return hour < 0 ? Infinity : season.grid.firstHourMs + hour * MS_PER_HOUR;
}

function followAdvice(run: RunResult, nowMs: number): PlannedPass | null {
  const { reason, targets } = run.verdict;
  if (!('window' in reason)) return null;
  const timeMs = reason.window ? Date.parse(reason.window.start) : findFirstDryHourMs(run);
  return { timeMs: Math.max(nowMs, timeMs), targets };
}

function createCalendarPolicy(intervalDays: number): SprayPolicy {
  let lastPassDay = -Infinity;
  return ({ phenology, season }, nowMs) => {
    const isInSeason =
      phenology.value >= CALENDAR_FIRST_BBCH && phenology.value < CALENDAR_END_BBCH;
    if (!isInSeason || season.today - lastPassDay < intervalDays) return null;
    lastPassDay = season.today;
    return { timeMs: nowMs, targets: DISEASES };
  };
}

/** `name` is `none`, `advice` or `calendar:DAYS`. */
export function createSprayPolicy(name: string): SprayPolicy {
  if (name === 'none') return () => null;
  if (name === 'advice') return followAdvice;
  const intervalDays = /^calendar:([1-9]\d*)$/.exec(name)?.[1];
  if (!intervalDays)
    throw new Error(`--policy is "${name}": expected none, advice or calendar:DAYS.`);
  return createCalendarPolicy(Number(intervalDays));
}
