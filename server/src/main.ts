import { systemClock } from '@rowrose/contract';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import { registerApi } from './api.ts';
import { createPool } from './db/pool.ts';
import { prepareDatabase } from './db/prepareDatabase.ts';
import { createRouter } from './http/router.ts';
import { CRONTAB, startWorker } from './jobs/worker.ts';
import { createSmtpMailSender } from './mail/smtpMailSender.ts';
import { createExpoPushSender } from './push/expoPushSender.ts';
import { runCommand } from './runCommand.ts';
import type { Services } from './services.ts';
import { parseSettings, settingsSchema } from './settings.ts';
import { createOpenMeteoProvider } from './weather/openMeteo.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runCommand(async () => {
  const settings = parseSettings(settingsSchema, process.env);
  const logger = pino({ level: settings.LOG_LEVEL });
  const services: Services = {
    db: createPool(settings.DATABASE_URL, logger),
    clock: systemClock,
    weather: createOpenMeteoProvider(settings, systemClock),
    mail: createSmtpMailSender({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    push: createExpoPushSender({ accessToken: settings.EXPO_ACCESS_TOKEN }),
    logger,
  };
  await prepareDatabase(services);

  const worker =
    settings.PROCESS_ROLE === 'api'
      ? null
      : await startWorker(services, {
          concurrency: settings.WORKER_CONCURRENCY,
          crontab: CRONTAB,
          weatherPullsPerMinute: settings.WEATHER_PULLS_PER_MINUTE,
          ephyUrl: settings.EPHY_URL,
        });
  const router = createRouter(logger, settings.TRUSTED_PROXIES);
  if (settings.PROCESS_ROLE !== 'worker') {
    await registerApi(router, services);
    await router.listen({ host: settings.HOST, port: settings.PORT });
  }

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err }) => {
    if (err) logger.error(err, 'Shutting down after an unhandled error');
    await Promise.all([router.close(), worker?.stop()]);
    await services.db.end();
  });
  logger.info(`Rowrose started with PROCESS_ROLE=${settings.PROCESS_ROLE}`);
});
