import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { SectionLabel } from '../../../../components/SectionLabel';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { useWorkspace } from '../../../../contexts/WorkspaceContext';
import { useRefreshList } from '../../../../sync';
import { spacing, useLayout } from '../../../../theme';
import type { ConversationSection } from '../../services/conversationSections';
import { ConversationListItem } from '../ConversationListItem';
import { NoConversationView } from '../NoConversationView';
import { BrowseChannelsRow } from './BrowseChannelsRow';
import { ConversationSidebarItem } from './ConversationSidebarItem';

/** Fills a tablet in portrait. */
const INITIAL_ROW_COUNT = 28;

interface ConversationSectionListProps {
  sections: ConversationSection[];
  selectedId?: string;
  onSelect: (conversationId: string) => void;
  onCreate: (kind: ConversationSection['key']) => void;
}

export function ConversationSectionList({
  sections,
  selectedId,
  onSelect,
  onCreate,
}: ConversationSectionListProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { isCompact, gutter } = useLayout();
  const { canCreateProjects } = useWorkspace().permissions;
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() => refreshList('conversations'));
  const isEmpty = sections.length > 0 && sections.every(({ data }) => data.length === 0);

  function renderHeader({ key: kind, data }: ConversationSection) {
    const canCreate = kind !== 'project' || (data.length === 0 && canCreateProjects);
    return (
      <SectionLabel
        label={t(`sections.${kind}`)}
        action={
          canCreate && (
            <IconButton
              icon="add"
              color="textMuted"
              label={t(`create.${kind}`)}
              onPress={() => onCreate(kind)}
              style={styles.createButton}
            />
          )
        }
      />
    );
  }

  function renderFooter({ key: kind, data }: ConversationSection) {
    return (
      <>
        {data.length === 0 && (
          <AppText variant="secondary" style={styles.hint}>
            {t(`emptySections.${kind}`)}
          </AppText>
        )}
        {kind === 'channel' && <BrowseChannelsRow />}
      </>
    );
  }

  return (
    <SectionList
      sections={sections}
      extraData={selectedId}
      initialNumToRender={INITIAL_ROW_COUNT}
      // The default keeps 21 viewports of rows mounted.
      windowSize={5}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      // A wider layout shows this view beside the list.
      ListFooterComponent={
        isCompact && isEmpty ? <NoConversationView onCreated={onSelect} /> : null
      }
      renderSectionHeader={({ section }) => renderHeader(section)}
      renderSectionFooter={({ section }) => renderFooter(section)}
      renderItem={({ item }) =>
        isCompact ? (
          <ConversationListItem conversation={item} hasTime onPress={onSelect} />
        ) : (
          <ConversationSidebarItem
            conversation={item}
            isSelected={item.id === selectedId}
            onPress={onSelect}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg },
  createButton: { marginRight: -spacing.md },
  hint: { paddingBottom: spacing.sm },
});
