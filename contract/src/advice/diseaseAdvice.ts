import { formatRelativeDay, formatRelativeTime, getLocalDate } from '../dates.ts';
import { DISEASES, MODEL_LABELS, type Disease } from '../models.ts';
import type { Infection } from '../outputs/infections.ts';
import type { ReasonOf } from '../outputs/modelOutputs.ts';
import type { ProtectionGap, VineyardVerdict, WatchCause } from '../outputs/verdicts.ts';
import { joinParts } from '../text.ts';
import {
  formatAtTime,
  formatDiseaseNames,
  formatInfectionWeather,
  formatOnDay,
  formatPartialArea,
  formatProtectionEnd,
  formatSprayWindow,
  isPast,
} from './phrases.ts';
import type { Advice, AdviceContext } from './types.ts';

export const DISEASE_SYMPTOMS: Record<Disease, { name: string; description: string }> = {
  downy: {
    name: 'oil spots',
    description: 'yellow oil spots on the leaves, with white down beneath',
  },
  powdery: { name: 'white felt', description: 'a greyish-white felt on leaves and berries' },
  grey_mould: { name: 'grey rot', description: 'brown, soft flowers or berries with grey fluff' },
  black_rot: { name: 'leaf spots', description: 'tan leaf spots with a dark rim and black dots' },
};

const NO_CURE_SENTENCE = 'A contact product will not cure it.';

const WATCH_EXPLANATIONS: Record<WatchCause, string> = {
  not_critical: 'the infection is moderate and the vines are outside their most sensitive stages.',
  resistant_stage: 'the bunches are not susceptible at this stage.',
  window_sprayed:
    'this stage has had its spray. Remove leaves around the bunches, or pick earlier.',
  advice_off: 'spray advice for this disease is switched off for this vineyard.',
  began_protected: 'this infection began while they were still covered.',
  recently_sprayed: 'your last spray was in time for this infection.',
};

function formatInfection(disease: Disease, infection: Infection, context: AdviceContext): string {
  const label = MODEL_LABELS[disease];
  const weather = formatInfectionWeather(infection, context.units);
  if (disease === 'powdery') {
    const verb = isPast(infection.end, context) ? 'was' : 'is';
    return `${label} infection ${verb} likely ${formatOnDay(infection.start, context)}: ${weather}.`;
  }
  const verb = isPast(infection.start, context) ? 'began' : 'is likely';
  return `${label} infection ${verb} ${formatAtTime(infection.start, context)}: ${weather}.`;
}

function formatProtectionGap(gap: ProtectionGap, context: AdviceContext): string {
  if (gap.kind === 'no_spray') return 'No spray against it is on record.';
  if (gap.kind === 'partial_area') return `${formatPartialArea(gap, context.units)}.`;
  return formatProtectionEnd(gap, context);
}

export function formatSprayBeforeAdvice(
  reason: ReasonOf<'spray_before'>,
  context: AdviceContext,
): Advice {
  const deadline = formatRelativeTime(reason.by, context);
  const detail = joinParts([
    formatInfection(reason.disease, reason.infection, context),
    formatProtectionGap(reason.gap, context),
    reason.exposed_infection_start &&
      `Sooner is better: the vines were also open to an infection that began ${formatAtTime(reason.exposed_infection_start, context)}. ${NO_CURE_SENTENCE}`,
  ]);
  // A cached reason can outlive its deadline.
  if (isPast(reason.by, context)) return { headline: `Spray was due ${deadline}`, detail };
  return {
    headline: `Spray by ${deadline}`,
    detail,
    window: reason.window
      ? `Best window: ${formatSprayWindow(reason.window, context)}`
      : 'No good spray window before then',
  };
}

export function formatSprayWhenDryAdvice(
  reason: ReasonOf<'spray_when_dry'>,
  context: AdviceContext,
): Advice {
  const { disease, infection, gap, window } = reason;
  return {
    headline: 'Spray as soon as it is dry',
    detail: joinParts([
      formatInfection(disease, infection, context),
      formatProtectionGap(gap, context),
      isPast(infection.start, context) && NO_CURE_SENTENCE,
    ]),
    window:
      window && !isPast(window.end, context)
        ? `Next window: ${formatSprayWindow(window, context)}`
        : 'No good spray window in sight',
  };
}

export function formatScoutAdvice(reason: ReasonOf<'scout'>, context: AdviceContext): Advice {
  const { disease, infection, protection_end } = reason;
  const symptoms = DISEASE_SYMPTOMS[disease];
  const isDue = infection.symptoms_from <= getLocalDate(context.nowMs, context.timeZone);
  const dueText = isDue ? 'now' : `from ${formatRelativeDay(infection.symptoms_from, context)}`;
  const exposureSentences: Partial<Record<Infection['protection'], string>> = {
    no_record: 'There is no spray record for it.',
    outlasted: 'It outlasted the cover.',
  };
  return {
    headline: `Scout for ${symptoms.name} ${dueText}`,
    detail: joinParts([
      formatInfection(disease, infection, context),
      exposureSentences[infection.protection] ?? 'The vines were unprotected.',
      `Look for ${symptoms.description}.`,
      protection_end &&
        `New infections are covered until ${formatRelativeDay(protection_end.time, context)}.`,
    ]),
  };
}

export function formatProtectedAdvice(
  reason: ReasonOf<'protected'>,
  context: AdviceContext,
): Advice {
  return {
    headline: `Protected until ${formatRelativeTime(reason.protection_end.time, context)}`,
    detail: joinParts([
      `The vines are protected against ${formatDiseaseNames(reason.diseases)}.`,
      formatProtectionEnd(reason.protection_end, context),
      reason.fading && 'Cover is fading, but no spray is needed yet.',
    ]),
  };
}

export function formatWatchAdvice(reason: ReasonOf<'watch'>, context: AdviceContext): Advice {
  return {
    headline: `Watch ${formatDiseaseNames([reason.disease])}, no spray advised`,
    detail: joinParts([
      formatInfection(reason.disease, reason.infection, context),
      `The vines are unprotected, but ${WATCH_EXPLANATIONS[reason.cause]}`,
    ]),
  };
}

export function formatLowRiskAdvice(reason: ReasonOf<'low_risk'>, context: AdviceContext): Advice {
  const { diseases, next_infection_start } = reason;
  const isForAllDiseases = diseases.length === DISEASES.length;
  const subject = isForAllDiseases ? 'fungal' : formatDiseaseNames(diseases);
  return {
    headline: isForAllDiseases ? 'Low risk, no spray needed' : `Low risk of ${subject}`,
    detail: joinParts([
      `No ${subject} infection is expected in the next three days.`,
      next_infection_start &&
        `The forecast shows one ${formatOnDay(next_infection_start, context)}.`,
    ]),
  };
}

/** Returns the additional sentences of a vineyard's `spray` verdict. */
export function formatPassNotes(verdict: VineyardVerdict): string[] {
  const otherTargets = verdict.targets.filter((target) => target !== verdict.disease);
  const notes: string[] = [];
  if (otherTargets.length > 0)
    notes.push(`Cover ${formatDiseaseNames(otherTargets)} in the same pass`);
  if (verdict.harvest_interval_reminder) notes.push('Check the harvest interval on the label');
  return notes;
}
