import { setTimeout as waitRealTime } from 'node:timers/promises';

import axios, { AxiosError } from 'axios';
import { delay, noop } from 'es-toolkit';
import { WebSocket } from 'ws';

export type Fault = 'none' | 'drop' | 'repeat' | 'shortDelay' | 'longDelay';

/** The long delay exceeds the timeouts of both a request and an acknowledgement. */
const DELAYS_MS = { shortDelay: 2_000, longDelay: 25_000 };
const CLOCK_STEP_MS = 500;

const sendHttpRequest = axios.getAdapter('http');

/** The link between a device and the server. Each request, response and frame takes one fault. */
export class FaultyNetwork {
  private isConnected = true;
  private faults: Fault[] = [];
  private requestCount = 0;
  /** For each socket, the number of replies that the server owes, its handshake included. */
  private readonly owedReplyCounts = new Map<WebSocket, number>();
  private readonly socketsWithLostEvents = new Set<WebSocket>();
  private readonly halfOpenSockets = new Set<WebSocket>();

  setFaults(faults: Fault[]) {
    this.faults = [...faults];
  }

  /** TCP loses a frame only together with its connection, which the app then notices. */
  endFaults() {
    this.faults = [];
    this.socketsWithLostEvents.forEach((socket) => socket.terminate());
  }

  setConnected(isConnected: boolean) {
    this.isConnected = isConnected;
  }

  closeSockets() {
    this.owedReplyCounts.forEach((_count, socket) => socket.terminate());
  }

  /** Ends the open connections without telling the device, as an expired NAT mapping does. */
  makeSocketsHalfOpen() {
    this.owedReplyCounts.forEach((_count, socket) => this.halfOpenSockets.add(socket));
    this.closeSockets();
  }

  /** The fake clock stands still while the server works, so a slow machine causes no timeout. */
  async advanceTime(durationMs: number) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += CLOCK_STEP_MS) {
      await this.waitUntilIdle();
      await jest.advanceTimersByTimeAsync(CLOCK_STEP_MS);
    }
    await this.waitUntilIdle();
  }

  async waitUntilIdle() {
    do {
      await waitRealTime(1);
    } while (this.requestCount > 0 || [...this.owedReplyCounts.values()].some(Boolean));
  }

  /** An axios adapter. */
  readonly sendRequest = (config) =>
    new Promise((resolve, reject) => {
      setTimeout(() => reject(new AxiosError('timeout', 'ETIMEDOUT', config)), config.timeout);
      this.transmit(async () => {
        this.requestCount += 1;
        await sendHttpRequest({ ...config, timeout: 0, signal: undefined, proxy: false }).then(
          (response) => this.transmit(() => resolve(response)),
          (error) => this.transmit(() => reject(error)),
        );
        this.requestCount -= 1;
      });
    });

  readonly createSocket = (url: string, token: string) => {
    const socket = new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
    const addOwedReplies = (count: number) =>
      this.owedReplyCounts.set(socket, (this.owedReplyCounts.get(socket) ?? 0) + count);
    const transmitToServer = this.createOrderedChannel();
    const transmitToDevice = this.createOrderedChannel(() =>
      this.socketsWithLostEvents.add(socket),
    );
    const deviceSocket = {
      send: (frame: string) =>
        transmitToServer(() => {
          if (socket.readyState === WebSocket.OPEN) {
            addOwedReplies(1);
            socket.send(frame);
          }
        }),
      close: () => socket.terminate(),
    };

    addOwedReplies(1);
    socket.on('open', () => {
      addOwedReplies(-1);
      deviceSocket.onopen?.();
    });
    socket.on('message', (frame) => {
      if (['ack', 'error', 'pong'].includes(JSON.parse(frame).type)) addOwedReplies(-1);
      transmitToDevice(() => deviceSocket.onmessage?.({ data: String(frame) }));
    });
    // A `close` event follows every error.
    socket.on('error', noop);
    socket.on('close', () => {
      this.owedReplyCounts.delete(socket);
      if (!this.halfOpenSockets.has(socket)) deviceSocket.onclose?.();
    });
    return deviceSocket;
  };

  private takeFault(): Fault {
    return this.isConnected ? (this.faults.shift() ?? 'none') : 'drop';
  }

  private transmit(deliver: () => void) {
    void applyFault(this.takeFault(), deliver);
  }

  /** A delayed frame holds back the later frames in the same direction. */
  private createOrderedChannel(onDrop = noop) {
    let lastDelivery = Promise.resolve();
    return (deliver: () => void) => {
      const fault = this.takeFault();
      if (fault === 'drop') onDrop();
      lastDelivery = lastDelivery.then(() => applyFault(fault, deliver));
    };
  }
}

async function applyFault(fault: Fault, deliver: () => void) {
  if (fault in DELAYS_MS) await delay(DELAYS_MS[fault]);
  if (fault !== 'drop') deliver();
  if (fault === 'repeat') deliver();
}
