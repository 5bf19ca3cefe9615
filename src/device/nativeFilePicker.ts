import { getDocumentAsync } from 'expo-document-picker';
import { Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { FilePicker, LocalFile, PickOptions } from './DeviceServices';
import { importLocalFile } from './nativeFileStore';
import { toPermissionStatus } from './toPermissionStatus';

const MEDIA_SOURCES = {
  photoLibrary: {
    getPermission: () => ImagePicker.getMediaLibraryPermissionsAsync(),
    requestPermission: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    launchPicker: ImagePicker.launchImageLibraryAsync,
  },
  camera: {
    getPermission: () => ImagePicker.getCameraPermissionsAsync(),
    requestPermission: () => ImagePicker.requestCameraPermissionsAsync(),
    launchPicker: ImagePicker.launchCameraAsync,
  },
};

/** The picker may transcode an asset, so the extension is taken from the exported file. */
function getAssetName(asset: ImagePicker.ImagePickerAsset): string {
  return Paths.parse(asset.fileName ?? asset.uri).name + Paths.extname(asset.uri);
}

async function pickMedia(
  source: keyof typeof MEDIA_SOURCES,
  options: PickOptions,
): Promise<LocalFile[]> {
  // Recording a video would need the microphone permission.
  const isImageOnly = options.isImageOnly || source === 'camera';
  const { assets } = await MEDIA_SOURCES[source].launchPicker({
    mediaTypes: isImageOnly ? ['images'] : ['images', 'videos'],
    allowsMultipleSelection: options.maxCount > 1,
    selectionLimit: options.maxCount,
    allowsEditing: options.isCropped,
    aspect: [1, 1],
    // Without this, picking a video that is stored only in iCloud fails.
    shouldDownloadFromNetwork: true,
  });
  return Promise.all(
    (assets ?? []).map((asset) => importLocalFile(asset.uri, getAssetName(asset), asset.mimeType)),
  );
}

async function pickDocuments(options: PickOptions): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: options.isImageOnly ? 'image/*' : '*/*',
    multiple: options.maxCount > 1,
    copyToCacheDirectory: true,
  });
  return Promise.all(
    (assets ?? []).map((asset) => importLocalFile(asset.uri, asset.name, asset.mimeType)),
  );
}

export const nativeFilePicker: FilePicker = {
  getPermissionStatus: async (source) =>
    source === 'documents'
      ? 'granted'
      : toPermissionStatus(await MEDIA_SOURCES[source].getPermission()),
  requestPermission: async (source) =>
    source === 'documents'
      ? 'granted'
      : toPermissionStatus(await MEDIA_SOURCES[source].requestPermission()),
  pickFiles: (source, options) =>
    source === 'documents' ? pickDocuments(options) : pickMedia(source, options),
};
