import { pino } from 'pino';
import { createPool } from '../../db/pool.ts';
import { prepareDatabase } from '../../db/prepareDatabase.ts';
import { runCommand } from '../../runCommand.ts';
import { parseSettings, settingsSchema } from '../../settings.ts';
import { importEphy } from './importEphy.ts';

await runCommand(async () => {
  const settings = parseSettings(
    settingsSchema.pick({ DATABASE_URL: true, EPHY_URL: true }),
    process.env,
  );
  const source = process.argv.at(2) ?? settings.EPHY_URL;
  if (!source) throw new Error('Usage: npm run import:ephy -- <path or URL of the E-Phy ZIP>');

  const logger = pino();
  const db = createPool(settings.DATABASE_URL, logger);
  await prepareDatabase({ db, logger });
  const { edition, productCount, changedCount, withdrawnCount } = await importEphy(db, source);
  console.log(
    `Edition ${edition}: ${productCount} vine products, ${changedCount} new or changed, ${withdrawnCount} newly withdrawn.`,
  );
  await db.end();
});
