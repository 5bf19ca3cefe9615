import type { ScreenTable } from '../routes';

export const docScreens = {} satisfies ScreenTable;
