import { systemClock } from '@rowrose/contract';
import { CRONTAB, startWorker } from '@rowrose/server/jobs/worker.ts';
import { runCommand } from '@rowrose/server/runCommand.ts';
import { parseSettings, settingsSchema } from '@rowrose/server/settings.ts';
import { createOpenMeteoProvider } from '@rowrose/server/weather/openMeteo.ts';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import {
  ensureDatabase,
  getDatabaseName,
  getDevDatabaseUrl,
  replaceDatabaseName,
} from '../databases.ts';
import { SAMPLE_ACCOUNTS } from '../samples/sampleAccounts.ts';
import { seedSamples } from '../samples/seedSamples.ts';
import { createDevServices } from '../standIns/devServices.ts';
import { buildDevApi } from './buildDevApi.ts';

const JUNE_INDEX = 5;

/** Live mode has its own database, so that real and generated weather never mix. */
function selectDatabaseUrl(isLive: boolean): string {
  const databaseUrl = getDevDatabaseUrl();
  return isLive
    ? replaceDatabaseName(databaseUrl, `${getDatabaseName(databaseUrl)}_live`)
    : databaseUrl;
}

await runCommand(async () => {
  const isLive = process.argv.includes('--live');
  const settings = parseSettings(
    settingsSchema.omit({ DATABASE_URL: true, SMTP_URL: true, MAIL_FROM: true }),
    process.env,
  );
  const databaseUrl = selectDatabaseUrl(isLive);
  await ensureDatabase(databaseUrl);

  const midJuneMs = Date.UTC(new Date().getUTCFullYear(), JUNE_INDEX, 15, 7);
  const standIns = await createDevServices(databaseUrl, midJuneMs, pino({ level: 'warn' }));
  const services = isLive
    ? { ...standIns, clock: systemClock, weather: createOpenMeteoProvider(settings, systemClock) }
    : standIns;
  await seedSamples(services, standIns.weather);

  const worker = await startWorker(services, {
    concurrency: settings.WORKER_CONCURRENCY,
    crontab: CRONTAB,
    weatherPullsPerMinute: isLive ? settings.WEATHER_PULLS_PER_MINUTE : Infinity,
  });
  const router = await buildDevApi(standIns, services);
  const address = await router.listen({ host: settings.HOST, port: settings.PORT });
  closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([router.close(), worker.stop()]);
    await services.db.end();
  });

  console.log(`API: ${address} (clock: ${new Date(services.clock.getNowMs()).toUTCString()})`);
  for (const { email, role } of Object.values(SAMPLE_ACCOUNTS))
    console.log(`Sample ${role}: ${email}`);
});
