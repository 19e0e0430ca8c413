import { Logger as WorkerLogger } from 'graphile-worker';
import type { Logger } from 'pino';

/** Adapts `logger` for graphile-worker, whose per-job `info` messages become `debug`. */
export function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new WorkerLogger(() => (level, message) => logger[levels[level]](message));
}
