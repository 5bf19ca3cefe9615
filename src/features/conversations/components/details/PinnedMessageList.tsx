import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Card } from '../../../../components/Card';
import { EmptyView } from '../../../../components/EmptyView';
import { IconTile } from '../../../../components/IconTile';
import { QueryView } from '../../../../components/QueryView';
import { useRefreshControl } from '../../../../components/useRefreshControl';
import { spacing } from '../../../../theme';
import { MessagePreview } from '../../../chat/components/MessagePreview';
import { usePinnedMessagesQuery } from '../../hooks/usePinnedMessagesQuery';

interface PinnedMessageListProps {
  conversationId: string;
  onOpenMessage: (messageId: string) => void;
}

export function PinnedMessageList({
  conversationId,
  onOpenMessage,
}: PinnedMessageListProps): ReactNode {
  const { t } = useTranslation('conversations');
  const query = usePinnedMessagesQuery(conversationId);
  const refreshControl = useRefreshControl(query.refetch);

  return (
    <QueryView query={query}>
      {(messages) => (
        <FlatList
          data={messages}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
          ListEmptyComponent={
            <EmptyView
              size="small"
              graphic={<IconTile icon="bookmark" tone="orange" size={56} />}
              title={t('details.noPinsTitle')}
              hint={t('details.noPinsHint')}
            />
          }
          renderItem={({ item: message }) => (
            <Card
              accessibilityHint={t('details.showMessage')}
              onPress={() => onOpenMessage(message.id)}
              style={styles.card}
            >
              <MessagePreview message={message} />
            </Card>
          )}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg, paddingTop: 0 },
  card: { padding: spacing.md },
});
