import { SearchScreen } from '../../features/search/screens/SearchScreen';
import type { ScreenTable } from '../routes';

export const searchScreens = { Search: SearchScreen } satisfies ScreenTable;
