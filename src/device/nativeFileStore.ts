import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { DownloadRequest, FileStore, LocalFile } from './DeviceServices';

/** At 4 bytes per code point, a name of this length fits Android's limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 62;
const RESERVED_CHARACTERS = /[\\/:*?"<>|[\]{}^`]/g;

// The system may empty the cache directory, so files that await upload are kept outside it.
const getLocalDirectory = () => new Directory(Paths.document, 'local-files');
const getDownloadDirectory = () => new Directory(Paths.cache, 'downloads');

/** The file is named by its id, because iOS writes the name unescaped into the multipart header. */
export function resolveLocalFile(fileId: string): File {
  return new File(getLocalDirectory(), fileId);
}

/** Moves a picker's temporary copy at `uri` into app storage. */
export async function importLocalFile(
  uri: string,
  name: string,
  mimeType = 'application/octet-stream',
): Promise<LocalFile> {
  const id = randomUUID();
  getLocalDirectory().create({ idempotent: true });
  await new File(uri).move(resolveLocalFile(id));
  return { id, name, mimeType, sizeBytes: resolveLocalFile(id).size };
}

/** Shortens from the middle, so that the extension is kept. */
function sanitizeFileName(name: string): string {
  const codePoints = [...name.replace(RESERVED_CHARACTERS, '_')];
  codePoints.splice(MAX_FILE_NAME_LENGTH / 2, codePoints.length - MAX_FILE_NAME_LENGTH);
  return codePoints.join('');
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

async function downloadFile(request: DownloadRequest): Promise<string> {
  // The share sheet shows the name on disk, so each file has a directory and keeps its name.
  const directory = new Directory(getDownloadDirectory(), request.scopeId, request.fileId);
  const cachedFile = new File(directory, sanitizeFileName(request.name));
  if (cachedFile.exists) {
    return cachedFile.uri;
  }

  // Android streams into the destination, where a partial file would count as a cache hit.
  const partialFile = new File(directory, `${randomUUID()}.partial`);
  directory.create({ intermediates: true, idempotent: true });
  try {
    const downloadedFile = await File.downloadFileAsync(request.url, partialFile, {
      headers: request.headers,
      signal: request.signal,
      onProgress: ({ bytesWritten, totalBytes }) => request.onProgress?.(bytesWritten / totalBytes),
    });
    await downloadedFile.move(cachedFile, { overwrite: true });
  } finally {
    deleteIfExists(partialFile);
  }
  return cachedFile.uri;
}

export const nativeFileStore: FileStore = {
  getLocalFileUri: async (file) => resolveLocalFile(file.id).uri,
  deleteLocalFile: async (file) => deleteIfExists(resolveLocalFile(file.id)),
  downloadFile,
  readBase64: (uri) => new File(uri).base64(),
  deleteScopeFiles: async (scopeId) =>
    deleteIfExists(new Directory(getDownloadDirectory(), scopeId)),
  deleteDownloads: async () => deleteIfExists(getDownloadDirectory()),
  async deleteAllFiles() {
    deleteIfExists(getLocalDirectory());
    deleteIfExists(getDownloadDirectory());
    // Avatars are cached by expo-image.
    await Image.clearDiskCache();
  },
};
