import type { ScreenTable } from '../routes';

export const conversationScreens = {} satisfies ScreenTable;
