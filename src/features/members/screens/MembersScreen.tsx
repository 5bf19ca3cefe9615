import type { StaticScreenProps } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Role } from '../../../api/generated';
import { AddButton } from '../../../components/AddButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { sizes, spacing, useLayout } from '../../../theme';
import { matchesSearchQuery, normalizeSearchText } from '../../../utils/text';
import { InviteDialog } from '../components/InviteDialog';
import { MemberSections } from '../components/MemberSections';
import { useWorkspaceInvitesQuery } from '../hooks/useWorkspaceInvitesQuery';

const ROLE_ORDER: Role[] = ['owner', 'admin', 'member', 'guest'];

type MembersScreenProps = StaticScreenProps<
  { isInviting?: boolean; searchQuery?: string } | undefined
>;

export function MembersScreen({ route }: MembersScreenProps): ReactNode {
  const { t } = useTranslation('members');
  const { isCompact, gutter } = useLayout();
  const { canManageMembers } = useWorkspace().permissions;
  const membersQuery = useWorkspaceList('members');
  const { data: invites = [], isError: hasInvitesError } = useWorkspaceInvitesQuery();
  const [searchQuery, setSearchQuery] = useState(route.params?.searchQuery ?? '');
  const [isInviting, setIsInviting] = useState(route.params?.isInviting ?? false);

  return (
    <Screen
      title={t('title')}
      maxWidth={sizes.listWidth}
      actions={
        canManageMembers && (
          <AddButton
            icon="person-add-outline"
            label={t('invite.title')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <SearchField
        label={t('searchMembers')}
        value={searchQuery}
        onChangeText={setSearchQuery}
        containerStyle={{
          marginHorizontal: gutter,
          marginTop: isCompact ? spacing.lg : 0,
          marginBottom: spacing.lg,
        }}
      />
      <QueryView query={membersQuery}>
        {(members) => (
          <MemberSections
            hasInvitesError={hasInvitesError}
            members={sortBy(
              members.filter(({ displayName, email }) =>
                matchesSearchQuery(`${displayName} ${email ?? ''}`, searchQuery),
              ),
              [
                ({ role }) => ROLE_ORDER.indexOf(role),
                ({ displayName }) => normalizeSearchText(displayName),
              ],
            )}
            invites={
              canManageMembers
                ? invites.filter(({ email }) => matchesSearchQuery(email, searchQuery))
                : []
            }
          />
        )}
      </QueryView>
      {isInviting && canManageMembers && <InviteDialog onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
