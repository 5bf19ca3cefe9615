import { setTimeout as waitRealTime } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { asyncNoop, noop } from 'es-toolkit';

import { createQueryClient } from '../../src/api/createQueryClient';
import { client as httpClient } from '../../src/api/generated/client.gen';
import { setCredentials, setServerUrl } from '../../src/api/httpClient';
import { SyncClient } from '../../src/sync/SyncClient';
import { getTestEnvironment } from '../support/environment';
import type { TestUser } from '../support/users';
import { DeviceStorage, type StorageSnapshot } from './DeviceStorage';
import { FaultyNetwork } from './FaultyNetwork';

const MAX_POLL_COUNT = 200;
const POLL_INTERVAL_MS = 3_000;
/** Events that the server pushes arrive in real time, which the fake clock does not wait for. */
const REAL_POLL_INTERVAL_MS = 50;

/** One installation of the app's `SyncClient`. Its modules hold globals, so one runs at a time. */
export class SyncDevice {
  readonly network = new FaultyNetwork();
  readonly storage = new DeviceStorage();
  queryClient;
  client;
  private userId;

  async signIn(user: TestUser) {
    this.userId = user.id;
    setServerUrl(getTestEnvironment().serverUrl);
    setCredentials({ token: user.authResult.token, onTokenRejected: noop });
    httpClient.setConfig({ adapter: this.network.sendRequest });
    this.setOnline(true);
    await this.startApp();
  }

  async uninstall() {
    await this.client.stop();
    this.queryClient.unmount();
    this.queryClient.clear();
    await AsyncStorage.clear();
  }

  /** Discards whatever the app has not written yet, as the death of its process would. */
  async killAndRestart() {
    await this.restartFromSnapshot(await this.storage.takeSnapshot());
  }

  async restartFromSnapshot(snapshot: StorageSnapshot) {
    await this.uninstall();
    await this.storage.restoreSnapshot(snapshot);
    await this.startApp();
  }

  setOnline(isOnline: boolean) {
    this.network.setConnected(isOnline);
    onlineManager.setOnline(isOnline);
  }

  async enqueueMutation(workspaceId: string, mutation) {
    this.client.outbox.enqueueMutation(workspaceId, mutation);
    await this.client.outbox.entries.flush();
  }

  /** Requeues entries that failed with `network_error`, and rejects if any entry remains. */
  drainOutbox() {
    const { outbox } = this.client;
    return this.waitFor(() => {
      outbox
        .getEntries()
        .filter(({ error }) => error?.code === 'network_error')
        .forEach(({ id }) => outbox.requeueEntry(id));
      expect(outbox.getEntries()).toEqual([]);
    });
  }

  /** Advances the app's clock until `assertState` passes. */
  async waitFor(assertState: () => unknown) {
    for (let pollCount = 1; ; pollCount += 1) {
      await this.network.advanceTime(POLL_INTERVAL_MS);
      try {
        return await assertState();
      } catch (error) {
        if (pollCount === MAX_POLL_COUNT) throw error;
      }
      await waitRealTime(REAL_POLL_INTERVAL_MS);
    }
  }

  private async startApp() {
    this.queryClient = createQueryClient();
    this.queryClient.mount();
    this.client = new SyncClient(this.userId, this.queryClient, {
      cacheStore: AsyncStorage,
      createSocket: this.network.createSocket,
      fileStore: { deleteScopeFiles: asyncNoop },
    });
    await this.client.load();
    this.client.start();
  }
}
