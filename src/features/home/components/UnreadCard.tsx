import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { formatBadgeCount } from '../../../components/Badge';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { useWorkspaceList } from '../../../contexts/WorkspaceContext';
import { ConversationListItem } from '../../conversations/components/ConversationListItem';
import { useOpenConversation } from '../../conversations/hooks/useOpenConversation';
import { useUnreadTotal } from '../../conversations/hooks/useUnreadTotal';
import { getBadgeCount } from '../../conversations/services/unread';
import { OverflowRow } from './OverflowRow';
import { SectionCard } from './SectionCard';

const MAX_ROW_COUNT = 8;

export function UnreadCard(): ReactNode {
  const { t } = useTranslation('home');
  const conversationsQuery = useWorkspaceList('conversations');
  const unreadTotal = useUnreadTotal();
  const totalLabel = unreadTotal > 0 && (
    <AppText color="textMuted">{formatBadgeCount(unreadTotal)}</AppText>
  );

  return (
    <SectionCard title={t('unread.title')} trailing={totalLabel}>
      <QueryView query={conversationsQuery}>
        {(conversations) => <UnreadConversations conversations={conversations} />}
      </QueryView>
    </SectionCard>
  );
}

function UnreadConversations({ conversations }: { conversations: Conversation[] }): ReactNode {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const unreadConversations = orderBy(
    conversations.filter((conversation) => getBadgeCount(conversation) > 0),
    ['lastMessageAt'],
    ['desc'],
  );

  if (unreadConversations.length === 0) {
    return (
      <>
        <Divider />
        <ListRow
          leading={<IconTile icon="checkmark-done" tone="green" />}
          title={t('unread.emptyTitle')}
          subtitle={t('unread.emptyHint')}
        />
      </>
    );
  }
  return (
    <>
      {unreadConversations.slice(0, MAX_ROW_COUNT).map((conversation) => (
        <Fragment key={conversation.id}>
          <Divider />
          <ConversationListItem conversation={conversation} onPress={openConversation} />
        </Fragment>
      ))}
      <OverflowRow
        hiddenCount={unreadConversations.length - MAX_ROW_COUNT}
        onPress={() => navigation.navigate('Chat')}
      />
    </>
  );
}
