import type { ScreenTable } from '../routes';

export const viewScreens = {} satisfies ScreenTable;
