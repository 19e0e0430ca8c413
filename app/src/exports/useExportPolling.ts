import { getExportFileName, type Api, type ExportFormat, type ExportJob } from '@rowrose/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useApi } from '../auth/SessionProvider';
import type { ExportFiles } from '../device/device';
import { useServices } from '../services';
import { hasStatus } from '../utils/errors';
import { updateExportState, useExportState } from './exportState';

const POLL_INTERVAL_MS = 1_000;

/** Returns the job in its final state, with the file downloaded, or null if it must be polled again. */
async function pollJob(
  api: Api,
  files: ExportFiles,
  knownJob: ExportJob,
): Promise<ExportJob | null> {
  let job: ExportJob;
  try {
    job = await api.getExport(knownJob.id);
  } catch (error) {
    return hasStatus(error, 404)
      ? { ...knownJob, state: 'failed', failure: 'The export expired before it was downloaded.' }
      : null;
  }
  if (job.state === 'failed') return job;
  if (job.state !== 'done') return null;
  try {
    await files.downloadFile(api.getExportDownloadRequest(job.id), getExportFileName(job));
    return job;
  } catch {
    return {
      ...job,
      state: 'failed',
      failure: 'The file could not be saved on this phone. Check your signal and free space.',
    };
  }
}

/** Polls the job in progress for `format`, and calls `onFinished` once it is saved or has failed. */
export function useExportPolling(format: ExportFormat, onFinished: (job: ExportJob) => void): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { exportFiles } = useServices().device;
  const { currentJob } = useExportState(format);
  const finishJob = useEffectEvent((job: ExportJob) => {
    updateExportState(
      queryClient,
      format,
      job.state === 'done' ? { currentJob: null, savedJob: job } : { currentJob: job },
    );
    onFinished(job);
  });

  useEffect(() => {
    if (!currentJob || currentJob.state === 'failed') return;
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout>;
    const pollUntilFinished = async (): Promise<void> => {
      const finishedJob = await pollJob(api, exportFiles, currentJob);
      if (isCancelled) return;
      if (finishedJob) finishJob(finishedJob);
      else timer = setTimeout(() => void pollUntilFinished(), POLL_INTERVAL_MS);
    };
    void pollUntilFinished();
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [api, currentJob, exportFiles]);
}
