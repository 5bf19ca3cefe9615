import { DocsScreen } from '../../features/docs/screens/DocsScreen';
import { PageEditorScreen } from '../../features/docs/screens/PageEditorScreen';
import { PageHistoryScreen } from '../../features/docs/screens/PageHistoryScreen';
import { PageScreen } from '../../features/docs/screens/PageScreen';
import type { ScreenTable } from '../routes';

export const docScreens = {
  Docs: DocsScreen,
  Page: PageScreen,
  PageEditor: PageEditorScreen,
  PageHistory: PageHistoryScreen,
} satisfies ScreenTable;
