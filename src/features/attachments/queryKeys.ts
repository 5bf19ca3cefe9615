import type { QueryKey } from '@tanstack/react-query';

import type { FileSource } from '../../device/DeviceServices';

export function getCachedFileQueryKey(scopeId: string, fileId: string): QueryKey {
  return ['cachedFile', scopeId, fileId];
}

export function getLocalFileQueryKey(fileId: string): QueryKey {
  return ['localFile', fileId];
}

export function getSourcePermissionQueryKey(source: FileSource): QueryKey {
  return ['sourcePermission', source];
}
