import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../theme';
import { ThreadView } from '../../chat/components/ThreadView';
import { PushedChatPanes } from '../components/PushedChatPanes';
import { useConversationQuery } from '../../chat/hooks/useConversationQuery';
import { useConversationTitleLookup } from '../../chat/hooks/useConversationTitle';

type ThreadParams = { conversationId: string; parentId: string; messageId?: string };

export function ThreadScreen({ route: { params } }: StaticScreenProps<ThreadParams>): ReactNode {
  const { conversationId, parentId } = params;
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const getTitle = useConversationTitleLookup();
  const { data: conversation } = useConversationQuery(conversationId);
  const rootParams = { conversationId, messageId: parentId };

  if (!isCompact) {
    return (
      <PushedChatPanes key={parentId} {...rootParams} initialPane={{ type: 'thread', ...params }} />
    );
  }
  return (
    <Screen
      title={t('thread.title')}
      subtitle={conversation ? getTitle(conversation) : undefined}
      actions={
        conversation && (
          <IconButton
            icon="chatbubbles-outline"
            label={t('thread.openConversation')}
            onPress={() => navigation.navigate('Conversation', rootParams, { pop: true })}
          />
        )
      }
    >
      <ThreadView {...params} />
    </Screen>
  );
}
