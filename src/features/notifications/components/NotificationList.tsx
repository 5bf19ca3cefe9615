import { groupBy } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';

import type { Notification } from '../../../api/generated';
import { EmptyView } from '../../../components/EmptyView';
import { SectionLabel } from '../../../components/SectionLabel';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { useOpenLink } from '../../../contexts/LinkContext';
import { useRefreshList } from '../../../sync';
import { spacing, useLayout } from '../../../theme';
import { formatDayLabel } from '../../../utils/dates';
import { useMarkNotificationRead } from '../hooks/useMarkNotificationRead';
import { getNotificationTarget } from '../services/notificationTarget';
import { NotificationListItem } from './NotificationListItem';
import { PermissionNotice } from './PermissionNotice';

interface NotificationListProps {
  notifications: Notification[];
  footer: ReactElement | null;
  onEndReached: () => void;
}

export function NotificationList({
  notifications,
  footer,
  onEndReached,
}: NotificationListProps): ReactNode {
  const { t } = useTranslation('notifications');
  const { gutter } = useLayout();
  const openLink = useOpenLink();
  const markAsRead = useMarkNotificationRead();
  const refreshList = useRefreshList();
  const refreshControl = useRefreshControl(() => refreshList('notifications'));
  const notificationsByDay = groupBy(notifications, ({ createdAt }) => formatDayLabel(createdAt));

  function openNotification(notification: Notification) {
    if (!notification.isRead) markAsRead(notification.id);
    openLink(getNotificationTarget(notification));
  }

  return (
    <SectionList
      sections={Object.entries(notificationsByDay).map(([key, data]) => ({ key, data }))}
      initialNumToRender={16}
      stickySectionHeadersEnabled={false}
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      ListHeaderComponent={<PermissionNotice style={styles.notice} />}
      ListEmptyComponent={
        <EmptyView illustration="inbox" title={t('emptyTitle')} hint={t('emptyHint')} />
      }
      ListFooterComponent={footer}
      onEndReached={onEndReached}
      renderSectionHeader={({ section }) => <SectionLabel label={section.key} />}
      renderItem={({ item }) => (
        <NotificationListItem notification={item} onPress={openNotification} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  notice: { marginTop: spacing.md },
});
