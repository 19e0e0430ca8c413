import { getUnitLabel, targetInputSchema, type TargetMetric } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useAction } from '../../api/useAction';
import { useApi, useUser } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { ChoiceField, NumberField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { formatInputValue } from '../../components/forms/FormParser';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { StackScreen } from '../../components/Screen';
import type { StackProps } from '../../navigation/routes';
import { createOptions } from '../../utils/collections';
import { TARGET_METRIC_LABELS, TARGET_METRIC_METHODS } from './targetMetrics';

const DELETE_CONFIRMATION = {
  title: 'Delete this target?',
  message: 'Your members’ records are not affected.',
  confirmLabel: 'Delete',
};

function TargetValueField(): ReactNode {
  const { units } = useUser();
  const { value: metric } = useField<TargetMetric>('metric');
  const unitLabels: Record<TargetMetric, string> = {
    yield_t_ha: getUnitLabel('t_ha', units),
    sugar_brix: '°Brix',
    treatments_max: 'sprays per vineyard',
  };
  return (
    <NumberField
      name="value"
      label={`Target (${unitLabels[metric]})`}
      hint={`${TARGET_METRIC_METHODS[metric]}.`}
    />
  );
}

export function TargetEditorScreen({ route }: StackProps<'TargetEditor'>): ReactNode {
  const { season, target } = route.params;
  const api = useApi();
  const { units } = useUser();
  const { confirmAction } = useAction();
  const initialValues = {
    metric: target?.metric ?? 'yield_t_ha',
    value:
      target?.metric === 'yield_t_ha'
        ? formatInputValue(target.value, 't_ha', units)
        : String(target?.value ?? ''),
  };

  const form = useEditorForm(initialValues, async ({ metric, value: text }, parser) => {
    const value =
      metric === 'yield_t_ha'
        ? parser.parseQuantity('value', text, 't_ha', target?.value)
        : parser.parseNumber('value', text);
    await api.saveTarget(parser.validateInput(targetInputSchema, { metric, value, season }));
  });

  return (
    <StackScreen
      title={target ? TARGET_METRIC_LABELS[target.metric] : 'Set a target'}
      subtitle={`Season ${season}`}
    >
      <FormBody form={form} submitLabel="Save target">
        {!target && (
          <ChoiceField
            name="metric"
            label="Kind of target"
            options={createOptions(TARGET_METRIC_LABELS)}
            hint="It replaces any target of the same kind."
          />
        )}
        <TargetValueField />
        {target && (
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete target"
            onPress={() =>
              confirmAction(DELETE_CONFIRMATION, () =>
                api.deleteTarget(target.id).then(() => form.closeEditor()),
              )
            }
          />
        )}
      </FormBody>
    </StackScreen>
  );
}
