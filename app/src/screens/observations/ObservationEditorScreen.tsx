import {
  DISEASE_SYMPTOMS,
  DISEASES,
  formatStage,
  MODEL_LABELS,
  observationInputSchema,
  STAGE_CODES,
  type Disease,
} from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useVineyard } from '../../api/vineyardQueries';
import { useApi } from '../../auth/SessionProvider';
import { ChoiceField, DateTimeField, NumberField, useField } from '../../components/forms/fields';
import { FormBody } from '../../components/forms/FormBody';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { StackScreen } from '../../components/Screen';
import type { StackProps } from '../../navigation/routes';
import { createOptions } from '../../utils/collections';
import { useToday } from '../../utils/useAdviceContext';
import { OBSERVATION_KINDS } from './observationKinds';

const STAGE_OPTIONS = STAGE_CODES.map((bbch) => ({
  value: String(bbch),
  label: formatStage(bbch),
}));
const DISEASE_OPTIONS = DISEASES.map((disease) => ({
  value: disease,
  label: MODEL_LABELS[disease],
}));
const FINDING_OPTIONS = createOptions({ yes: 'Symptoms found', no: 'Found nothing' });

function SymptomFields(): ReactNode {
  const { value: disease } = useField<Disease>('disease');
  return (
    <>
      <ChoiceField
        name="disease"
        label="Disease"
        options={DISEASE_OPTIONS}
        hint={`Look for ${DISEASE_SYMPTOMS[disease].description}.`}
      />
      <ChoiceField
        name="found"
        label="What did you see?"
        control="segments"
        options={FINDING_OPTIONS}
        hint="Symptoms make the advice stricter for three weeks."
      />
    </>
  );
}

export function ObservationEditorScreen({ route }: StackProps<'ObservationEditor'>): ReactNode {
  const { vineyardId, kind, disease = 'downy' } = route.params;
  const api = useApi();
  const vineyard = useVineyard(vineyardId);
  const initialValues = {
    date: useToday(vineyard?.time_zone),
    bbch: String(vineyard?.bbch ?? 0),
    rain_mm: '',
    disease,
    found: 'yes',
  };

  const form = useEditorForm(initialValues, async (values, parser) => {
    const input = parser.validateInput(observationInputSchema, {
      ...values,
      kind,
      bbch: Number(values.bbch),
      rain_mm: parser.parseQuantity('rain_mm', values.rain_mm, 'mm'),
      found: values.found === 'yes',
    });
    await api.createObservation(vineyardId, input);
  });

  return (
    <StackScreen title={OBSERVATION_KINDS[kind].title} subtitle={vineyard?.name}>
      <FormBody form={form} submitLabel="Save observation">
        <DateTimeField name="date" label="Date" />
        {kind === 'stage' && (
          <ChoiceField
            name="bbch"
            label="Stage of most vines"
            options={STAGE_OPTIONS}
            hint="The stages before and after it move to match."
          />
        )}
        {kind === 'rain' && (
          <NumberField
            name="rain_mm"
            label="Rain on that day"
            unit="mm"
            hint="From midnight to midnight. For today, enter what has fallen so far."
          />
        )}
        {kind === 'symptoms' && <SymptomFields />}
      </FormBody>
    </StackScreen>
  );
}
