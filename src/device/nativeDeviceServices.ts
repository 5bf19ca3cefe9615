import AsyncStorage from '@react-native-async-storage/async-storage';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { AndroidDatePicker } from './AndroidDatePicker';
import { createNativeSocket } from './createNativeSocket';
import type { DeviceServices } from './DeviceServices';
import { IosDatePicker } from './IosDatePicker';
import { nativeCrashReporter } from './nativeCrashReporter';
import { nativeFilePicker } from './nativeFilePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeNotifications } from './nativeNotifications';
import { nativeTokenStore } from './nativeTokenStore';
import { nativeUploader } from './nativeUploader';

export const nativeDeviceServices: DeviceServices = {
  tokenStore: nativeTokenStore,
  cacheStore: AsyncStorage,
  createSocket: createNativeSocket,
  uploader: nativeUploader,
  fileStore: nativeFileStore,
  filePicker: nativeFilePicker,
  sharing: {
    shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  },
  notifications: nativeNotifications,
  DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
  crashReporter: nativeCrashReporter,
  openSettings,
};
