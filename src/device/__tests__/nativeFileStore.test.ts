import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { importLocalFile, nativeFileStore } from '../nativeFileStore';

jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

const REQUEST = {
  url: 'https://crewfox.test/uploads/file-1',
  headers: { Authorization: 'Bearer token' },
  scopeId: 'scope-1',
  fileId: 'file-1',
  name: 'Press kit.pdf',
};

function importText(text) {
  const pickedFile = new File(Paths.cache, 'picked.txt');
  pickedFile.write(text);
  return importLocalFile(pickedFile.uri, 'Notes.txt', 'text/plain');
}

async function downloadFile(overrides = {}) {
  return new File(await nativeFileStore.downloadFile({ ...REQUEST, ...overrides }));
}

beforeEach(async () => {
  jest.restoreAllMocks();
  await nativeFileStore.deleteAllFiles();
  jest.clearAllMocks();
});

describe('local files', () => {
  it('moves a picked file out of the cache directory', async () => {
    const uri = await nativeFileStore.getLocalFileUri(await importText('hello'));

    expect(uri).toContain(Paths.document.uri);
    expect(await new File(uri).text()).toBe('hello');
  });

  it('describes a file without its container path', async () => {
    expect(await importText('hello')).toEqual({
      id: expect.any(String),
      name: 'Notes.txt',
      mimeType: 'text/plain',
      sizeBytes: 5,
    });
  });

  it('deletes a file idempotently', async () => {
    const file = await importText('hello');

    await nativeFileStore.deleteLocalFile(file);
    await nativeFileStore.deleteLocalFile(file);

    expect(new File(await nativeFileStore.getLocalFileUri(file)).exists).toBe(false);
  });
});

describe('downloads', () => {
  it('sends the request headers', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    await downloadFile();

    expect(download.mock.calls[0][2]).toMatchObject({ headers: REQUEST.headers });
  });

  it('stores a file under its display name', async () => {
    expect((await downloadFile({ name: '中文 #1.pdf' })).name).toBe('中文 #1.pdf');
  });

  it('replaces path separators in a name', async () => {
    expect((await downloadFile({ name: '../a.pdf' })).name).toBe('.._a.pdf');
  });

  it('shortens a name to 255 bytes and keeps its extension', async () => {
    const { name } = await downloadFile({ name: `${'🎉'.repeat(200)}.pdf` });

    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(name).toMatch(/\.pdf$/);
  });

  it('requests a cached file only once', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync');

    await downloadFile();
    const file = await downloadFile();

    expect(download).toHaveBeenCalledTimes(1);
    expect(file.exists).toBe(true);
  });

  it('keeps nothing of an interrupted download', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
      destination.write('partial');
      throw new Error('Connection reset');
    });

    await expect(downloadFile()).rejects.toThrow('Connection reset');

    expect(new Directory(Paths.cache, 'downloads/scope-1/file-1').list()).toEqual([]);
  });

  it('deletes the files of one scope only', async () => {
    const purgedFile = await downloadFile();
    const retainedFile = await downloadFile({ scopeId: 'scope-2' });

    await nativeFileStore.deleteScopeFiles('scope-1');

    expect([purgedFile.exists, retainedFile.exists]).toEqual([false, true]);
  });
});

it('deletes local files, downloads and cached avatars together', async () => {
  const localFile = new File(await nativeFileStore.getLocalFileUri(await importText('hello')));
  const downloadedFile = await downloadFile();

  await nativeFileStore.deleteAllFiles();

  expect([localFile.exists, downloadedFile.exists]).toEqual([false, false]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
