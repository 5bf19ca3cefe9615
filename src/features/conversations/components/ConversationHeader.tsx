import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { IconButton } from '../../../components/IconButton';
import { LockIcon } from '../../../components/LockIcon';
import { PaneHeader } from '../../../components/PaneHeader';
import { Touchable } from '../../../components/Touchable';
import { sizes, spacing, useLayout } from '../../../theme';
import { MemberAvatarStack } from '../../members/components/MemberAvatarStack';
import { useConversationMemberIds } from '../hooks/useConversationMemberIds';
import { useConversationTitle } from '../../chat/hooks/useConversationTitle';
import { JoinChannelButton } from './JoinChannelButton';

interface ConversationHeaderProps {
  conversation: Conversation;
  isDetailsOpen?: boolean;
  onPressDetails: () => void;
  onBack?: () => void;
}

export function ConversationHeader({
  conversation,
  isDetailsOpen = false,
  onPressDetails,
  onBack,
}: ConversationHeaderProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { isCompact } = useLayout();
  const title = useConversationTitle(conversation);
  const memberIds = useConversationMemberIds(conversation);
  const { kind, topic, isPrivate, isMember } = conversation;
  const memberCountText = t('memberCount', { count: memberIds.length });

  return (
    <PaneHeader
      title={title}
      subtitle={kind === 'direct' ? t('directMessage') : topic || memberCountText}
      titleAccessory={isPrivate && kind !== 'direct' && <LockIcon size={13} />}
      onBack={onBack}
      actions={
        <>
          {kind === 'channel' && !isMember && <JoinChannelButton channel={conversation} />}
          {!isCompact && (
            <Touchable aria-label={memberCountText} onPress={onPressDetails} style={styles.members}>
              <MemberAvatarStack userIds={memberIds} size={28} />
            </Touchable>
          )}
          <IconButton
            icon="information-circle-outline"
            label={t('details.open')}
            isActive={isDetailsOpen}
            onPress={onPressDetails}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  members: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
});
