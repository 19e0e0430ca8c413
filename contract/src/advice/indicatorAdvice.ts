import {
  formatDayAndMonth,
  formatRelativeDay,
  formatRelativeTime,
  getLocalDate,
} from '../dates.ts';
import { formatCount } from '../numbers.ts';
import type { ReasonOf } from '../outputs/modelOutputs.ts';
import { capitalizeText, joinParts } from '../text.ts';
import { formatQuantity } from '../units.ts';
import { formatAtTime, formatOnDay, formatProtectionEnd } from './phrases.ts';
import type { Advice, AdviceContext } from './types.ts';

type Insect = ReasonOf<'insect'>['insect'];

const INSECT_EVENT_NAMES: Record<Insect, string[]> = {
  moth: ['the first flight', 'the second flight', 'the third flight'],
  mealybug: ['the first generation', 'the second generation', 'the third generation'],
  leafhopper: ['egg hatch', 'the third nymph stage', 'the adult stage'],
};

const INSECT_SCOUTING_ADVICE: Record<Insect, string> = {
  moth: 'Check the pheromone traps, and look for eggs and webbing in the bunches.',
  mealybug: 'Look under the bark and in the bunches for white wax, honeydew and ants.',
  leafhopper:
    'Look under the lower leaves, and follow the treatment dates in your regional flavescence dorée order.',
};

export function formatInsectAdvice(reason: ReasonOf<'insect'>, context: AdviceContext): Advice {
  const { insect, event, protection_end } = reason;
  const total = `The season has reached ${formatQuantity(reason.degree_days, 'degree_days', context.units)}.`;
  const protection = protection_end && formatProtectionEnd(protection_end, context);
  if (!event)
    return { headline: 'Past the last peak of the season', detail: joinParts([total, protection]) };

  const eventName = INSECT_EVENT_NAMES[insect].at(event.number - 1) ?? `generation ${event.number}`;
  const expectation = `${capitalizeText(eventName)} is expected around ${formatQuantity(event.degree_days, 'degree_days', context.units)}.`;
  if (!event.active)
    return { headline: 'No action needed', detail: joinParts([total, expectation, protection]) };
  return {
    headline: protection_end
      ? `Treated until ${formatRelativeDay(protection_end.time, context)}`
      : `Scout for ${eventName}`,
    detail: joinParts([total, expectation, protection, INSECT_SCOUTING_ADVICE[insect]]),
  };
}

export function formatFrostAdvice(reason: ReasonOf<'frost'>, context: AdviceContext): Advice {
  const minimum = formatQuantity(reason.min_temp_c, 'celsius', context.units, 1);
  const time = formatAtTime(reason.time, context);
  switch (reason.status) {
    case 'forecast':
      return {
        headline: `Frost from ${formatRelativeTime(reason.time, context)}`,
        detail: `The forecast falls to ${minimum}. Get frost protection ready.`,
      };
    case 'past':
      return {
        headline: 'Check the shoots for frost damage',
        detail: `It fell to ${minimum} ${time}.`,
      };
    case 'near':
      return {
        headline: 'Close to frost',
        detail: `The lowest temperature is ${minimum}, ${time}. Hollows can be colder than the forecast.`,
      };
    case 'clear':
      return {
        headline: 'No frost in the forecast',
        detail: `The lowest temperature is ${minimum}, ${time}.`,
      };
  }
}

export function formatHeatAdvice(reason: ReasonOf<'heat'>, context: AdviceContext): Advice {
  const maximum = formatQuantity(reason.max_temp_c, 'celsius', context.units);
  const day = formatOnDay(reason.date, context);
  if (!reason.stressed)
    return {
      headline: 'No heat stress in the forecast',
      detail: `The highest temperature is ${maximum}, ${day}.`,
    };

  const threshold = formatQuantity(reason.threshold_c, 'celsius', context.units);
  const isOver = reason.date < getLocalDate(context.nowMs, context.timeZone);
  return {
    headline: `Heat stress ${day}`,
    detail: joinParts([
      `${formatCount(reason.hot_hours, 'hour')} running above ${threshold}, up to ${maximum}.`,
      isOver
        ? 'Check exposed bunches for sunburn.'
        : 'Put off leaf removal and sulphur sprays, and water beforehand if you can.',
    ]),
  };
}

export function formatWaterAdvice(reason: ReasonOf<'water'>, { units }: AdviceContext): Advice {
  const [depletion, capacity, threshold] = [
    reason.depletion_mm,
    reason.capacity_mm,
    reason.stress_threshold_mm,
  ].map((depthMm) => formatQuantity(depthMm, 'mm', units));
  const balance = `The vines have used ${depletion} of the ${capacity} that the soil holds. Stress starts at ${threshold}.`;
  if (!reason.stressed) return { headline: 'Enough water in the soil', detail: balance };
  return {
    headline: reason.irrigated ? 'Consider irrigating' : 'The vines are short of water',
    detail: `${balance} Check the shoot tips, and keep the ground cover short.`,
  };
}

export function formatNutrientAdvice(
  reason: ReasonOf<'nutrients'>,
  { units }: AdviceContext,
): Advice {
  const { need_kg_ha, supplied_kg_ha } = reason;
  const formatAmount = (amountKgHa: number): string =>
    formatQuantity(amountKgHa, 'kg_ha', units, 1);
  const balance = `A crop of ${formatQuantity(reason.yield_t_ha, 't_ha', units)} removes ${formatAmount(need_kg_ha.n)} of nitrogen, and ${formatAmount(supplied_kg_ha.n)} is logged.`;
  if (supplied_kg_ha.n >= need_kg_ha.n) return { headline: 'Nitrogen is covered', detail: balance };
  return {
    headline: reason.peak_uptake ? 'Time to review nitrogen' : 'No fertilising is urgent',
    detail: `${balance} Removal is not a fertiliser rate: check it against a soil or leaf analysis.`,
  };
}

export function formatWeedAdvice(reason: ReasonOf<'weeds'>, { units }: AdviceContext): Advice {
  const origin = reason.last_control_date
    ? `the weed control of ${formatDayAndMonth(reason.last_control_date)}`
    : 'budburst';
  const growth = `Weeds have had ${formatQuantity(reason.degree_days, 'degree_days', units)} of moist growing weather since ${origin}.`;
  if (!reason.control_due) return { headline: 'No weeding needed yet', detail: growth };
  return {
    headline: 'Check the rows for weeds',
    detail: `${growth} Mow or hoe where they compete with the vines.`,
  };
}
