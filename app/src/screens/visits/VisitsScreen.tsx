import { useNavigation } from '@react-navigation/native';
import type { VisitStatus } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { useVisits } from '../../api/collaborationQueries';
import { Button } from '../../components/Button';
import { QueryList } from '../../components/QueryList';
import { TabScreen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useNoVineyardsState } from '../../components/useNoVineyardsState';
import { createOptions } from '../../utils/collections';
import { VISIT_STATUS_LABELS, VisitCard } from './VisitCard';

const EMPTY_TEXTS: Record<VisitStatus, { title: string; message: string }> = {
  planned: {
    title: 'No visits planned',
    message: 'Add an alarm to your plan from the Alarms tab, or plan a visit here.',
  },
  done: {
    title: 'No visits done yet',
    message: 'Open a planned visit to mark it as done and leave a recommendation.',
  },
  cancelled: { title: 'No cancelled visits', message: 'Visits that you cancel are kept here.' },
};

export function VisitsScreen(): ReactNode {
  const navigation = useNavigation();
  const noVineyardsState = useNoVineyardsState();
  const [status, setStatus] = useState<VisitStatus>('planned');
  const query = useVisits({ status });
  return (
    <TabScreen title="Visits">
      <QueryList
        query={query}
        items={query.data}
        renderItem={(visit) => <VisitCard visit={visit} />}
        emptyState={noVineyardsState ?? { icon: 'calendar-outline', ...EMPTY_TEXTS[status] }}
        header={
          !noVineyardsState && (
            <>
              <Button
                icon="add-outline"
                label="Plan a visit"
                onPress={() => navigation.navigate('VisitEditor')}
              />
              <Segments
                label="Filter by status"
                options={createOptions(VISIT_STATUS_LABELS)}
                value={status}
                onChange={setStatus}
              />
            </>
          )
        }
      />
    </TabScreen>
  );
}
