import type { ExportFormat, ExportInput, ExportJob } from '@rowrose/contract';
import { skipToken, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useApi } from '../auth/SessionProvider';

/** Kept in the persisted query cache, so that polling resumes after a restart. */
interface ExportState {
  /** The job that is in progress or has failed. */
  currentJob: ExportJob | null;
  /** The job whose file is on the phone. */
  savedJob: ExportJob | null;
}

const EMPTY_STATE: ExportState = { currentJob: null, savedJob: null };

function getStateKey(format: ExportFormat): string[] {
  return ['exportState', format];
}

export function useExportState(format: ExportFormat): ExportState {
  return (
    useQuery<ExportState>({ queryKey: getStateKey(format), queryFn: skipToken }).data ?? EMPTY_STATE
  );
}

export function updateExportState(
  queryClient: QueryClient,
  format: ExportFormat,
  changes: Partial<ExportState>,
): void {
  queryClient.setQueryData<ExportState>(getStateKey(format), (state = EMPTY_STATE) => ({
    ...state,
    ...changes,
  }));
}

export function useStartExport(): (input: ExportInput) => Promise<void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return async (input) =>
    updateExportState(queryClient, input.format, { currentJob: await api.createExport(input) });
}
