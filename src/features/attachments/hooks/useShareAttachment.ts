import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '../../../api/generated';
import { useToast } from '../../../contexts/ToastContext';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useIsOnline } from '../../../sync';
import { buildFileRequest } from '../services/downloadRequests';

interface AttachmentSharing {
  /** The downloaded fraction; undefined unless a download is running. */
  progress: number | undefined;
  shareAttachment: () => Promise<void>;
  cancelDownload: () => void;
}

/** Downloads `attachment` unless it is cached, then opens the system's share sheet. */
export function useShareAttachment(attachment: Attachment, scopeId: string): AttachmentSharing {
  const { t } = useTranslation('attachments');
  const { fileStore, sharing } = useDeviceServices();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState<number>();
  const abortControllerRef = useRef<AbortController>(null);

  // A share sheet must not open over whatever the user has moved on to.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function shareAttachment(): Promise<void> {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const { name, mimeType } = attachment;
    const request = { ...buildFileRequest(attachment, scopeId), signal, onProgress: setProgress };
    const failureMessage = t(isOnline ? 'downloadFailed' : 'downloadOffline', { name });
    setProgress(0);
    try {
      const uri = await fileStore.downloadFile(request).finally(() => setProgress(undefined));
      await sharing.shareFile({ uri, name, mimeType });
    } catch {
      if (!signal.aborted) showToast({ message: failureMessage, tone: 'error' });
    }
  }

  return { progress, shareAttachment, cancelDownload: () => abortControllerRef.current?.abort() };
}
