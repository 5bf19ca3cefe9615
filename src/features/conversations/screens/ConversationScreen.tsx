import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PaneHeader } from '../../../components/PaneHeader';
import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../theme';
import { ConversationView } from '../../chat/components/ConversationView';
import { ConversationHeader } from '../components/ConversationHeader';
import { PushedChatPanes } from '../components/PushedChatPanes';
import { useConversationQuery } from '../../chat/hooks/useConversationQuery';

export function ConversationScreen({
  route,
}: StaticScreenProps<{ conversationId: string; messageId?: string }>): ReactNode {
  const { conversationId, messageId } = route.params;
  const { t } = useTranslation('conversations');
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  const { data: conversation } = useConversationQuery(conversationId);
  if (!isCompact) return <PushedChatPanes conversationId={conversationId} messageId={messageId} />;

  const goBack = () => navigation.goBack();
  const header = conversation ? (
    <ConversationHeader
      conversation={conversation}
      onPressDetails={() => navigation.navigate('ConversationDetails', { conversationId })}
      onBack={goBack}
    />
  ) : (
    <PaneHeader title={t('title')} onBack={goBack} />
  );
  return (
    <Screen header={header}>
      <ConversationView
        conversationId={conversationId}
        messageId={messageId}
        onOpenThread={(parentId, replyId) =>
          navigation.navigate('Thread', { conversationId, parentId, messageId: replyId })
        }
      />
    </Screen>
  );
}
