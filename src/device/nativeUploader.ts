import { UploadType } from 'expo-file-system';

import type { Uploader } from './DeviceServices';
import { resolveLocalFile } from './nativeFileStore';

/** Native code streams the file from disk, so its content never enters JavaScript memory. */
export const nativeUploader: Uploader = {
  uploadFile: ({ url, token, file, parameters, onProgress, signal }) =>
    resolveLocalFile(file.id).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: file.mimeType,
      headers: { Authorization: `Bearer ${token}` },
      parameters,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
      signal,
    }),
};
