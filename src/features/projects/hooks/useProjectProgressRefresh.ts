import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRefreshList, useSocketEvent } from '../../../sync';

/**
 * A task change does not invalidate the project list. Its task counts refresh when the screen gains
 * focus, and when one of the user's own tasks changes while it has focus.
 */
export function useProjectProgressRefresh(): void {
  const navigation = useNavigation();
  const refreshList = useRefreshList();
  useFocusEffect(useCallback(() => void refreshList('projects'), [refreshList]));
  useSocketEvent('list.changed', ({ list }) => {
    if (list === 'myTasks' && navigation.isFocused()) void refreshList('projects');
  });
}
