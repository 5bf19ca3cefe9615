import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import { limitAsync, noop } from 'es-toolkit';
import { createStore } from 'zustand';

import { createQueryClient } from '../api/createQueryClient';
import { type AuthResult, getMe, signOut, type User } from '../api/generated';
import { getAuthorizationHeader, setCredentials, setServerUrl } from '../api/httpClient';
import type { DeviceServices } from '../device/DeviceServices';
import { startConnectivityMonitor } from '../sync/connectivity';
import { readJson } from '../sync/storage/chunkedRecord';
import {
  ACCOUNT_KEY,
  getAreaKeyPrefix,
  getUserKeyPrefix,
  removeKeys,
} from '../sync/storage/storageKeys';
import { SyncClient } from '../sync/SyncClient';

/** Named after its `list.changed` event, which refetches it. */
const USER_QUERY_KEY = ['me'];

interface SessionState {
  isRestored: boolean;
  user: User | null;
  syncClient: SyncClient | null;
  /** The address of the account whose token the server rejected. */
  expiredEmail: string | null;
}

/** Starts, restores and ends the session, and with it the user's sync client. */
export class SessionManager {
  readonly queryClient = createQueryClient();
  readonly store = createStore<SessionState>(() => ({
    isRestored: false,
    user: null,
    syncClient: null,
    expiredEmail: null,
  }));
  private stopObservingUser: () => void = noop;
  /** The sign-in screen appears before the last session's token and data have been erased. */
  private readonly runExclusively = limitAsync((run: () => Promise<void>) => run(), 1);

  constructor(
    private readonly serverUrl: string,
    private readonly device: DeviceServices,
  ) {}

  /** Opens the stored session, if any, without a request. */
  async restoreSession(): Promise<void> {
    setServerUrl(this.serverUrl);
    startConnectivityMonitor();
    const [user, token] = await Promise.all([
      readJson<User>(ACCOUNT_KEY),
      // An unreadable keychain entry means signing in again, not an app that never opens.
      this.device.tokenStore.getToken().catch(() => null),
    ]);
    if (user && token) {
      await this.startSession({ user, token });
    }
    this.store.setState({ isRestored: true });
  }

  readonly signIn = (authResult: AuthResult): Promise<void> =>
    this.runExclusively(async () => {
      await this.stopSession();
      // A kill between the next steps must not pair the new token with another user's outbox.
      await AsyncStorage.removeItem(ACCOUNT_KEY);
      await this.device.tokenStore.setToken(authResult.token);
      await storeAccount(authResult.user);
      await this.startSession(authResult);
    });

  /** Erases the user's data from the device, also when the server cannot be reached. */
  readonly signOut = async (): Promise<void> => {
    const { user } = this.store.getState();
    if (user) {
      signOut({ headers: { Authorization: getAuthorizationHeader() } }).catch(noop);
      await this.endSession(getUserKeyPrefix(user.id));
      await this.device.fileStore.deleteAllFiles();
    }
  };

  readonly setUser = (user: User): void => {
    this.queryClient.setQueryData(USER_QUERY_KEY, user);
  };

  async stopSession(): Promise<void> {
    const { syncClient } = this.store.getState();
    if (syncClient) {
      setCredentials(null);
      this.stopObservingUser();
      this.store.setState({ user: null, syncClient: null });
      await syncClient.stop();
      this.queryClient.removeQueries();
    }
  }

  private async startSession({ user, token }: AuthResult): Promise<void> {
    const syncClient = new SyncClient(user.id, this.queryClient, this.device);
    await syncClient.load();
    setCredentials({ token, onTokenRejected: () => void this.expireSession(user) });
    syncClient.start();
    this.store.setState({ user, syncClient, expiredEmail: null });
    this.observeUser();
  }

  /** Keeps the outbox and drafts, which resume when the same user signs in again. */
  private async expireSession(user: User): Promise<void> {
    this.store.setState({ expiredEmail: user.email });
    await this.endSession(getAreaKeyPrefix(user.id, 'cache'));
  }

  private endSession(erasedKeyPrefix: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.stopSession();
      await this.device.tokenStore.deleteToken();
      await AsyncStorage.removeItem(ACCOUNT_KEY);
      await removeKeys(erasedKeyPrefix);
      await removeKeys(erasedKeyPrefix, this.device.cacheStore);
      await this.device.fileStore.deleteDownloads();
      await this.device.notifications.clearNotifications();
    });
  }

  private observeUser(): void {
    const observer = new QueryObserver(this.queryClient, {
      queryKey: USER_QUERY_KEY,
      queryFn: async ({ signal }) => (await getMe({ signal })).data,
      notifyOnChangeProps: ['data'],
    });
    this.stopObservingUser = observer.subscribe(({ data: user }) => {
      if (user) {
        this.store.setState({ user });
        void storeAccount(user);
      }
    });
  }
}

/** While storage is full, the session works but does not survive a restart. */
function storeAccount(user: User): Promise<void> {
  return AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(user)).catch(noop);
}
