import { HomeScreen } from '../../features/home/screens/HomeScreen';
import { MyTasksScreen } from '../../features/home/screens/MyTasksScreen';
import type { ScreenTable } from '../routes';

export const homeScreens = { Home: HomeScreen, MyTasks: MyTasksScreen } satisfies ScreenTable;
