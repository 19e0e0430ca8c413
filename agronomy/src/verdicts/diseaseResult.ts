import type { DiseaseDay, DiseaseResult } from '@rowrose/contract';
import { findPartialArea } from '../coverage/protection.ts';
import { computeCoverage } from '../coverage/treatments.ts';
import type { DiseaseModel } from '../diseases/diseaseModel.ts';
import type { ModelContext } from '../modelContext.ts';
import { findMaximum, HOURS_PER_DAY, roundOrNull } from '../numeric.ts';
import { classifyScore } from '../riskLevel.ts';
import type { Season } from '../season/season.ts';
import { assessDisease, type DiseaseAssessment } from './assessDisease.ts';
import { describeInfection } from './describeInfection.ts';
import { decideDiseaseReason, deriveVerdict, findRelevantDataGap } from './diseaseVerdict.ts';

export interface DiseaseRun {
  assessment: DiseaseAssessment;
  result: DiseaseResult;
}

const LISTED_PAST_HOURS = 21 * HOURS_PER_DAY;

function describeDay(
  { scores, protection }: DiseaseAssessment,
  season: Season,
  day: number,
): DiseaseDay {
  const { grid, days } = season;
  const risk = findMaximum(scores, grid.firstHourOfDay[day], grid.firstHourOfDay[day + 1]);
  const isDataComplete = !Number.isNaN(
    days.meanTempC[day] + days.rainMm[day] + days.wetHourCount[day],
  );
  return {
    date: grid.dates[day],
    rain_mm: roundOrNull(days.rainMm[day]),
    wet_hours: roundOrNull(days.wetHourCount[day]),
    risk,
    level: classifyScore(risk, isDataComplete),
    coverage: computeCoverage(protection.treatments, season, day),
  };
}

function listChartSprays(
  { protection }: DiseaseAssessment,
  season: Season,
): DiseaseResult['sprays'] {
  const treatments = protection.treatments.filter(({ day }) => day >= season.chartDays[0]);
  const productNameByDate = new Map(
    treatments.map(({ operation, productName }) => [operation.date, productName]),
  );
  return [...productNameByDate].map(([date, productName]) => ({ date, product_name: productName }));
}

export function runDisease(context: ModelContext, model: DiseaseModel): DiseaseRun {
  const { season } = context;
  const assessment = assessDisease(context, model);
  const reason = decideDiseaseReason(context, assessment);
  const infections = assessment.infections
    .filter(({ period }) => period.end > season.currentHour - LISTED_PAST_HOURS)
    .map((infection) => describeInfection(assessment, season, infection));
  // In cool weather, the infection to scout for can be older than the listed period.
  if (
    reason.code === 'scout' &&
    !infections.some(({ start }) => start === reason.infection.start)
  ) {
    infections.unshift(reason.infection);
  }
  return {
    assessment,
    result: {
      model: model.disease,
      value: assessment.value,
      level: classifyScore(assessment.value, findRelevantDataGap(context, assessment) === null),
      coverage: assessment.coverage,
      partial_area: findPartialArea(assessment.protection, season.currentHour) !== null,
      verdict: deriveVerdict(reason),
      reason,
      series: season.chartDays.map((day) => describeDay(assessment, season, day)),
      sprays: listChartSprays(assessment, season),
      infections,
    },
  };
}
