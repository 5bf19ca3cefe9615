import { createNativeSocket } from '../createNativeSocket';

it('sends the token as a Bearer header of the handshake', () => {
  globalThis.WebSocket = jest.fn();

  createNativeSocket('wss://crewfox.test/socket', 'token');

  expect(WebSocket).toHaveBeenCalledWith('wss://crewfox.test/socket', undefined, {
    headers: { Authorization: 'Bearer token' },
  });
});
