import type { ScreenTable } from '../routes';

export const notificationScreens = {} satisfies ScreenTable;
