import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { TaskCreateSchema } from '../../../api/generated/schemas.gen';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useDraft } from '../../../sync';
import { useBackHandler } from '../../../utils/useBackHandler';
import { getLengthError } from '../../../utils/validation';
import { useProjectView } from '../hooks/ProjectViewContext';

interface QuickAddFieldProps {
  /** The column or group. Its unsubmitted title is kept as a draft. */
  groupId: string;
  onAdd: (title: string) => void;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Adds a task on each submit and keeps the focus, so that several can be typed in a row. */
export function QuickAddField({ groupId, onAdd, onClose, style }: QuickAddFieldProps): ReactNode {
  const { t } = useTranslation('views');
  const { projectId } = useProjectView();
  const [text = '', setText, clearText] = useDraft<string>(`quickAdd/${projectId}/${groupId}`);
  const title = text.trim();
  const error = title === '' ? undefined : getLengthError(title, TaskCreateSchema.properties.title);
  useBackHandler(true, onClose);

  const submitTitle = () => {
    if (error) return;
    clearText();
    if (title === '') onClose();
    else onAdd(title);
  };

  return (
    <TextField
      autoFocus
      label={t('quickAdd.label')}
      isLabelHidden
      placeholder={t('quickAdd.placeholder')}
      value={text}
      error={error}
      onChangeText={setText}
      onSubmitEditing={submitTitle}
      blurOnSubmit={false}
      returnKeyType="done"
      containerStyle={style}
      trailing={
        title === '' ? (
          <IconButton
            icon="close"
            size={20}
            color="textMuted"
            label={t('cancel')}
            onPress={onClose}
          />
        ) : (
          <IconButton
            icon="arrow-up-circle"
            size={26}
            color="accent"
            label={t('add')}
            onPress={submitTitle}
          />
        )
      }
    />
  );
}
