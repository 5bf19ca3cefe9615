import { screen, within } from '@testing-library/react-native';

import { renderComponent } from '../../../testing';
import { findUnlabelledControls } from '../../../testing/accessibilityAudit';
import { installFakeTimers } from '../../../testing/timers';
import { pressButton } from '../../../testing/userSteps';
import { sizes } from '../../../theme';
import { EmojiPicker } from '../components/EmojiPicker';
import { buildNumberedMessages, renderConversation } from './renderChat';

beforeEach(installFakeTimers);

describe('the emoji picker', () => {
  it('gives each control a role and a name', async () => {
    await renderComponent(<EmojiPicker onSelect={jest.fn()} onClose={jest.fn()} />);

    expect(await screen.findByRole('button', { name: 'grinning face' })).toBeOnTheScreen();
    expect(findUnlabelledControls()).toEqual([]);
  });

  it('reports the selected category', async () => {
    await renderComponent(<EmojiPicker onSelect={jest.fn()} onClose={jest.fn()} />);

    await pressButton('Food and drink');

    expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Food and drink');
  });
});

describe('the menu button of a message without an avatar', () => {
  async function renderMenuButton(deviceOptions) {
    await renderConversation({ messages: buildNumberedMessages(2), deviceOptions });
    const buttons = await screen.findAllByRole('button', { name: /^Actions for the message/ });
    return buttons.find((button) => within(button.parent).queryByText('Message 2'));
  }

  it('is a full touch target for a screen reader', async () => {
    const button = await renderMenuButton({ isScreenReaderEnabled: true });

    expect(button).toHaveStyle({ minHeight: sizes.touchTarget });
  });

  it('ignores touches otherwise', async () => {
    const button = await renderMenuButton({ isScreenReaderEnabled: false });

    expect(button).toHaveStyle({ pointerEvents: 'none' });
  });
});
