import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { range } from 'es-toolkit';

import { ApiError } from '../../api/ApiError';
import { buildLocalFile, buildTask } from '../../testing/builders';
import { buildSendMutation, buildTaskUpdateMutation } from '../../testing/mutationBuilders';
import { advanceTime, startSyncClient } from '../../testing/startSyncClient';

const PATCH_ROUTE = 'PATCH /tasks/{taskId}';
const task = buildTask();
const file = buildLocalFile();
const renameMutation = buildTaskUpdateMutation(task.id, { title: 'Renamed' });
const getTexts = (store) => store.messages.map(({ text }) => text);

it('stores an entry before it sends it', async () => {
  const { api, enqueue } = await startSyncClient({ tasks: [task] });
  let keysAtRequest;
  api.setHandler(PATCH_ROUTE, () => {
    keysAtRequest = AsyncStorage.getAllKeys();
    return { revision: 1 };
  });

  const entryId = enqueue(renameMutation);
  await advanceTime();

  expect(await keysAtRequest).toContainEqual(expect.stringContaining(entryId));
});

it('keeps the order when the first message times out once', async () => {
  const { socket, store, enqueue } = await startSyncClient();
  socket.dropNextSend();

  ['A', 'B', 'C'].forEach((text) => enqueue(buildSendMutation(text)));
  await advanceTime(15_000);

  expect(getTexts(store)).toEqual(['A', 'B', 'C']);
});

it('repeats the Idempotency-Key on a retry', async () => {
  const { api, enqueue } = await startSyncClient({ tasks: [task] });
  api.failNextRequest(PATCH_ROUTE);

  const entryId = enqueue(renameMutation);
  await advanceTime(1_000);

  expect(api.getRequests(PATCH_ROUTE).map(({ headers }) => headers['Idempotency-Key'])).toEqual([
    entryId,
    entryId,
  ]);
});

it('does not fail an entry during an hour offline', async () => {
  const { store, enqueue } = await startSyncClient();
  onlineManager.setOnline(false);
  enqueue(buildSendMutation('From the train'));
  await advanceTime(3_600_000);

  onlineManager.setOnline(true);
  await advanceTime();

  expect(getTexts(store)).toEqual(['From the train']);
});

it('fails an entry after repeated 5xx responses', async () => {
  const { api, client, enqueue } = await startSyncClient({ tasks: [task] });
  api.setHandler(PATCH_ROUTE, () => {
    throw new ApiError(500, { code: 'internal_error', message: 'Injected failure' });
  });

  enqueue(renameMutation);
  await advanceTime(60_000);

  expect(client.outbox.getEntries()).toMatchObject([{ status: 'failed' }]);
});

it('keeps the text of an entry that gets a 403 response', async () => {
  const { socket, client, enqueue } = await startSyncClient();
  socket.rejectNextSend(403, 'forbidden');

  enqueue(buildSendMutation('Hello'));
  await advanceTime();

  expect(client.outbox.getEntries()).toMatchObject([
    { status: 'failed', error: { code: 'forbidden' }, mutation: { text: 'Hello' } },
  ]);
});

it('holds back only the entries that reference a failed one', async () => {
  const { socket, store, enqueue } = await startSyncClient();
  const failedMutation = buildSendMutation('Failed');
  socket.rejectNextSend(422, 'validation_failed');

  enqueue(failedMutation);
  enqueue(buildSendMutation('Reply', { parentId: failedMutation.targetId }));
  enqueue(buildSendMutation('Unrelated'));
  await advanceTime();

  expect(getTexts(store)).toEqual(['Unrelated']);
});

it('discards the edit of a discarded message with it', async () => {
  const { client, enqueue } = await startSyncClient();
  onlineManager.setOnline(false);
  const mutation = buildSendMutation('Helo');
  const entryId = enqueue(mutation);
  enqueue({ ...mutation, type: 'message.edit', text: 'Hello' });

  client.outbox.discardEntry(entryId);

  expect(client.outbox.getEntries()).toEqual([]);
});

it('removes an entry once its result is stored', async () => {
  const { client, enqueue } = await startSyncClient({ tasks: [task] });

  enqueue(renameMutation);
  await advanceTime(2_000);

  expect(client.outbox.getEntries()).toEqual([]);
});

describe('an entry with files', () => {
  it('does not hold back other messages while it uploads', async () => {
    const { device, store, enqueue } = await startSyncClient();
    device.uploader.uploadFile.mockReturnValue(new Promise(() => {}));

    enqueue(buildSendMutation('With a file', { files: [file] }));
    enqueue(buildSendMutation('Text only'));
    await advanceTime();

    expect(getTexts(store)).toEqual(['Text only']);
  });

  it('waits with the upload while offline', async () => {
    const { device, enqueue } = await startSyncClient();
    onlineManager.setOnline(false);

    enqueue(buildSendMutation('', { files: [file] }));
    await advanceTime(60_000);

    expect(device.uploader.uploadFile).not.toHaveBeenCalled();
  });

  it('uploads again when a handle has expired', async () => {
    const { device, socket, enqueue } = await startSyncClient();
    socket.rejectNextSend(422, 'attachment_not_found');

    enqueue(buildSendMutation('', { files: [file] }));
    await advanceTime(1_000);

    expect(device.uploader.uploadFile).toHaveBeenCalledTimes(2);
  });

  it('counts only consecutive upload failures', async () => {
    const { device, store, enqueue } = await startSyncClient();
    const files = range(6).map((index) => ({ ...file, id: `file-${index}` }));
    const { uploadFile } = device.uploader;
    const uploadSuccessfully = uploadFile.getMockImplementation();
    files.forEach(() =>
      uploadFile
        .mockRejectedValueOnce(new Error('Connection reset'))
        .mockImplementationOnce(uploadSuccessfully),
    );

    enqueue(buildSendMutation('Six photos', { files }));
    await advanceTime(60_000);

    expect(getTexts(store)).toEqual(['Six photos']);
  });

  it('deletes its local files after the acknowledgement', async () => {
    const { device, enqueue } = await startSyncClient();

    enqueue(buildSendMutation('', { files: [file] }));
    await advanceTime(2_000);

    expect(device.fileStore.deleteLocalFile).toHaveBeenCalledWith(file);
  });
});
