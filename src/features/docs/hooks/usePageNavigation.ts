import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useLayout } from '../../../theme';

interface PageNavigation {
  openPage: (spaceId: string, pageId: string) => void;
  openEditor: (spaceId: string, pageId: string) => void;
  openNewPageEditor: (spaceId: string, parentId?: string) => void;
}

export function usePageNavigation(): PageNavigation {
  const navigation = useNavigation();
  const { isCompact } = useLayout();

  /** A page is a screen of its own when compact, and a pane of the Docs screen otherwise. */
  function openPage(spaceId: string, pageId: string) {
    if (isCompact) navigation.dispatch(StackActions.push('Page', { spaceId, pageId }));
    else navigation.navigate('Docs', { spaceId, pageId }, { pop: true });
  }

  return {
    openPage,
    openEditor: (spaceId, pageId) => navigation.navigate('PageEditor', { spaceId, pageId }),
    openNewPageEditor: (spaceId, parentId) =>
      navigation.navigate('PageEditor', { spaceId, pageId: randomUUID(), parentId, isNew: true }),
  };
}
