import { spawnSync, type SpawnSyncOptions } from 'node:child_process';

import { loadDotEnv, projectRoot } from './environment';

/** Runs `command` in the project root with inherited stdio. Throws unless it exits with 0. */
export function runCommand(command: string, args: string[], options?: SpawnSyncOptions): void {
  const { error, signal, status } = spawnSync(command, args, {
    cwd: projectRoot,
    stdio: 'inherit',
    ...options,
  });
  if (status !== 0) {
    const cause = error?.message ?? signal ?? `exit code ${status}`;
    throw new Error(`"${[command, ...args].join(' ')}" failed: ${cause}`);
  }
}

/** Loads .env and runs `main`. An error is printed as one line and sets exit code 1. */
export async function runScript(main: () => void | Promise<void>): Promise<void> {
  try {
    loadDotEnv();
    await main();
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
