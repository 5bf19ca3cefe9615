import type { ScreenTable } from '../routes';

export const homeScreens = {} satisfies ScreenTable;
