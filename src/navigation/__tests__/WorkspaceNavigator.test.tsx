import { act, screen } from '@testing-library/react-native';

import { buildConversation, buildGuestWorkspace, CONVERSATION_ID, renderApp } from '../../testing';
import { listControlNames } from '../../testing/accessibilityAudit';
import { fillField, pressButton, pressControl, resizeWindow } from '../../testing/userSteps';
import { navigationRef } from '../navigationRef';

const CONVERSATION_OPTIONS = {
  route: 'Conversation',
  params: { conversationId: CONVERSATION_ID },
  store: { conversations: [buildConversation()] },
};

it('gives a guest no Docs tab', async () => {
  await renderApp({ store: { workspaces: [buildGuestWorkspace()] } });
  expect(listControlNames('tablist')).toEqual(['Home', 'Projects', 'Chat']);
});

it('hides the tabs in a conversation on a phone', async () => {
  await renderApp(CONVERSATION_OPTIONS);
  expect(listControlNames('tablist')).toHaveLength(0);
});

it('keeps the tabs in a conversation on a tablet', async () => {
  await renderApp({ ...CONVERSATION_OPTIONS, size: 'tablet' });
  expect(listControlNames('tablist')).toHaveLength(4);
});

it('keeps a screen’s state when the tabs become a rail', async () => {
  await renderApp({ route: 'Members' });
  await fillField('Search members', 'jon');
  await resizeWindow(1180, 820);
  expect(screen.getByLabelText('Search members')).toHaveDisplayValue('jon');
});

it('selects the tab whose root route is opened from another tab', async () => {
  await renderApp();
  await act(() => navigationRef.navigate('Projects'));
  expect(screen.getByRole('button', { name: 'Projects' })).toBeSelected();
});

it('closes Profile when the user changes tab', async () => {
  await renderApp();
  await pressButton('Profile');
  await pressControl('tab', 'Projects');
  await pressControl('tab', 'Home');
  expect(navigationRef.getCurrentRoute().name).toBe('Home');
});

it('labels the Chat tab with the unread count', async () => {
  await renderApp({ store: { conversations: [buildConversation({ unreadCount: 7 })] } });
  expect(screen.getByRole('button', { name: 'Chat, 7 unread' })).toBeOnTheScreen();
});
