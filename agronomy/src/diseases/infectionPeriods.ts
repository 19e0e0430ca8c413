import { roundScore, WARNING_SCORE } from '../riskLevel.ts';
import type { DiseaseRisk } from './diseaseModel.ts';

const MAX_JOINED_BREAK_HOURS = 6;

export function createDiseaseRisk(hourCount: number): DiseaseRisk {
  return { scores: new Float64Array(hourCount), periods: [] };
}

/**
 * Stores the score of `hour` and, from 0.3, adds the hour to the current infection period or
 * starts a new one at `onset`. Call it in ascending order of `hour`.
 */
export function recordScore(
  risk: DiseaseRisk,
  hour: number,
  rawScore: number,
  onset: number,
  isPrimary = false,
): void {
  const score = roundScore(rawScore);
  risk.scores[hour] = score;
  if (score < WARNING_SCORE) return;

  const period = risk.periods.at(-1);
  if (period && hour - period.end <= MAX_JOINED_BREAK_HOURS) {
    period.end = hour + 1;
    period.peak = Math.max(period.peak, score);
    period.isPrimary ||= isPrimary;
  } else {
    risk.periods.push({
      start: hour,
      end: hour + 1,
      onset,
      peak: score,
      isPrimary,
      powderyIndex: null,
    });
  }
}
