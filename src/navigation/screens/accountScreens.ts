import type { ScreenTable } from '../routes';

export const accountScreens = {} satisfies ScreenTable;
