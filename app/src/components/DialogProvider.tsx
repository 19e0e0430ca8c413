import { createContext, useMemo, useState, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { palette, space } from '../theme';
import { useRequiredContext } from '../utils/useRequiredContext';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Card } from './Card';

interface Dialog {
  title: string;
  message: string;
  /** A destructive action. */
  confirmAction?: ButtonAction;
  /** A safer action, offered first. */
  alternativeAction?: ButtonAction;
  cancelLabel?: string;
}

interface DialogActions {
  showDialog: (dialog: Dialog) => void;
  showMessage: (title: string, message: string) => void;
}

const DialogContext = createContext<DialogActions | null>(null);

function DialogCard({ dialog, onClose }: { dialog: Dialog; onClose: () => void }): ReactNode {
  const { title, message, confirmAction, alternativeAction, cancelLabel = 'Cancel' } = dialog;
  function chooseAction(action: ButtonAction): void {
    onClose();
    action.onPress();
  }
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <AppText style={styles.message}>{message}</AppText>
      {alternativeAction && (
        <Button {...alternativeAction} onPress={() => chooseAction(alternativeAction)} />
      )}
      {confirmAction && (
        <Button {...confirmAction} variant="danger" onPress={() => chooseAction(confirmAction)} />
      )}
      <Button variant="secondary" label={cancelLabel} onPress={onClose} />
    </Card>
  );
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const actions = useMemo<DialogActions>(
    () => ({
      showDialog: setDialog,
      showMessage: (title, message) => setDialog({ title, message, cancelLabel: 'OK' }),
    }),
    [],
  );
  const closeDialog = (): void => setDialog(null);
  return (
    <DialogContext value={actions}>
      {children}
      {dialog && (
        <Modal
          transparent
          statusBarTranslucent
          animationType="fade"
          aria-label={dialog.title}
          onRequestClose={closeDialog}
        >
          <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
            <DialogCard dialog={dialog} onClose={closeDialog} />
          </ScrollView>
        </Modal>
      )}
    </DialogContext>
  );
}

export function useDialog(): DialogActions {
  return useRequiredContext(DialogContext);
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: palette.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  card: { width: '100%', maxWidth: 380, padding: space.xl },
  message: { marginBottom: space.sm },
});
