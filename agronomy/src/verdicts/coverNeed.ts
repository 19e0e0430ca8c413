import type { Disease, WatchCause } from '@rowrose/contract';
import { hasWholeAreaPass, type Protection } from '../coverage/protection.ts';
import type { InfectionPeriod } from '../diseases/diseaseModel.ts';
import type { ModelContext } from '../modelContext.ts';
import { CRITICAL_SCORE } from '../riskLevel.ts';
import { LOOKAHEAD_HOUR_COUNT } from '../season/buildSeason.ts';
import { getDayIndex } from '../season/seasonGrid.ts';

type StageRange = readonly [firstBbch: number, lastBbch: number];

// Estimates, tried on four station seasons.
const MOST_SENSITIVE_STAGES: StageRange = [57, 75];
const BLACK_ROT_SPRAY_STAGES: StageRange = [57, 77];
const GREY_MOULD_WINDOW_FIRST_STAGES = [61, 79, 81];
const HEIGHTENED_DAYS_AFTER_SYMPTOMS = 21;

function overlapsStages(
  { season, calendar }: ModelContext,
  period: InfectionPeriod,
  stages: StageRange,
): boolean {
  const { dayOfHour } = season.grid;
  return (
    calendar.bbchByDay[dayOfHour[period.end - 1]] >= stages[0] &&
    calendar.bbchByDay[dayOfHour[period.start]] <= stages[1]
  );
}

function followsSymptoms(
  { input, season: { grid } }: ModelContext,
  disease: Disease,
  period: InfectionPeriod,
): boolean {
  return input.observations.some((observation) => {
    if (observation.kind !== 'symptoms' || observation.disease !== disease || !observation.found)
      return false;
    const day = getDayIndex(grid, observation.date);
    return (
      grid.dayOfHour[period.end - 1] >= day &&
      grid.dayOfHour[period.start] <= day + HEIGHTENED_DAYS_AFTER_SYMPTOMS
    );
  });
}

function isGreyMouldWindowSprayed(
  { season: { grid }, calendar }: ModelContext,
  protection: Protection,
  period: InfectionPeriod,
): boolean {
  const bbch = calendar.bbchByDay[grid.dayOfHour[period.start]];
  const firstBbch = GREY_MOULD_WINDOW_FIRST_STAGES.findLast((stage) => stage <= bbch) ?? bbch;
  const firstDay = calendar.bbchByDay.findIndex((dayBbch) => dayBbch >= firstBbch);
  // A spray for the window's first infection can be ordered up to 72 h before the window opens.
  return hasWholeAreaPass(
    protection,
    grid.firstHourOfDay[firstDay] - LOOKAHEAD_HOUR_COUNT,
    period.start - 1,
  );
}

/** Returns the rule that exempts `period` from a spray, or null if it needs cover. */
export function findCoverExemption(
  context: ModelContext,
  disease: Disease,
  protection: Protection,
  period: InfectionPeriod,
): WatchCause | null {
  const { blackRotAdvice, greyMouldAdvice } = context.input.vineyard;
  const isSevere = period.peak > CRITICAL_SCORE || followsSymptoms(context, disease, period);
  if (disease === 'grey_mould') {
    if (!greyMouldAdvice) return 'advice_off';
    if (!isSevere) return 'not_critical';
    return isGreyMouldWindowSprayed(context, protection, period) ? 'window_sprayed' : null;
  }
  if (disease === 'black_rot') {
    if (!blackRotAdvice) return 'advice_off';
    if (!overlapsStages(context, period, BLACK_ROT_SPRAY_STAGES)) return 'resistant_stage';
  }
  return isSevere || overlapsStages(context, period, MOST_SENSITIVE_STAGES) ? null : 'not_critical';
}
