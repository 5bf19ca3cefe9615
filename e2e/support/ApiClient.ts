import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import { WebSocket } from 'ws';

import { getTestEnvironment } from './environment';

/** Calls the server as one user. A method resolves with the JSON body and rejects on an error. */
export class ApiClient {
  private readonly headers: Record<string, string>;

  constructor(token?: string) {
    this.headers = token ? { Authorization: `Bearer ${token}` } : {};
  }

  get(path: string, query: Record<string, string | number> = {}) {
    const entries = Object.entries(query).map(([name, value]) => [name, String(value)]);
    return this.requestJson('GET', `${path}?${new URLSearchParams(entries)}`);
  }

  post(path: string, body?: object) {
    return this.requestJson('POST', path, body);
  }

  put(path: string, body?: object) {
    return this.requestJson('PUT', path, body);
  }

  patch(path: string, body: object) {
    return this.requestJson('PATCH', path, body);
  }

  delete(path: string) {
    return this.requestJson('DELETE', path);
  }

  /** Resolves with the attachment. */
  uploadFile(workspaceId: string, name: string, content: Buffer) {
    const form = new FormData();
    form.set('workspaceId', workspaceId);
    form.set('name', name);
    form.set('file', new Blob([content]), name);
    return this.requestJson('POST', '/uploads', form);
  }

  /** Sends a message over the socket, and resolves with its id once it is acknowledged. */
  async sendMessage(conversationId: string, text: string, fields: object = {}): Promise<string> {
    const [messageId] = await this.sendMessages(conversationId, [text], fields);
    return messageId;
  }

  /** Sends `texts` in order over one socket, and resolves with the messages' ids. */
  async sendMessages(
    conversationId: string,
    texts: string[],
    fields: object = {},
  ): Promise<string[]> {
    const events = texts.map((text) => ({
      type: 'send',
      clientId: randomUUID(),
      conversationId,
      text,
      ...fields,
    }));
    const socketUrl = `${getTestEnvironment().serverUrl}/socket`;
    const socket = new WebSocket(socketUrl, { headers: this.headers });
    try {
      await once(socket, 'open');
      for (const event of events) {
        socket.send(JSON.stringify(event));
        for await (const [frame] of on(socket, 'message')) {
          const reply = JSON.parse(frame);
          if (reply.type === 'error') throw new Error(`send failed: ${frame}`);
          if (reply.type === 'ack') break;
        }
      }
      return events.map((event) => event.clientId);
    } finally {
      socket.close();
    }
  }

  /** Resolves with the response whatever its status. */
  sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(getTestEnvironment().serverUrl + path, {
      method,
      headers: isJson ? { ...this.headers, 'Content-Type': 'application/json' } : this.headers,
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  private async requestJson(method: string, path: string, body?: object) {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
}
