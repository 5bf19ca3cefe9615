import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Notification } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { radius, spacing, useTheme } from '../../../theme';
import { formatTime } from '../../../utils/dates';
import { useMessagePreviewText } from '../../chat/hooks/useMessagePreviewText';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { KIND_APPEARANCES } from './kindAppearance';

const AVATAR_SIZE = 40;

interface NotificationListItemProps {
  notification: Notification;
  onPress: (notification: Notification) => void;
}

export const NotificationListItem = memo(function NotificationListItem({
  notification,
  onPress,
}: NotificationListItemProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { colors, tones } = useTheme();
  const getPreviewText = useMessagePreviewText();
  const { kind, actorId, messageId, title, isRead, createdAt } = notification;
  const { icon, tone } = KIND_APPEARANCES[kind];
  const text = messageId ? getPreviewText(notification.text) : notification.text;
  const label = `${title}: ${text}`;

  return (
    <Card
      aria-label={isRead ? label : t('unreadLabel', { label })}
      onPress={() => onPress(notification)}
      style={styles.card}
    >
      <View>
        {actorId ? (
          <MemberAvatar userId={actorId} size={AVATAR_SIZE} />
        ) : (
          <IconTile icon="flash" tone="orange" size={AVATAR_SIZE} />
        )}
        <View style={[styles.kindBadge, { backgroundColor: colors.card }]}>
          <Icon name={icon} size={13} style={{ color: tones[tone].color }} />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText
          weight={isRead ? 'regular' : 'semibold'}
          color={isRead ? 'textBody' : 'text'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        <AppText variant="callout" color={isRead ? 'textMuted' : 'textBody'} numberOfLines={2}>
          {text}
        </AppText>
      </View>
      <View style={styles.status}>
        <AppText variant="secondary" maxFontSizeMultiplier={1.3}>
          {formatTime(createdAt)}
        </AppText>
        {!isRead && <View style={[styles.unreadDot, { backgroundColor: colors.accent }]} />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  kindBadge: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: radius.full,
  },
  texts: { flex: 1 },
  status: { alignItems: 'flex-end', gap: spacing.sm, paddingTop: 2 },
  unreadDot: { width: 9, height: 9, borderRadius: radius.full },
});
