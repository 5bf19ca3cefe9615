import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { IconButton } from '../../../components/IconButton';
import { spacing, useTheme } from '../../../theme';
import { TaskFields, type TaskFieldsProps } from './TaskFields';
import { TaskTabs } from './TaskTabs';

interface TaskContentProps extends TaskFieldsProps {
  /** Puts the tabs beside the fields, so that both always have the full height. */
  isSideBySide?: boolean;
}

/** The fields above the Discussion and Activity tabs. Whichever is typed in gets the full height. */
export function TaskContent({ isSideBySide = false, ...fieldsProps }: TaskContentProps): ReactNode {
  const { project, task } = fieldsProps;
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [isTabExpanded, setIsTabExpanded] = useState(false);
  const areFieldsHidden = !isSideBySide && isTabExpanded;
  const areTabsHidden = !isSideBySide && !isTabExpanded && isKeyboardVisible;

  function toggleExpansion(): void {
    Keyboard.dismiss();
    setIsTabExpanded(!isTabExpanded);
  }

  const expansionButton = (
    <IconButton
      icon={isTabExpanded ? 'chevron-down' : 'chevron-up'}
      label={t(isTabExpanded ? 'detail.collapse' : 'detail.expand')}
      onPress={toggleExpansion}
    />
  );

  return (
    <View style={[styles.fill, isSideBySide && styles.columns]}>
      {areFieldsHidden ? (
        <AppText variant="section" numberOfLines={1} style={styles.collapsedTitle}>
          {task.title}
        </AppText>
      ) : (
        <View style={isSideBySide || areTabsHidden ? styles.fill : styles.sharedFields}>
          {/* Follows the caret, since a description can be taller than the pane. */}
          <KeyboardAwareScrollView
            bottomOffset={spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
            contentContainerStyle={isSideBySide && styles.fieldsColumn}
          >
            <TaskFields {...fieldsProps} />
          </KeyboardAwareScrollView>
          {!isSideBySide && <Divider />}
        </View>
      )}
      <View
        aria-hidden={areTabsHidden}
        collapsable={false}
        style={[
          areTabsHidden ? styles.hidden : styles.fill,
          isSideBySide && [styles.tabsColumn, { borderColor: colors.divider }],
        ]}
      >
        <TaskTabs
          task={task}
          conversationId={project.conversationId}
          accessory={!isSideBySide && expansionButton}
          onComposerFocusChange={(isFocused) => isFocused && setIsTabExpanded(true)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  fieldsColumn: { padding: spacing.sm },
  tabsColumn: { borderLeftWidth: 1 },
  // iOS reports the keyboard before the composer's focus. In between, `display: 'none'` would
  // remove the composer's native view, and close the keyboard.
  hidden: { height: 0, overflow: 'hidden' },
  sharedFields: { maxHeight: '62%' },
  collapsedTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
