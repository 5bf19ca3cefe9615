import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { Attachment } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { sizes, useTheme } from '../../../theme';
import { useShareAttachment } from '../hooks/useShareAttachment';

interface ShareImageButtonProps {
  image: Attachment;
  scopeId: string;
}

export function ShareImageButton({ image, scopeId }: ShareImageButtonProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { progress, shareAttachment } = useShareAttachment(image, scopeId);

  if (progress !== undefined) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('loading')}
        color={colors.onAccent}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="share-outline"
      label={t('viewer.share')}
      color="onAccent"
      onPress={shareAttachment}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget },
});
