import type { RunObservation } from '../runInput.ts';
import { getDayIndex, type SeasonGrid } from '../season/seasonGrid.ts';
import type { StageThreshold, ThermalTime } from './stageThresholds.ts';

export interface ObservedStage {
  day: number;
  bbch: number;
}

// Estimate, about four summer days. A late model misses infections, so a delay is kept short.
const MAX_GDD_TO_NEXT_STAGE = 80;

/** Lists the stage observations, without those that a later one replaces or contradicts. */
export function listObservedStages(
  observations: RunObservation[],
  grid: SeasonGrid,
): ObservedStage[] {
  const stages = observations
    .filter((observation) => observation.kind === 'stage')
    .map(({ date, bbch }) => ({ day: getDayIndex(grid, date), bbch }));
  return stages.filter((stage, index) =>
    stages.slice(index + 1).every((later) => later.day > stage.day && later.bbch >= stage.bbch),
  );
}

/** The sum within the span of stage `bbch` that corresponds to an observation at `observedSum`. */
function findMatchingSum(thresholds: StageThreshold[], bbch: number, observedSum: number): number {
  const stageStart = thresholds.findLast((threshold) => threshold.bbch <= bbch)?.sum ?? 0;
  const stageEnd = thresholds.find((threshold) => threshold.bbch > bbch)?.sum ?? Infinity;
  if (observedSum < stageStart) return stageStart;
  if (observedSum < stageEnd) return observedSum;
  return stageEnd - Math.min((stageEnd - stageStart) / 2, MAX_GDD_TO_NEXT_STAGE);
}

/**
 * Moves the thresholds so that each observed stage holds on its day. Later stages shift by the
 * same amount, and the stages since the previous observation are rescaled to fit.
 */
export function alignThresholds(
  { sums, thresholds }: ThermalTime,
  observedStages: ObservedStage[],
): StageThreshold[] {
  const aligned = thresholds.map((threshold) => ({ ...threshold }));
  let previousSum = 0;
  for (const { day, bbch } of observedStages) {
    const observedSum = sums[day];
    const matchingSum = findMatchingSum(aligned, bbch, observedSum);
    for (const threshold of aligned) {
      if (threshold.sum > matchingSum) {
        threshold.sum += observedSum - matchingSum;
      } else if (threshold.sum > previousSum) {
        const fraction = (threshold.sum - previousSum) / (matchingSum - previousSum);
        threshold.sum = previousSum + fraction * (observedSum - previousSum);
      }
    }
    previousSum = observedSum;
  }
  return aligned;
}
