import type { Attachment } from '../../../api/generated';
import { getAuthorizedSource } from '../../../api/httpClient';
import type { DownloadRequest } from '../../../device/DeviceServices';

export function buildFileRequest(attachment: Attachment, scopeId: string): DownloadRequest {
  const { uri, headers } = getAuthorizedSource(attachment.url);
  return { url: uri, headers, scopeId, fileId: attachment.id, name: attachment.name };
}

/** Takes an id, not an Attachment, because a page's content refers to its images by id. */
export function buildThumbnailRequest(attachmentId: string, scopeId: string): DownloadRequest {
  const { uri, headers } = getAuthorizedSource(`/uploads/${attachmentId}/thumbnail`);
  const fileId = `${attachmentId}-thumbnail`;
  return { url: uri, headers, scopeId, fileId, name: 'thumbnail.webp' };
}
