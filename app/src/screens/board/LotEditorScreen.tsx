import {
  formatQuantity,
  formatSugar,
  getStageName,
  joinParts,
  lotInputSchema,
  type Lot,
  type Vineyard,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useLots } from '../../api/collaborationQueries';
import { useAction } from '../../api/useAction';
import { useVineyards } from '../../api/vineyardQueries';
import { useApi, useUser } from '../../auth/SessionProvider';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { FieldFrame, TextField, useField } from '../../components/forms/fields';
import { FormFrame } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { Row } from '../../components/layout';
import { QueryList } from '../../components/QueryList';
import { ChoiceRow } from '../../components/rows';
import { StackScreen } from '../../components/Screen';
import { useNoVineyardsState } from '../../components/useNoVineyardsState';
import type { StackProps } from '../../navigation/routes';
import { toggleItem } from '../../utils/collections';
import { useLotFilter } from './useLotFilter';

function describeCandidate({ owner_name, variety_name, bbch, sugar }: Vineyard): string {
  return joinParts(
    [owner_name, variety_name, bbch !== null && getStageName(bbch), sugar && formatSugar(sugar)],
    ' · ',
  );
}

function LotFields({ otherLots }: { otherLots: Lot[] }): ReactNode {
  const { units } = useUser();
  const query = useVineyards();
  const noVineyardsState = useNoVineyardsState();
  const { filterControls, matchingVineyards } = useLotFilter(query.data ?? []);
  const {
    value: selectedIds,
    error,
    setValue: setSelectedIds,
  } = useField<string[]>('vineyard_ids');
  const selectedAreaHa = (query.data ?? [])
    .filter(({ id }) => selectedIds.includes(id))
    .reduce((sum, { area_ha }) => sum + area_ha, 0);
  const findOtherLot = (vineyardId: string): Lot | undefined =>
    otherLots.find(({ vineyard_ids }) => vineyard_ids.includes(vineyardId));

  return (
    <QueryList
      query={query}
      items={matchingVineyards}
      emptyState={
        noVineyardsState ?? {
          icon: 'funnel-outline',
          title: 'No vineyard matches',
          message: 'Widen the filters.',
        }
      }
      header={
        <>
          <TextField name="name" label="Name of the lot" />
          {filterControls}
          <FieldFrame
            label={`${selectedIds.length} selected, ${formatQuantity(selectedAreaHa, 'ha', units)}`}
            error={error}
          >
            <Row canWrap>
              <Chip
                icon="checkmark-done-outline"
                label="Select all free"
                onPress={() =>
                  setSelectedIds(
                    matchingVineyards.map(({ id }) => id).filter((id) => !findOtherLot(id)),
                  )
                }
              />
              <Chip icon="close-outline" label="Clear" onPress={() => setSelectedIds([])} />
            </Row>
          </FieldFrame>
        </>
      }
      renderItem={(vineyard) => {
        const otherLot = findOtherLot(vineyard.id);
        return (
          <Card>
            <ChoiceRow
              role="checkbox"
              title={vineyard.name}
              subtitle={describeCandidate(vineyard)}
              isOn={selectedIds.includes(vineyard.id)}
              onChange={() => setSelectedIds(toggleItem(selectedIds, vineyard.id))}
            />
            {otherLot && (
              <Badge tone="warning" label={`In ${otherLot.name}`} icon="layers-outline" />
            )}
          </Card>
        );
      }}
    />
  );
}

export function LotEditorScreen({ route }: StackProps<'LotEditor'>): ReactNode {
  const { season, lot } = route.params;
  const api = useApi();
  const { confirmAction } = useAction();
  const { data: lots = [] } = useLots(season);
  const form = useEditorForm(
    { name: lot?.name ?? '', vineyard_ids: lot?.vineyard_ids ?? [] },
    async (values, parser) => {
      const input = parser.validateInput(lotInputSchema, { ...values, season });
      await (lot ? api.updateLot(lot.id, input) : api.createLot(input));
    },
  );

  function confirmDeletion({ id, name }: Lot): void {
    confirmAction(
      {
        title: `Delete ${name}?`,
        message: 'Its delivery slots go with it.',
        confirmLabel: 'Delete',
      },
      () => api.deleteLot(id).then(() => form.closeEditor()),
    );
  }

  return (
    <StackScreen
      title={lot ? 'Edit lot' : 'Build a lot'}
      subtitle={`Season ${season}`}
      action={
        lot && { label: 'Delete lot', icon: 'trash-outline', onPress: () => confirmDeletion(lot) }
      }
    >
      <FormFrame form={form} submitLabel="Save lot">
        <LotFields otherLots={lots.filter(({ id }) => id !== lot?.id)} />
      </FormFrame>
    </StackScreen>
  );
}
