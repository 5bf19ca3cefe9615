import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteAutomation } from '../../../../api/generated';
import { ConfirmDialog } from '../../../../components/ConfirmDialog';
import { IconButton } from '../../../../components/IconButton';
import { useListMutation } from '../../../../sync';

interface DeleteAutomationButtonProps {
  automationId: string;
  onDeleted: () => void;
}

export function DeleteAutomationButton({
  automationId,
  onDeleted,
}: DeleteAutomationButtonProps): ReactNode {
  const { t } = useTranslation('automations');
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutateAsync } = useListMutation('automations', () =>
    deleteAutomation({ path: { automationId } }),
  );

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('deletion.action')}
        size={20}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('deletion.title')}
        message={t('deletion.message')}
        confirmLabel={t('delete')}
        isDestructive
        requiresConnection
        onConfirm={() => mutateAsync().then(onDeleted)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
