import { useNavigation } from '@react-navigation/native';
import { formatFullDate, formatQuantity, type Delivery } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useDeliveries, useLots } from '../../api/collaborationQueries';
import { useAction } from '../../api/useAction';
import { useApi, useUser } from '../../auth/SessionProvider';
import { IconCircle } from '../../components/Avatar';
import { Button, IconButton, type ButtonAction } from '../../components/Button';
import { Card } from '../../components/Card';
import { QueryList } from '../../components/QueryList';
import { ListRow } from '../../components/rows';
import type { BoardSectionProps } from './boardSection';

function DeliveryCard({ delivery }: { delivery: Delivery }): ReactNode {
  const api = useApi();
  const { units } = useUser();
  const { confirmAction } = useAction();
  const confirmation = {
    title: 'Remove this slot?',
    message: `${delivery.lot_name} stays as a lot.`,
    confirmLabel: 'Remove',
  };
  return (
    <Card>
      <ListRow
        leading={<IconCircle icon="cube-outline" />}
        title={formatFullDate(delivery.date)}
        subtitle={`${delivery.lot_name} · ${formatQuantity(delivery.expected_t, 't', units)}`}
        trailing={
          <IconButton
            label="Remove delivery slot"
            icon="trash-outline"
            onPress={() => confirmAction(confirmation, () => api.deleteDelivery(delivery.id))}
          />
        }
      />
    </Card>
  );
}

export function DeliveryList({ season, header }: BoardSectionProps): ReactNode {
  const navigation = useNavigation();
  const query = useDeliveries(season);
  const { data: lots = [] } = useLots(season);
  const action: ButtonAction =
    lots.length > 0
      ? {
          label: 'Plan a delivery',
          icon: 'add-outline',
          onPress: () => navigation.navigate('DeliveryEditor', { lots }),
        }
      : { label: 'Build a lot first', onPress: () => navigation.navigate('LotEditor', { season }) };
  return (
    <QueryList
      query={query}
      items={query.data}
      header={header}
      renderItem={(delivery) => <DeliveryCard delivery={delivery} />}
      emptyState={{
        icon: 'cube-outline',
        title: `No deliveries for ${season}`,
        message: 'A slot gives a lot its day at the cellar and the weight to expect.',
        action,
      }}
      footer={<Button {...action} />}
    />
  );
}
