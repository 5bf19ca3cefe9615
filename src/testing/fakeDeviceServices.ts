import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../device/DeviceServices';
import { FakeDatePicker } from './FakeDatePicker';

function createFakeTokenStore() {
  let storedToken: string | null = null;
  return {
    getToken: jest.fn(async () => storedToken),
    setToken: jest.fn(async (token: string) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
  };
}

async function uploadFile({ file }) {
  const attachment = {
    ...file,
    handle: `handle-${file.id}`,
    url: `/uploads/${file.id}`,
    thumbnailUrl: null,
    width: null,
    height: null,
    uploadedBy: null,
    uploadedAt: new Date().toISOString(),
  };
  return { status: 201, body: JSON.stringify(attachment) };
}

/** Every function is a Jest mock that succeeds; permissions are granted and pickers cancel. */
export function createFakeDeviceServices({ createSocket }: Pick<DeviceServices, 'createSocket'>) {
  return {
    tokenStore: createFakeTokenStore(),
    cacheStore: AsyncStorage,
    createSocket,
    uploader: { uploadFile: jest.fn(uploadFile) },
    fileStore: {
      getLocalFileUri: jest.fn(async (file) => `file:///local/${file.id}`),
      deleteLocalFile: jest.fn(async () => {}),
      downloadFile: jest.fn(async ({ fileId }) => `file:///downloads/${fileId}`),
      readBase64: jest.fn(async () => 'AAAA'),
      deleteScopeFiles: jest.fn(async () => {}),
      deleteDownloads: jest.fn(async () => {}),
      deleteAllFiles: jest.fn(async () => {}),
    },
    filePicker: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      pickFiles: jest.fn(async () => []),
    },
    sharing: { shareFile: jest.fn(async () => {}) },
    notifications: {
      getPermissionStatus: jest.fn(async () => 'granted'),
      requestPermission: jest.fn(async () => 'granted'),
      showNotification: jest.fn(async () => {}),
      replaceScheduledNotifications: jest.fn(async () => {}),
      dismissNotification: jest.fn(async () => {}),
      clearNotifications: jest.fn(async () => {}),
      setBadgeCount: jest.fn(async () => {}),
      addPressListener: jest.fn(() => () => {}),
      defineBackgroundTask: jest.fn(),
      setBackgroundTaskEnabled: jest.fn(async () => {}),
    },
    DatePicker: FakeDatePicker,
    crashReporter: { startReporting: jest.fn(), reportCrash: jest.fn() },
    openSettings: jest.fn(async () => {}),
  };
}
