import { farmInputSchema, type Farm } from '@rowrose/contract';
import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useFarms } from '../../api/vineyardQueries';
import { useApi } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldFrame, TextField, useField } from '../../components/forms/fields';
import { Select } from '../../components/forms/Select';
import { useSubmitForm } from '../../components/forms/useSubmitForm';
import { Row } from '../../components/layout';
import { Notice } from '../../components/Notice';

interface FarmNameFormProps {
  /** Renamed if given; otherwise a farm is created. */
  farm?: Farm;
  onSaved: (farm: Farm) => Promise<void>;
  onCancel: () => void;
}

function FarmNameForm({ farm, onSaved, onCancel }: FarmNameFormProps): ReactNode {
  const api = useApi();
  const form = useSubmitForm({ name: farm?.name ?? '' }, async (values, parser) => {
    const input = parser.validateInput(farmInputSchema, values);
    await onSaved(await (farm ? api.renameFarm(farm.id, input) : api.createFarm(input)));
  });
  return (
    <FormProvider {...form.methods}>
      <Card>
        <TextField
          name="name"
          label="Farm name"
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={form.submitForm}
        />
        {form.failure !== null && <Notice tone="critical" message={form.failure} />}
        <Button
          variant="secondary"
          label={farm ? 'Rename farm' : 'Add farm'}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
        <Button variant="text" label="Cancel" onPress={onCancel} />
      </Card>
    </FormProvider>
  );
}

/** Renders nothing for a first vineyard, whose farm the server creates. */
export function FarmField(): ReactNode {
  const { data: farms = [], refetch } = useFarms();
  const { value, error, setValue } = useField('farm_id');
  const [mode, setMode] = useState<'select' | 'create' | 'rename'>('select');
  if (farms.length === 0) return null;
  const selectedFarm = farms.find(({ id }) => id === value) ?? farms[0];

  async function selectSavedFarm(farm: Farm): Promise<void> {
    await refetch();
    setValue(farm.id);
    setMode('select');
  }

  if (mode !== 'select') {
    return (
      <FarmNameForm
        farm={mode === 'rename' ? selectedFarm : undefined}
        onSaved={selectSavedFarm}
        onCancel={() => setMode('select')}
      />
    );
  }
  return (
    <FieldFrame label="Farm" error={error}>
      <Select
        label="Farm"
        options={farms.map(({ id, name }) => ({ value: id, label: name }))}
        value={selectedFarm.id}
        onChange={setValue}
      />
      <Row gap="xl" canWrap>
        <Button
          variant="text"
          icon="add-outline"
          label="New farm"
          onPress={() => setMode('create')}
        />
        <Button
          variant="text"
          icon="create-outline"
          label="Rename"
          onPress={() => setMode('rename')}
        />
      </Row>
    </FieldFrame>
  );
}
