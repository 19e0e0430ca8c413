import { formatRelativeDay, formatRelativeTime } from '../dates.ts';
import type { DataGapReason } from '../outputs/dataGaps.ts';
import type { Reason } from '../outputs/modelOutputs.ts';
import type { PhenologyReason } from '../outputs/phenology.ts';
import type { RestCause } from '../outputs/verdicts.ts';
import { formatStage } from '../stages.ts';
import { capitalizeText, formatList, joinParts } from '../text.ts';
import { formatCoverageAdvice } from './coverageAdvice.ts';
import {
  formatLowRiskAdvice,
  formatProtectedAdvice,
  formatScoutAdvice,
  formatSprayBeforeAdvice,
  formatSprayWhenDryAdvice,
  formatWatchAdvice,
} from './diseaseAdvice.ts';
import {
  formatFrostAdvice,
  formatHeatAdvice,
  formatInsectAdvice,
  formatNutrientAdvice,
  formatWaterAdvice,
  formatWeedAdvice,
} from './indicatorAdvice.ts';
import { formatOnDay } from './phrases.ts';
import type { Advice, AdviceContext } from './types.ts';

const REST_ADVICE: Record<RestCause, Advice> = {
  dormant: {
    headline: 'Dormant, nothing to do',
    detail: 'The vines are dormant. Risk starts after budburst.',
  },
  resistant_stage: {
    headline: 'No risk at this stage',
    detail: 'The vines are not susceptible at this growth stage.',
  },
  harvested: {
    headline: 'Harvested, nothing to do',
    detail: 'The season is over. Risk starts again after budburst.',
  },
};

function formatStageAdvice({ bbch, next_stage }: PhenologyReason, context: AdviceContext): Advice {
  const headline = formatStage(bbch);
  if (!next_stage)
    return { headline, detail: 'It is too cold here for a next stage to be expected.' };
  const date =
    next_stage.basis === 'approximate'
      ? `around ${formatRelativeDay(next_stage.date, context)}`
      : formatOnDay(next_stage.date, context);
  return { headline, detail: `Next: ${formatStage(next_stage.bbch)}, expected ${date}.` };
}

function formatDataGap(reason: DataGapReason, context: AdviceContext): string {
  if (!reason.since) return 'No weather data has arrived yet.';
  const since = formatRelativeTime(reason.since, context);
  if (reason.code === 'data_stale') return `There is no fresh weather data since ${since}.`;
  return `${capitalizeText(formatList(reason.variables))} data is missing from ${since}.`;
}

/** Converts a stored reason to user-facing text for the time, zone and units in `context`. */
export function formatAdvice(reason: Reason, context: AdviceContext): Advice {
  switch (reason.code) {
    case 'stage':
      return formatStageAdvice(reason, context);
    case 'spray_before':
      return formatSprayBeforeAdvice(reason, context);
    case 'spray_when_dry':
      return formatSprayWhenDryAdvice(reason, context);
    case 'scout':
      return formatScoutAdvice(reason, context);
    case 'protected':
      return formatProtectedAdvice(reason, context);
    case 'watch':
      return formatWatchAdvice(reason, context);
    case 'low_risk':
      return formatLowRiskAdvice(reason, context);
    case 'at_rest':
      return REST_ADVICE[reason.cause];
    case 'data_stale':
    case 'data_missing':
      return {
        headline: 'Risk unknown, check the vines',
        detail: `${formatDataGap(reason, context)} Go by your local forecast until it is back.`,
      };
    case 'coverage_partial':
    case 'coverage_ending':
    case 'coverage_summary':
      return formatCoverageAdvice(reason, context);
    case 'insect':
      return formatInsectAdvice(reason, context);
    case 'frost':
      return formatFrostAdvice(reason, context);
    case 'heat':
      return formatHeatAdvice(reason, context);
    case 'water':
      return formatWaterAdvice(reason, context);
    case 'nutrients':
      return formatNutrientAdvice(reason, context);
    case 'weeds':
      return formatWeedAdvice(reason, context);
  }
}

/** `formatAdvice` as a single paragraph. */
export function formatAdviceText(reason: Reason, context: AdviceContext): string {
  const { headline, detail, window } = formatAdvice(reason, context);
  return joinParts([`${headline}.`, detail, window && `${window}.`]);
}
