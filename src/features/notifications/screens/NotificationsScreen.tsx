import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markAllNotificationsRead } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useToast } from '../../../contexts/ToastContext';
import { useWorkspace } from '../../../contexts/WorkspaceContext';
import { useListMutation } from '../../../sync';
import { sizes, spacing, useLayout } from '../../../theme';
import { NotificationList } from '../components/NotificationList';
import { useInboxQuery } from '../hooks/useInboxQuery';
import { useUnreadNotificationCount } from '../hooks/useUnreadNotificationCount';

const FILTERS = ['all', 'unread'] as const;

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { isCompact, gutter } = useLayout();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const query = useInboxQuery(filter === 'unread');
  const unreadCount = useUnreadNotificationCount();
  // Scrolling loads the next page. The button shows its progress, and repeats a failed request.
  const olderButton = (
    <Button
      variant="link"
      label={t('showOlder')}
      isLoading={query.isFetching}
      requiresConnection
      onPress={query.loadNextPage}
    />
  );

  return (
    <Screen
      title={t('title')}
      maxWidth={sizes.listWidth}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <View style={[styles.toolbar, { paddingHorizontal: gutter }, isCompact && styles.belowBar]}>
        <SegmentedControl
          label={t('filter')}
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
        {unreadCount > 0 && <MarkAllReadButton />}
      </View>
      <QueryView query={query}>
        {(notifications) => (
          <NotificationList
            notifications={notifications}
            footer={query.hasNextPage ? olderButton : null}
            onEndReached={query.loadNextPage}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function MarkAllReadButton() {
  const { t } = useTranslation('notifications');
  const workspaceId = useWorkspace().id;
  const { showErrorToast } = useToast();
  const { mutate, isPending } = useListMutation('notifications', () =>
    markAllNotificationsRead({ query: { workspaceId } }),
  );
  return (
    <Button
      variant="link"
      icon="checkmark-done"
      label={t('markAllRead')}
      isLoading={isPending}
      requiresConnection
      onPress={() => mutate(undefined, { onError: showErrorToast })}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: spacing.xs,
  },
  belowBar: { paddingTop: spacing.md },
});
