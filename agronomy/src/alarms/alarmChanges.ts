import type { AlarmLevel, AlarmModel, AlarmState } from '@rowrose/contract';
import { MS_PER_HOUR } from '../numeric.ts';

export interface AlarmSnapshot {
  model: AlarmModel;
  level: AlarmLevel;
  state: AlarmState;
  /** The time since which the value has stayed below 0.3. */
  lowSinceMs: number | null;
}

/** A run's finding for one alarm model. */
export interface AlarmCondition {
  model: AlarmModel;
  /**
   * An alarm level opens or updates the alarm. `low` resolves it after 48 h, `cleared` resolves
   * it immediately, and `unknown` keeps it open.
   */
  status: AlarmLevel | 'low' | 'cleared' | 'unknown';
  /** The time since which the weather record shows a value below 0.3. Defaults to now. */
  lowSinceMs?: number;
}

export interface AlarmChange {
  kind: 'opened' | 'raised' | 'updated' | 'resolved';
  alarm: AlarmSnapshot;
}

export interface RunTimes {
  nowMs: number;
  dataAsOfMs: number;
  previousRunAtMs: number;
}

const RESOLUTION_DELAY_MS = 48 * MS_PER_HOUR;
const LEVEL_RANKS: Record<AlarmLevel, number> = { info: 0, warning: 1, critical: 2 };

function planLowValueChange(
  alarm: AlarmSnapshot,
  condition: AlarmCondition,
  times: RunTimes,
): AlarmChange | null {
  // The previous run's high value stood until the next run was due, even if only forecast.
  const earliestLowMs = Math.max(
    condition.lowSinceMs ?? times.nowMs,
    times.previousRunAtMs + MS_PER_HOUR,
  );
  const lowSinceMs = Math.min(times.nowMs, alarm.lowSinceMs ?? earliestLowMs);
  // `dataAsOfMs` stands still while the feed is down, so an outage resolves nothing.
  if (times.dataAsOfMs - lowSinceMs >= RESOLUTION_DELAY_MS) {
    return { kind: 'resolved', alarm: { ...alarm, state: 'resolved' } };
  }
  if (alarm.lowSinceMs === lowSinceMs) return null;
  return { kind: 'updated', alarm: { ...alarm, level: 'warning', lowSinceMs } };
}

function planLevelChange(
  alarm: AlarmSnapshot | undefined,
  model: AlarmModel,
  level: AlarmLevel,
): AlarmChange | null {
  const activeAlarm: AlarmSnapshot = { model, level, state: 'active', lowSinceMs: null };
  if (!alarm) return { kind: 'opened', alarm: activeAlarm };
  if (LEVEL_RANKS[level] > LEVEL_RANKS[alarm.level]) return { kind: 'raised', alarm: activeAlarm };
  if (level === alarm.level && alarm.lowSinceMs === null) return null;
  return { kind: 'updated', alarm: { ...activeAlarm, state: alarm.state } };
}

function planChange(
  alarm: AlarmSnapshot | undefined,
  condition: AlarmCondition,
  times: RunTimes,
): AlarmChange | null {
  switch (condition.status) {
    case 'cleared':
      return alarm ? { kind: 'resolved', alarm: { ...alarm, state: 'resolved' } } : null;
    case 'low':
      return alarm ? planLowValueChange(alarm, condition, times) : null;
    case 'unknown':
      // Hours without data do not count towards the 48 h.
      return alarm?.lowSinceMs ? { kind: 'updated', alarm: { ...alarm, lowSinceMs: null } } : null;
    default:
      return planLevelChange(alarm, condition.model, condition.status);
  }
}

export function planAlarmChanges(
  openAlarms: AlarmSnapshot[],
  conditions: AlarmCondition[],
  times: RunTimes,
): AlarmChange[] {
  return conditions.flatMap((condition) => {
    const alarm = openAlarms.find(({ model }) => model === condition.model);
    return planChange(alarm, condition, times) ?? [];
  });
}
