// The app's sync layer in Node, without React, against the real server.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/e2e/sync'],
  setupFilesAfterEnv: ['<rootDir>/e2e/sync/setup.ts'],
  testTimeout: 600_000,
};
