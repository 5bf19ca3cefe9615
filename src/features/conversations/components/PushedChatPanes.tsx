import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useOpenConversation } from '../hooks/useOpenConversation';
import { ChatPanes, type SidePaneState } from './ChatPanes';

interface PushedChatPanesProps {
  conversationId: string;
  messageId?: string;
  initialPane?: SidePaneState;
}

/** The panes on a route above the tab's root. Selecting in their list opens the Chat tab. */
export function PushedChatPanes({ initialPane, ...target }: PushedChatPanesProps): ReactNode {
  const navigation = useNavigation();
  const openConversation = useOpenConversation();
  const [pane, setPane] = useState(initialPane);
  const goBack = () => navigation.goBack();
  return (
    <ChatPanes
      {...target}
      requestedPane={pane}
      onPaneChange={setPane}
      onSelect={openConversation}
      onDeselect={goBack}
      onBack={goBack}
    />
  );
}
