import type { ScreenTable } from '../routes';

export const taskScreens = {} satisfies ScreenTable;
