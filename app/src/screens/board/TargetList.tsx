import { useNavigation } from '@react-navigation/native';
import { formatCount, type Target } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useTargets } from '../../api/collaborationQueries';
import { useUser } from '../../auth/SessionProvider';
import { Badge } from '../../components/Badge';
import { Button, type ButtonAction } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/charts/ProgressBar';
import { QueryList } from '../../components/QueryList';
import { FactRow, LinkRow } from '../../components/rows';
import type { BoardSectionProps } from './boardSection';
import { formatTargetValue, TARGET_METRIC_LABELS, TARGET_METRIC_METHODS } from './targetMetrics';

function TargetCard({ target }: { target: Target }): ReactNode {
  const navigation = useNavigation();
  const { units } = useUser();
  const { metric, value, actual, season } = target;
  const isOverLimit = metric === 'treatments_max' && actual !== null && actual > value;
  return (
    <Card>
      <LinkRow
        title={`${TARGET_METRIC_LABELS[metric]}: ${formatTargetValue(metric, value, units)}`}
        subtitle={TARGET_METRIC_METHODS[metric]}
        badge={isOverLimit && <Badge tone="critical" label="Over the limit" />}
        onPress={() => navigation.navigate('TargetEditor', { season, target })}
      />
      <ProgressBar
        label={TARGET_METRIC_LABELS[metric]}
        fraction={(actual ?? 0) / value}
        tone={isOverLimit ? 'critical' : 'low'}
      />
      <FactRow
        label={`${formatCount(target.reporting_vineyard_count, 'vineyard')} reporting`}
        value={
          actual === null ? 'No records yet' : `${formatTargetValue(metric, actual, units)} so far`
        }
      />
    </Card>
  );
}

export function TargetList({ season, header }: BoardSectionProps): ReactNode {
  const navigation = useNavigation();
  const query = useTargets(season);
  const action: ButtonAction = {
    label: 'Set a target',
    icon: 'add-outline',
    onPress: () => navigation.navigate('TargetEditor', { season }),
  };
  return (
    <QueryList
      query={query}
      items={query.data}
      header={header}
      renderItem={(target) => <TargetCard target={target} />}
      emptyState={{
        icon: 'flag-outline',
        title: `No targets for ${season}`,
        message:
          'Set a yield, a sugar level or a limit on treatments. Progress comes from your members’ registers.',
        action,
      }}
      footer={<Button {...action} />}
    />
  );
}
