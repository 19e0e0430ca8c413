import type { PhenologyResult, StageDate } from '@rowrose/contract';
import { accumulateDegreeDays, clampValue, roundToTenth } from '../numeric.ts';
import { roundScore } from '../riskLevel.ts';
import type { RunInput, RunVineyard } from '../runInput.ts';
import type { Season } from '../season/season.ts';
import { getSeasonGrid } from '../season/seasonGrid.ts';
import { findHarvestDay, type CropCalendar } from './cropCalendar.ts';
import { predictStages, type StagePrediction } from './predictStages.ts';
import { listObservedStages } from './stageObservations.ts';
import { DEFAULT_BASE_C, getSumBeforeMonth } from './stageThresholds.ts';
import { estimateSugar } from './sugar.ts';

function getStageBasis(
  { today, days }: Season,
  day: number,
  isObserved: boolean,
): StageDate['basis'] {
  if (isObserved) return 'observed';
  if (day <= today) return 'modelled';
  return day < days.count && !Number.isNaN(days.meanTempC[day]) ? 'forecast' : 'approximate';
}

function predictNextBudSwell(
  { timeZone, lat, phenologyParams }: RunVineyard,
  season: Season,
): StageDate | null {
  const grid = getSeasonGrid(season.grid.year + 1, timeZone, lat);
  const budSwell = predictStages({
    midrangeTempC: [],
    grid,
    lat,
    params: phenologyParams,
  }).stageDays.at(0);
  return budSwell
    ? { bbch: budSwell.bbch, date: grid.dates[budSwell.day], basis: 'approximate' }
    : null;
}

function computeProgress({ sums, thresholds }: StagePrediction, day: number): number {
  const budSwellSum = thresholds[0].sum;
  const ripenessSum = thresholds[thresholds.length - 1].sum;
  if (sums[day] >= ripenessSum) return 1;
  return roundScore(clampValue((sums[day] - budSwellSum) / (ripenessSum - budSwellSum), 0, 1));
}

export function runPhenology(
  input: RunInput,
  season: Season,
): { result: PhenologyResult; calendar: CropCalendar } {
  const { vineyard } = input;
  const { grid, days, today } = season;
  const params = vineyard.phenologyParams;
  const midrangeTempC = days.minTempC.map((minTempC, day) => (minTempC + days.maxTempC[day]) / 2);
  const observedStages = listObservedStages(input.observations, grid);
  const prediction = predictStages({
    midrangeTempC,
    grid,
    lat: vineyard.lat,
    params,
    observedStages,
  });

  const bbchByDay = new Uint8Array(days.count);
  for (const { bbch, day } of prediction.stageDays) bbchByDay.fill(bbch, day);
  const stages = prediction.stageDays.map(({ bbch, day }) => {
    const isObserved = observedStages.some((observed) => observed.bbch === bbch);
    return { bbch, date: grid.dates[day], basis: getStageBasis(season, day, isObserved) };
  });

  const bbch = bbchByDay[today];
  const nextStage =
    stages.find((stage) => stage.bbch > bbch) ?? predictNextBudSwell(vineyard, season);
  const gdd = accumulateDegreeDays(prediction.projectedTempC, DEFAULT_BASE_C);
  const sugarGdd =
    prediction.sums[today] - getSumBeforeMonth(prediction.sums, grid, params.sugar_start_month);
  return {
    calendar: { bbchByDay, harvestDay: findHarvestDay(input, grid) },
    result: {
      model: 'phenology',
      value: bbch,
      reason: { code: 'stage', bbch, next_stage: nextStage },
      series: season.chartDays.map((day) => ({
        date: grid.dates[day],
        bbch: bbchByDay[day],
        mean_temp_c: roundToTenth(prediction.projectedTempC[day]),
        gdd: Math.round(gdd[day]),
      })),
      gdd: Math.round(gdd[today]),
      progress: computeProgress(prediction, today),
      stages,
      calibration: vineyard.calibration,
      estimated_day_count: midrangeTempC.subarray(0, today).filter(Number.isNaN).length,
      sugar: estimateSugar(params.sugar_curve, sugarGdd, input.operations),
    },
  };
}
