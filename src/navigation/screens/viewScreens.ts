import { ProjectViewsScreen } from '../../features/views/screens/ProjectViewsScreen';
import type { ScreenTable } from '../routes';

export const viewScreens = { Project: ProjectViewsScreen } satisfies ScreenTable;
