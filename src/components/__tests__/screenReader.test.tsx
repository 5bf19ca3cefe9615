import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { useToast } from '../../contexts/ToastContext';
import { renderComponent } from '../../testing';
import { advanceTimers, installFakeTimers } from '../../testing/timers';
import { pressButton, pressControl } from '../../testing/userSteps';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Menu } from '../Menu';
import { MenuButton } from '../MenuButton';
import { PaneHeader } from '../PaneHeader';
import { Screen } from '../Screen';
import { SidePane } from '../SidePane';
import { TextField } from '../TextField';

const TRANSITION_TIMEOUT_MS = 500;

function getFocusedView() {
  return jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.lastCall[0];
}

function listAnnouncements() {
  const { calls } = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock;
  return calls.map(([message]) => message);
}

beforeEach(() => {
  installFakeTimers();
  jest.clearAllMocks();
});

describe('an overlay', () => {
  function ShareMenu() {
    const [isOpen, setIsOpen] = useState(false);
    const items = [{ label: 'Share', onPress: () => setIsOpen(true) }];
    return (
      <>
        <MenuButton label="More" title="Page options" items={items} />
        {isOpen && <Dialog title="Share this page" onClose={() => setIsOpen(false)} />}
      </>
    );
  }

  it('moves the focus to a dialog’s title', async () => {
    await renderComponent(<ShareMenu />);
    await pressButton('More');
    await pressControl('menuitem', 'Share');
    await advanceTimers(TRANSITION_TIMEOUT_MS);
    expect(getFocusedView().props.children).toBe('Share this page');
  });

  it('moves the focus to a popover’s hidden title', async () => {
    await renderComponent(<ShareMenu />, { size: 'tablet' });
    await pressButton('More');
    await advanceTimers(TRANSITION_TIMEOUT_MS);
    expect(getFocusedView().props['aria-label']).toBe('Page options');
  });

  it('returns the focus from a dialog to the button of the menu that opened it', async () => {
    const menuButton = { isConnected: true };
    await renderComponent(<ShareMenu />);
    await fireEvent(screen.getByLabelText('More'), 'press', { currentTarget: menuButton });
    await pressControl('menuitem', 'Share');
    await advanceTimers(TRANSITION_TIMEOUT_MS);
    await pressButton('Close');
    await advanceTimers(TRANSITION_TIMEOUT_MS);
    expect(getFocusedView()).toBe(menuButton);
  });
});

describe('a menu item', () => {
  const menu = <Menu items={[{ label: 'Newest first', isSelected: true }]} />;

  it('has a role that the platform speaks', async () => {
    await renderComponent(menu);
    const expectedRole = Platform.select({ ios: 'button', android: 'menuitem' });
    expect(screen.getByLabelText('Newest first')).toHaveProp('role', expectedRole);
  });

  it('reports its check mark', async () => {
    await renderComponent(menu);
    expect(screen.getByLabelText('Newest first')).toBeSelected();
  });
});

describe('a side pane', () => {
  const screenWithPane = (
    <Screen
      title="Launch"
      pane={
        <SidePane>
          <PaneHeader title="Thread" />
        </SidePane>
      }
    />
  );

  it('moves the focus to its title', async () => {
    await renderComponent(screenWithPane, { size: 'tablet' });
    await advanceTimers(TRANSITION_TIMEOUT_MS);
    expect(getFocusedView().props.children).toBe('Thread');
  });

  it('hides the content that it slides over', async () => {
    await renderComponent(screenWithPane, { size: 'portrait' });
    expect(screen.queryByRole('heading', { name: 'Launch' })).toBeNull();
  });

  it('leaves the content reachable when docked', async () => {
    await renderComponent(screenWithPane, { size: 'tablet' });
    expect(screen.getByRole('heading', { name: 'Launch' })).toBeOnTheScreen();
  });
});

describe('a toast', () => {
  const UNDO_ACTION = { label: 'Undo', onPress: jest.fn() };

  function DeleteButton({ action }) {
    const { showToast } = useToast();
    return <Button label="Delete" onPress={() => showToast({ message: 'Deleted', action })} />;
  }

  it('is announced each time that it is shown', async () => {
    await renderComponent(<DeleteButton />);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(listAnnouncements()).toEqual(['Deleted', 'Deleted']);
  });

  it('announces its action', async () => {
    await renderComponent(<DeleteButton action={UNDO_ACTION} />);
    await pressButton('Delete');
    expect(listAnnouncements()).toEqual(['Deleted. Undo is available at the top of the screen.']);
  });

  it.each([
    ['times out without a screen reader', false, 0],
    ['keeps its action for a screen reader', true, 1],
  ])('%s', async (_, isScreenReaderEnabled, expectedButtonCount) => {
    await renderComponent(<DeleteButton action={UNDO_ACTION} />, { isScreenReaderEnabled });
    await pressButton('Delete');
    await advanceTimers(10_000);
    expect(screen.queryAllByRole('button', { name: 'Undo' })).toHaveLength(expectedButtonCount);
  });
});

it('announces the error of a field', async () => {
  await renderComponent(<TextField label="Name" error="This can’t be empty." />);
  expect(listAnnouncements()).toEqual(['This can’t be empty.']);
});
