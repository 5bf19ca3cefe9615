import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../components/SegmentedControl';
import type { LocalTask } from '../../../sync';
import { spacing, useTheme } from '../../../theme';
import { ThreadView } from '../../chat/components/ThreadView';
import { ActivityList } from './ActivityList';

interface TaskTabsProps {
  task: LocalTask;
  conversationId: string;
  /** Follows the tabs in their bar. */
  accessory?: ReactNode;
  onComposerFocusChange?: (isFocused: boolean) => void;
}

export function TaskTabs({
  task,
  conversationId,
  accessory,
  onComposerFocusChange,
}: TaskTabsProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { colors } = useTheme();
  const [tabName, setTabName] = useState<'discussion' | 'activity'>('discussion');
  const discussionLabel =
    task.replyCount > 0
      ? t('detail.discussionWithCount', { count: task.replyCount })
      : t('detail.discussion');

  return (
    <>
      <View style={[styles.tabBar, { borderColor: colors.divider }]}>
        <SegmentedControl
          label={t('detail.tabs')}
          options={[
            { value: 'discussion', label: discussionLabel },
            { value: 'activity', label: t('detail.activity') },
          ]}
          value={tabName}
          onChange={setTabName}
          style={styles.tabs}
        />
        {accessory}
      </View>
      {tabName === 'discussion' ? (
        <ThreadView
          isRootHidden
          conversationId={conversationId}
          parentId={task.id}
          onComposerFocusChange={onComposerFocusChange}
        />
      ) : (
        <ActivityList task={task} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tabBar: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, borderBottomWidth: 1 },
  tabs: { flex: 1, marginHorizontal: spacing.sm },
});
