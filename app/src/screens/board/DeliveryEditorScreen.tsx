import { deliveryInputSchema } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useApi } from '../../auth/SessionProvider';
import { ChoiceField, DateTimeField, NumberField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { StackScreen } from '../../components/Screen';
import type { StackProps } from '../../navigation/routes';
import { useToday } from '../../utils/useAdviceContext';

export function DeliveryEditorScreen({ route }: StackProps<'DeliveryEditor'>): ReactNode {
  const { lots } = route.params;
  const api = useApi();
  const form = useEditorForm(
    { lot_id: lots[0].id, date: useToday(), expected_t: '' },
    async (values, parser) => {
      const expected_t = parser.parseQuantity('expected_t', values.expected_t, 't');
      await api.createDelivery(
        parser.validateInput(deliveryInputSchema, { ...values, expected_t }),
      );
    },
  );
  return (
    <StackScreen title="Plan a delivery" subtitle={`Season ${lots[0].season}`}>
      <FormBody form={form} submitLabel="Save delivery">
        <ChoiceField
          name="lot_id"
          label="Lot"
          options={lots.map(({ id, name }) => ({ value: id, label: name }))}
        />
        <DateTimeField name="date" label="Date" />
        <NumberField name="expected_t" label="Expected weight" unit="t" />
      </FormBody>
    </StackScreen>
  );
}
