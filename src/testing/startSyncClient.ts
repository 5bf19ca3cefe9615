import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient } from '../api/createQueryClient';
import { setCredentials, setServerUrl } from '../api/httpClient';
import { getScopeQueryKey } from '../sync/queryKeys';
import { SyncClient } from '../sync/SyncClient';
import { buildConversation, buildProject, USER_ID, WORKSPACE_ID } from './builders';
import { createFakeBackend, SERVER_URL } from './createFakeBackend';

const runningClients = new Set<SyncClient>();

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(async () => {
  await Promise.all([...runningClients].map((client) => client.stop()));
  runningClients.clear();
  jest.useRealTimers();
});

export function advanceTime(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

/** Runs the sync layer without React, on fake timers, with one project and its conversation. */
export async function startSyncClient(rows = {}) {
  const backend = createFakeBackend({
    projects: [buildProject()],
    conversations: [buildConversation()],
    ...rows,
  });
  setServerUrl(SERVER_URL);
  setCredentials({ token: 'stored-token', onTokenRejected: () => {} });

  async function startClient() {
    const queryClient = createQueryClient();
    const client = new SyncClient(USER_ID, queryClient, backend.device);
    runningClients.add(client);
    await client.load();
    client.start();
    await advanceTime();
    return {
      ...backend,
      client,
      queryClient,
      getWorkspace: () => client.account.getWorkspaceReplica(WORKSPACE_ID),
      getScope: (scopeId) => queryClient.getQueryData(getScopeQueryKey(WORKSPACE_ID, scopeId)),
      enqueue: (mutation) => client.outbox.enqueueMutation(WORKSPACE_ID, mutation),
      /** Ends the client as a killed process would, and starts one from what is in storage. */
      async killAndRestart() {
        const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
        await client.stop();
        await AsyncStorage.clear();
        await AsyncStorage.multiSet(storedEntries);
        return startClient();
      },
    };
  }

  return startClient();
}
