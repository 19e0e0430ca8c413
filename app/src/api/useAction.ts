import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useDialog } from '../components/DialogProvider';
import { getErrorMessage } from '../utils/errors';
import { refreshQueries } from './refreshQueries';

type Action = () => Promise<unknown>;

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
}

interface ActionRunner {
  runAction: (action: Action) => void;
  confirmAction: (confirmation: Confirmation, action: Action) => void;
  isRunning: boolean;
}

/** Runs a write outside a form. Success refreshes the screen, and failure opens a dialog. */
export function useAction(): ActionRunner {
  const queryClient = useQueryClient();
  const { showDialog, showMessage } = useDialog();
  const { mutate: runAction, isPending } = useMutation({
    mutationFn: (action: Action) => action(),
    onSuccess: () => void refreshQueries(queryClient),
    onError: (error) => showMessage('That did not work', getErrorMessage(error)),
  });
  return {
    runAction,
    confirmAction: ({ confirmLabel, ...text }, action) =>
      showDialog({
        ...text,
        confirmAction: { label: confirmLabel, onPress: () => runAction(action) },
      }),
    isRunning: isPending,
  };
}
