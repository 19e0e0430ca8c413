import { useNavigation } from '@react-navigation/native';
import {
  formatAdvice,
  formatQuantity,
  formatRelativeTime,
  formatStage,
  isDataStale,
  isRiskUnknown,
  type Vineyard,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { InitialTile } from '../../components/Avatar';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/layout';
import { IconLine, ListRow } from '../../components/rows';
import { Touchable } from '../../components/Touchable';
import { VERDICT_STYLES } from '../../components/verdictStyles';
import { tones } from '../../theme';
import { useAdviceContext } from '../../utils/useAdviceContext';

/** "No alarm" is green only beside a verdict that asks for nothing. */
function getAlarmBadge(vineyard: Vineyard, nowMs: number): BadgeProps {
  const { alarm_level, verdict } = vineyard;
  if (alarm_level) return { tone: alarm_level };
  if (isRiskUnknown(vineyard, nowMs)) return { tone: 'unknown' };
  if (verdict && VERDICT_STYLES[verdict.kind].tone === 'low')
    return { tone: 'low', label: 'No alarm' };
  return { tone: 'unknown', label: 'No alarm', icon: 'notifications-off-outline' };
}

export function VineyardCard({ vineyard }: { vineyard: Vineyard }): ReactNode {
  const navigation = useNavigation();
  const context = useAdviceContext(vineyard.time_zone);
  const { verdict, bbch, data_as_of } = vineyard;
  const { icon, tone } = VERDICT_STYLES[verdict?.kind ?? 'unknown'];
  return (
    <Touchable onPress={() => navigation.navigate('Dashboard', { vineyardId: vineyard.id })}>
      <Card>
        <ListRow
          leading={<InitialTile name={vineyard.name} />}
          title={vineyard.name}
          badge={<Badge {...getAlarmBadge(vineyard, context.nowMs)} />}
          subtitle={`${vineyard.variety_name} · ${formatQuantity(vineyard.area_ha, 'ha', context.units)}`}
        >
          {bbch !== null && <AppText variant="secondary">{formatStage(bbch)}</AppText>}
          {vineyard.caller_role !== 'owner' && (
            <AppText variant="secondary">{vineyard.owner_name}</AppText>
          )}
        </ListRow>
        <Divider />
        <IconLine
          icon={icon}
          variant="bodyStrong"
          color={tones[tone].text}
          text={
            verdict ? formatAdvice(verdict.reason, context).headline : 'Waiting for weather data'
          }
        />
        {data_as_of && isDataStale(data_as_of, context.nowMs) && (
          <AppText variant="caption">Data as of {formatRelativeTime(data_as_of, context)}</AppText>
        )}
      </Card>
    </Touchable>
  );
}
