import type { QueryKey } from '@tanstack/react-query';

import type { FileSource } from '../../device/DeviceServices';

export function cachedFileQueryKey(scopeId: string, fileId: string): QueryKey {
  return ['cachedFile', scopeId, fileId];
}

export function localFileQueryKey(fileId: string): QueryKey {
  return ['localFile', fileId];
}

export function sourcePermissionQueryKey(source: FileSource): QueryKey {
  return ['sourcePermission', source];
}
