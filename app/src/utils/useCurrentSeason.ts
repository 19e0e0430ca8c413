import { useVineyards } from '../api/vineyardQueries';
import { useToday } from './useAdviceContext';

interface CurrentSeason {
  harvestYear: number;
  startDate: string;
  today: string;
}

/** The season of the user's first vineyard. In the south, it starts on 1 July. */
export function useCurrentSeason(): CurrentSeason {
  const vineyard = useVineyards().data?.at(0);
  const today = useToday(vineyard?.time_zone);
  const year = Number(today.slice(0, 4));
  if (!vineyard || vineyard.lat >= 0)
    return { harvestYear: year, startDate: `${year}-01-01`, today };
  const harvestYear = today >= `${year}-07-01` ? year + 1 : year;
  return { harvestYear, startDate: `${harvestYear - 1}-07-01`, today };
}
