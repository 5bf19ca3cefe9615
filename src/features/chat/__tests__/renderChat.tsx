import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildConversation,
  buildMessage,
  buildProject,
  CONVERSATION_ID,
  renderComponent,
} from '../../../testing';
import { pressControl } from '../../../testing/userSteps';
import { ConversationView } from '../components/ConversationView';

/** Renders `element` in a workspace with the project "Launch" and its conversation. */
export function renderChat(element, { conversation = {}, deviceOptions = {}, ...store } = {}) {
  return renderComponent(element, {
    ...deviceOptions,
    store: {
      projects: [buildProject()],
      conversations: [buildConversation(conversation)],
      ...store,
    },
  });
}

export async function renderConversation({ props = {}, ...store } = {}) {
  const onOpenThread = jest.fn();
  const backend = await renderChat(
    <ConversationView conversationId={CONVERSATION_ID} onOpenThread={onOpenThread} {...props} />,
    store,
  );
  return { ...backend, onOpenThread };
}

/** Returns "Message 1" to "Message `count`", all sent at the same time. */
export function buildNumberedMessages(count) {
  const sentAt = new Date().toISOString();
  return range(1, count + 1).map((sequence) =>
    buildMessage({ sequence, sentAt, text: `Message ${sequence}` }),
  );
}

export function buildUnreadState(messages, lastReadSequence) {
  const unreadCount = messages.length - lastReadSequence;
  return { lastReadSequence, unreadCount, lastMessageAt: messages.at(-1).sentAt };
}

export function openMessageMenu(message) {
  return act(() => fireGestureHandler(getByGestureTestId(`message-${message.id}`)));
}

export async function selectMenuItem(message, name) {
  await openMessageMenu(message);
  await pressControl('menuitem', name);
}

export function typeMessage(text, label = 'Message Launch') {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}
