import { buildConversation } from '../../../testing/builders';
import { buildChannel } from '../../../testing/conversationBuilders';
import { buildConversationSections } from '../services/conversationSections';

function listNames(conversations) {
  return buildConversationSections(conversations, true).flatMap(({ data }) =>
    data.map(({ name }) => name),
  );
}

it('puts #general before the other channels', () => {
  const channels = ['design', 'general', 'leads'].map((name) => buildChannel(name));

  expect(listNames(channels)).toEqual(['general', 'design', 'leads']);
});

it('sorts projects by their last message', () => {
  const conversations = [
    buildConversation({ name: 'Silent' }),
    buildConversation({ name: 'Older', lastMessageAt: '2027-01-01T09:00:00Z' }),
    buildConversation({ name: 'Newer', lastMessageAt: '2027-01-02T09:00:00Z' }),
  ];

  expect(listNames(conversations)).toEqual(['Newer', 'Older', 'Silent']);
});

it('omits a channel that the user has not joined', () => {
  expect(listNames([buildChannel('design', { isMember: false })])).toEqual([]);
});

it('lists an archived project only while it has unread messages', () => {
  const permissions = { canPost: false, canManage: false, canLeave: false };
  const conversations = [
    buildConversation({ name: 'Read', permissions }),
    buildConversation({ name: 'Unread', permissions, unreadCount: 1 }),
  ];

  expect(listNames(conversations)).toEqual(['Unread']);
});
