import type { LocalFile } from '../../../device/DeviceServices';

export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 100 * 1024 * 1024;

// Windows ignores trailing dots and spaces, so it would run "setup.exe.".
const BLOCKED_NAME_PATTERN = /\.(exe|apk|ipa)[. ]*$/i;

export interface FileRejection {
  file: LocalFile;
  reason: 'blockedType' | 'tooLarge' | 'tooMany';
}

export interface FileValidationResult {
  acceptedFiles: LocalFile[];
  rejections: FileRejection[];
}

/** Applies the server's limits before an upload starts. */
export function validateFiles(files: LocalFile[], remainingCount: number): FileValidationResult {
  const acceptedFiles: LocalFile[] = [];
  const rejections: FileRejection[] = [];
  for (const file of files) {
    if (BLOCKED_NAME_PATTERN.test(file.name)) {
      rejections.push({ file, reason: 'blockedType' });
    } else if (file.sizeBytes > MAX_ATTACHMENT_BYTES) {
      rejections.push({ file, reason: 'tooLarge' });
    } else if (acceptedFiles.length >= remainingCount) {
      rejections.push({ file, reason: 'tooMany' });
    } else {
      acceptedFiles.push(file);
    }
  }
  return { acceptedFiles, rejections };
}
