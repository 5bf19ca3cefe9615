import { useNavigation } from '@react-navigation/native';

import { useLayout } from '../../../theme';

/** Returns a function that opens a conversation beside the list where the layout has room. */
export function useOpenConversation(): (conversationId: string) => void {
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  return (conversationId) =>
    isCompact
      ? navigation.navigate('Conversation', { conversationId })
      : navigation.navigate('Chat', { conversationId }, { pop: true });
}
