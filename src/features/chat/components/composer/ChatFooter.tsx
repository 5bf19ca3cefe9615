import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import type { LocalMessage } from '../../../../sync';
import { spacing, useTheme } from '../../../../theme';
import { useRecipients } from '../../hooks/useRecipients';
import { Composer } from './Composer';
import { EditComposer } from './EditComposer';
import { TypingIndicator } from './TypingIndicator';

interface ChatFooterProps {
  conversation: Conversation;
  parentId: string | null;
  editedMessage: LocalMessage | null;
  onEditEnd: () => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function ChatFooter({
  editedMessage,
  onEditEnd,
  ...composerProps
}: ChatFooterProps): ReactNode {
  const { t } = useTranslation('chat');
  const { colors } = useTheme();
  const { conversation, parentId, onFocusChange } = composerProps;
  const recipients = useRecipients(conversation);
  const isLastParticipant = conversation.kind === 'direct' && recipients.length === 1;

  if (!conversation.permissions.canPost) {
    return (
      <View style={[styles.notice, styles.readOnly, { borderTopColor: colors.divider }]}>
        <Icon name="archive-outline" size={16} color="textMuted" />
        <AppText variant="secondary" style={styles.noticeText}>
          {t('composer.readOnly')}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <TypingIndicator conversationId={conversation.id} parentId={parentId} />
      {(conversation.hasGuests || isLastParticipant) && (
        <View style={styles.notice}>
          <Icon name="eye-outline" size={15} color="warning" />
          <AppText variant="secondary" color="warning" style={styles.noticeText}>
            {t(isLastParticipant ? 'composer.lastParticipantNotice' : 'composer.guestNotice')}
          </AppText>
        </View>
      )}
      {editedMessage ? (
        <EditComposer
          key={editedMessage.id}
          conversation={conversation}
          message={editedMessage}
          onClose={onEditEnd}
          onFocusChange={onFocusChange}
        />
      ) : (
        <Composer {...composerProps} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  noticeText: { flexShrink: 1 },
  readOnly: {
    justifyContent: 'center',
    marginTop: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
  },
});
