import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** A failure that the developer can fix; its message is printed without a stack trace. */
export class SetupError extends Error {}

export interface Command {
  executable: string;
  args: string[];
  /** Added to the environment of this process. */
  env?: Record<string, string>;
}

function spawnCommand({ executable, args, env }: Command, options: SpawnOptions): ChildProcess {
  return spawn(executable, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    ...options,
  });
}

/** Resolves with the standard output, or rejects with the standard error as the message. */
export async function runCommand(command: Command): Promise<string> {
  const child = spawnCommand(command, { stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  let errorOutput = '';
  child.stdout?.on('data', (chunk) => (output += chunk));
  child.stderr?.on('data', (chunk) => (errorOutput += chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) throw new SetupError((errorOutput || output).trim());
  return output.trimEnd();
}

/** Long-running processes that stop together. */
export class ProcessGroup {
  private readonly children = new Set<ChildProcess>();
  private readonly abortController = new AbortController();

  /** Aborts when the first process exits; its reason is a SetupError that names the process. */
  readonly exitSignal = this.abortController.signal;

  startProcess(name: string, command: Command, stdio: SpawnOptions['stdio']): void {
    const child = spawnCommand(command, { stdio });
    this.children.add(child);
    child.once('exit', (exitCode, signal) => {
      this.children.delete(child);
      this.abortController.abort(new SetupError(`${name} stopped (${signal ?? exitCode}).`));
    });
  }

  async stopProcesses(): Promise<void> {
    await Promise.all(
      [...this.children].map((child) => {
        child.kill('SIGTERM');
        return once(child, 'exit');
      }),
    );
  }
}
