import { AxiosError } from 'axios';

import { ApiError } from '../api/ApiError';
import { client } from '../api/generated/client.gen';
import { createFakeRoutes } from './fakeRoutes';
import type { FakeStore } from './FakeStore';

/** Returns the path parameters when `request` matches a route such as `GET /docs/{pageId}`. */
function matchRoute(route, request) {
  const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${request.method} ${request.pathname}`);
  return match && { ...match.groups };
}

/** Answers the generated SDK's requests from memory, in place of the network. */
export class FakeApiClient {
  private readonly requests = [];
  private readonly handlers;
  /** One-time steps that run before the handler of the next matching request. */
  private readonly interceptors = [];

  constructor(readonly store: FakeStore) {
    this.handlers = Object.entries(createFakeRoutes(store));
    client.setConfig({ adapter: (config) => this.handleRequest(config) });
  }

  /** `handler` gets `{ path, query, body, headers }`, and returns a body or throws an ApiError. */
  setHandler(route, handler) {
    this.handlers.unshift([route, handler]);
  }

  /** Status 0 is a request that gets no response. */
  failNextRequest(route, status = 0, code = 'network_error', fieldErrors = undefined) {
    const error = new ApiError(status, { code, message: `Injected ${code}`, fieldErrors });
    this.interceptors.push([route, () => Promise.reject(error)]);
  }

  /** Holds the next matching request until the returned function is called. */
  delayNextRequest(route) {
    let releaseRequest;
    const release = new Promise((resolve) => (releaseRequest = resolve));
    this.interceptors.push([route, () => release]);
    return releaseRequest;
  }

  getRequests(route) {
    return this.requests.flatMap((request) => {
      const path = matchRoute(route, request);
      return path ? { ...request, path } : [];
    });
  }

  private async handleRequest(config) {
    const url = new URL(config.url);
    const request = {
      method: config.method.toUpperCase(),
      pathname: decodeURIComponent(url.pathname),
      query: Object.fromEntries(url.searchParams),
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers,
    };
    this.requests.push(request);
    try {
      const body = await this.runHandler(request);
      return { config, status: 200, headers: {}, data: JSON.stringify(body) };
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const { status, code, message, fieldErrors } = error;
      const response = status
        ? { config, status, data: { code, message, fieldErrors } }
        : undefined;
      throw new AxiosError(message, undefined, config, undefined, response);
    }
  }

  private async runHandler(request) {
    const interceptorIndex = this.interceptors.findIndex(([route]) => matchRoute(route, request));
    if (interceptorIndex >= 0) {
      const [[, intercept]] = this.interceptors.splice(interceptorIndex, 1);
      await intercept();
    }
    for (const [route, handler] of this.handlers) {
      const path = matchRoute(route, request);
      if (path) {
        return handler({ ...request, path });
      }
    }
    const message = `No handler for ${request.method} ${request.pathname}`;
    throw new ApiError(404, { code: 'not_found', message });
  }
}
