import { ProjectListScreen } from '../../features/projects/screens/ProjectListScreen';
import type { ScreenTable } from '../routes';

export const projectScreens = { Projects: ProjectListScreen } satisfies ScreenTable;
