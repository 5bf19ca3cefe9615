import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { buildThumbnailRequest } from '../services/downloadRequests';

/** Supplies thumbnails to a WebView, whose own requests carry no Authorization header. */
export function useReadImageDataUrl(scopeId: string): (attachmentId: string) => Promise<string> {
  const { fileStore } = useDeviceServices();
  return async (attachmentId) => {
    const uri = await fileStore.downloadFile(buildThumbnailRequest(attachmentId, scopeId));
    return `data:image/webp;base64,${await fileStore.readBase64(uri)}`;
  };
}
