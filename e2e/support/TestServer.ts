import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  buildPythonCommand,
  dropDatabase,
  getDatabaseUrl,
  startBackend,
} from '../../dev/runner/backend';
import { findFreePort } from '../../dev/runner/network';
import { ProcessGroup, runCommand } from '../../dev/runner/processes';
import { setTestEnvironment } from './environment';

/** gunicorn and the SMTP sink on a database that `destroy` drops. */
export class TestServer {
  private processes = new ProcessGroup();

  private constructor(
    private readonly databaseUrl: string,
    private readonly port: number,
    private readonly dataDirectory: string,
  ) {}

  static async create(
    databaseUrl = getDatabaseUrl(`crewfox_e2e_${process.pid}`),
  ): Promise<TestServer> {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'crewfox-e2e-'));
    const server = new TestServer(databaseUrl, await findFreePort(), dataDirectory);
    try {
      await server.start();
    } catch (error) {
      await server.destroy();
      throw error;
    }
    return server;
  }

  async destroy(): Promise<void> {
    await this.processes.stopProcesses();
    await rm(this.dataDirectory, { recursive: true });
    await dropDatabase(this.databaseUrl);
  }

  /** Resolves with the path of the dump. */
  async backUpDatabase(): Promise<string> {
    const dumpPath = path.join(this.dataDirectory, 'crewfox.dump');
    await runProgram('pg_dump', '--format=custom', `--file=${dumpPath}`, this.databaseUrl);
    return dumpPath;
  }

  /** Follows the procedure in docs/operations.md. */
  async restoreDatabase(dumpPath: string): Promise<void> {
    const { databaseUrl } = this;
    const databaseName = new URL(databaseUrl).pathname.slice(1);
    await this.processes.stopProcesses();
    await runProgram(
      'psql',
      `--command=DROP DATABASE ${databaseName} WITH (FORCE)`,
      `--command=CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE template0`,
      getDatabaseUrl('postgres'),
    );
    await runProgram('pg_restore', '--no-owner', `--dbname=${databaseUrl}`, dumpPath);
    const args = ['-m', 'crewfox', '--env-file=dev/generate.env', 'finish-restore'];
    await runCommand(buildPythonCommand(args, { DATABASE_URL: databaseUrl }));
    await this.start();
  }

  private async start(): Promise<void> {
    const serverUrl = `http://127.0.0.1:${this.port}`;
    this.processes = new ProcessGroup();
    const { mailLogPath } = await startBackend(this.processes, {
      databaseUrl: this.databaseUrl,
      dataDirectory: this.dataDirectory,
      bindHost: '127.0.0.1',
      port: this.port,
      publicUrl: serverUrl,
      appFactory: 'crewfox_dev.e2e_server:create_e2e_app()',
      shouldSeed: Boolean(process.env.SEED_DATABASE),
      isQuiet: true,
    });
    setTestEnvironment({ serverUrl, mailLogPath });
  }
}

function runProgram(executable: string, ...args: string[]): Promise<string> {
  return runCommand({ executable, args });
}
