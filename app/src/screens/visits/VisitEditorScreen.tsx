import { MODEL_LABELS, visitInputSchema, visitUpdateSchema } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useVineyards } from '../../api/vineyardQueries';
import { useApi } from '../../auth/SessionProvider';
import { ChoiceField, DateTimeField, TextField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { StackScreen } from '../../components/Screen';
import type { StackProps } from '../../navigation/routes';
import { createOptions } from '../../utils/collections';
import { useToday } from '../../utils/useAdviceContext';
import { createVineyardOptions, getInitialVineyardId } from '../../utils/vineyardOptions';
import { VISIT_STATUS_LABELS } from './VisitCard';

export function VisitEditorScreen({ route }: StackProps<'VisitEditor'>): ReactNode {
  const { visit, alarm, vineyardId } = route.params ?? {};
  const api = useApi();
  const { data: vineyards = [] } = useVineyards();
  const newVisitValues = {
    vineyard_id: getInitialVineyardId(vineyards, alarm?.vineyard_id ?? vineyardId),
    date: useToday(alarm?.time_zone),
    reason: alarm ? `Check ${MODEL_LABELS[alarm.model].toLowerCase()}` : '',
  };

  const form = useEditorForm(visit ?? newVisitValues, async (values, parser) => {
    if (!values.vineyard_id) parser.addErrors({ vineyard_id: 'Choose a vineyard.' });
    if (visit) await api.updateVisit(visit.id, parser.validateInput(visitUpdateSchema, values));
    else
      await api.createVisit(
        parser.validateInput(visitInputSchema, { ...values, alarm_id: alarm?.id }),
      );
  });

  const subject = visit ?? alarm;
  return (
    <StackScreen
      title={visit ? 'Visit' : 'Plan a visit'}
      subtitle={subject && `${subject.vineyard_name} · ${subject.owner_name}`}
    >
      <FormBody form={form} submitLabel="Save visit">
        {!subject && (
          <ChoiceField
            name="vineyard_id"
            label="Vineyard"
            options={createVineyardOptions(vineyards)}
          />
        )}
        {visit && (
          <ChoiceField
            name="status"
            label="Status"
            control="segments"
            options={createOptions(VISIT_STATUS_LABELS)}
          />
        )}
        <DateTimeField name="date" label="Date" />
        <TextField name="reason" label="Reason" />
        {visit && (
          <TextField
            name="recommendation"
            label="Recommendation"
            hint="The grower reads this on the vineyard’s dashboard."
            multiline
          />
        )}
      </FormBody>
    </StackScreen>
  );
}
