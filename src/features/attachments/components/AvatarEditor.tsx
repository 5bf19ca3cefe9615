import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { InlineError } from '../../../components/InlineError';
import { useUser } from '../../../contexts/SessionContext';
import { getErrorText } from '../../../i18n';
import { spacing } from '../../../theme';
import { useUpdateAvatar } from '../hooks/useUpdateAvatar';
import { AttachSheet } from './AttachSheet';

export function AvatarEditor(): ReactNode {
  const { t } = useTranslation('attachments');
  const { displayName, email, avatarUrl } = useUser();
  const updateAvatar = useUpdateAvatar();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const removeOption = {
    icon: 'trash' as const,
    label: t('avatar.remove'),
    onPress: () => updateAvatar.mutate(null),
  };

  return (
    <View style={styles.editor}>
      <Avatar name={displayName || email} avatarUrl={avatarUrl} size={88} />
      <Button
        variant="link"
        icon="camera-outline"
        label={t(avatarUrl ? 'avatar.change' : 'avatar.add')}
        isLoading={updateAvatar.isPending}
        requiresConnection
        onPress={() => setIsSheetVisible(true)}
      />
      <InlineError message={updateAvatar.error && getErrorText(updateAvatar.error)} />
      <AttachSheet
        isVisible={isSheetVisible}
        remainingCount={1}
        isImageOnly
        isCropped
        extraOption={avatarUrl ? removeOption : undefined}
        onPick={([file]) => file && updateAvatar.mutate(file)}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { alignItems: 'center', gap: spacing.xs },
});
