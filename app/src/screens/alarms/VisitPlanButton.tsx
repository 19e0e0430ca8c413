import { useNavigation } from '@react-navigation/native';
import { formatDayAndMonth, type Alarm } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useVisits } from '../../api/collaborationQueries';
import { Button } from '../../components/Button';

export function VisitPlanButton({ alarm }: { alarm: Alarm }): ReactNode {
  const navigation = useNavigation();
  const visit = useVisits({ status: 'planned' }).data?.find(
    ({ alarm_id }) => alarm_id === alarm.id,
  );
  return (
    <Button
      variant="secondary"
      icon="calendar-outline"
      label={visit ? `Visit planned for ${formatDayAndMonth(visit.date)}` : 'Add to visit plan'}
      onPress={() => navigation.navigate('VisitEditor', { visit, alarm })}
    />
  );
}
