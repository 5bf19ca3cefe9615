import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Status } from '../../../../api/generated';
import { AppText } from '../../../../components/AppText';
import { Icon } from '../../../../components/Icon';
import { Touchable } from '../../../../components/Touchable';
import { spacing } from '../../../../theme';
import { StatusPill } from '../../../projects/components/StatusPill';
import { ListGroupSegment } from './ListGroupSegment';

interface ListGroupHeaderProps {
  status: Status;
  taskCount: number;
  isCollapsed: boolean;
  onToggle: () => void;
}

export function ListGroupHeader({
  status,
  taskCount,
  isCollapsed,
  onToggle,
}: ListGroupHeaderProps): ReactNode {
  const { t } = useTranslation('views');
  return (
    <ListGroupSegment isFirst isLast={isCollapsed}>
      <Touchable
        aria-label={t('list.group', { name: status.name, count: taskCount })}
        aria-expanded={!isCollapsed}
        onPress={onToggle}
        style={styles.header}
      >
        <Icon name={isCollapsed ? 'chevron-forward' : 'chevron-down'} size={16} color="textMuted" />
        <StatusPill status={status} />
        <AppText color="textMuted">{t('number', { value: taskCount })}</AppText>
      </Touchable>
    </ListGroupSegment>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
});
