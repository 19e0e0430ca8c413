import {
  ALARM_FAMILY_BY_MODEL,
  ALARM_FAMILY_LABELS,
  isRiskUnknown,
  type AlarmFamily,
} from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useAlarms, useVineyards } from '../../api/vineyardQueries';
import { ChipFilter } from '../../components/Chips';
import { QueryList } from '../../components/QueryList';
import { TabScreen } from '../../components/Screen';
import type { EmptyStateProps } from '../../components/states';
import { useGrowerFilter } from '../../components/useGrowerFilter';
import { useNoVineyardsState } from '../../components/useNoVineyardsState';
import { useNowMs } from '../../services';
import { createOptions } from '../../utils/collections';
import { AlarmCard } from './AlarmCard';

const FAMILY_OPTIONS = createOptions({ all: 'All', ...ALARM_FAMILY_LABELS });

const NO_ALARMS_STATE: EmptyStateProps = {
  icon: 'notifications-outline',
  title: 'No open alarms',
  message: 'Rowrose checks every hour. Each vineyard’s card says if there is anything else to do.',
};
const UNKNOWN_ALARMS_STATE: EmptyStateProps = {
  icon: 'help-circle-outline',
  title: 'Alarms are unknown',
  message: 'Weather data is missing or out of date, so there may be risks that Rowrose cannot see.',
};

export function AlarmsScreen(): ReactNode {
  const query = useAlarms();
  const nowMs = useNowMs();
  const { data: vineyards = [] } = useVineyards();
  const noVineyardsState = useNoVineyardsState();
  const { filterControl, matchesGrower } = useGrowerFilter();
  const [family, setFamily] = useState<AlarmFamily | 'all'>('all');
  const alarms = query.data?.filter(
    (alarm) =>
      matchesGrower(alarm) && (family === 'all' || ALARM_FAMILY_BY_MODEL[alarm.model] === family),
  );
  const lacksData = vineyards
    .filter(matchesGrower)
    .some((vineyard) => isRiskUnknown(vineyard, nowMs));
  const noAlarmsState =
    family === 'all' ? NO_ALARMS_STATE : { ...NO_ALARMS_STATE, title: 'No alarms of this kind' };

  return (
    <TabScreen title="Alarms">
      <QueryList
        query={query}
        items={alarms}
        timestamps={vineyards}
        renderItem={(alarm) => <AlarmCard alarm={alarm} />}
        emptyState={noVineyardsState ?? (lacksData ? UNKNOWN_ALARMS_STATE : noAlarmsState)}
        header={
          <>
            {filterControl}
            {!noVineyardsState && (
              <ChipFilter
                label="Kind of alarm"
                options={FAMILY_OPTIONS}
                value={family}
                onChange={setFamily}
              />
            )}
          </>
        }
      />
    </TabScreen>
  );
}
