import type { AlarmModel, Disease } from '@rowrose/contract';
import { MS_PER_HOUR } from '../numeric.ts';
import type { RunResult } from '../runModels.ts';
import type { DiseaseRun } from '../verdicts/diseaseResult.ts';
import type { AlarmChange } from './alarmChanges.ts';

/** Per-vineyard record of the disease notifications sent, carried from one run to the next. */
export interface NotificationHistory {
  seasonYear: number;
  /** Diseases that have had their first alarm of the season. */
  alarmedDiseases: Disease[];
  /** The targets of the previous run's verdict. */
  orderedDiseases: Disease[];
  /** The last notification of a spray order, per disease. */
  orderNotifiedAtMs: Partial<Record<Disease, number>>;
  /** The deadline in the last notification of a spray order. */
  notifiedDeadlineMs: number;
}

/** `spray` is the vineyard's spray order; the other values are alarm models. */
export type NotificationTopic = 'spray' | AlarmModel;

/** An order that vanishes and returns with forecast revisions is notified once in this period. */
const ORDER_COOLDOWN_MS = 48 * MS_PER_HOUR;

/** A deadline that moves forward by this much is notified again. */
const DEADLINE_ADVANCE_MS = 6 * MS_PER_HOUR;

function isNewOrder(
  { assessment, result }: DiseaseRun,
  history: NotificationHistory,
  nowMs: number,
): boolean {
  if (history.orderedDiseases.includes(result.model)) return false;
  const notifiedAtMs = history.orderNotifiedAtMs[result.model] ?? -Infinity;
  const isSprayedSince = assessment.protection.treatments.some(
    ({ operation }) => operation.startedAtMs >= notifiedAtMs,
  );
  return isSprayedSince || nowMs - notifiedAtMs >= ORDER_COOLDOWN_MS;
}

/** The info-level coverage alarm is excluded, since the spray order that follows it is notified. */
function isNotifiable({ kind, alarm }: AlarmChange, history: NotificationHistory): boolean {
  if (kind !== 'opened' && kind !== 'raised') return false;
  if (alarm.model === 'coverage') return alarm.level !== 'info';
  return !history.alarmedDiseases.some((disease) => disease === alarm.model);
}

function isOrderNotifiable(run: RunResult, history: NotificationHistory, nowMs: number): boolean {
  if (run.verdict.kind !== 'spray') return false;
  if (getDeadlineMs(run, nowMs) <= history.notifiedDeadlineMs - DEADLINE_ADVANCE_MS) return true;
  return run.diseaseRuns.some(
    (diseaseRun) =>
      diseaseRun.result.verdict.kind === 'spray' && isNewOrder(diseaseRun, history, nowMs),
  );
}

function getDeadlineMs({ verdict }: RunResult, nowMs: number): number {
  return verdict.by ? Date.parse(verdict.by) : nowMs;
}

function createEmptyHistory(seasonYear: number): NotificationHistory {
  return {
    seasonYear,
    alarmedDiseases: [],
    orderedDiseases: [],
    orderNotifiedAtMs: {},
    notifiedDeadlineMs: 0,
  };
}

export function planNotifications(
  run: RunResult,
  changes: AlarmChange[],
  storedHistory: NotificationHistory | null,
  nowMs: number,
): { topics: NotificationTopic[]; history: NotificationHistory } {
  const seasonYear = run.season.grid.year;
  const previous =
    storedHistory?.seasonYear === seasonYear ? storedHistory : createEmptyHistory(seasonYear);
  const alarmTopics = changes
    .filter((change) => isNotifiable(change, previous))
    .map(({ alarm }) => alarm.model);
  const newlyAlarmedDiseases = run.diseaseRuns
    .map(({ result }) => result.model)
    .filter((disease) => alarmTopics.includes(disease));
  const history = {
    ...previous,
    alarmedDiseases: [...previous.alarmedDiseases, ...newlyAlarmedDiseases],
    orderedDiseases: run.verdict.targets,
  };
  if (!isOrderNotifiable(run, previous, nowMs)) return { topics: alarmTopics, history };

  const orderNotifiedAtMs = { ...previous.orderNotifiedAtMs };
  for (const disease of run.verdict.targets) orderNotifiedAtMs[disease] = nowMs;
  return {
    topics: [...alarmTopics, 'spray'],
    history: { ...history, orderNotifiedAtMs, notifiedDeadlineMs: getDeadlineMs(run, nowMs) },
  };
}
