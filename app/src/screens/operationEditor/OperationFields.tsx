import { OPERATION_TYPE_LABELS, type Operation, type Vineyard } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useOutputs } from '../../api/vineyardQueries';
import { useUser } from '../../auth/SessionProvider';
import { ChoiceField, DateTimeField, NumberField, TextField } from '../../components/forms/fields';
import { formatInputValue } from '../../components/forms/FormParser';
import { Notice } from '../../components/Notice';
import { createOptions } from '../../utils/collections';
import { createVineyardOptions } from '../../utils/vineyardOptions';
import {
  findLastWaterVolume,
  hasProductSection,
  needsStartTime,
  type OperationValues,
} from './operationValues';
import { ProductsSection } from './ProductsSection';

interface OperationFieldsProps {
  vineyards: Vineyard[];
  history: Operation[];
  targets: string[];
  isNew: boolean;
}

const TYPE_OPTIONS = createOptions(OPERATION_TYPE_LABELS);

export function OperationFields({
  vineyards,
  history,
  targets,
  isNew,
}: OperationFieldsProps): ReactNode {
  const { units } = useUser();
  const { control, getValues, setValue, getFieldState, resetField, clearErrors } =
    useFormContext<OperationValues>();
  const values = useWatch({ control }) as OperationValues;
  const rainDates = useOutputs(values.vineyard_id).data?.rain_dates ?? [];

  function confirmStartTime(): void {
    setValue('isStartTimeAssumed', false);
    clearErrors('start_time');
  }

  /** Replaces a prefilled value, unless the user has typed their own. */
  function updateDefault(
    name: 'area_ha' | 'water_l_ha' | 'start_time',
    defaultValue: string,
  ): void {
    if (isNew && !getFieldState(name).isDirty) resetField(name, { defaultValue });
  }
  const updateArea = (id: string): void =>
    updateDefault(
      'area_ha',
      formatInputValue(vineyards.find((vineyard) => vineyard.id === id)?.area_ha, 'ha', units),
    );
  const updateWater = (): void =>
    updateDefault(
      'water_l_ha',
      formatInputValue(findLastWaterVolume(history, getValues('type')), 'l_ha', units),
    );

  return (
    <>
      {needsStartTime(values, rainDates) && (
        <Notice
          tone="warning"
          icon="rainy-outline"
          message="It rained on this day. When did you start spraying?"
          action={values.start_time ? { label: 'Just now', onPress: confirmStartTime } : undefined}
        />
      )}
      <ChoiceField
        name="vineyard_id"
        label="Vineyard"
        options={createVineyardOptions(vineyards)}
        onChange={updateArea}
      />
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} onChange={updateWater} />
      {hasProductSection(values) && <ProductsSection history={history} targets={targets} />}
      <DateTimeField name="date" label="Date" onChange={() => updateDefault('start_time', '')} />
      <DateTimeField name="start_time" label="Start time" mode="time" onChange={confirmStartTime} />
      <NumberField name="area_ha" label="Area treated" unit="ha" />
      {hasProductSection(values) && (
        <NumberField name="water_l_ha" label="Water volume" unit="l_ha" />
      )}
      {values.type === 'harvest' && (
        <>
          <NumberField name="harvest_t" label="Weight picked" unit="t" />
          <NumberField name="harvest_brix" label="Sugar (°Brix)" />
        </>
      )}
      <TextField name="operator" label="Operator" autoCapitalize="words" />
      <TextField name="notes" label="Notes" multiline />
    </>
  );
}
