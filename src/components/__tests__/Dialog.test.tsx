import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { ApiError } from '../../api/ApiError';
import { useToast } from '../../contexts/ToastContext';
import { renderComponent, setOnline } from '../../testing';
import { findUnlabelledControls } from '../../testing/accessibilityAudit';
import {
  fillField,
  mockBackButton,
  pressButton,
  pressControl,
  resizeWindow,
} from '../../testing/userSteps';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { MenuButton } from '../MenuButton';
import { TextInputDialog } from '../TextInputDialog';

function RenameMenu({ onSubmit }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuButton label="More" items={[{ label: 'Rename', onPress: () => setIsOpen(true) }]} />
      {isOpen && (
        <TextInputDialog
          title="Rename"
          label="Name"
          schema={{ minLength: 1, maxLength: 10 }}
          onSubmit={onSubmit}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function ToastButton() {
  const { showToast } = useToast();
  return <Button label="Copy" onPress={() => showToast({ message: 'Copied' })} />;
}

async function openRenameDialog(onSubmit = jest.fn()) {
  await renderComponent(<RenameMenu onSubmit={onSubmit} />);
  await pressButton('More');
  await pressControl('menuitem', 'Rename');
}

it('opens from a menu item', async () => {
  await openRenameDialog();
  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('hides the screen behind it from screen readers', async () => {
  await openRenameDialog();
  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

it('hides its backdrop from screen readers', async () => {
  await openRenameDialog();
  expect(findUnlabelledControls()).toEqual([]);
});

it('scrolls its footer with its fields on a phone in landscape', async () => {
  await openRenameDialog();
  await resizeWindow(844, 390);
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  expect(scrollView).toContainElement(screen.getByRole('button', { name: 'Save' }));
});

it('closes on Android’s back button', async () => {
  const pressBackButton = mockBackButton();
  await openRenameDialog();
  await pressBackButton();
  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await openRenameDialog();
  await fillField('Name', 'Launch');
  await pressButton('Close');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('closes only the topmost dialog on Android’s back button', async () => {
  const pressBackButton = mockBackButton();
  await openRenameDialog();
  await fillField('Name', 'Launch');
  await pressButton('Close');
  await pressBackButton();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Launch');
});

it('keeps the text beside the error of a failed save', async () => {
  await openRenameDialog(jest.fn().mockRejectedValue(ApiError.fromNetworkFailure('timeout')));
  await fillField('Name', 'Launch');
  await pressButton('Save');
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Launch');
});

it('disables its submit button offline, with the reason', async () => {
  await openRenameDialog();
  await setOnline(false);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText(/This needs a connection/)).toBeOnTheScreen();
});

it('leaves a toast accessible', async () => {
  await renderComponent(
    <Dialog title="Share" onClose={jest.fn()}>
      <ToastButton />
    </Dialog>,
  );
  await pressButton('Copy');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});
