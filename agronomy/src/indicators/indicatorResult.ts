import type {
  IndicatorAdviceReason,
  IndicatorModel,
  IndicatorReason,
  IndicatorResult,
} from '@rowrose/contract';
import type { ModelContext } from '../modelContext.ts';
import { roundOrNull } from '../numeric.ts';
import { createRestReason } from '../phenology/cropCalendar.ts';
import { classifyScore, roundScore, WARNING_SCORE } from '../riskLevel.ts';

interface IndicatorEvaluation {
  model: IndicatorModel;
  score: number;
  /** Null while the model is at rest. */
  reason: IndicatorAdviceReason | null;
  getDayScore: (day: number) => number;
  getDayMeasure: (day: number) => number;
}

function selectReason(
  { season, calendar }: ModelContext,
  value: number,
  reason: IndicatorAdviceReason | null,
): IndicatorReason {
  if (value < WARNING_SCORE && season.dataGap) return season.dataGap;
  return reason ?? createRestReason(calendar, season.today);
}

/** Adds the level and the chart series. A low value on incomplete data becomes `unknown`. */
export function createIndicatorResult(
  context: ModelContext,
  evaluation: IndicatorEvaluation,
): IndicatorResult {
  const { grid, days, chartDays, dataGap } = context.season;
  const value = roundScore(evaluation.score);
  return {
    model: evaluation.model,
    value,
    level: classifyScore(value, dataGap === null),
    reason: selectReason(context, value, evaluation.reason),
    series: chartDays.map((day) => {
      const risk = roundScore(evaluation.getDayScore(day));
      return {
        date: grid.dates[day],
        risk,
        level: classifyScore(risk, !Number.isNaN(days.meanTempC[day])),
        measure: roundOrNull(evaluation.getDayMeasure(day)),
      };
    }),
  };
}
