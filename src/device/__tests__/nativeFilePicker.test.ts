import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { nativeFilePicker } from '../nativeFilePicker';
import { resolveLocalFile } from '../nativeFileStore';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

const OPTIONS = { maxCount: 10, isImageOnly: false, isCropped: false };
const CANCELLED_RESULT = { canceled: true, assets: null };

function createPickerResult(temporaryName, assetFields) {
  const file = new File(Paths.cache, temporaryName);
  file.write('content');
  return { canceled: false, assets: [{ uri: file.uri, ...assetFields }] };
}

beforeEach(() => jest.clearAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the photo permission %j to %s', async (response, expectedStatus) => {
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(response);

  expect(await nativeFilePicker.getPermissionStatus('photoLibrary')).toBe(expectedStatus);
});

it('requests only the camera permission for the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });

  expect(await nativeFilePicker.requestPermission('camera')).toBe('granted');
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('needs no permission for documents', async () => {
  expect(await nativeFilePicker.requestPermission('documents')).toBe('granted');
});

it('copies a picked document into app storage', async () => {
  getDocumentAsync.mockResolvedValue(
    createPickerResult('1.pdf', { name: '中文.pdf', mimeType: 'application/pdf' }),
  );

  const [file] = await nativeFilePicker.pickFiles('documents', OPTIONS);

  expect(file).toMatchObject({ name: '中文.pdf', mimeType: 'application/pdf', sizeBytes: 7 });
  expect(await resolveLocalFile(file.id).text()).toBe('content');
});

it('gives a transcoded photo the extension of its new format', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(
    createPickerResult('2.jpg', { fileName: 'IMG_0001.HEIC' }),
  );

  const [file] = await nativeFilePicker.pickFiles('photoLibrary', OPTIONS);

  expect(file.name).toBe('IMG_0001.jpg');
});

it('names a camera photo after its exported file', async () => {
  ImagePicker.launchCameraAsync.mockResolvedValue(createPickerResult('3.jpg', { fileName: null }));

  const [file] = await nativeFilePicker.pickFiles('camera', OPTIONS);

  expect(file.name).toBe('3.jpg');
});

it('limits the photo selection to maxCount', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

  await nativeFilePicker.pickFiles('photoLibrary', { ...OPTIONS, maxCount: 3 });

  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 3 }),
  );
});

it('resolves with no files when cancelled', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED_RESULT);

  expect(await nativeFilePicker.pickFiles('documents', OPTIONS)).toEqual([]);
});
