import { useNavigation } from '@react-navigation/native';
import {
  formatFullDate,
  formatProductLine,
  formatQuantity,
  getEarliestHarvestDate,
  joinParts,
  OPERATION_TYPE_LABELS,
  type Operation,
  type OperationType,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useUser } from '../../auth/SessionProvider';
import { AppText } from '../../components/AppText';
import { IconCircle } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card, InsetBox } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { IconLine, ListRow } from '../../components/rows';
import { Touchable } from '../../components/Touchable';
import { useQueueEntry } from '../../queue/queueContext';

const TYPE_ICONS: Record<OperationType, IconName> = {
  spray: 'water-outline',
  fertilising: 'nutrition-outline',
  weeding: 'trending-down-outline',
  irrigation: 'rainy-outline',
  pruning: 'cut-outline',
  canopy: 'leaf-outline',
  harvest: 'basket-outline',
  other: 'construct-outline',
};

function OperationDetails({ operation }: { operation: Operation }): ReactNode {
  const { id: userId, units } = useUser();
  const { date, products, water_l_ha, harvest_t, harvest_brix, author_name } = operation;
  const earliestHarvestDate = getEarliestHarvestDate(date, products);
  const amounts = [
    formatQuantity(operation.area_ha, 'ha', units),
    water_l_ha !== null && `${formatQuantity(water_l_ha, 'l_ha', units, 1)} of water`,
    harvest_t !== null && formatQuantity(harvest_t, 't', units),
    harvest_brix !== null && `${harvest_brix} °Brix`,
  ];
  const people = joinParts(
    [
      operation.operator,
      operation.author_id !== userId && author_name && `Logged by ${author_name}`,
    ],
    ' · ',
  );
  return (
    <>
      <IconLine
        icon="calendar-outline"
        text={joinParts([formatFullDate(date), operation.start_time], ', ')}
      />
      <IconLine icon="resize-outline" text={joinParts(amounts, ' · ')} />
      {people !== '' && <IconLine icon="person-outline" text={people} />}
      {products.length > 0 && (
        <InsetBox>
          {products.map((product, index) => (
            <AppText key={index} variant="label">
              {formatProductLine(product, units)}
            </AppText>
          ))}
          {earliestHarvestDate !== null && (
            <AppText variant="caption">Harvest from {formatFullDate(earliestHarvestDate)}</AppText>
          )}
        </InsetBox>
      )}
      {operation.notes !== '' && <AppText variant="secondary">{operation.notes}</AppText>}
    </>
  );
}

export function OperationCard({
  operation,
  canEdit,
}: {
  operation: Operation;
  canEdit: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const entry = useQueueEntry(operation.id);
  const refusal = entry?.refusal ?? null;
  const badge =
    refusal === null ? (
      <Badge tone="info" label="Pending" icon="cloud-upload-outline" />
    ) : (
      <Badge tone="critical" label="Not accepted" />
    );
  const card = (
    <Card>
      <ListRow
        leading={<IconCircle icon={TYPE_ICONS[operation.type]} />}
        title={OPERATION_TYPE_LABELS[operation.type]}
        subtitle={operation.vineyard_name}
        badge={entry && badge}
      />
      {refusal !== null && <Notice tone="critical" message={`${refusal} Tap to correct it.`} />}
      <OperationDetails operation={operation} />
    </Card>
  );
  return canEdit || entry ? (
    <Touchable onPress={() => navigation.navigate('OperationEditor', { operation })}>
      {card}
    </Touchable>
  ) : (
    card
  );
}
