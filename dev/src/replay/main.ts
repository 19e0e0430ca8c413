import { DISEASES, formatStage, MODEL_LABELS } from '@rowrose/contract';
import { runCommand } from '@rowrose/server/runCommand.ts';
import { z } from 'zod';
import { findVariety } from '../cli/findVariety.ts';
import { parseOptions } from '../cli/parseOptions.ts';
import { readSeasonFile } from './readSeasonFile.ts';
import { replaySeason, type ReplayResult } from './replaySeason.ts';
import { createRunVineyard } from './runFixtures.ts';
import { CALENDAR_END_BBCH, createSprayPolicy } from './sprayPolicies.ts';

const SUMMARY_STAGES = [9, 13, 65, 81, 85];

function printSummary({ stages, infections, sprays, pushes }: ReplayResult): void {
  for (const { bbch, date } of stages) {
    if (SUMMARY_STAGES.includes(bbch)) console.log(`${date}  ${formatStage(bbch)}`);
  }
  const endDate = stages.find(({ bbch }) => bbch === CALENDAR_END_BBCH)?.date;
  const isBeforeEnd = (timestamp: string): boolean => !endDate || timestamp < endDate;
  console.log(`\nInfections before BBCH ${CALENDAR_END_BBCH}:`);
  console.table(
    DISEASES.map((disease) => {
      const all = infections.filter(({ model, start }) => model === disease && isBeforeEnd(start));
      const critical = all.filter((infection) => infection.critical);
      return {
        disease: MODEL_LABELS[disease],
        all: all.length,
        critical: critical.length,
        critical_unprotected: critical.filter((infection) => !infection.protected).length,
        outlasted: all.filter((infection) => infection.outlasted).length,
      };
    }),
  );
  console.log(
    `Passes: ${sprays.filter(isBeforeEnd).length} before BBCH ${CALENDAR_END_BBCH}, ${sprays.length} in all`,
  );
  console.log(`Disease pushes: ${pushes}`);
}

await runCommand(() => {
  const options = parseOptions(
    {
      weather: { type: 'string' },
      lat: { type: 'string' },
      lon: { type: 'string' },
      variety: { type: 'string' },
      policy: { type: 'string' },
      json: { type: 'boolean' },
    },
    z.object({
      weather: z.string(),
      lat: z.coerce.number().min(-90).max(90),
      lon: z.coerce.number().min(-180).max(180),
      variety: z.string(),
      policy: z.string().default('none'),
      json: z.boolean().default(false),
    }),
  );
  const vineyard = createRunVineyard(options, findVariety(options.variety));
  const result = replaySeason(
    readSeasonFile(options.weather),
    vineyard,
    createSprayPolicy(options.policy),
  );
  if (options.json) console.log(JSON.stringify(result));
  else printSummary(result);
});
