import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildAttachment,
  flushUpdates,
  PROJECT_ID,
  renderComponent,
  setOnline,
} from '../../../testing';
import { pressButton } from '../../../testing/userSteps';
import { AttachmentList } from '../components/AttachmentList';
import { buildImage } from './buildImage';

const DOCUMENT = buildAttachment({ id: 'document', name: 'Plan.pdf' });
const IMAGES = [buildImage('first.png'), buildImage('second.png')];

async function renderList(attachments, props = {}) {
  const { device } = await renderComponent(
    <AttachmentList attachments={attachments} scopeId={PROJECT_ID} {...props} />,
  );
  return device;
}

function downloadUntilAborted({ signal, onProgress }) {
  onProgress(0.4);
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

describe('file card', () => {
  it('downloads into the cache of the scope with the session token', async () => {
    const { fileStore } = await renderList([DOCUMENT]);

    await pressButton('Download Plan.pdf');

    expect(fileStore.downloadFile.mock.lastCall[0]).toMatchObject({
      url: expect.stringContaining(DOCUMENT.url),
      headers: { Authorization: expect.stringMatching(/^Bearer .+/) },
      scopeId: PROJECT_ID,
    });
  });

  it('shares the downloaded file', async () => {
    const { sharing } = await renderList([DOCUMENT]);

    await pressButton('Download Plan.pdf');

    expect(sharing.shareFile).toHaveBeenCalledWith({
      uri: 'file:///downloads/document',
      name: 'Plan.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('shows the download progress', async () => {
    const { fileStore } = await renderList([DOCUMENT]);
    fileStore.downloadFile.mockImplementation(downloadUntilAborted);

    await pressButton('Download Plan.pdf');

    expect(screen.getByText('40% of 5 MB')).toBeVisible();
  });

  it('cancels a download without an error', async () => {
    const { fileStore } = await renderList([DOCUMENT]);
    fileStore.downloadFile.mockImplementation(downloadUntilAborted);
    await pressButton('Download Plan.pdf');

    await pressButton('Cancel download of Plan.pdf');

    expect(screen.getByText('PDF · 5 MB')).toBeVisible();
    expect(screen.queryByText(/couldn’t be downloaded/)).toBeNull();
  });

  it('explains that an uncached file needs a connection', async () => {
    const { fileStore } = await renderList([DOCUMENT]);
    fileStore.downloadFile.mockRejectedValue(new Error('Network unreachable'));
    await setOnline(false);

    await pressButton('Download Plan.pdf');

    expect(screen.getByText(/isn’t on this device yet/)).toBeOnTheScreen();
  });
});

it.each([DOCUMENT, IMAGES[0]])('reports the removal of $name', async (attachment) => {
  const onRemove = jest.fn();
  await renderList([attachment], { onRemove });

  await pressButton(`Remove ${attachment.name}`);

  expect(onRemove).toHaveBeenCalledWith(attachment);
});

describe('image viewer', () => {
  async function swipeImage(translation) {
    const gesture = getByGestureTestId('zoom-pan');
    await act(() => fireGestureHandler(gesture, [{ state: State.END, ...translation }]));
    await flushUpdates();
  }

  it('opens at the pressed image', async () => {
    await renderList(IMAGES);

    await pressButton('View second.png');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('moves to the next image on a left swipe', async () => {
    await renderList(IMAGES);
    await pressButton('View first.png');

    await swipeImage({ translationX: -200 });

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
  });

  it('closes on a downward swipe', async () => {
    await renderList(IMAGES);
    await pressButton('View first.png');

    await swipeImage({ translationY: 200 });

    expect(screen.queryByText('1 of 2')).toBeNull();
  });

  it('shares the displayed image', async () => {
    const { sharing } = await renderList(IMAGES);
    await pressButton('View first.png');

    await pressButton('Next picture');
    await pressButton('Save or share');

    expect(sharing.shareFile.mock.lastCall[0].name).toBe('second.png');
  });

  it('loads only the thumbnail of an image that is too large to draw', async () => {
    const { fileStore } = await renderList([{ ...IMAGES[0], width: 8000, height: 6000 }]);

    await pressButton('View first.png');

    const names = fileStore.downloadFile.mock.calls.map(([request]) => request.name);
    expect(new Set(names)).toEqual(new Set(['thumbnail.webp']));
  });
});
