import { useNavigation } from '@react-navigation/native';
import {
  expireAlarmReason,
  formatAdvice,
  formatRelativeTime,
  MODEL_LABELS,
  type Alarm,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useAction } from '../../api/useAction';
import { useApi, useUser } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/layout';
import { IconLine, ListRow } from '../../components/rows';
import { Touchable } from '../../components/Touchable';
import { createDashboardParams } from '../../navigation/routes';
import { palette } from '../../theme';
import { useAdviceContext } from '../../utils/useAdviceContext';
import { VisitPlanButton } from './VisitPlanButton';

export function AlarmCard({ alarm }: { alarm: Alarm }): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const { role } = useUser();
  const context = useAdviceContext(alarm.time_zone);
  const { runAction, isRunning } = useAction();
  const reason = expireAlarmReason(alarm, context.nowMs);
  const advice = formatAdvice(reason, context);
  const hasRiskPassed = alarm.low_since !== null && reason.code !== 'data_stale';
  const dashboardParams = createDashboardParams(
    alarm.vineyard_id,
    'disease' in reason ? reason.disease : alarm.model,
  );

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Dashboard', dashboardParams)}>
        <Column gap="xs">
          <ListRow
            title={MODEL_LABELS[alarm.model]}
            subtitle={
              role === 'grower'
                ? alarm.vineyard_name
                : `${alarm.vineyard_name} · ${alarm.owner_name}`
            }
            badge={<Badge tone={alarm.level} />}
          />
          <AppText variant="bodyStrong">{advice.headline}</AppText>
          <AppText variant="secondary">
            {hasRiskPassed && 'The risk has passed; this alarm closes after 48 quiet hours. '}
            {advice.detail}
          </AppText>
        </Column>
      </Touchable>
      <Row justify="space-between" canWrap>
        <AppText variant="caption">Since {formatRelativeTime(alarm.opened_at, context)}</AppText>
        {alarm.state === 'acknowledged' && (
          <IconLine
            icon="checkmark-done-outline"
            variant="label"
            color={palette.foregroundMuted}
            text="Acknowledged"
          />
        )}
        {alarm.state === 'active' && role !== 'org_manager' && (
          <Button
            variant="text"
            icon="checkmark-outline"
            label="Acknowledge"
            isBusy={isRunning}
            onPress={() => runAction(() => api.acknowledgeAlarm(alarm.id))}
          />
        )}
      </Row>
      {role === 'technician' && <VisitPlanButton alarm={alarm} />}
    </Card>
  );
}
