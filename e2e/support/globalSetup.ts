import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dropDatabase, getDatabaseUrl, startBackend } from '../../dev/runner/backend';
import { buildExpoCommand } from '../../dev/runner/expo';
import { findFreePort } from '../../dev/runner/network';
import { ProcessGroup, runCommand } from '../../dev/runner/processes';
import { setTestEnvironment } from './environment';

export async function exportPreview(): Promise<void> {
  if (process.env.SKIP_EXPORT) return;
  await runCommand(buildExpoCommand(['export', 'dev', '--platform', 'web']));
}

/** Exports the preview and starts a server on a temporary database. Returns the teardown. */
export default async function setUpEnvironment(): Promise<() => Promise<void>> {
  await exportPreview();
  return startTestServer(getDatabaseUrl(`crewfox_e2e_${process.pid}`));
}

/** Returns the teardown, which also drops the database of `databaseUrl`. */
export async function startTestServer(databaseUrl: string): Promise<() => Promise<void>> {
  const processes = new ProcessGroup();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'crewfox-e2e-'));
  const port = await findFreePort();
  const serverUrl = `http://127.0.0.1:${port}`;

  async function tearDownEnvironment(): Promise<void> {
    await processes.stopProcesses();
    await rm(dataDirectory, { recursive: true });
    await dropDatabase(databaseUrl);
  }

  try {
    const { mailLogPath } = await startBackend(processes, {
      databaseUrl,
      dataDirectory,
      bindHost: '127.0.0.1',
      port,
      publicUrl: serverUrl,
      appFactory: 'crewfox_dev.e2e_server:create_e2e_app()',
      shouldSeed: Boolean(process.env.SEED_DATABASE),
      isQuiet: true,
    });
    setTestEnvironment({ serverUrl, mailLogPath });
  } catch (error) {
    await tearDownEnvironment();
    throw error;
  }
  return tearDownEnvironment;
}
