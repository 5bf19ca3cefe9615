import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import type { Conversation } from '../../../api/generated';
import { AddButton } from '../../../components/AddButton';
import { EmptyView } from '../../../components/EmptyView';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useWorkspace, useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../sync';
import { sizes, spacing, useLayout } from '../../../theme';
import { matchesSearchQuery } from '../../../utils/text';
import { ChannelCard } from '../components/ChannelCard';
import { NewChannelDialog } from '../components/dialogs/NewChannelDialog';
import { RestrictedChannelList } from '../components/RestrictedChannelList';
import { useOpenConversation } from '../hooks/useOpenConversation';

export function ChannelBrowserScreen(): ReactNode {
  const { t } = useTranslation('conversations');
  const { isCompact, gutter } = useLayout();
  const { canManageWorkspace } = useWorkspace().permissions;
  const query = useWorkspaceList('conversations');
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() => refreshList('conversations'));
  const openConversation = useOpenConversation();
  const [searchText, setSearchText] = useState('');
  const [isCreating, setIsCreating] = useState(false);

  const isMatch = ({ name, topic }: Pick<Conversation, 'name' | 'topic'>) =>
    matchesSearchQuery(`#${name} ${topic}`, searchText);
  const openDialog = () => setIsCreating(true);

  return (
    <Screen
      title={t('browser.title')}
      maxWidth={sizes.listWidth}
      actions={<AddButton label={t('create.channel')} onPress={openDialog} />}
    >
      <SearchField
        label={t('browser.search')}
        value={searchText}
        onChangeText={setSearchText}
        containerStyle={[
          styles.search,
          { marginHorizontal: gutter },
          isCompact && { marginTop: gutter },
        ]}
      />
      <QueryView query={query}>
        {(conversations) => (
          <FlatList
            data={conversations.filter((item) => item.kind === 'channel' && isMatch(item))}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
            renderItem={({ item }) => <ChannelCard channel={item} onPress={openConversation} />}
            ListFooterComponent={
              canManageWorkspace ? <RestrictedChannelList isMatch={isMatch} /> : null
            }
            ListEmptyComponent={
              <EmptyView
                illustration="search"
                title={t('browser.emptyTitle')}
                hint={t('browser.emptyHint')}
                action={{ label: t('channelForm.create'), onPress: openDialog }}
              />
            }
          />
        )}
      </QueryView>
      {isCreating && (
        <NewChannelDialog onCreated={openConversation} onClose={() => setIsCreating(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.xl },
});
