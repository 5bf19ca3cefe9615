import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorText } from '../i18n';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { InlineError } from './InlineError';
import { OfflineNotice } from './OfflineNotice';
import { DialogFrame } from './overlay/DialogFrame';
import { Overlay } from './overlay/Overlay';

interface ConfirmationProps {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  requiresConnection?: boolean;
  /** May return a promise: the dialog shows a spinner, then closes or shows the rejection. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  isVisible = true,
  ...props
}: ConfirmationProps & { isVisible?: boolean }): ReactNode {
  if (!isVisible) return null;
  return (
    <Overlay onClose={props.onClose}>
      <Confirmation {...props} />
    </Overlay>
  );
}

function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isConfirmDisabled,
  requiresConnection,
  onConfirm,
  onClose,
  children,
}: ConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function handleConfirm() {
    setIsPending(true);
    setErrorText(null);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
    setIsPending(false);
  }

  const footer = (
    <>
      <InlineError message={errorText} />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isPending}
          isDisabled={isConfirmDisabled}
          requiresConnection={requiresConnection}
          onPress={handleConfirm}
          style={styles.button}
        />
      </View>
      {requiresConnection && <OfflineNotice />}
    </>
  );

  return (
    <DialogFrame title={title} onClose={onClose} footer={footer}>
      <AppText>{message}</AppText>
      {children}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.md },
  button: { flexGrow: 1, minWidth: 120, maxWidth: '100%' },
});
