import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../../../components/AppText';
import { IconButton } from '../../../../components/IconButton';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { spacing } from '../../../../theme';
import { ThreadView } from '../../../chat/components/ThreadView';
import { ActivityList } from './ActivityList';
import { TaskFields, type TaskFieldsProps } from './TaskFields';

type TabName = 'discussion' | 'activity';

/** The fields above the Discussion and Activity tabs. Whichever is typed in gets the full height. */
export function TaskContent(fieldsProps: TaskFieldsProps): ReactNode {
  const { project, task } = fieldsProps;
  const { t } = useTranslation('tasks');
  const [tabName, setTabName] = useState<TabName>('discussion');
  const [isTabExpanded, setIsTabExpanded] = useState(false);
  const isEditingFields = useKeyboardState((state) => state.isVisible) && !isTabExpanded;
  const discussionLabel =
    task.replyCount > 0
      ? t('detail.discussionWithCount', { count: task.replyCount })
      : t('detail.discussion');

  function toggleExpansion(): void {
    Keyboard.dismiss();
    setIsTabExpanded(!isTabExpanded);
  }

  return (
    <View style={styles.fill}>
      {isTabExpanded ? (
        <AppText variant="section" numberOfLines={1} style={styles.collapsedTitle}>
          {task.title}
        </AppText>
      ) : (
        <View style={isEditingFields ? styles.fill : styles.sharedFields}>
          {/* Follows the caret, since a description can be taller than the pane. */}
          <KeyboardAwareScrollView
            bottomOffset={spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="interactive"
          >
            <TaskFields {...fieldsProps} />
          </KeyboardAwareScrollView>
        </View>
      )}
      <View
        aria-hidden={isEditingFields}
        collapsable={false}
        style={isEditingFields ? styles.hidden : styles.fill}
      >
        <View style={styles.tabBar}>
          <SegmentedControl
            label={t('detail.tabs')}
            options={[
              { value: 'discussion', label: discussionLabel },
              { value: 'activity', label: t('detail.activity') },
            ]}
            value={tabName}
            onChange={setTabName}
            style={styles.fill}
          />
          <IconButton
            icon={isTabExpanded ? 'chevron-down' : 'chevron-up'}
            label={t(isTabExpanded ? 'detail.collapse' : 'detail.expand')}
            onPress={toggleExpansion}
          />
        </View>
        {tabName === 'discussion' ? (
          <ThreadView
            isRootHidden
            conversationId={project.conversationId}
            parentId={task.id}
            onComposerFocusChange={(isFocused) => isFocused && setIsTabExpanded(true)}
          />
        ) : (
          <ActivityList task={task} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // iOS reports the keyboard before the composer's focus. In between, `display: 'none'` would
  // remove the composer's native view, and close the keyboard.
  hidden: { height: 0, overflow: 'hidden' },
  sharedFields: { maxHeight: '62%' },
  collapsedTitle: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  tabBar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
});
