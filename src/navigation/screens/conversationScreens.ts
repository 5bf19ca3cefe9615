import { ChannelBrowserScreen } from '../../features/conversations/screens/ChannelBrowserScreen';
import { ChatScreen } from '../../features/conversations/screens/ChatScreen';
import { ConversationDetailsScreen } from '../../features/conversations/screens/ConversationDetailsScreen';
import { ConversationScreen } from '../../features/conversations/screens/ConversationScreen';
import { ThreadScreen } from '../../features/conversations/screens/ThreadScreen';
import type { ScreenTable } from '../routes';

export const conversationScreens = {
  Chat: ChatScreen,
  Conversation: ConversationScreen,
  Thread: ThreadScreen,
  ConversationDetails: ConversationDetailsScreen,
  ChannelBrowser: ChannelBrowserScreen,
} satisfies ScreenTable;
