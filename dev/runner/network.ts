import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

import { SetupError } from './processes';

const POLL_INTERVAL_MS = 200;

/** Returns the address at which a device on the same network reaches this machine. */
export function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? '127.0.0.1';
}

/** Binds and releases `port`, and returns its number. Port 0 selects any free port. */
export async function findFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port);
  try {
    await once(server, 'listening');
  } catch {
    throw new SetupError(`Port ${port} is in use. Stop the program that listens on it.`);
  }
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

/** Polls `url` until it answers with a 2xx status. Rejects with the reason of `signal`. */
export async function waitUntilReachable(url: string, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw signal.reason;
}
