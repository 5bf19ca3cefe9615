import {
  CommonActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { useLayout } from '../../../theme';
import { ChatPanes } from '../components/ChatPanes';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { useSelectedConversationId } from '../hooks/useSelectedConversationId';

export function ChatScreen({
  route,
}: StaticScreenProps<{ conversationId?: string } | undefined>): ReactNode {
  const conversationId = route.params?.conversationId;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { isCompact } = useLayout();
  const openConversation = useOpenConversation();
  const selectedId = useSelectedConversationId(conversationId);

  // A compact layout has no pane for the selection, so it moves to its own route.
  useEffect(() => {
    if (!conversationId || !isCompact || !isFocused) return;
    navigation.dispatch(CommonActions.setParams({ conversationId: undefined }));
    navigation.navigate('Conversation', { conversationId });
  }, [conversationId, isCompact, isFocused, navigation]);

  return (
    <ChatPanes
      conversationId={selectedId}
      onSelect={openConversation}
      onDeselect={() => navigation.dispatch(CommonActions.setParams({ conversationId: undefined }))}
    />
  );
}
