import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ConversationKind } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Chip } from '../../../../components/Chip';
import { PaneHeader } from '../../../../components/PaneHeader';
import { QueryView } from '../../../../components/QueryView';
import { SearchField } from '../../../../components/SearchField';
import { useWorkspace, useWorkspaceList } from '../../../../contexts/WorkspaceContext';
import { spacing, useLayout } from '../../../../theme';
import { matchesSearchQuery } from '../../../../utils/text';
import { NewProjectDialog } from '../../../projects/components/NewProjectDialog';
import { useConversationTitleLookup } from '../../../chat/hooks/useConversationTitle';
import { buildConversationSections } from '../../services/conversationSections';
import { getBadgeCount } from '../../services/unread';
import { NewChannelDialog } from '../dialogs/NewChannelDialog';
import { NewDirectConversationDialog } from '../dialogs/NewDirectConversationDialog';
import { NoConversationView } from '../NoConversationView';
import { ConversationSectionList } from './ConversationSectionList';

const FILTER_MIN_CONVERSATION_COUNT = 20;

interface ConversationListPaneProps {
  selectedId?: string;
  onSelect: (conversationId: string) => void;
  onBack?: () => void;
}

export function ConversationListPane({
  selectedId,
  onSelect,
  onBack,
}: ConversationListPaneProps): ReactNode {
  const { t } = useTranslation('conversations');
  const { isCompact, gutter } = useLayout();
  const { canUseChannels } = useWorkspace().permissions;
  const getTitle = useConversationTitleLookup();
  const query = useWorkspaceList('conversations');
  const [filterText, setFilterText] = useState('');
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const [dialogKind, setDialogKind] = useState<ConversationKind | null>(null);
  const closeDialog = () => setDialogKind(null);

  const conversations = query.data ?? [];
  // The wider pane has room for the error and offline states.
  const isStateInDetailPane = !isCompact && !query.data && !query.isLoading;
  const hasFilterText = filterText !== '';
  const isFiltered = hasFilterText || isUnreadOnly;
  const matches = conversations.filter(
    (item) =>
      (!isUnreadOnly || getBadgeCount(item) > 0) && matchesSearchQuery(getTitle(item), filterText),
  );
  const sections = buildConversationSections(matches, canUseChannels).filter(
    (section) => !isFiltered || section.data.length > 0,
  );

  // A wider layout shows this view beside the list.
  if (isCompact && !canUseChannels && query.data?.length === 0) {
    return <NoConversationView onCreated={onSelect} />;
  }
  return (
    <>
      <PaneHeader
        title={t('title')}
        titleVariant="title"
        onBack={onBack}
        actions={
          <Chip
            label={t('unreadFilter')}
            isSelected={isUnreadOnly}
            onPress={() => setIsUnreadOnly(!isUnreadOnly)}
          />
        }
        style={[styles.header, { paddingLeft: gutter, paddingRight: gutter }]}
      />
      {(hasFilterText || conversations.length >= FILTER_MIN_CONVERSATION_COUNT) && (
        <SearchField
          label={t('filter')}
          value={filterText}
          onChangeText={setFilterText}
          containerStyle={{ marginHorizontal: gutter }}
        />
      )}
      {sections.length === 0 && (
        <AppText color="textMuted" align="center" style={styles.noMatches}>
          {hasFilterText ? t('noMatches', { query: filterText }) : t('noUnread')}
        </AppText>
      )}
      {!isStateInDetailPane && (
        <QueryView query={query}>
          {() => (
            <ConversationSectionList
              sections={sections}
              selectedId={selectedId}
              onSelect={onSelect}
              onCreate={setDialogKind}
            />
          )}
        </QueryView>
      )}
      {dialogKind === 'channel' && <NewChannelDialog onCreated={onSelect} onClose={closeDialog} />}
      {dialogKind === 'project' && <NewProjectDialog onClose={closeDialog} />}
      {dialogKind === 'direct' && (
        <NewDirectConversationDialog onOpened={onSelect} onClose={closeDialog} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingTop: spacing.md, borderBottomWidth: 0 },
  noMatches: { padding: spacing.xl },
});
