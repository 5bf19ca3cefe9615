import { screen, waitFor } from '@testing-library/react-native';

import { buildLocalFile, renderComponent, setAppState, setOnline } from '../../../testing';
import { pressButton } from '../../../testing/userSteps';
import { AttachSheet } from '../components/AttachSheet';

const SETTINGS_LABEL = 'Allow access in Settings';
const OVERSIZED_FILE = buildLocalFile({ name: 'Film.mov', sizeBytes: 150 * 1024 * 1024 });

async function renderSheet(pickedFiles = [], props = {}) {
  const callbacks = { onPick: jest.fn(), onClose: jest.fn() };
  const { device } = await renderComponent(
    <AttachSheet remainingCount={10} {...callbacks} {...props} />,
  );
  device.filePicker.pickFiles.mockResolvedValue(pickedFiles);
  return { device, ...callbacks };
}

it('requests no permission until a source is chosen', async () => {
  const { device } = await renderSheet();

  await pressButton(/Camera/);

  expect(device.filePicker.requestPermission.mock.calls).toEqual([['camera']]);
});

it('reports the picked files and closes', async () => {
  const file = buildLocalFile();
  const { onPick, onClose } = await renderSheet([file]);

  await pressButton(/File/);

  expect(onPick).toHaveBeenCalledWith([file]);
  expect(onClose).toHaveBeenCalled();
});

it('picks files while offline', async () => {
  const { onPick } = await renderSheet([buildLocalFile()]);
  await setOnline(false);

  await pressButton(/Photo library/);

  expect(onPick).toHaveBeenCalled();
});

it('stays open and names the size limit for an oversized file', async () => {
  const { onClose } = await renderSheet([OVERSIZED_FILE, buildLocalFile()]);

  await pressButton(/File/);

  expect(screen.getByText('“Film.mov” is larger than the 100 MB limit.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

it('deletes the local copy of a rejected file only', async () => {
  const { device } = await renderSheet([OVERSIZED_FILE, buildLocalFile()]);

  await pressButton(/File/);

  expect(device.fileStore.deleteLocalFile.mock.calls).toEqual([[OVERSIZED_FILE]]);
});

it('explains a picker failure', async () => {
  const { device } = await renderSheet();
  device.filePicker.pickFiles.mockRejectedValue(new Error('No space left on device'));

  await pressButton(/File/);

  expect(screen.getByText(/free space/)).toBeOnTheScreen();
});

it('disables the sources when remainingCount is 0', async () => {
  await renderSheet([], { remainingCount: 0 });

  expect(screen.getByRole('button', { name: /File/ })).toBeDisabled();
});

describe('after photo access is denied', () => {
  async function denyPhotoAccess() {
    const { device } = await renderSheet();
    device.filePicker.requestPermission.mockResolvedValueOnce('denied');
    await pressButton(/Photo library/);
    return device;
  }

  it('links to the system settings', async () => {
    const device = await denyPhotoAccess();

    await pressButton(SETTINGS_LABEL);

    expect(device.openSettings).toHaveBeenCalled();
  });

  it('opens only the document picker', async () => {
    const device = await denyPhotoAccess();

    await pressButton(/File/);

    expect(device.filePicker.pickFiles.mock.calls).toEqual([['documents', expect.anything()]]);
  });

  it('removes the hint when the app returns with access granted', async () => {
    await denyPhotoAccess();

    await setAppState('background');
    await setAppState('active');

    await waitFor(() => expect(screen.queryByText(SETTINGS_LABEL)).toBeNull());
  });
});
