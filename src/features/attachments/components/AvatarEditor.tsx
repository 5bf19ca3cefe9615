import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { usePopover } from '../../../components/usePopover';
import { useUser } from '../../../contexts/SessionContext';
import { useIsOnline } from '../../../sync';
import { radius, useTheme } from '../../../theme';
import { useUpdateAvatar } from '../hooks/useUpdateAvatar';
import { AttachSheet } from './AttachSheet';

export function AvatarEditor(): ReactNode {
  const { t } = useTranslation('attachments');
  const { colors } = useTheme();
  const { displayName, avatarUrl } = useUser();
  const isOnline = useIsOnline();
  const { mutate: updateAvatar, isPending } = useUpdateAvatar();
  const { anchorRef, isVisible, open, close } = usePopover();
  const badgeColors = { backgroundColor: colors.accentFill, borderColor: colors.background };
  const removeOption = {
    icon: 'trash' as const,
    label: t('avatar.remove'),
    onPress: () => updateAvatar(null),
  };

  return (
    <>
      <Touchable
        ref={anchorRef}
        aria-label={t(avatarUrl ? 'avatar.change' : 'avatar.add')}
        aria-busy={isPending}
        accessibilityHint={isOnline ? undefined : t('connection.required')}
        isDisabled={isPending || !isOnline}
        onPress={open}
      >
        <Avatar name={displayName} avatarUrl={avatarUrl} size={88} />
        <View style={[styles.badge, badgeColors]}>
          {isPending ? (
            <ActivityIndicator color={colors.onAccent} />
          ) : (
            <Icon name="camera" size={16} color="onAccent" />
          )}
        </View>
      </Touchable>
      <AttachSheet
        isVisible={isVisible}
        anchorRef={anchorRef}
        remainingCount={1}
        isImageOnly
        isCropped
        extraOption={avatarUrl ? removeOption : undefined}
        onPick={([file]) => file && updateAvatar(file)}
        onClose={close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: radius.full,
    borderWidth: 3,
  },
});
