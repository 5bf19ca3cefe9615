import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { useUser } from '../../../../contexts/SessionContext';
import type { LocalMessage } from '../../../../sync';
import { radius, sizes, spacing, useTheme } from '../../../../theme';
import { useChatContext } from '../../ChatContext';
import { useMessageActions } from '../../hooks/useMessageActions';

const CHIP_HEIGHT = 28;
const CHIP_OUTSET = (sizes.touchTarget - CHIP_HEIGHT) / 2;
const HIT_SLOP = { top: CHIP_OUTSET, bottom: CHIP_OUTSET };

export function ReactionBar({ message }: { message: LocalMessage }): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const user = useUser();
  const { canPost, startInteraction } = useChatContext();
  const { toggleReaction } = useMessageActions(message.conversationId);
  const chipStyle = [styles.chip, { borderColor: colors.border }];
  const ownChipStyle = { borderColor: colors.accent, backgroundColor: colors.accentTint };

  function handleReactionPress(emoji: string) {
    if (canPost) toggleReaction(message, emoji);
    else startInteraction({ kind: 'reactions', message });
  }

  return (
    <View style={styles.bar}>
      {Object.entries(message.reactions).map(([emoji, userIds]) => {
        const isOwn = userIds.includes(user.id);
        return (
          <Touchable
            key={emoji}
            role="checkbox"
            aria-label={t('reactions.chip', { emoji, count: userIds.length })}
            aria-checked={isOwn}
            hitSlop={HIT_SLOP}
            onPress={() => handleReactionPress(emoji)}
            style={[chipStyle, isOwn && ownChipStyle]}
          >
            <AppText variant="callout">{emoji}</AppText>
            <AppText variant="caption" color={isOwn ? 'accentText' : 'textBody'}>
              {userIds.length}
            </AppText>
          </Touchable>
        );
      })}
      {canPost && (
        <Touchable
          aria-label={t('reactions.add')}
          hitSlop={HIT_SLOP}
          onPress={() => startInteraction({ kind: 'react', message })}
          style={[chipStyle, styles.addChip]}
        >
          <Icon name="happy-outline" size={16} color="textMuted" />
          <Icon name="add" size={11} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6, paddingBottom: 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  addChip: { gap: 0 },
});
