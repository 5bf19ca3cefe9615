import { buildExpoCommand } from '../../dev/runner/expo';
import { runCommand } from '../../dev/runner/processes';
import { TestServer } from './TestServer';

export async function exportPreview(): Promise<void> {
  if (process.env.SKIP_EXPORT) return;
  await runCommand(buildExpoCommand(['export', 'dev', '--platform', 'web']));
}

/** Exports the preview and starts a server on a temporary database. Returns the teardown. */
export default async function setUpEnvironment(): Promise<() => Promise<void>> {
  await exportPreview();
  return startTestServer();
}

/** Returns the teardown, which also drops the server's database. */
export async function startTestServer(databaseUrl?: string): Promise<() => Promise<void>> {
  const server = await TestServer.create(databaseUrl);
  return () => server.destroy();
}
