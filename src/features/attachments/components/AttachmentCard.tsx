import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attachment } from '../../../api/generated';
import { useShareAttachment } from '../hooks/useShareAttachment';
import { FileCard } from './FileCard';

interface AttachmentCardProps {
  attachment: Attachment;
  scopeId: string;
  onRemove?: () => void;
}

export function AttachmentCard({ attachment, scopeId, onRemove }: AttachmentCardProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { progress, shareAttachment, cancelDownload } = useShareAttachment(attachment, scopeId);
  const isDownloading = progress !== undefined;
  const { name } = attachment;

  return (
    <FileCard
      file={attachment}
      progress={progress}
      primaryAction={{
        label: t(isDownloading ? 'cancelDownload' : 'download', { name }),
        icon: isDownloading ? 'stop-circle-outline' : 'download-outline',
        onPress: isDownloading ? cancelDownload : () => void shareAttachment(),
      }}
      removeAction={onRemove && { label: t('removeFile', { name }), onPress: onRemove }}
    />
  );
}
