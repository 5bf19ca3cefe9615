import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Conversation, Member } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { ListRow } from '../../../../components/ListRow';
import { Pill } from '../../../../components/Pill';
import { SectionLabel } from '../../../../components/SectionLabel';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { useUser } from '../../../../contexts/SessionContext';
import { useWorkspaceList } from '../../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../../sync';
import { spacing } from '../../../../theme';
import { MemberAvatar } from '../../../members/components/MemberAvatar';
import { useConversationMemberIds } from '../../hooks/useConversationMemberIds';
import { AddChannelMembersDialog } from '../dialogs/AddChannelMembersDialog';
import { RemoveChannelMemberDialog } from '../dialogs/RemoveChannelMemberDialog';

interface ConversationMemberListProps {
  conversation: Conversation;
  /** Scrolls with the list. */
  header: ReactNode;
}

export function ConversationMemberList({
  conversation,
  header,
}: ConversationMemberListProps): ReactNode {
  const { t } = useTranslation('conversations');
  const currentUserId = useUser().id;
  const { data: workspaceMembers = [] } = useWorkspaceList('members');
  const memberIds = new Set(useConversationMemberIds(conversation));
  const members = workspaceMembers.filter(({ userId }) => memberIds.has(userId));
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() => refreshList('conversations'));
  const [isAdding, setIsAdding] = useState(false);
  const [removedUserId, setRemovedUserId] = useState<string | null>(null);
  const canManage = conversation.kind === 'channel' && conversation.permissions.canManage;

  function renderAccessory({ userId, displayName, role }: Member) {
    if (userId === currentUserId) return <Pill label={t('you')} />;
    if (role === 'guest') return <Pill label={t('details.guest')} tone="yellow" />;
    return (
      canManage && (
        <IconButton
          icon="remove-circle-outline"
          color="textMuted"
          label={t('details.removeMember', { name: displayName })}
          onPress={() => setRemovedUserId(userId)}
        />
      )
    );
  }

  const addButton = canManage && (
    <Button
      variant="link"
      requiresConnection
      label={t('details.addMembers')}
      onPress={() => setIsAdding(true)}
    />
  );
  return (
    <>
      <FlatList
        data={members}
        refreshControl={refreshControl}
        keyExtractor={({ userId }) => userId}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            {header}
            <SectionLabel
              label={t('memberCount', { count: members.length })}
              action={addButton}
              style={styles.label}
            />
          </>
        }
        renderItem={({ item: member }) => (
          <ListRow
            title={member.displayName}
            subtitle={member.email}
            leading={<MemberAvatar userId={member.userId} size={36} />}
            trailing={renderAccessory(member)}
          />
        )}
      />
      {isAdding && (
        <AddChannelMembersDialog channel={conversation} onClose={() => setIsAdding(false)} />
      )}
      {removedUserId !== null && (
        <RemoveChannelMemberDialog
          channel={conversation}
          userId={removedUserId}
          onClose={() => setRemovedUserId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  label: { marginTop: spacing.sm },
});
