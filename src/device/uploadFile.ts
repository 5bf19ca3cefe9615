import { attempt } from 'es-toolkit';

import { ApiError } from '../api/ApiError';
import type { Attachment } from '../api/generated';
import { buildServerUrl, getAccessToken } from '../api/httpClient';
import type { DeviceServices, LocalFile } from './DeviceServices';

interface UploadOptions {
  /** Omitted for an avatar, which belongs to the account. */
  workspaceId?: string;
  file: LocalFile;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Calls `POST /uploads` through the device's uploader, which streams outside JavaScript. */
export async function uploadFile(
  uploader: DeviceServices['uploader'],
  { workspaceId, file, onProgress, signal }: UploadOptions,
): Promise<Attachment> {
  const response = await uploader
    .uploadFile({
      url: buildServerUrl('/uploads'),
      token: getAccessToken(),
      file,
      parameters: { name: file.name, ...(workspaceId && { workspaceId }) },
      onProgress,
      signal,
    })
    .catch((error: unknown) => {
      throw ApiError.fromNetworkFailure(`Upload of file ${file.id} failed: ${String(error)}`);
    });
  const [parseError, body] = attempt<unknown, Error>(() => JSON.parse(response.body));
  if (parseError || response.status >= 400) {
    throw ApiError.fromResponse(response.status, body);
  }
  return body as Attachment;
}
