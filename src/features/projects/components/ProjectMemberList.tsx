import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Member, Project } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { CardSegment } from '../../../components/CardSegment';
import { EmptyView } from '../../../components/EmptyView';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { SectionLabel } from '../../../components/SectionLabel';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useIsOnline, useRefreshList } from '../../../sync';
import { spacing, useLayout } from '../../../theme';
import { matchesSearchQuery } from '../../../utils/text';
import { MemberAvatar } from '../../members/components/MemberAvatar';
import { RolePill } from '../../members/components/RolePill';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { RemoveProjectMemberDialog } from './RemoveProjectMemberDialog';

interface ProjectMemberListProps {
  project: Project;
  workspaceMembers: Member[];
}

export function ProjectMemberList({
  project,
  workspaceMembers,
}: ProjectMemberListProps): ReactNode {
  const { t } = useTranslation('projects');
  const { isCompact, gutter } = useLayout();
  const isOnline = useIsOnline();
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() => refreshList('projects'));
  const [searchQuery, setSearchQuery] = useState('');
  const [removedMember, setRemovedMember] = useState<Member | null>(null);
  const memberIds = new Set(project.memberIds);
  const members = workspaceMembers.filter(
    ({ userId, displayName, email }) =>
      memberIds.has(userId) && matchesSearchQuery(`${displayName} ${email ?? ''}`, searchQuery),
  );

  const renderRemoveButton = (member: Member) =>
    project.permissions.canManage && (
      <IconButton
        icon="remove-circle-outline"
        label={t('members.remove', { name: member.displayName })}
        color="textMuted"
        isDisabled={!isOnline}
        onPress={() => setRemovedMember(member)}
        style={styles.removeButton}
      />
    );

  return (
    <>
      <FlatList
        data={members}
        keyExtractor={(member) => member.userId}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={{ padding: gutter, paddingTop: isCompact ? gutter : 0 }}
        ListHeaderComponent={
          <View style={styles.header}>
            <ReadOnlyNotice project={project} />
            <SearchField
              label={t('members.search')}
              value={searchQuery}
              onChangeText={setSearchQuery}
            />
            {members.length > 0 && (
              <CardSegment isFirst>
                <SectionLabel label={t('memberCount', { count: members.length })} />
              </CardSegment>
            )}
          </View>
        }
        renderItem={({ item: member, index }) => (
          <CardSegment isLast={index === members.length - 1}>
            <ListRow
              title={member.displayName}
              subtitle={member.email}
              subtitleLineCount={1}
              leading={<MemberAvatar userId={member.userId} size={40} />}
              detail={<RolePill role={member.role} />}
              trailing={renderRemoveButton(member)}
            />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyView illustration="search" size="small" title={t('members.noMatches')} />
        }
        ListFooterComponent={
          <AppText variant="secondary" style={styles.hint}>
            {t(project.isPrivate ? 'members.privateHint' : 'members.publicHint')}
          </AppText>
        }
      />
      {removedMember && (
        <RemoveProjectMemberDialog
          project={project}
          member={removedMember}
          onClose={() => setRemovedMember(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  removeButton: { marginRight: -spacing.sm },
  hint: { marginTop: spacing.lg },
});
