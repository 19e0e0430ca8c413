import type { IndicatorResult } from '@rowrose/contract';
import { RESOLVING_COVERAGE } from '../riskLevel.ts';
import { LOOKBACK_HOUR_COUNT } from '../season/buildSeason.ts';
import type { Season } from '../season/season.ts';
import { getHourStartMs } from '../season/seasonGrid.ts';
import type { DiseaseRun } from '../verdicts/diseaseResult.ts';
import type { AlarmCondition } from './alarmChanges.ts';

export function createDiseaseCondition(
  { assessment, result }: DiseaseRun,
  season: Season,
): AlarmCondition {
  const lastInfection = assessment.infections.findLast(
    ({ period }) => period.end <= season.currentHour,
  );
  return {
    model: result.model,
    status: result.coverage > RESOLVING_COVERAGE ? 'cleared' : result.level,
    lowSinceMs: getHourStartMs(
      season.grid,
      lastInfection ? lastInfection.period.end + LOOKBACK_HOUR_COUNT : 0,
    ),
  };
}

export function createIndicatorCondition({
  model,
  level,
  coverage = 0,
}: IndicatorResult): AlarmCondition {
  return { model, status: coverage > RESOLVING_COVERAGE ? 'cleared' : level };
}

export function createWeatherCondition(isDataStale: boolean): AlarmCondition {
  return { model: 'weather', status: isDataStale ? 'info' : 'cleared' };
}
