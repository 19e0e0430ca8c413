import type { ReactNode } from 'react';
import { useVisits } from '../../api/collaborationQueries';
import { useVineyard } from '../../api/vineyardQueries';
import { QueryList } from '../../components/QueryList';
import { StackScreen } from '../../components/Screen';
import type { StackProps } from '../../navigation/routes';
import { VisitCard } from './VisitCard';

export function VineyardVisitsScreen({ route }: StackProps<'VineyardVisits'>): ReactNode {
  const vineyard = useVineyard(route.params.vineyardId);
  const query = useVisits({ vineyard_id: route.params.vineyardId });
  return (
    <StackScreen title="Visits" subtitle={vineyard?.name}>
      <QueryList
        query={query}
        items={query.data}
        renderItem={(visit) => <VisitCard visit={visit} />}
        emptyState={{
          icon: 'calendar-outline',
          title: 'No visits yet',
          message: 'A technician’s visits and recommendations appear here.',
        }}
      />
    </StackScreen>
  );
}
