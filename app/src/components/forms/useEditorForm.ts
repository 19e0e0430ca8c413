import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { refreshQueries } from '../../api/refreshQueries';
import { useDialog } from '../DialogProvider';
import type { FormParser } from './FormParser';
import { useSubmitForm, type SubmitForm } from './useSubmitForm';

export interface EditorForm<Values extends FieldValues> extends SubmitForm<Values> {
  /** Leaves the screen without asking about unsaved changes. By default it goes back. */
  closeEditor: (action?: NavigationAction) => void;
}

/**
 * A form on its own screen. It asks before unsaved changes are lost, and closes after saving,
 * with the navigation action that `saveValues` returns, if any.
 */
export function useEditorForm<Values extends FieldValues>(
  defaultValues: Values,
  saveValues: (values: Values, parser: FormParser) => Promise<NavigationAction | void>,
  { refreshesAfterSave = true } = {},
): EditorForm<Values> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { showDialog } = useDialog();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const closeEditor = (action: NavigationAction = CommonActions.goBack()): void =>
    setExitAction(action);

  const form = useSubmitForm(defaultValues, async (values, parser) => {
    closeEditor((await saveValues(values, parser)) ?? undefined);
    if (refreshesAfterSave) void refreshQueries(queryClient);
  });

  usePreventRemove(form.methods.formState.isDirty && !exitAction, ({ data }) =>
    showDialog({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmAction: { label: 'Discard', onPress: () => navigation.dispatch(data.action) },
      cancelLabel: 'Keep editing',
    }),
  );
  // In an effect, so that the guard above is released before the screen is removed.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  return { ...form, isSubmitting: form.isSubmitting || exitAction !== null, closeEditor };
}
