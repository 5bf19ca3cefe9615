import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TaskCreateSchema } from '../../../api/generated/schemas.gen';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useDraft } from '../../../sync';
import { sizes } from '../../../theme';
import { useBackHandler } from '../../../utils/useBackHandler';
import { getLengthError } from '../../../utils/validation';
import { useProjectView } from '../hooks/ProjectViewContext';
import { parseTaskTitles } from '../services/parseTaskTitles';

const MAX_TITLE_COUNT = 50;

interface QuickAddFieldProps {
  /** The column or group. Its unsubmitted title is kept as a draft. */
  groupId: string;
  onAdd: (titles: string[]) => void;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Adds a task for each line on submit, and keeps the focus for the next one. */
export function QuickAddField({ groupId, onAdd, onClose, style }: QuickAddFieldProps): ReactNode {
  const { t } = useTranslation('views');
  const { projectId } = useProjectView();
  const [text = '', setText, clearText] = useDraft<string>(`quickAdd/${projectId}/${groupId}`);
  const titles = parseTaskTitles(text);
  const error =
    titles.length > MAX_TITLE_COUNT
      ? t('quickAdd.tooMany', { limit: MAX_TITLE_COUNT })
      : titles
          .map((title) => getLengthError(title, TaskCreateSchema.properties.title))
          .find(Boolean);
  useBackHandler(true, onClose);

  const submitTitles = () => {
    if (error) return;
    clearText();
    if (titles.length === 0) onClose();
    else onAdd(titles);
  };

  // Where `submitBehavior` is not implemented, as in React Native Web, Enter inserts a line break.
  const changeText = (newText: string) =>
    isLineBreakInsertion(text, newText) ? submitTitles() : setText(newText);

  return (
    <TextField
      autoFocus
      multiline
      label={t('quickAdd.label')}
      isLabelHidden
      placeholder={t('quickAdd.placeholder')}
      value={text}
      error={error}
      hint={titles.length > 1 ? t('quickAdd.lineHint', { count: titles.length }) : undefined}
      onChangeText={changeText}
      onSubmitEditing={submitTitles}
      submitBehavior="submit"
      returnKeyType="done"
      style={styles.input}
      containerStyle={style}
      trailing={
        titles.length === 0 ? (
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
            onPress={submitTitles}
          />
        )
      }
    />
  );
}

function isLineBreakInsertion(text: string, newText: string): boolean {
  return (
    newText.length === text.length + 1 && newText.replaceAll('\n', '') === text.replaceAll('\n', '')
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.touchTarget },
});
