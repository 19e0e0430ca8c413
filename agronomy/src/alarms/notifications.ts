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
  /** Diseases whose verdict was `spray` in the previous run. */
  orderedDiseases: Disease[];
  /** The last notification of a spray order, per disease. */
  orderNotifiedAtMs: Partial<Record<Disease, number>>;
}

/** `spray` is the vineyard's spray order; the other values are alarm models. */
export type NotificationTopic = 'spray' | AlarmModel;

/** An order that vanishes and returns with forecast revisions is notified once in this period. */
const ORDER_COOLDOWN_MS = 48 * MS_PER_HOUR;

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

export function planNotifications(
  run: RunResult,
  changes: AlarmChange[],
  previousHistory: NotificationHistory | null,
  nowMs: number,
): { topics: NotificationTopic[]; history: NotificationHistory } {
  const seasonYear = run.season.grid.year;
  const history: NotificationHistory =
    previousHistory?.seasonYear === seasonYear
      ? previousHistory
      : { seasonYear, alarmedDiseases: [], orderedDiseases: [], orderNotifiedAtMs: {} };

  const topics: NotificationTopic[] = changes
    .filter((change) => isNotifiable(change, history))
    .map(({ alarm }) => alarm.model);
  const newlyAlarmedDiseases = run.diseaseRuns
    .map(({ result }) => result.model)
    .filter((disease) => topics.includes(disease));

  const orderedRuns = run.diseaseRuns.filter(({ result }) => result.verdict.kind === 'spray');
  const orderedDiseases = orderedRuns.map(({ result }) => result.model);
  const orderNotifiedAtMs = { ...history.orderNotifiedAtMs };
  if (orderedRuns.some((diseaseRun) => isNewOrder(diseaseRun, history, nowMs))) {
    topics.push('spray');
    for (const disease of orderedDiseases) orderNotifiedAtMs[disease] = nowMs;
  }
  const alarmedDiseases = [...history.alarmedDiseases, ...newlyAlarmedDiseases];
  return { topics, history: { seasonYear, alarmedDiseases, orderedDiseases, orderNotifiedAtMs } };
}
