import { formatCount } from '@rowrose/contract';
import type { ReactNode } from 'react';
import { useApi, useSessionActions, useUser } from '../../auth/SessionProvider';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { useDeletionDialog } from '../../components/useDeletionDialog';
import { useQueueEntries } from '../../queue/queueContext';
import { deleteQueue } from '../../queue/queueStorage';

export function AccountActions(): ReactNode {
  const api = useApi();
  const user = useUser();
  const { signOut } = useSessionActions();
  const { showDialog } = useDialog();
  const pendingCount = useQueueEntries().length;
  const deletion = useDeletionDialog(null, async () => {
    await api.deleteAccount();
    await deleteQueue(user.id);
    signOut();
  });

  function confirmSignOut(): void {
    const message =
      pendingCount > 0
        ? `This phone holds ${formatCount(pendingCount, 'unsent record')}. Nothing is lost: sending resumes when you sign in here again as ${user.email}.`
        : 'This phone stops getting your alarms.';
    showDialog({
      title: 'Sign out?',
      message,
      confirmAction: { label: 'Sign out now', onPress: signOut },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="log-out-outline"
        label="Sign out"
        onPress={confirmSignOut}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete account"
        isBusy={deletion.isBusy}
        onPress={deletion.openDialog}
      />
    </>
  );
}
