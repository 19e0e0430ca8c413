import type { JobHelpers, TaskList } from 'graphile-worker';
import { buildExport, notifyExportOutcome } from '../exports/exportJobs.ts';
import { importEphy } from '../products/ephy/importEphy.ts';
import { deliverNotifications } from '../push/deliverNotifications.ts';
import { checkPushReceipts } from '../push/sendPush.ts';
import { scheduleHourlyRound } from '../runs/hourlyRound.ts';
import { refreshVineyard } from '../runs/runVineyard.ts';
import type { Services } from '../services.ts';
import { deleteExpiredRows } from './deleteExpiredRows.ts';
import type { JobPayloads } from './jobQueue.ts';

export interface TaskOptions {
  weatherPullsPerMinute: number;
  /** Enables the weekly product import. */
  ephyUrl?: string;
}

type Tasks = {
  [Name in keyof JobPayloads]: (payload: JobPayloads[Name], helpers: JobHelpers) => Promise<void>;
};

/** Every task is idempotent, since a job can run again after its worker is killed. */
export function createTaskList(
  services: Services,
  { weatherPullsPerMinute, ephyUrl }: TaskOptions,
): TaskList {
  const tasks: Tasks = {
    start_hourly_round: () => scheduleHourlyRound(services, weatherPullsPerMinute),
    // A failed pull waits for the next round: retrying a whole round would multiply the request rate.
    refresh_vineyard_in_round: async ({ vineyardId }) => {
      await refreshVineyard(services, vineyardId);
    },
    refresh_vineyard: async ({ vineyardId }) => {
      const { isPullSuccessful } = await refreshVineyard(services, vineyardId);
      if (!isPullSuccessful) throw new Error(`Weather pull for vineyard ${vineyardId} failed`);
    },
    deliver_notifications: ({ userId }) => deliverNotifications(services, userId),
    check_push_receipts: ({ tokenByReceiptId }) => checkPushReceipts(services, tokenByReceiptId),
    build_export: ({ exportId }, { job }) =>
      buildExport(services, exportId, { isLastAttempt: job.attempts >= job.max_attempts }),
    notify_export: ({ exportId }) => notifyExportOutcome(services, exportId),
    import_ephy: async () => {
      if (ephyUrl)
        services.logger.info(await importEphy(services.db, ephyUrl), 'E-Phy import finished');
    },
    delete_expired_rows: () => deleteExpiredRows(services.db),
  };
  return tasks as TaskList;
}
