import { getSeasonGrid, predictStages } from '@rowrose/agronomy';
import { addDays, countDaysBetween, roundNumber, STAGE_CODES } from '@rowrose/contract';
import { runCommand } from '@rowrose/server/runCommand.ts';
import { z } from 'zod';
import { findVariety } from '../cli/findVariety.ts';
import { createMeasurementSchema, readCsv } from '../cli/readCsv.ts';
import { parseOptions } from '../cli/parseOptions.ts';

interface ObservedStage {
  variety: string;
  season: number;
  bbch: number;
  observed: string;
}

interface StageComparison extends ObservedStage {
  /** Null if the model does not reach the stage within the season. */
  predicted: string | null;
}

const dateSchema = z.iso.date('expected YYYY-MM-DD');
const temperatureSchema = createMeasurementSchema(-90, 60);
const dailyRowSchema = z.object({
  date: dateSchema,
  tmin: temperatureSchema,
  tmax: temperatureSchema,
});
const observedRowSchema = z.object({
  variety: z.string(),
  season: z.coerce.number().int(),
  bbch: createMeasurementSchema(0, 99),
  date: dateSchema,
  flag: z.string().default(''),
});

/** Sources record budburst as BBCH 07, 08 or 09. */
function normalizeBbch(bbch: number): number {
  return bbch === 7 || bbch === 8 ? 9 : bbch;
}

/** Skips flagged rows, and averages the dates of rows that repeat a variety, season and stage. */
function readObservedStages(path: string): ObservedStage[] {
  const groups = new Map<string, z.output<typeof observedRowSchema>[]>();
  for (const row of readCsv(path, observedRowSchema)) {
    if (row.flag !== '' || Number.isNaN(row.bbch)) continue;
    const key = `${row.variety} ${row.season} ${normalizeBbch(row.bbch)}`;
    groups.set(key, [...(groups.get(key) ?? []), row]);
  }
  return [...groups.values()].map((rows) => {
    const { variety, season, bbch, date } = rows[0];
    const meanOffsetDays =
      rows.reduce((sum, row) => sum + countDaysBetween(date, row.date), 0) / rows.length;
    return {
      variety,
      season,
      bbch: normalizeBbch(bbch),
      observed: addDays(date, Math.round(meanOffsetDays)),
    };
  });
}

function compareStages(dailyPath: string, observedPath: string, lat: number): StageComparison[] {
  const midrangeByDate = new Map(
    readCsv(dailyPath, dailyRowSchema).map(({ date, tmin, tmax }) => [date, (tmin + tmax) / 2]),
  );
  return readObservedStages(observedPath)
    .filter(
      ({ observed, bbch }) =>
        midrangeByDate.has(observed) && bbch > 0 && STAGE_CODES.includes(bbch),
    )
    .map((stage) => {
      const grid = getSeasonGrid(stage.season, 'utc', lat);
      const midrangeTempC = grid.dates.map((date) => midrangeByDate.get(date) ?? NaN);
      const { stageDays } = predictStages({
        midrangeTempC,
        grid,
        lat,
        params: findVariety(stage.variety).phenology_params,
      });
      const stageDay = stageDays.find(({ bbch }) => bbch === stage.bbch);
      return { ...stage, predicted: stageDay ? grid.dates[stageDay.day] : null };
    });
}

function summarizeErrors(comparisons: StageComparison[], bbch: number): Record<string, number> {
  const stageComparisons = comparisons.filter((comparison) => comparison.bbch === bbch);
  const errorsDays = stageComparisons.flatMap(({ observed, predicted }) =>
    predicted ? countDaysBetween(observed, predicted) : [],
  );
  const computeMean = (values: number[]): number =>
    values.reduce((sum, value) => sum + value, 0) / values.length;
  const roundDays = (days: number): number => roundNumber(days, 1);
  return {
    bbch,
    count: errorsDays.length,
    unreached: stageComparisons.length - errorsDays.length,
    bias_days: roundDays(computeMean(errorsDays)),
    mae_days: roundDays(computeMean(errorsDays.map(Math.abs))),
    rmse_days: roundDays(Math.sqrt(computeMean(errorsDays.map((error) => error ** 2)))),
  };
}

await runCommand(() => {
  const options = parseOptions(
    {
      daily: { type: 'string' },
      observed: { type: 'string' },
      lat: { type: 'string' },
      json: { type: 'boolean' },
    },
    z.object({
      daily: z.string(),
      observed: z.string(),
      lat: z.coerce.number().min(-90).max(90),
      json: z.boolean().default(false),
    }),
  );
  const comparisons = compareStages(options.daily, options.observed, options.lat);
  if (options.json) return console.log(JSON.stringify(comparisons));

  console.log('Error in days per stage; a positive bias means that the model is late.');
  const observedCodes = STAGE_CODES.filter((code) => comparisons.some(({ bbch }) => bbch === code));
  console.table(observedCodes.map((bbch) => summarizeErrors(comparisons, bbch)));
});
