import type { QueryKey } from '@tanstack/react-query';

export const IMAGE_UPLOAD_MUTATION_KEY = ['pageImageUpload'];

/** `latestVersion` is part of the key, so that a save refetches the list. */
export function getPageVersionsQueryKey(pageId: string, latestVersion: number): QueryKey {
  return ['pageVersions', pageId, latestVersion];
}

export function getPageVersionQueryKey(pageId: string, version: number): QueryKey {
  return ['pageVersion', pageId, version];
}
