import { useRef, type ReactNode } from 'react';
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

export function ReactionBar({ message }: { message: LocalMessage }): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const user = useUser();
  const { canPost, startInteraction } = useChatContext();
  const { toggleReaction } = useMessageActions(message.conversationId);
  const addButtonRef = useRef<View>(null);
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
            onPress={() => handleReactionPress(emoji)}
            style={styles.target}
          >
            <View style={[chipStyle, isOwn && ownChipStyle]}>
              <AppText variant="callout">{emoji}</AppText>
              <AppText variant="caption" color={isOwn ? 'accentText' : 'textBody'}>
                {userIds.length}
              </AppText>
            </View>
          </Touchable>
        );
      })}
      {canPost && (
        <Touchable
          ref={addButtonRef}
          aria-label={t('reactions.add')}
          onPress={() => startInteraction({ kind: 'react', message, anchorRef: addButtonRef })}
          style={styles.target}
        >
          <View style={[chipStyle, styles.addChip]}>
            <Icon name="happy-outline" size={16} color="textMuted" />
            <Icon name="add" size={11} color="textMuted" />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  target: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: 32,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  addChip: { gap: 0 },
});
