import { isAxiosError, isCancel } from 'axios';

import { ApiError } from './ApiError';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 20_000;

interface Credentials {
  token: string;
  /** Called when the server answers that `token` is expired or revoked. */
  onTokenRejected: () => void;
}

interface AuthorizedSource {
  uri: string;
  headers: Record<string, string>;
}

let credentials: Credentials | null = null;

export function setServerUrl(serverUrl: string): void {
  client.setConfig({ baseURL: serverUrl.replace(/\/+$/, ''), timeout: REQUEST_TIMEOUT_MS });
}

export function setCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}

/** Returns the bearer token, or an empty string while signed out. */
export function getAccessToken(): string {
  return credentials?.token ?? '';
}

export function buildServerUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

/** Describes a request for `path` that a native module makes, such as an image or a download. */
export function getAuthorizedSource(path: string): AuthorizedSource {
  return { uri: buildServerUrl(path), headers: { Authorization: getAuthorizationHeader() } };
}

export function getAuthorizationHeader(): string {
  return `Bearer ${getAccessToken()}`;
}

client.instance.interceptors.request.use((request) => {
  if (credentials) {
    request.headers.Authorization ??= getAuthorizationHeader();
  }
  return request;
});

client.instance.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error) || Boolean(isCancel(error))) {
    throw error;
  }
  if (!error.response) {
    throw ApiError.fromNetworkFailure(error.message);
  }
  const apiError = ApiError.fromResponse(error.response.status, error.response.data);
  // A late response to an earlier session's request must not end the current session.
  const hasCurrentToken = error.config?.headers.Authorization === getAuthorizationHeader();
  if (apiError.code === 'unauthorized' && hasCurrentToken) {
    credentials?.onTokenRejected();
  }
  throw apiError;
});
