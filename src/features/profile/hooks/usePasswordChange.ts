import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PasswordChange } from '../../../api/generated';
import { useToast } from '../../../contexts/ToastContext';
import { useAccountActions } from './useAccountActions';

export function usePasswordChange(
  onSaved: () => void,
): UseMutationResult<void, Error, PasswordChange> {
  const { t } = useTranslation('profile');
  const { showToast } = useToast();
  const { savePassword } = useAccountActions();
  return useMutation({
    mutationFn: savePassword,
    onSuccess: () => {
      showToast({ message: t('password.saved'), tone: 'success' });
      onSaved();
    },
  });
}
