import type { StdioOptions } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { devNull } from 'node:os';
import path from 'node:path';

import { findFreePort, waitUntilReachable } from './network';
import {
  PROJECT_DIRECTORY,
  runCommand,
  SetupError,
  type Command,
  type ProcessGroup,
} from './processes';

/** The local PostgreSQL server's socket, with the role of the operating system's user. */
const DEFAULT_DATABASE_URL = 'postgresql:///crewfox';

/** server/poetry.toml makes Poetry create the virtual environment here. */
const PYTHON_PATH = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python');

export interface BackendOptions {
  databaseUrl: string;
  /** Receives the uploads and the SMTP sink's log. */
  dataDirectory: string;
  bindHost: string;
  port: number;
  publicUrl: string;
  /** A gunicorn application reference. */
  appFactory: string;
  shouldSeed: boolean;
  /** Hides the printed mail, but not errors. */
  isQuiet: boolean;
}

/** Returns DATABASE_URL, or the URL of `databaseName` on the same server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName) url.pathname = `/${databaseName}`;
  return url.href;
}

export function buildPythonCommand(args: string[], env: Record<string, string> = {}): Command {
  const devDirectory = path.join(PROJECT_DIRECTORY, 'dev');
  return { executable: PYTHON_PATH, args, env: { PYTHONPATH: devDirectory, ...env } };
}

async function checkServerPackages(): Promise<void> {
  try {
    await runCommand(buildPythonCommand(['-c', 'import aiosmtpd, crewfox, gunicorn']));
  } catch {
    throw new SetupError("The server's packages are missing. Run `poetry -C server install`.");
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const args = ['-m', 'crewfox_dev', 'drop-database'];
  await runCommand(buildPythonCommand(args, { DATABASE_URL: databaseUrl }));
}

/** Prepares the database, starts the SMTP sink and gunicorn, and waits for the health check. */
export async function startBackend(
  processes: ProcessGroup,
  options: BackendOptions,
): Promise<{ mailLogPath: string }> {
  await checkServerPackages();

  const uploadDirectory = path.join(options.dataDirectory, 'uploads');
  const mailLogPath = path.join(options.dataDirectory, 'mail.jsonl');
  await mkdir(uploadDirectory, { recursive: true });
  await writeFile(mailLogPath, '');

  const env = {
    DATABASE_URL: options.databaseUrl,
    PUBLIC_URL: options.publicUrl,
    UPLOAD_DIRECTORY: uploadDirectory,
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(await findFreePort()),
    MAIL_DEFAULT_SENDER: 'Crewfox <crewfox@example.com>',
    // With two workers, events cross processes as they do in production.
    WEB_CONCURRENCY: '2',
    // Dev and test servers share one PostgreSQL server, which allows 100 connections by default.
    DATABASE_POOL_SIZE: '3',
  };
  const buildModuleCommand = (...args: string[]) => buildPythonCommand(['-m', ...args], env);

  const seedFlags = options.shouldSeed ? ['--seed'] : [];
  await runCommand(buildModuleCommand('crewfox_dev', 'prepare-database', ...seedFlags));

  const smtpCommand = buildModuleCommand('crewfox_dev.smtp_sink', env.MAIL_PORT, mailLogPath);
  const serverCommand = buildModuleCommand(
    'gunicorn',
    '--config=python:crewfox.gunicorn_config',
    `--bind=${options.bindHost}:${options.port}`,
    '--log-level=warning',
    // Request logs would scroll a sign-in code out of view.
    `--access-logfile=${devNull}`,
    '--graceful-timeout=1',
    '--no-control-socket',
    options.appFactory,
  );
  const stdio: StdioOptions = ['ignore', options.isQuiet ? 'ignore' : 'inherit', 'inherit'];
  processes.startProcess('The SMTP sink', smtpCommand, stdio);
  processes.startProcess('The server', serverCommand, stdio);
  await waitUntilReachable(`http://127.0.0.1:${options.port}/health`, processes.exitSignal);
  return { mailLogPath };
}
