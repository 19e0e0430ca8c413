import { formatRelativeTime } from '../dates.ts';
import type { CoverageReason } from '../outputs/coverage.ts';
import { joinParts } from '../text.ts';
import {
  formatDiseaseNames,
  formatOnDay,
  formatPartialArea,
  formatProtectionEnd,
} from './phrases.ts';
import type { Advice, AdviceContext } from './types.ts';

export function formatCoverageAdvice(reason: CoverageReason, context: AdviceContext): Advice {
  switch (reason.code) {
    case 'coverage_partial':
      return {
        headline: formatPartialArea(reason.gap, context.units),
        detail: joinParts([
          `Only part of the vineyard was sprayed against ${formatDiseaseNames([reason.disease])}.`,
          reason.spray_advised
            ? 'Spray the rest, or log it if it is done.'
            : 'Watch the unsprayed rows.',
        ]),
      };
    case 'coverage_ending':
      return {
        headline: reason.spray_by
          ? `Spray by ${formatRelativeTime(reason.spray_by, context)}`
          : `Plan the next ${formatDiseaseNames([reason.disease])} spray`,
        detail: joinParts([
          formatProtectionEnd(reason.protection_end, context),
          `That leaves the vines open to ${formatDiseaseNames([reason.disease])} ${formatOnDay(reason.exposure_start, context)}.`,
        ]),
      };
    case 'coverage_summary':
      if (reason.protected_diseases.length === 0) {
        return {
          headline: 'No fungicide cover',
          detail: 'No logged spray protects the whole vineyard against a disease.',
        };
      }
      return {
        headline: `Covered against ${formatDiseaseNames(reason.protected_diseases)}`,
        detail: 'Cover fades day by day, and heavy rain halves it.',
      };
  }
}
