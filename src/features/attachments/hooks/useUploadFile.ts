import type { Attachment } from '../../../api/generated';
import { uploadFile } from '../../../device/uploadFile';
import type { LocalFile, TransferOptions } from '../../../device/DeviceServices';
import { useDeviceServices } from '../../../device/DeviceServicesContext';

interface UploadFileOptions extends TransferOptions {
  workspaceId?: string;
}

/** Uploads at once, bypassing the outbox. Nothing retries it, so the local file is then deleted. */
export function useUploadFile(): (
  file: LocalFile,
  options?: UploadFileOptions,
) => Promise<Attachment> {
  const { uploader, fileStore } = useDeviceServices();
  return (file, options) =>
    uploadFile(uploader, { file, ...options }).finally(() => fileStore.deleteLocalFile(file));
}
