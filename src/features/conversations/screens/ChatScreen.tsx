import {
  CommonActions,
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { Screen } from '../../../components/Screen';
import { useLayout } from '../../../theme';
import { ChatPanes } from '../components/ChatPanes';
import { ConversationListPane } from '../components/list/ConversationListPane';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { useSelectedConversationId } from '../hooks/useSelectedConversationId';

type ChatParams = { conversationId?: string };

export function ChatScreen({ route }: StaticScreenProps<ChatParams | undefined>): ReactNode {
  const { isCompact } = useLayout();
  const conversationId = route.params?.conversationId;
  return isCompact ? (
    <CompactChat conversationId={conversationId} />
  ) : (
    <SplitChat conversationId={conversationId} />
  );
}

function CompactChat({ conversationId }: ChatParams) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const openConversation = useOpenConversation();

  // A selection has no pane in this layout, so it moves to its own route.
  useEffect(() => {
    if (!conversationId || !isFocused) return;
    navigation.dispatch(CommonActions.setParams({ conversationId: undefined }));
    navigation.navigate('Conversation', { conversationId });
  }, [conversationId, isFocused, navigation]);

  return (
    <Screen>
      <ConversationListPane onSelect={openConversation} />
    </Screen>
  );
}

function SplitChat({ conversationId }: ChatParams) {
  const navigation = useNavigation();
  const selectedId = useSelectedConversationId(conversationId);
  const setSelection = (id: string | undefined) =>
    navigation.dispatch(CommonActions.setParams({ conversationId: id }));
  return (
    <ChatPanes
      conversationId={selectedId}
      onSelect={setSelection}
      onDeselect={() => setSelection(undefined)}
    />
  );
}
