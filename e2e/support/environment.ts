import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/runner/processes';

export const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

interface TestEnvironment {
  serverUrl: string;
  mailLogPath: string;
}

/** Passes `environment` from the global set-up to the worker processes, which inherit it. */
export function setTestEnvironment(environment: TestEnvironment): void {
  process.env.CREWFOX_TEST_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  return JSON.parse(process.env.CREWFOX_TEST_ENVIRONMENT as string);
}
