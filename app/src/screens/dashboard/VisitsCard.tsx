import { useNavigation } from '@react-navigation/native';
import { formatDayAndMonth } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useVisits } from '../../api/collaborationQueries';
import { AppText } from '../../components/AppText';
import { Card, InsetBox } from '../../components/Card';
import { LinkRow } from '../../components/rows';
import { useDashboard } from './dashboardContext';

/** The technician's latest recommendation. Renders nothing for a grower without visits. */
export function VisitsCard(): ReactNode {
  const navigation = useNavigation();
  const { id: vineyardId, caller_role } = useDashboard().vineyard;
  const { data: visits = [] } = useVisits({ vineyard_id: vineyardId });
  const latest = visits.find(
    ({ status, recommendation }) => status === 'done' && recommendation !== '',
  );
  if (visits.length === 0 && caller_role !== 'technician') return null;
  return (
    <Card title="Technician’s visits">
      {latest && (
        <InsetBox>
          <AppText variant="captionStrong">
            {latest.technician_name ?? 'A former technician'}, {formatDayAndMonth(latest.date)}
          </AppText>
          <AppText>{latest.recommendation}</AppText>
        </InsetBox>
      )}
      {caller_role === 'technician' && (
        <LinkRow
          icon="add-outline"
          title="Plan a visit"
          onPress={() => navigation.navigate('VisitEditor', { vineyardId })}
        />
      )}
      {visits.length > 0 && (
        <LinkRow
          icon="calendar-outline"
          title="All visits"
          onPress={() => navigation.navigate('VineyardVisits', { vineyardId })}
        />
      )}
    </Card>
  );
}
