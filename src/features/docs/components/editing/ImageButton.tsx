import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { IconButton } from '../../../../components/IconButton';
import { usePopover } from '../../../../components/usePopover';
import { useToast } from '../../../../contexts/ToastContext';
import { useIsOnline } from '../../../../sync';
import { sizes, useTheme } from '../../../../theme';
import { AttachSheet } from '../../../attachments/components/AttachSheet';
import { useImageUpload } from '../../hooks/useImageUpload';
import type { ImageAttributes } from '../../services/pageDocument';

interface ImageButtonProps {
  onUploaded: (attributes: ImageAttributes) => void;
}

export function ImageButton({ onUploaded }: ImageButtonProps): ReactNode {
  const { t } = useTranslation('docs');
  const { colors } = useTheme();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const upload = useImageUpload(onUploaded);
  const { anchorRef, isVisible, open, close } = usePopover();

  function openPicker() {
    if (!isOnline) return showToast({ message: t('connection.required') });
    // React Native's Keyboard.dismiss knows only TextInputs, and the WebView has the focus.
    void KeyboardController.dismiss();
    open();
  }

  return (
    <>
      {upload.isPending ? (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('editor.uploadingImage')}
          color={colors.accent}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          ref={anchorRef}
          icon="image-outline"
          label={t('editor.image')}
          color={isOnline ? 'textBody' : 'textMuted'}
          onPress={openPicker}
        />
      )}
      <AttachSheet
        isVisible={isVisible}
        anchorRef={anchorRef}
        remainingCount={1}
        isImageOnly
        onPick={(files) => files.forEach((file) => upload.mutate(file))}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
