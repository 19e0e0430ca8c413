import type { AdviceContext, Vineyard, VineyardOutputs, VineyardVerdict } from '@rowrose/contract';
import { createContext } from 'react';
import type { QueryStatus } from '../../components/states';
import { useRequiredContext } from '../../utils/useRequiredContext';

interface Dashboard {
  vineyard: Vineyard;
  /** With the expiry rules for cached data applied. */
  outputs: VineyardOutputs;
  verdict: VineyardVerdict;
  query: QueryStatus;
  context: AdviceContext;
  canLog: boolean;
}

export const DashboardContext = createContext<Dashboard | null>(null);

export function useDashboard(): Dashboard {
  return useRequiredContext(DashboardContext);
}
