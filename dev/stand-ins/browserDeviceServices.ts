import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';

import type { DeviceServices, SharedFile } from '../../src/device/DeviceServices';
import { CACHE_STORE_STORAGE_KEY } from '../storageKeys';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { browserNotifications } from './browserNotifications';
import { browserUploader } from './browserUploader';
import { createIndexedDbStore } from './createIndexedDbStore';

const TOKEN_KEY = 'sessionToken';

/** A browser cannot set handshake headers; the dev server accepts the query parameter `token`. */
function createSocket(url: string, token: string): WebSocket {
  const socketUrl = new URL(url);
  socketUrl.searchParams.set('token', token);
  return new WebSocket(socketUrl);
}

async function saveFile({ uri, name }: SharedFile): Promise<void> {
  const anchor = document.createElement('a');
  anchor.href = uri;
  anchor.download = name;
  anchor.click();
}

export const browserDeviceServices: DeviceServices = {
  tokenStore: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  cacheStore:
    localStorage.getItem(CACHE_STORE_STORAGE_KEY) === 'indexedDb'
      ? createIndexedDbStore()
      : AsyncStorage,
  createSocket,
  uploader: browserUploader,
  fileStore: browserFileStore,
  filePicker: browserFilePicker,
  sharing: { shareFile: saveFile },
  notifications: browserNotifications,
  DatePicker: BrowserDatePicker,
  crashReporter: { startReporting: noop, reportCrash: (error) => console.error(error) },
  openSettings: async () => console.info('[settings] opened'),
};
