import { useNavigation } from '@react-navigation/native';
import { formatCount, joinParts, type Vineyard } from '@rowrose/contract';
import { useAction } from '../api/useAction';
import { useApi } from '../auth/SessionProvider';
import { useQueueEntries } from '../queue/queueContext';
import { useDialog } from './DialogProvider';

interface DeletionDialog {
  openDialog: () => void;
  isBusy: boolean;
}

/** Confirms deleting `vineyard`, or the account if it is null. It counts the records and offers their export. */
export function useDeletionDialog(
  vineyard: Vineyard | null,
  deleteSubject: () => Promise<void>,
): DeletionDialog {
  const api = useApi();
  const navigation = useNavigation();
  const { showDialog } = useDialog();
  const { runAction, isRunning } = useAction();
  const pendingCount = useQueueEntries().filter(
    ({ operation }) => !vineyard || operation.vineyard_id === vineyard.id,
  ).length;

  async function showConfirmation(): Promise<void> {
    const { vineyard_count, operation_count } = await api.countOwnedRecords(vineyard?.id);
    const records = formatCount(operation_count, 'register record');
    const accountScope =
      vineyard_count > 0
        ? `This deletes your account for good, with ${formatCount(vineyard_count, 'vineyard')} and ${records}.`
        : 'This deletes your account and its links for good. Growers’ registers stay whole.';
    const exportAction = {
      label: 'Export the register first',
      onPress: () => navigation.navigate('Export', { vineyardId: vineyard?.id, isAllTime: true }),
    };
    showDialog({
      title: `Delete ${vineyard?.name ?? 'your account'}?`,
      message: joinParts([
        vineyard ? `This deletes the vineyard for good, with ${records}.` : accountScope,
        pendingCount > 0 &&
          `You also lose ${formatCount(pendingCount, 'unsent record')} on this phone.`,
        operation_count > 0 && 'EU law requires spray records to be kept for at least three years.',
      ]),
      alternativeAction: operation_count > 0 ? exportAction : undefined,
      confirmAction: { label: 'Delete for good', onPress: () => runAction(deleteSubject) },
    });
  }

  return { openDialog: () => runAction(showConfirmation), isBusy: isRunning };
}
