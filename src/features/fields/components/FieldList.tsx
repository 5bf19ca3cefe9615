import { countBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteField, updateField, type FieldDef } from '../../../api/generated';
import { AppText } from '../../../components/AppText';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { IconTile } from '../../../components/IconTile';
import { useToast } from '../../../contexts/ToastContext';
import { EditableList } from '../../projects/components/EditableList';
import {
  useProjectContentMutation,
  type ProjectContent,
} from '../../projects/hooks/useProjectContent';
import { canConfigureProject } from '../../projects/services/canConfigureProject';
import { MAX_FIELD_COUNT } from '../../projects/services/projectLimits';
import { PROPERTY_ICONS } from '../../tasks/services/taskProperties';
import { FieldDialog } from './FieldDialog';

export function FieldList({ project, fields, tasks }: ProjectContent): ReactNode {
  const { t } = useTranslation('fields');
  const { showErrorToast } = useToast();
  const [dialog, setDialog] = useState<{ type: 'edit' | 'delete'; field: FieldDef } | null>(null);
  const { mutateAsync: moveField } = useProjectContentMutation(
    project.id,
    ({ fieldId, order }: { fieldId: string; order: number }) =>
      updateField({ path: { fieldId }, body: { order } }),
  );
  const { mutateAsync: removeField } = useProjectContentMutation(project.id, (fieldId: string) =>
    deleteField({ path: { fieldId } }),
  );
  const taskCounts = countBy(
    tasks.flatMap((task) => Object.keys(task.customValues)),
    (fieldId) => fieldId,
  );
  const closeDialog = () => setDialog(null);

  return (
    <>
      <EditableList
        title={t('count', { count: fields.length, limit: MAX_FIELD_COUNT })}
        items={fields}
        isEditable={canConfigureProject(project)}
        getSubtitle={({ id, type }) =>
          t('summary', { type: t(`types.${type}`), count: taskCounts[id] ?? 0 })
        }
        renderLeading={({ type }) => <IconTile icon={PROPERTY_ICONS[type]} />}
        onEdit={(field) => setDialog({ type: 'edit', field })}
        onMove={({ id }, order) => moveField({ fieldId: id, order }).catch(showErrorToast)}
        onDelete={(field) => setDialog({ type: 'delete', field })}
      />
      <AppText variant="secondary">{t('hint')}</AppText>
      {dialog?.type === 'edit' && (
        <FieldDialog
          projectId={project.id}
          tasks={tasks}
          field={dialog.field}
          onClose={closeDialog}
        />
      )}
      {dialog?.type === 'delete' && (
        <ConfirmDialog
          title={t('deleteTitle', { name: dialog.field.name })}
          message={t('deleteMessage', { count: taskCounts[dialog.field.id] ?? 0 })}
          confirmLabel={t('deleteField')}
          isDestructive
          requiresConnection
          onConfirm={() => removeField(dialog.field.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
