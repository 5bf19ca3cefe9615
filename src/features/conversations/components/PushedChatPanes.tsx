import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { useOpenConversation } from '../hooks/useOpenConversation';
import { ChatPanes } from './ChatPanes';

type PushedChatPanesProps = Pick<
  ComponentProps<typeof ChatPanes>,
  'conversationId' | 'messageId' | 'initialPane'
>;

/** The panes on a route above the tab's root. Selecting in their list opens the Chat tab. */
export function PushedChatPanes(props: PushedChatPanesProps): ReactNode {
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const goBack = () => navigation.goBack();
  return <ChatPanes {...props} onSelect={openConversation} onDeselect={goBack} onBack={goBack} />;
}
