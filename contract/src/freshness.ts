import type { RiskLevel } from './models.ts';
import type { DataGapReason } from './outputs/dataGaps.ts';
import type { ModelOutput, Reason, VineyardOutputs } from './outputs/modelOutputs.ts';
import type { VineyardVerdict } from './outputs/verdicts.ts';
import type { Alarm } from './alarms.ts';
import type { Vineyard } from './vineyards.ts';

// The phone applies these rules to cached responses, so that an old cache never reads as all clear.

const STALE_AFTER_MS = 12 * 3_600_000;

export function isDataStale(dataAsOf: string, nowMs: number): boolean {
  return nowMs - Date.parse(dataAsOf) >= STALE_AFTER_MS;
}

/** While this holds, the absence of an alarm is no all-clear. */
export function isRiskUnknown({ verdict, data_as_of }: Vineyard, nowMs: number): boolean {
  return !verdict || !data_as_of || verdict.kind === 'unknown' || isDataStale(data_as_of, nowMs);
}

/** A spray order stays valid. Other verdicts expire with the data, or when their protection ends. */
function isVerdictExpired(reason: Reason, dataAsOf: string, nowMs: number): boolean {
  switch (reason.code) {
    case 'protected':
      return isDataStale(dataAsOf, nowMs) || Date.parse(reason.protection_end.time) <= nowMs;
    case 'scout':
    case 'watch':
    case 'low_risk':
    case 'at_rest':
      return isDataStale(dataAsOf, nowMs);
    default:
      return false;
  }
}

function createStaleReason(dataAsOf: string): DataGapReason {
  return { code: 'data_stale', since: dataAsOf };
}

export function expireVineyardVerdict(
  verdict: VineyardVerdict | null,
  dataAsOf: string | null,
  nowMs: number,
): VineyardVerdict | null {
  if (!verdict || !dataAsOf || !isVerdictExpired(verdict.reason, dataAsOf, nowMs)) return verdict;
  return { ...verdict, kind: 'unknown', reason: createStaleReason(dataAsOf) };
}

export function expireAlarmReason({ reason, data_as_of }: Alarm, nowMs: number): Reason {
  return data_as_of && isVerdictExpired(reason, data_as_of, nowMs)
    ? createStaleReason(data_as_of)
    : reason;
}

function expireOutput(output: ModelOutput, dataAsOf: string, nowMs: number): ModelOutput {
  if (!('level' in output)) return output;
  const isLevelExpired = output.level === 'low' && isDataStale(dataAsOf, nowMs);
  const level: RiskLevel = isLevelExpired ? 'unknown' : output.level;
  const reason = createStaleReason(dataAsOf);
  if (!('verdict' in output)) return isLevelExpired ? { ...output, level, reason } : output;
  return isVerdictExpired(output.reason, dataAsOf, nowMs)
    ? { ...output, level, reason, verdict: { kind: 'unknown' } }
    : { ...output, level };
}

export function expireOutputs(outputs: VineyardOutputs, nowMs: number): VineyardOutputs {
  const dataAsOf = outputs.data_as_of;
  if (!dataAsOf) return outputs;
  return {
    ...outputs,
    verdict: expireVineyardVerdict(outputs.verdict, dataAsOf, nowMs),
    items: outputs.items.map((output) => expireOutput(output, dataAsOf, nowMs)),
  };
}
