import { useNavigation } from '@react-navigation/native';
import {
  capitalizeText,
  formatRelativeDay,
  MODEL_LABELS,
  type Visit,
  type VisitStatus,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/Avatar';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card, InsetBox } from '../../components/Card';
import { IconLine, ListRow } from '../../components/rows';
import { Touchable } from '../../components/Touchable';
import { useAdviceContext } from '../../utils/useAdviceContext';

export const VISIT_STATUS_LABELS: Record<VisitStatus, string> = {
  planned: 'Planned',
  done: 'Done',
  cancelled: 'Cancelled',
};

const STATUS_BADGES: Record<VisitStatus, BadgeProps> = {
  planned: { tone: 'info', icon: 'time-outline' },
  done: { tone: 'low' },
  cancelled: { tone: 'unknown', icon: 'close-circle-outline' },
};

export function VisitCard({ visit }: { visit: Visit }): ReactNode {
  const navigation = useNavigation();
  const context = useAdviceContext();
  const isOwnVisit = visit.technician_id === useUser().id;
  const { alarm, status } = visit;
  const card = (
    <Card>
      <ListRow
        leading={<IconCircle icon="walk-outline" />}
        title={visit.vineyard_name}
        subtitle={isOwnVisit ? visit.owner_name : (visit.technician_name ?? 'A former technician')}
        badge={<Badge {...STATUS_BADGES[status]} label={VISIT_STATUS_LABELS[status]} />}
      />
      <IconLine
        icon="calendar-outline"
        variant="label"
        text={capitalizeText(formatRelativeDay(visit.date, context))}
      />
      {visit.reason !== '' && <IconLine icon="document-text-outline" text={visit.reason} />}
      {alarm && (
        <IconLine
          icon="notifications-outline"
          text={`${MODEL_LABELS[alarm.model]} alarm: ${alarm.state === 'resolved' ? 'resolved' : alarm.level}`}
        />
      )}
      {visit.recommendation !== '' && (
        <InsetBox>
          <AppText variant="captionStrong">Recommendation</AppText>
          <AppText>{visit.recommendation}</AppText>
        </InsetBox>
      )}
    </Card>
  );
  return isOwnVisit ? (
    <Touchable onPress={() => navigation.navigate('VisitEditor', { visit })}>{card}</Touchable>
  ) : (
    card
  );
}
