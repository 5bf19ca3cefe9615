import type { ScreenTable } from '../routes';

export const searchScreens = {} satisfies ScreenTable;
