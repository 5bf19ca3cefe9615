export { expect } from '@playwright/test';

export { ApiClient } from './ApiClient';
export { setOffline, VIEWPORTS } from './device';
export { test } from './fixtures';
export { dragAndDrop, longPress, startDrag } from './gestures';
export { listMail, waitForMail } from './mail';
export { createUniqueEmail, createUser, type Team, type TestUser } from './users';
