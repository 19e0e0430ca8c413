import type { Infection } from '@rowrose/contract';
import { findProtectedPeriod, listActiveTreatments } from '../coverage/protection.ts';
import type { SymptomDays } from '../diseases/diseaseModel.ts';
import { roundOrNull, roundToTenth } from '../numeric.ts';
import { classifyScore } from '../riskLevel.ts';
import { summarizeHours } from '../season/dailyWeather.ts';
import type { Season } from '../season/season.ts';
import { getDate, getHourTimestamp } from '../season/seasonGrid.ts';
import type { AssessedInfection, DiseaseAssessment } from './assessDisease.ts';

/** Incubation runs from the first unprotected hour, which is later for an outlasted infection. */
export function predictSymptomDays(
  { model }: DiseaseAssessment,
  season: Season,
  infection: AssessedInfection,
): SymptomDays {
  return model.predictSymptomDays(season, infection.exposureHours.at(0) ?? infection.period.start);
}

export function describeInfection(
  assessment: DiseaseAssessment,
  season: Season,
  infection: AssessedInfection,
): Infection {
  const { period } = infection;
  const { protection } = assessment;
  const weather = summarizeHours(season.hours, period.onset, period.end);
  const symptomDays = predictSymptomDays(assessment, season, infection);
  const treatment =
    findProtectedPeriod(protection, period.start) &&
    listActiveTreatments(protection.treatments, period.start).at(-1);
  return {
    start: getHourTimestamp(season.grid, period.start),
    end: getHourTimestamp(season.grid, period.end),
    peak: period.peak,
    level: classifyScore(period.peak),
    primary: period.isPrimary,
    rain_mm: roundToTenth(weather.rainMm),
    wet_hours: weather.wetHourCount,
    mean_temp_c: roundOrNull(weather.wetMeanTempC),
    powdery_index: period.powderyIndex,
    needs_cover: infection.exemption === null,
    protection: infection.status,
    product_name: treatment?.productName ?? null,
    symptoms_from: getDate(season.grid, symptomDays.first),
    symptoms_to: getDate(season.grid, symptomDays.last),
  };
}
