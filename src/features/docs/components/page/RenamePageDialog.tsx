import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePage } from '../../../../api/generated';
import { PageCreateSchema } from '../../../../api/generated/schemas.gen';
import { TextInputDialog } from '../../../../components/TextInputDialog';
import type { LocalPage } from '../../../../sync';

interface RenamePageDialogProps {
  page: LocalPage;
  onClose: () => void;
}

export function RenamePageDialog({ page, onClose }: RenamePageDialogProps): ReactNode {
  const { t } = useTranslation('docs');
  const version = page.serverVersion ?? page.version;
  return (
    <TextInputDialog
      title={t('page.rename')}
      label={t('page.titleLabel')}
      schema={PageCreateSchema.properties.title}
      initialText={page.title}
      onSubmit={(title) => updatePage({ path: { pageId: page.id }, body: { version, title } })}
      onClose={onClose}
    />
  );
}
