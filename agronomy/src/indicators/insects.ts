import type { IndicatorResult, ReasonOf } from '@rowrose/contract';
import { computeProtection, describeCurrentProtectionEnd } from '../coverage/protection.ts';
import { computeCoverage } from '../coverage/treatments.ts';
import type { ModelContext } from '../modelContext.ts';
import { accumulateDegreeDays } from '../numeric.ts';
import { isGrowingDay } from '../phenology/cropCalendar.ts';
import { WARNING_SCORE } from '../riskLevel.ts';
import { createIndicatorResult } from './indicatorResult.ts';

/** A flight, generation or life stage. */
interface InsectEvent {
  gdd: number;
  peakScore: number;
}

interface InsectModel {
  insect: ReasonOf<'insect'>['insect'];
  baseC: number;
  upperC?: number;
  events: InsectEvent[];
}

// Estimates: the score peaks at an event and falls linearly to 0 on both sides.
const PEAK_SCORE = 0.5;
const PEAK_HALF_WIDTH_GDD = 100;
const ACTIVE_HALF_WIDTH_GDD = PEAK_HALF_WIDTH_GDD * (1 - WARNING_SCORE / PEAK_SCORE);

// Walton & Pringle 2005. Counting from the season's start, not a first sighting, is an estimate.
const MEALYBUG_GENERATION_GDD = 235;
const MAX_MEALYBUG_GENERATION_COUNT = 20;

function createEvent(gdd: number): InsectEvent {
  return { gdd, peakScore: PEAK_SCORE };
}

const INSECT_MODELS: InsectModel[] = [
  // Base from Touzeau 1981. The flight thresholds are unverified estimates.
  { insect: 'moth', baseC: 10, events: [125, 500, 950].map(createEvent) },
  {
    insect: 'mealybug',
    baseC: 16.6,
    upperC: 35.6,
    events: Array.from({ length: MAX_MEALYBUG_GENERATION_COUNT }, (_, index) =>
      createEvent((index + 1) * MEALYBUG_GENERATION_GDD),
    ),
  },
  // Estimates for hatch, third instar and adults. Hatch is no control target, so it opens no alarm.
  {
    insect: 'leafhopper',
    baseC: 10,
    events: [{ gdd: 200, peakScore: 0.25 }, createEvent(450), createEvent(750)],
  },
];

function computeScore(events: InsectEvent[], gdd: number): number {
  return events.reduce(
    (score, event) =>
      Math.max(score, event.peakScore * (1 - Math.abs(gdd - event.gdd) / PEAK_HALF_WIDTH_GDD)),
    0,
  );
}

function findCurrentEvent(events: InsectEvent[], gdd: number): ReasonOf<'insect'>['event'] {
  const index = events.findIndex((event) => gdd <= event.gdd + ACTIVE_HALF_WIDTH_GDD);
  if (index < 0) return null;
  return {
    number: index + 1,
    degree_days: events[index].gdd,
    active: gdd >= events[index].gdd - ACTIVE_HALF_WIDTH_GDD,
  };
}

function runInsect(
  context: ModelContext,
  { insect, baseC, upperC, events }: InsectModel,
): IndicatorResult {
  const { season, calendar, input } = context;
  const gdd = accumulateDegreeDays(season.projectedMeanTempC, baseC, upperC);
  const getDayScore = (day: number): number =>
    isGrowingDay(calendar, day) ? computeScore(events, gdd[day]) : 0;
  const protection = computeProtection(context.treatments, insect, input.vineyard.areaHa);
  const protectionEnd = describeCurrentProtectionEnd(protection, season);
  const reason: ReasonOf<'insect'> = {
    code: 'insect',
    insect,
    degree_days: Math.round(gdd[season.today]),
    event: findCurrentEvent(events, gdd[season.today]),
    protection_end: protectionEnd,
  };
  const result = createIndicatorResult(context, {
    model: insect,
    score: getDayScore(season.today),
    reason: isGrowingDay(calendar, season.today) ? reason : null,
    getDayScore,
    getDayMeasure: (day) => gdd[day],
  });
  // Insects have no coverage alarm, so a partial spray must not resolve their own.
  return {
    ...result,
    coverage: protectionEnd ? computeCoverage(protection.treatments, season, season.today) : 0,
  };
}

export function runInsects(context: ModelContext): IndicatorResult[] {
  return INSECT_MODELS.map((model) => runInsect(context, model));
}
