import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache');

/** A failure whose message alone tells the developer what to do. */
export class SetupError extends Error {}

const runningProcesses = new Set<ChildProcess>();
process.on('exit', () => runningProcesses.forEach((child) => child.kill()));

/** The child ends when this process exits. */
export function startProcess(
  command: string,
  args: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> } = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

export function startExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return startProcess(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BROWSER: 'none', ...env },
  });
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new SetupError(`\`${child.spawnargs.join(' ')}\` exited with code ${exitCode}.`);
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (runningProcesses.has(child)) {
    child.kill();
    await once(child, 'exit');
  }
}

/** Waits until `url` answers, for as long as `child` runs. */
export async function waitForUrl(url: string, child: ChildProcess): Promise<void> {
  while (
    !(await fetch(url).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (!runningProcesses.has(child)) {
      throw new SetupError(`\`${child.spawnargs.join(' ')}\` stopped before ${url} answered.`);
    }
    await sleep(100);
  }
}
