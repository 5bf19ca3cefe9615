import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../../components/IconButton';
import { spacing, useTheme } from '../../../../theme';
import { FORMAT_NAMES, type EditorCommand, type ToolbarState } from '../../editor/editorProtocol';
import { FormatButton } from './FormatButton';
import { ImageButton } from './ImageButton';
import { LinkDialog } from './LinkDialog';

interface FormatToolbarProps {
  state: ToolbarState;
  onCommand: (command: EditorCommand) => void;
}

export function FormatToolbar({ state, onCommand }: FormatToolbarProps): ReactNode {
  const { t } = useTranslation('docs');
  const colors = useTheme().contentColors;
  const [isEditingLink, setIsEditingLink] = useState(false);

  return (
    <View
      role="toolbar"
      aria-label={t('editor.toolbar')}
      style={[styles.toolbar, { backgroundColor: colors.surface, borderTopColor: colors.divider }]}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.group}
      >
        {FORMAT_NAMES.map((format) => (
          <FormatButton
            key={format}
            format={format}
            isActive={state.activeFormats.includes(format)}
            onPress={() => onCommand({ type: 'toggleFormat', format })}
          />
        ))}
        <IconButton
          icon="link-outline"
          label={t('editor.link')}
          isActive={state.linkUrl !== null}
          onPress={() => setIsEditingLink(true)}
        />
        <ImageButton onUploaded={(attributes) => onCommand({ type: 'insertImage', attributes })} />
      </ScrollView>
      <View style={[styles.group, styles.history, { borderLeftColor: colors.divider }]}>
        <IconButton
          icon="arrow-undo-outline"
          label={t('undo')}
          isDisabled={!state.canUndo}
          onPress={() => onCommand({ type: 'undo' })}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t('editor.redo')}
          isDisabled={!state.canRedo}
          onPress={() => onCommand({ type: 'redo' })}
        />
      </View>
      {isEditingLink && (
        <LinkDialog
          currentUrl={state.linkUrl}
          onCommand={onCommand}
          onClose={() => setIsEditingLink(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', borderTopWidth: 1 },
  group: { flexDirection: 'row', padding: spacing.xs },
  history: { borderLeftWidth: 1 },
});
