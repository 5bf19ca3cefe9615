import type { ScreenTable } from '../routes';
import { accountScreens } from './accountScreens';
import { conversationScreens } from './conversationScreens';
import { docScreens } from './docScreens';
import { homeScreens } from './homeScreens';
import { notificationScreens } from './notificationScreens';
import { projectScreens } from './projectScreens';
import { searchScreens } from './searchScreens';
import { taskScreens } from './taskScreens';
import { viewScreens } from './viewScreens';

export const workspaceScreens: Required<ScreenTable> = {
  ...accountScreens,
  ...conversationScreens,
  ...docScreens,
  ...homeScreens,
  ...notificationScreens,
  ...projectScreens,
  ...searchScreens,
  ...taskScreens,
  ...viewScreens,
};
