import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRefreshList } from '../../../sync';

/** A task change sends no `list.changed`, so the projects' task counts refresh on focus. */
export function useProjectProgressRefresh(): void {
  const refreshList = useRefreshList();
  useFocusEffect(useCallback(() => void refreshList('projects'), [refreshList]));
}
