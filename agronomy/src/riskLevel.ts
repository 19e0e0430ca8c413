import type { RiskLevel } from '@rowrose/contract';

export const WARNING_SCORE = 0.3;
export const CRITICAL_SCORE = 0.6;
/** An alarm resolves while coverage is above this value. */
export const RESOLVING_COVERAGE = 0.5;

/** Scores are rounded to 4 decimals before any comparison, so that 0.6 exactly is a warning. */
export function roundScore(score: number): number {
  return Math.round(score * 10_000) / 10_000;
}

/** A low score on incomplete data is `unknown`. A raised score stands regardless. */
export function classifyScore(score: number, isDataComplete = true): RiskLevel {
  if (score > CRITICAL_SCORE) return 'critical';
  if (score >= WARNING_SCORE) return 'warning';
  return isDataComplete ? 'low' : 'unknown';
}
