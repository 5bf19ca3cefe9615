import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { FileSource, PickOptions } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { validateFiles, type FileValidationResult } from '../services/attachmentLimits';

/** Opens a system picker, validates its result and deletes the copies of rejected files. */
export function usePickFiles(
  options: PickOptions,
  onResult: (result: FileValidationResult) => void,
): UseMutationResult<FileValidationResult, Error, FileSource> {
  const { filePicker, fileStore } = useDeviceServices();
  return useMutation({
    async mutationFn(source) {
      const result = validateFiles(await filePicker.pickFiles(source, options), options.maxCount);
      await Promise.all(result.rejections.map(({ file }) => fileStore.deleteLocalFile(file)));
      return result;
    },
    onSuccess: onResult,
  });
}
