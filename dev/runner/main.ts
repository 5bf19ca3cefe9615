/** `npm run dev`: starts the server, the SMTP sink, Metro for devices and the browser preview. */
import { once } from 'node:events';
import path from 'node:path';

import testAccounts from '../testAccounts.json';
import { getDatabaseUrl, startBackend } from './backend';
import { buildExpoCommand } from './expo';
import { findFreePort, getLanAddress, waitUntilReachable } from './network';
import { PROJECT_DIRECTORY, ProcessGroup, SetupError } from './processes';

const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8000);
const METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8082);

const lanAddress = getLanAddress();
const lanServerUrl = `http://${lanAddress}:${SERVER_PORT}`;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

function printSummary(): void {
  const logins = Object.values(testAccounts.users).map(
    ({ email, role }) => `  ${email.padEnd(20)}${role}`,
  );
  console.log(`
Crewfox is running. Ctrl-C stops it.

  Browser preview     ${previewUrl}
  Metro for devices   http://${lanAddress}:${METRO_PORT}
  Server              ${lanServerUrl}
  Mail                printed here

Test logins, each with the password ${testAccounts.password}

${logins.join('\n')}
`);
}

async function startServices(processes: ProcessGroup): Promise<void> {
  for (const port of [SERVER_PORT, METRO_PORT, PREVIEW_PORT]) await findFreePort(port);

  console.log('Preparing the database and starting the server...');
  await startBackend(processes, {
    databaseUrl: getDatabaseUrl(),
    dataDirectory: path.join(PROJECT_DIRECTORY, 'dev/.data'),
    bindHost: '0.0.0.0',
    port: SERVER_PORT,
    publicUrl: lanServerUrl,
    appFactory: 'crewfox_dev.server:create_dev_app()',
    shouldSeed: true,
    isQuiet: false,
  });

  const previewCommand = buildExpoCommand(['start', 'dev', '--web', '--port', `${PREVIEW_PORT}`], {
    EXPO_PUBLIC_SERVER_URL: `http://localhost:${SERVER_PORT}`,
    BROWSER: 'none',
    // The preview is debugged in the browser, so it needs no React Native DevTools download.
    EXPO_UNSTABLE_HEADLESS: '1',
  });
  processes.startProcess('The browser preview', previewCommand, ['ignore', 'ignore', 'inherit']);
  await waitUntilReachable(`${previewUrl}/status`, processes.exitSignal);

  // Metro owns the terminal's input, for its QR code and keyboard shortcuts.
  const metroCommand = buildExpoCommand(['start', '--dev-client', '--port', `${METRO_PORT}`], {
    EXPO_PUBLIC_SERVER_URL: lanServerUrl,
    // Without a terminal there is no shortcut that opens the DevTools.
    ...(!process.stdin.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  });
  processes.startProcess('Metro', metroCommand, 'inherit');
  await waitUntilReachable(`http://localhost:${METRO_PORT}/status`, processes.exitSignal);
}

async function runDevEnvironment(): Promise<void> {
  const processes = new ProcessGroup();
  const stopRequest = Promise.race([
    once(process, 'SIGINT'),
    once(process, 'SIGTERM'),
    // Metro reads Ctrl-C as a key and exits, so this process receives no signal.
    once(processes.exitSignal, 'abort'),
  ]);
  try {
    await startServices(processes);
    printSummary();
    await stopRequest;
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  } finally {
    await processes.stopProcesses();
  }
}

void runDevEnvironment();
