import { run, type WorkerEvents } from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type { Services } from '../services.ts';
import { HEARTBEAT_INTERVAL_MS, sendHeartbeat } from './heartbeat.ts';
import { createTaskList, type TaskOptions } from './tasks.ts';
import { createWorkerLogger } from './workerLogger.ts';

export interface WorkerOptions extends TaskOptions {
  concurrency: number;
  /** In graphile-worker's syntax. */
  crontab: string;
}

export interface Worker {
  /** Waits for running jobs to finish. */
  stop: () => Promise<void>;
}

/** In UTC. `fill` makes up for a run that was due while no worker was up. */
export const CRONTAB = `
0 * * * * start_hourly_round ?fill=1h&max=5
30 * * * * delete_expired_rows ?max=3
20 4 * * 3 import_ephy ?fill=1w&max=10
`;

export async function startWorker(services: Services, options: WorkerOptions): Promise<Worker> {
  const { db, logger } = services;
  const events: WorkerEvents = new EventEmitter();
  let heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  events.once('pool:create', ({ workerPool }) => {
    const reportAlive = (): void => {
      sendHeartbeat(db, workerPool.id).catch((error: Error) =>
        logger.warn(`Worker heartbeat failed: ${error.message}`),
      );
    };
    reportAlive();
    heartbeatTimer = setInterval(reportAlive, HEARTBEAT_INTERVAL_MS);
  });

  const runner = await run({
    connectionString: db.options.connectionString,
    concurrency: options.concurrency,
    maxPoolSize: options.concurrency + 1,
    crontab: options.crontab,
    taskList: createTaskList(services, options),
    logger: createWorkerLogger(logger),
    noHandleSignals: true,
    // A plan cached while the queue is empty scans the whole queue for every job of a round.
    noPreparedStatements: true,
    events,
  });
  return {
    async stop() {
      await runner.stop();
      clearInterval(heartbeatTimer);
    },
  };
}
