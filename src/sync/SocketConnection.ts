import { ApiError } from '../api/ApiError';
import type { ClientEvent, MutationResult, ServerEvent } from '../api/generated';
import { buildServerUrl, getAccessToken } from '../api/httpClient';
import type { DeviceServices } from '../device/DeviceServices';
import { getBackoffDelay } from './backoff';

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

type Timer = ReturnType<typeof setTimeout>;
type AcknowledgedEvent = ClientEvent & { clientId: string };

interface PendingRequest {
  event: AcknowledgedEvent;
  resolve: (result: MutationResult) => void;
  reject: (error: ApiError) => void;
}

interface SocketOptions {
  createSocket: DeviceServices['createSocket'];
  onOpen: () => void;
  onConnectionLost: () => void;
}

/** A WebSocket that reconnects with backoff, detects a half-open link and matches acks. */
export class SocketConnection {
  private socket: WebSocket | null = null;
  private isOpen = false;
  private failureCount = 0;
  /** The one scheduled step: a reconnect, a heartbeat or a response timeout. */
  private timer: Timer | undefined;
  private readonly pendingRequests = new Map<string, PendingRequest>();
  private readonly listeners = new Set<(event: ServerEvent) => void>();

  constructor(private readonly options: SocketOptions) {}

  /** Opens the socket, or checks that the open one still responds. */
  connect(): void {
    if (this.isOpen) {
      this.sendHeartbeat();
    } else if (!this.socket) {
      this.openSocket();
    }
  }

  disconnect(): void {
    this.closeSocket();
    for (const [clientId, request] of this.pendingRequests) {
      request.reject(ApiError.fromNetworkFailure(`Socket closed before the ack of ${clientId}`));
    }
  }

  subscribe(listener: (event: ServerEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Sends `event` if the socket is open, and drops it otherwise. */
  sendEvent(event: ClientEvent): void {
    if (this.isOpen) {
      this.socket?.send(JSON.stringify(event));
    }
  }

  /** Sends `event`, again after each reconnect, until its ack, its error or the timeout. */
  sendRequest(event: AcknowledgedEvent): Promise<MutationResult> {
    let timeoutTimer: Timer;
    return new Promise<MutationResult>((resolve, reject) => {
      timeoutTimer = setTimeout(
        () => reject(ApiError.fromNetworkFailure(`No ack for clientId ${event.clientId}`)),
        RESPONSE_TIMEOUT_MS,
      );
      this.pendingRequests.set(event.clientId, { event, resolve, reject });
      this.sendEvent(event);
    }).finally(() => {
      clearTimeout(timeoutTimer);
      this.pendingRequests.delete(event.clientId);
    });
  }

  private openSocket(): void {
    const url = buildServerUrl('/socket').replace(/^http/, 'ws');
    this.socket = this.options.createSocket(url, getAccessToken());
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = ({ data }) => this.handleEvent(JSON.parse(data) as ServerEvent);
    this.socket.onclose = () => this.handleConnectionLoss();
    this.scheduleStep(() => this.handleConnectionLoss(), RESPONSE_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
    }
    this.socket = null;
    this.isOpen = false;
  }

  private handleOpen(): void {
    this.isOpen = true;
    this.sendHeartbeat();
    this.pendingRequests.forEach(({ event }) => this.sendEvent(event));
    this.options.onOpen();
  }

  private handleEvent(event: ServerEvent): void {
    this.failureCount = 0;
    this.scheduleStep(() => this.sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    if (event.type === 'ack') {
      this.pendingRequests.get(event.clientId)?.resolve({ revision: event.revision });
    } else if (event.type === 'error' && event.clientId) {
      const error = ApiError.fromResponse(event.status, event.error);
      this.pendingRequests.get(event.clientId)?.reject(error);
    }
    this.listeners.forEach((listener) => listener(event));
  }

  private handleConnectionLoss(): void {
    this.closeSocket();
    this.failureCount += 1;
    this.scheduleStep(() => this.openSocket(), getBackoffDelay(this.failureCount));
    this.options.onConnectionLost();
  }

  /** JavaScript cannot see WebSocket ping frames, so the heartbeat is an ordinary event. */
  private sendHeartbeat(): void {
    this.scheduleStep(() => this.handleConnectionLoss(), RESPONSE_TIMEOUT_MS);
    this.sendEvent({ type: 'ping' });
  }

  private scheduleStep(step: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(step, delayMs);
  }
}
