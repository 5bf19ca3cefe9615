import type { ScreenTable } from '../routes';

export const projectScreens = {} satisfies ScreenTable;
