import { canLogRecords, expireOutputs } from '@rowrose/contract';
import { useEffect, type ReactNode } from 'react';
import { useOutputs, useRefreshRunResults, useVineyard } from '../../api/vineyardQueries';
import { EmptyState, LoadingState, QueryFallback } from '../../components/states';
import { hasStatus } from '../../utils/errors';
import { useAdviceContext } from '../../utils/useAdviceContext';
import { DashboardContext } from './dashboardContext';

/** Provides a vineyard's outputs to `children`, or shows why there are none. */
export function DashboardLoader({
  vineyardId,
  children,
}: {
  vineyardId: string;
  children: ReactNode;
}): ReactNode {
  const vineyard = useVineyard(vineyardId);
  const query = useOutputs(vineyardId);
  const context = useAdviceContext(vineyard?.time_zone);
  const refreshRunResults = useRefreshRunResults();

  // If the outputs and the vineyard list come from different runs, the screens would disagree.
  const outputsRunAt = query.data?.items.at(0)?.run_at;
  const listRunAt = vineyard?.run_at;
  useEffect(() => {
    if (outputsRunAt && outputsRunAt !== listRunAt)
      void refreshRunResults({ cancelRefetch: false });
  }, [outputsRunAt, listRunAt, refreshRunResults]);

  if (hasStatus(query.error, 404)) {
    return (
      <EmptyState
        icon="leaf-outline"
        title="This vineyard is gone"
        message="It was deleted, or it is no longer shared with you."
      />
    );
  }
  if (!vineyard || !query.data) return <QueryFallback query={query} />;

  const outputs = expireOutputs(query.data, context.nowMs);
  if (!outputs.verdict) {
    if (query.error) return <QueryFallback query={query} />;
    return (
      <LoadingState message="Fetching this season’s weather. This usually takes a few seconds. If the weather service is down, Rowrose keeps trying." />
    );
  }
  return (
    <DashboardContext
      value={{
        vineyard,
        outputs,
        verdict: outputs.verdict,
        query,
        context,
        canLog: canLogRecords(vineyard.caller_role),
      }}
    >
      {children}
    </DashboardContext>
  );
}
