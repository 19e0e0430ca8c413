import { StackActions } from '@react-navigation/native';
import { SOIL_LABELS, type Vineyard } from '@rowrose/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useVineyard, VINEYARDS_KEY } from '../../api/vineyardQueries';
import { useApi, useUser } from '../../auth/SessionProvider';
import { Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceField, NumberField, SwitchField, TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { StackScreen } from '../../components/Screen';
import { useDeletionDialog } from '../../components/useDeletionDialog';
import type { StackProps } from '../../navigation/routes';
import { useQueue } from '../../queue/queueContext';
import { createOptions } from '../../utils/collections';
import { FarmField } from './FarmField';
import { LocationField } from './LocationField';
import { VarietyField } from './VarietyField';
import { createVineyardValues, parseVineyardValues } from './vineyardForm';

function DeleteVineyardButton({
  vineyard,
  onDeleted,
}: {
  vineyard: Vineyard;
  onDeleted: () => void;
}): ReactNode {
  const api = useApi();
  const queue = useQueue();
  const { openDialog, isBusy } = useDeletionDialog(vineyard, async () => {
    await api.deleteVineyard(vineyard.id);
    for (const { operation } of queue.getEntries()) {
      if (operation.vineyard_id === vineyard.id) await queue.discardEntry(operation.id);
    }
    onDeleted();
  });
  return (
    <Button
      variant="danger"
      icon="trash-outline"
      label="Delete vineyard"
      isBusy={isBusy}
      onPress={openDialog}
    />
  );
}

export function VineyardEditorScreen({ route }: StackProps<'VineyardEditor'>): ReactNode {
  const api = useApi();
  const { units } = useUser();
  const queryClient = useQueryClient();
  // The version that the form opened with, which a background refresh must not replace.
  const [vineyard] = useState(useVineyard(route.params?.vineyardId));

  const form = useEditorForm(createVineyardValues(vineyard, units), async (values, parser) => {
    const input = parseVineyardValues(values, parser, vineyard);
    const saved = await (vineyard
      ? api.updateVineyard(vineyard.id, input)
      : api.createVineyard(input));
    queryClient.setQueryData<Vineyard[]>(VINEYARDS_KEY, (vineyards = []) => [
      ...vineyards.filter(({ id }) => id !== saved.id),
      saved,
    ]);
    return vineyard ? undefined : StackActions.replace('Dashboard', { vineyardId: saved.id });
  });

  return (
    <StackScreen title={vineyard ? 'Edit vineyard' : 'New vineyard'} subtitle={vineyard?.name}>
      <FormBody form={form} submitLabel="Save vineyard">
        <TextField name="name" label="Name" autoCapitalize="words" />
        <NumberField name="area_ha" label="Area" unit="ha" />
        <VarietyField />
        <LocationField />
        <ChoiceField name="soil" label="Soil texture" options={createOptions(SOIL_LABELS)} />
        <SwitchField name="irrigated" label="Irrigated" />
        <FarmField />

        <Heading>Optional details</Heading>
        <NumberField name="planting_year" label="Planting year" inputMode="numeric" />
        <TextField name="training" label="Training system" placeholder="Guyot, cordon, pergola…" />
        <TextField
          name="parcel_reference"
          label="Land parcel reference"
          hint="As in your CAP application. It goes into the exported register."
          autoCorrect={false}
        />
        <NumberField
          name="expected_yield_t_ha"
          label="Expected yield"
          unit="t_ha"
          hint="Sets the nutrient need."
        />

        <Heading>Spray advice</Heading>
        <SwitchField
          name="black_rot_advice"
          label="Black rot"
          hint="Its risk and alarms show either way"
        />
        <SwitchField
          name="grey_mould_advice"
          label="Grey mould"
          hint="Its risk and alarms show either way"
        />
        {vineyard && (
          <DeleteVineyardButton
            vineyard={vineyard}
            onDeleted={() => form.closeEditor(StackActions.popToTop())}
          />
        )}
      </FormBody>
    </StackScreen>
  );
}
