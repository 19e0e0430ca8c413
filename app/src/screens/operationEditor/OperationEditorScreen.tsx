import type { VineyardOutputs } from '@rowrose/contract';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useRegister } from '../../api/operationQueries';
import { useAction } from '../../api/useAction';
import { getOutputsKey, useVineyards } from '../../api/vineyardQueries';
import { useUser } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { FormBody } from '../../components/forms/FormBody';
import type { FormParser } from '../../components/forms/FormParser';
import { useEditorForm } from '../../components/forms/useEditorForm';
import { Notice } from '../../components/Notice';
import { StackScreen } from '../../components/Screen';
import type { OperationEditorParams, StackProps } from '../../navigation/routes';
import { useQueue, useQueueEntry } from '../../queue/queueContext';
import { useServices } from '../../services';
import { useAdviceContext } from '../../utils/useAdviceContext';
import { getInitialVineyardId } from '../../utils/vineyardOptions';
import { OperationFields } from './OperationFields';
import { convertToValues, createNewValues, type OperationValues } from './operationValues';
import { parseOperation } from './parseOperation';

const DELETE_CONFIRMATION = {
  title: 'Delete this record?',
  message: 'It leaves the register for good, and the models run again without it.',
  confirmLabel: 'Delete',
};
const DISCARD_CONFIRMATION = {
  title: 'Discard this change?',
  message: 'It has not reached the register, and is removed from this phone.',
  confirmLabel: 'Discard',
};

function useInitialValues(params: OperationEditorParams): OperationValues {
  const { clock } = useServices();
  const { data: vineyards = [] } = useVineyards();
  const { operations: history } = useRegister();
  const vineyard = vineyards.find(
    ({ id }) => id === getInitialVineyardId(vineyards, params.vineyardId),
  );
  const context = useAdviceContext((vineyard ?? vineyards.at(0))?.time_zone);
  const [values] = useState(() =>
    params.operation
      ? convertToValues(params.operation, context.units)
      : createNewValues(params, vineyard, history, { ...context, nowMs: clock.getNowMs() }),
  );
  return values;
}

export function OperationEditorScreen({
  route: { params = {} },
}: StackProps<'OperationEditor'>): ReactNode {
  const { operation: original, targets = [] } = params;
  const user = useUser();
  const { clock } = useServices();
  const queryClient = useQueryClient();
  const queue = useQueue();
  const refusal = useQueueEntry(original?.id)?.refusal ?? null;
  const { confirmAction } = useAction();
  const { data: vineyards = [] } = useVineyards();
  const { operations: history } = useRegister();
  // Created once, so that saving twice can never make two records.
  const [id] = useState(() => original?.id ?? randomUUID());

  async function saveValues(values: OperationValues, parser: FormParser): Promise<void> {
    const operation = parseOperation(values, parser, {
      id,
      user,
      vineyard: vineyards.find((vineyard) => vineyard.id === values.vineyard_id),
      original,
      isOriginalRefused: refusal !== null,
      rainDates:
        queryClient.getQueryData<VineyardOutputs>(getOutputsKey(values.vineyard_id))?.rain_dates ??
        [],
      nowMs: clock.getNowMs(),
    });
    await queue.enqueueWrite('save', operation, original?.updated_at ?? null);
  }
  // The queue refreshes the screens once the server has the record.
  const form = useEditorForm(useInitialValues(params), saveValues, { refreshesAfterSave: false });
  const closeEditor = (): void => form.closeEditor();

  return (
    <StackScreen title={original ? 'Edit operation' : 'New operation'}>
      <FormBody form={form} submitLabel="Save operation">
        {refusal !== null && <Notice tone="critical" message={`Not accepted: ${refusal}`} />}
        <OperationFields
          vineyards={vineyards}
          history={history}
          targets={targets}
          isNew={!original}
        />
        {refusal !== null && (
          <Button
            variant="danger"
            label="Discard this change"
            onPress={() =>
              confirmAction(DISCARD_CONFIRMATION, () => queue.discardEntry(id).then(closeEditor))
            }
          />
        )}
        {original && refusal === null && (
          <Button
            variant="danger"
            icon="trash-outline"
            label="Delete operation"
            onPress={() =>
              confirmAction(DELETE_CONFIRMATION, () =>
                queue.enqueueWrite('delete', original, original.updated_at).then(closeEditor),
              )
            }
          />
        )}
      </FormBody>
    </StackScreen>
  );
}
