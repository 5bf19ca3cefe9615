import { buildSendMutation } from '../../testing/mutationBuilders';
import { advanceTime, startSyncClient } from '../../testing/startSyncClient';

it('keeps a socket that answers its heartbeats', async () => {
  const { socket } = await startSyncClient();

  await advanceTime(300_000);

  expect(socket.connectionCount).toBe(1);
});

it('replaces a half-open socket within 40 seconds', async () => {
  const { socket } = await startSyncClient();

  socket.isResponsive = false;
  await advanceTime(40_000);

  expect(socket.connectionCount).toBe(2);
});

it('replays an unacknowledged send with its clientId after a reconnect', async () => {
  const { socket, enqueue } = await startSyncClient();
  const mutation = buildSendMutation('Hello');
  socket.dropNextSend();
  enqueue(mutation);
  await advanceTime();

  socket.closeConnection();
  await advanceTime(1_000);

  expect(socket.getSentEvents('send').map(({ clientId }) => clientId)).toEqual([
    mutation.targetId,
    mutation.targetId,
  ]);
});
