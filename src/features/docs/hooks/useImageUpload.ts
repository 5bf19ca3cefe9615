import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../contexts/ToastContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import type { LocalFile } from '../../../device/DeviceServices';
import { useUploadFile } from '../../attachments/hooks/useUploadFile';
import { IMAGE_UPLOAD_MUTATION_KEY } from '../queryKeys';
import type { ImageAttributes } from '../services/pageDocument';
import { toImageAttributes } from '../services/pageImages';

export function useImageUpload(
  onUploaded: (attributes: ImageAttributes) => void,
): UseMutationResult<unknown, unknown, LocalFile> {
  const { t } = useTranslation('docs');
  const { showToast, showErrorToast } = useToast();
  const { id: workspaceId } = useWorkspace();
  const uploadFile = useUploadFile();

  return useMutation({
    mutationKey: IMAGE_UPLOAD_MUTATION_KEY,
    mutationFn: (file: LocalFile) => uploadFile(file, { workspaceId }),
    onSuccess: (attachment) => {
      if (attachment.thumbnailUrl) return onUploaded(toImageAttributes(attachment));
      showToast({ message: t('editor.unreadableImage', { name: attachment.name }), tone: 'error' });
    },
    onError: showErrorToast,
  });
}
