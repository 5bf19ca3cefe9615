import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAvatar, updateAvatar, type User } from '../../../api/generated';
import { useSession } from '../../../contexts/SessionContext';
import { useToast } from '../../../contexts/ToastContext';
import type { LocalFile } from '../../../device/DeviceServices';
import { useUploadFile } from './useUploadFile';

/** Replaces the user's avatar with a file, or removes it when given null. */
export function useUpdateAvatar(): UseMutationResult<User, Error, LocalFile | null> {
  const { setUser } = useSession();
  const { showErrorToast } = useToast();
  const uploadFile = useUploadFile();
  return useMutation({
    async mutationFn(file) {
      if (!file) return (await deleteAvatar()).data;
      const { handle } = await uploadFile(file);
      return (await updateAvatar({ body: { handle } })).data;
    },
    onSuccess: (user) => setUser(user),
    onError: (error) => showErrorToast(error),
  });
}
