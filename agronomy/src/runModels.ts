import type { ModelResult, PhenologyResult, VineyardVerdict } from '@rowrose/contract';
import type { AlarmCondition } from './alarms/alarmChanges.ts';
import {
  createDiseaseCondition,
  createIndicatorCondition,
  createWeatherCondition,
} from './alarms/alarmConditions.ts';
import { runCoverage } from './coverage/coverageResult.ts';
import { listTreatments } from './coverage/treatments.ts';
import { blackRotModel } from './diseases/blackRot.ts';
import { downyMildewModel } from './diseases/downyMildew.ts';
import { greyMouldModel } from './diseases/greyMould.ts';
import { powderyMildewModel } from './diseases/powderyMildew.ts';
import { runFrost } from './indicators/frost.ts';
import { runHeat } from './indicators/heat.ts';
import { runInsects } from './indicators/insects.ts';
import { runNutrients } from './indicators/nutrients.ts';
import { runWater } from './indicators/water.ts';
import { runWeeds } from './indicators/weeds.ts';
import type { ModelContext } from './modelContext.ts';
import { runPhenology } from './phenology/runPhenology.ts';
import type { RunInput } from './runInput.ts';
import { buildSeason } from './season/buildSeason.ts';
import type { Season } from './season/season.ts';
import { findDayAt, findSeasonGrid } from './season/seasonGrid.ts';
import { runDisease, type DiseaseRun } from './verdicts/diseaseResult.ts';
import { decideVineyardVerdict } from './verdicts/vineyardVerdict.ts';

export interface RunResult {
  /** One result per model, in dashboard order. */
  results: ModelResult[];
  phenology: PhenologyResult;
  verdict: VineyardVerdict;
  alarmConditions: AlarmCondition[];
  season: Season;
  diseaseRuns: DiseaseRun[];
}

interface PhenologyRun extends Omit<ModelContext, 'treatments'> {
  phenology: PhenologyResult;
}

const DISEASE_MODELS = [downyMildewModel, powderyMildewModel, greyMouldModel, blackRotModel];

function restrictToDates(input: RunInput, firstDate: string, lastDate: string): RunInput {
  const isInRange = ({ date }: { date: string }): boolean => date >= firstDate && date <= lastDate;
  return {
    ...input,
    operations: input.operations.filter(isInRange),
    observations: input.observations.filter(isInRange),
  };
}

/** Prepares the season that contains `nowMs` and runs phenology, which the other models need. */
export function runSeasonPhenology(unrestrictedInput: RunInput): PhenologyRun {
  const { nowMs, vineyard } = unrestrictedInput;
  const grid = findSeasonGrid(nowMs, vineyard.timeZone, vineyard.lat);
  const today = findDayAt(grid, nowMs);
  const input = restrictToDates(unrestrictedInput, grid.dates[0], grid.dates[today]);
  const season = buildSeason(input, grid, today);
  const { result: phenology, calendar } = runPhenology(input, season);
  return { input, season, calendar, phenology };
}

/** Runs every model from the start of the season that contains `nowMs`. */
export function runModels(unrestrictedInput: RunInput): RunResult {
  const { input, season, calendar, phenology } = runSeasonPhenology(unrestrictedInput);
  const context: ModelContext = {
    input,
    season,
    calendar,
    treatments: listTreatments(input, season),
  };
  const diseaseRuns = DISEASE_MODELS.map((model) => runDisease(context, model));
  const coverage = runCoverage(context, diseaseRuns);
  const indicators = [
    ...runInsects(context),
    runFrost(context),
    runHeat(context),
    runWater(context),
    runNutrients(context),
    runWeeds(context),
  ];

  return {
    results: [
      phenology,
      ...diseaseRuns.map(({ result }) => result),
      ...indicators,
      coverage.result,
    ],
    phenology,
    verdict: decideVineyardVerdict(context, diseaseRuns),
    alarmConditions: [
      ...diseaseRuns.map((run) => createDiseaseCondition(run, season)),
      ...indicators.map(createIndicatorCondition),
      { model: 'coverage', status: coverage.alarmLevel ?? 'cleared' },
      createWeatherCondition(input.isDataStale),
    ],
    season,
    diseaseRuns,
  };
}
