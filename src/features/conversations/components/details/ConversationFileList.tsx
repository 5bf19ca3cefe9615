import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ConversationFile } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { EmptyView } from '../../../../components/EmptyView';
import { Icon } from '../../../../components/Icon';
import { QueryView } from '../../../../components/QueryView';
import { Skeleton } from '../../../../components/Skeleton';
import { Touchable } from '../../../../components/Touchable';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { sizes, spacing } from '../../../../theme';
import { formatDateTime } from '../../../../utils/dates';
import { AttachmentList } from '../../../attachments/components/AttachmentList';
import { useMemberLookup } from '../../../members/hooks/useMemberLookup';
import { useConversationFilesQuery } from '../../hooks/useConversationFilesQuery';

interface ConversationFileListProps {
  conversationId: string;
  onOpenMessage: (messageId: string) => void;
}

export function ConversationFileList({
  conversationId,
  onOpenMessage,
}: ConversationFileListProps): ReactNode {
  const { t } = useTranslation('conversations');
  const query = useConversationFilesQuery(conversationId);
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <QueryView query={query}>
      {(files) => (
        <FlatList
          data={Object.entries(groupBy(files, (file) => file.messageId))}
          keyExtractor={([messageId]) => messageId}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          onEndReached={loadNextPage}
          ListFooterComponent={query.isFetchingNextPage ? <Skeleton count={1} /> : null}
          ListEmptyComponent={
            <EmptyView
              size="small"
              illustration="files"
              title={t('details.noFilesTitle')}
              hint={t('details.noFilesHint')}
            />
          }
          renderItem={({ item: [messageId, messageFiles] }) => (
            <View style={styles.item}>
              {messageFiles[0] && (
                <FileOrigin file={messageFiles[0]} onPress={() => onOpenMessage(messageId)} />
              )}
              <AttachmentList attachments={messageFiles} scopeId={conversationId} />
            </View>
          )}
        />
      )}
    </QueryView>
  );
}

function FileOrigin({ file, onPress }: { file: ConversationFile; onPress: () => void }) {
  const { t } = useTranslation('conversations');
  const getMember = useMemberLookup();
  const name = getMember(file.uploadedBy).displayName;
  return (
    <Touchable accessibilityHint={t('details.showMessage')} onPress={onPress} style={styles.origin}>
      <AppText variant="secondary" numberOfLines={1} style={styles.originText}>
        {t('details.fileOrigin', { name, time: formatDateTime(file.uploadedAt) })}
      </AppText>
      <Icon name="chevron-forward" size={14} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  item: { paddingBottom: spacing.sm },
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  originText: { flexShrink: 1 },
});
