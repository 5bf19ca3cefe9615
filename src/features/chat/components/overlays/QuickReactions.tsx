import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Message } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { Touchable } from '../../../../components/Touchable';
import { useUser } from '../../../../contexts/SessionContext';
import { radius, sizes, spacing, useTheme } from '../../../../theme';

const QUICK_REACTIONS = ['👍', '❤️', '🎉', '😂', '👀'];

interface QuickReactionsProps {
  message: Message;
  onSelect: (emoji: string) => void;
  onOpenPicker: () => void;
}

export function QuickReactions({
  message,
  onSelect,
  onOpenPicker,
}: QuickReactionsProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const user = useUser();
  return (
    <View style={[styles.row, { borderBottomColor: colors.divider }]}>
      {QUICK_REACTIONS.map((emoji) => {
        const isOwn = message.reactions[emoji]?.includes(user.id);
        return (
          <Touchable
            key={emoji}
            aria-label={t(isOwn ? 'reactions.removeEmoji' : 'reactions.addEmoji', { emoji })}
            onPress={() => onSelect(emoji)}
            style={[styles.button, isOwn && { backgroundColor: colors.accentTint }]}
          >
            <AppText allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </AppText>
          </Touchable>
        );
      })}
      <IconButton
        icon="add"
        label={t('reactions.add')}
        onPress={onOpenPicker}
        style={[styles.button, { backgroundColor: colors.fill }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.full,
  },
  emoji: { fontSize: 24, lineHeight: 30 },
});
