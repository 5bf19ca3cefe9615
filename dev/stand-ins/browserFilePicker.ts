import type { FilePicker, FileSource, PickOptions } from '../../src/device/DeviceServices';
import { importLocalFile } from './browserFileStore';
import { getPermissionStatus } from './browserPermissions';

const ACCEPTED_TYPES: Record<FileSource, string> = {
  photoLibrary: 'image/*,video/*',
  camera: 'image/*',
  documents: '',
};

function openFileChooser(source: FileSource, options: PickOptions): Promise<File[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = options.isImageOnly ? 'image/*' : ACCEPTED_TYPES[source];
    input.multiple = options.maxCount > 1;
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  getPermissionStatus,
  requestPermission: getPermissionStatus,
  async pickFiles(source, options) {
    const files = await openFileChooser(source, options);
    return Promise.all(files.map(importLocalFile));
  },
};
