export { expect } from '@playwright/test';

export { setOffline } from './device';
export { test } from './fixtures';
export { dragAndDrop, longPress, startDrag } from './gestures';
export { waitForMail } from './mail';
export { createUniqueEmail, createUser } from './users';
