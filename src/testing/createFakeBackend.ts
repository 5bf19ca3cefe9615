import { FakeApiClient } from './FakeApiClient';
import { createFakeDeviceServices } from './fakeDeviceServices';
import { FakeSocket } from './FakeSocket';
import { FakeStore } from './FakeStore';

export const SERVER_URL = 'https://crewfox.test';

/** Wires the stand-ins for the server and the device around one store. */
export function createFakeBackend(rows: Partial<FakeStore> = {}) {
  const store = new FakeStore(rows);
  const socket = new FakeSocket(store);
  const device = createFakeDeviceServices({ createSocket: socket.createSocket });
  return { store, api: new FakeApiClient(store), socket, device };
}
