import { File, UploadType } from 'expo-file-system';

import { resolveLocalFile } from '../nativeFileStore';
import { nativeUploader } from '../nativeUploader';

const REQUEST = {
  url: 'https://crewfox.test/uploads',
  token: 'token',
  file: { id: 'file-1', name: 'Plan.pdf', mimeType: 'application/pdf', sizeBytes: 200 },
  parameters: { name: 'Plan.pdf' },
};

const upload = jest.spyOn(File.prototype, 'upload');

beforeEach(() => upload.mockReset().mockResolvedValue({ status: 201, body: '{}', headers: {} }));

it('uploads the local file as an authorized multipart request', async () => {
  await nativeUploader.uploadFile(REQUEST);

  expect(upload.mock.contexts[0].uri).toBe(resolveLocalFile('file-1').uri);
  expect(upload).toHaveBeenCalledWith(
    REQUEST.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      headers: { Authorization: 'Bearer token' },
      parameters: { name: 'Plan.pdf' },
    }),
  );
});

it('reports progress as a fraction', async () => {
  const onProgress = jest.fn();
  await nativeUploader.uploadFile({ ...REQUEST, onProgress });

  upload.mock.calls[0][1].onProgress({ bytesSent: 50, totalBytes: 200 });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('forwards the abort signal', async () => {
  const { signal } = new AbortController();

  await nativeUploader.uploadFile({ ...REQUEST, signal });

  expect(upload.mock.calls[0][1].signal).toBe(signal);
});
