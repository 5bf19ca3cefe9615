import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import type { LocalTask } from '../../../sync';
import { spacing } from '../../../theme';

export function hasCounters(task: LocalTask): boolean {
  return task.replyCount > 0 || task.attachments.length > 0;
}

/** The reply and attachment counts, as children of the caller's row. */
export function TaskCounters({ task }: { task: LocalTask }): ReactNode {
  return (
    <>
      {task.replyCount > 0 && (
        <Counter icon="chatbubble-outline" labelKey="replyCount" count={task.replyCount} />
      )}
      {task.attachments.length > 0 && (
        <Counter icon="attach" labelKey="attachmentCount" count={task.attachments.length} />
      )}
    </>
  );
}

interface CounterProps {
  icon: IconName;
  labelKey: 'replyCount' | 'attachmentCount';
  count: number;
}

function Counter({ icon, labelKey, count }: CounterProps) {
  const { t } = useTranslation('views');
  return (
    <View role="img" aria-label={t(labelKey, { count })} style={styles.counter}>
      <Icon name={icon} size={15} color="textMuted" />
      <AppText variant="secondary">{count}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
