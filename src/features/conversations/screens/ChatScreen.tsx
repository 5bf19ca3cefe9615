import {
  CommonActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { useLayout } from '../../../theme';
import { ChatPanes, type SidePaneState } from '../components/ChatPanes';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { useSelectedConversationId } from '../hooks/useSelectedConversationId';

export function ChatScreen({
  route,
}: StaticScreenProps<{ conversationId?: string } | undefined>): ReactNode {
  const requestedId = route.params?.conversationId;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isCompact } = useLayout();
  const openConversation = useOpenConversation();
  const selectedId = useSelectedConversationId(requestedId);
  const [pane, setPane] = useState<SidePaneState>();

  function setRequestedId(conversationId: string | undefined) {
    navigation.dispatch(CommonActions.setParams({ conversationId }));
  }

  function selectConversation(conversationId: string) {
    setPane(undefined);
    openConversation(conversationId);
  }

  function changePane(nextPane: SidePaneState | undefined) {
    setPane(nextPane);
    if (nextPane) setRequestedId(nextPane.conversationId);
  }

  const moveSelectionToRoutes = useEffectEvent((conversationId: string) => {
    setRequestedId(undefined);
    navigation.navigate('Conversation', { conversationId });
    if (pane?.type === 'thread' && pane.conversationId === conversationId) {
      navigation.navigate('Thread', { conversationId, parentId: pane.parentId });
    }
  });

  // A compact layout has no panes, as after entering split screen.
  useEffect(() => {
    if (requestedId && isCompact && isFocused) moveSelectionToRoutes(requestedId);
  }, [requestedId, isCompact, isFocused]);

  return (
    <ChatPanes
      conversationId={selectedId}
      requestedPane={pane}
      onPaneChange={changePane}
      onSelect={selectConversation}
      onDeselect={() => setRequestedId(undefined)}
    />
  );
}
