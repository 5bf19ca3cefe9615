import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Invite, Member } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/CardSegment';
import { EmptyView } from '../../../components/EmptyView';
import { InlineError } from '../../../components/InlineError';
import { SectionLabel } from '../../../components/SectionLabel';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useRefreshList } from '../../../sync';
import { spacing, useLayout } from '../../../theme';
import { SentInviteRow } from './SentInviteRow';
import { WorkspaceMemberRow } from './WorkspaceMemberRow';

interface MemberSectionsProps {
  members: Member[];
  invites: Invite[];
  hasInvitesError: boolean;
}

/** Each section looks like one card, but its rows are virtualized. */
export function MemberSections({
  members,
  invites,
  hasInvitesError,
}: MemberSectionsProps): ReactNode {
  const { t } = useTranslation('members');
  const { gutter } = useLayout();
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() =>
    Promise.all([refreshList('members'), refreshList('workspaceInvites')]),
  );
  const sections = [
    { key: 'members', title: t('memberCount', { count: members.length }), data: members },
    { key: 'invites', title: t('inviteCount', { count: invites.length }), data: invites },
  ];

  return (
    <SectionList<Member | Invite, { title: string }>
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={(item) => ('userId' in item ? item.userId : item.id)}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={20}
      // The default keeps 21 viewports of rows mounted.
      windowSize={5}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      renderSectionHeader={({ section }) => (
        <CardSegment isFirst>
          <SectionLabel label={section.title} />
        </CardSegment>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment isLast={index === section.data.length - 1}>
          {'userId' in item ? (
            <WorkspaceMemberRow member={item} />
          ) : (
            <SentInviteRow invite={item} />
          )}
        </CardSegment>
      )}
      renderSectionFooter={() => <View style={styles.sectionGap} />}
      ListFooterComponent={
        hasInvitesError ? (
          <View style={styles.error}>
            <InlineError message={t('invitesUnavailable')} />
            <Button
              variant="link"
              label={t('retry')}
              onPress={() => refreshList('workspaceInvites')}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyView illustration="search" title={t('noMatchesTitle')} hint={t('noMatchesHint')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  sectionGap: { height: spacing.lg },
  error: { alignItems: 'center' },
});
