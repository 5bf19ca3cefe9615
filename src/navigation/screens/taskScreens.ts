import { DeletedTasksScreen } from '../../features/tasks/screens/DeletedTasksScreen';
import { SingleTaskScreen } from '../../features/tasks/screens/SingleTaskScreen';
import type { ScreenTable } from '../routes';

export const taskScreens = {
  Task: SingleTaskScreen,
  DeletedTasks: DeletedTasksScreen,
} satisfies ScreenTable;
