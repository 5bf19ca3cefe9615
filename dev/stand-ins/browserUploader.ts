import axios from 'axios';

import type { Uploader } from '../../src/device/DeviceServices';
import { readLocalFile } from './browserFileStore';

export const browserUploader: Uploader = {
  async uploadFile({ url, token, file, parameters, onProgress, signal }) {
    const parts = { ...parameters, file: await readLocalFile(file) };
    const response = await axios.postForm<string>(url, parts, {
      headers: { Authorization: `Bearer ${token}` },
      responseType: 'text',
      validateStatus: null,
      signal,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { status: response.status, body: response.data };
  },
};
