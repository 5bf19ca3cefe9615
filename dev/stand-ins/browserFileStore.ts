import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import type { DownloadRequest, FileStore, LocalFile } from '../../src/device/DeviceServices';

// Cache Storage stands in for the file system, so files survive a reload of the page.
const LOCAL_CACHE_NAME = 'local-files';
const getScopeCacheName = (scopeId: string) => `downloads-${scopeId}`;

const objectUrls = new Map<string, string>();

/** Returns the same URL for a file each time, as a path on a device would be. */
function getObjectUrl(fileId: string, blob: Blob): string {
  const objectUrl = objectUrls.get(fileId) ?? URL.createObjectURL(blob);
  objectUrls.set(fileId, objectUrl);
  return objectUrl;
}

async function readBlob(cacheName: string, fileId: string): Promise<Blob | undefined> {
  const response = await caches.match(`/${fileId}`, { cacheName });
  return response?.blob();
}

async function writeBlob(cacheName: string, fileId: string, blob: Blob): Promise<void> {
  const cache = await caches.open(cacheName);
  await cache.put(`/${fileId}`, new Response(blob));
}

export async function importLocalFile(file: File): Promise<LocalFile> {
  const id = randomUUID();
  await writeBlob(LOCAL_CACHE_NAME, id, file);
  const mimeType = file.type || 'application/octet-stream';
  return { id, name: file.name, mimeType, sizeBytes: file.size };
}

export async function readLocalFile(file: LocalFile): Promise<Blob> {
  const blob = await readBlob(LOCAL_CACHE_NAME, file.id);
  if (!blob) {
    throw new Error(`Local file ${file.id} does not exist`);
  }
  return blob;
}

async function fetchBlob(request: DownloadRequest): Promise<Blob> {
  const { data: blob } = await axios.get<Blob>(request.url, {
    responseType: 'blob',
    headers: request.headers,
    signal: request.signal,
    onDownloadProgress: ({ progress = 0 }) => request.onProgress?.(progress),
  });
  await writeBlob(getScopeCacheName(request.scopeId), request.fileId, blob);
  return blob;
}

export const browserFileStore: FileStore = {
  getLocalFileUri: async (file) => getObjectUrl(file.id, await readLocalFile(file)),
  async deleteLocalFile(file) {
    const cache = await caches.open(LOCAL_CACHE_NAME);
    await cache.delete(`/${file.id}`);
  },
  async downloadFile(request) {
    const cachedBlob = await readBlob(getScopeCacheName(request.scopeId), request.fileId);
    return getObjectUrl(request.fileId, cachedBlob ?? (await fetchBlob(request)));
  },
  async readBase64(uri) {
    const response = await fetch(uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  async deleteScopeFiles(scopeId) {
    await caches.delete(getScopeCacheName(scopeId));
  },
  async deleteDownloads() {
    const cacheNames = (await caches.keys()).filter((cacheName) => cacheName !== LOCAL_CACHE_NAME);
    await Promise.all(cacheNames.map((cacheName) => caches.delete(cacheName)));
  },
  async deleteAllFiles() {
    const cacheNames = await caches.keys();
    await Promise.all(cacheNames.map((cacheName) => caches.delete(cacheName)));
  },
};
