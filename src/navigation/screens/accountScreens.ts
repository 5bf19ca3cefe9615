import { NoAccessScreen } from '../NoAccessScreen';
import type { ScreenTable } from '../routes';

export const accountScreens = {
  NoAccess: NoAccessScreen,
} satisfies ScreenTable;
