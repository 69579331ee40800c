import path from 'node:path';

import { expoEnvironment, projectRoot } from './environment';
import { prepareServerEnvironment } from './prerequisites';
import { runCommand } from './process';

/** A long-running process, in the form that both concurrently and Playwright's webServer accept. */
export interface ServerCommand {
  name: string;
  command: string;
  cwd: string;
  env: Record<string, string>;
}

/** Checks the prerequisites and compiles the Go server. */
export async function buildGoServer(): Promise<ServerCommand> {
  const env = await prepareServerEnvironment();
  console.log('Building the Go server...');
  // Profile-guided optimization would add minutes to a first build.
  runCommand('go', ['-C', 'server', 'build', '-pgo=off', '-o', '../build/server', './cmd/server']);
  return { name: 'server', command: './build/server', cwd: projectRoot, env };
}

export function createFakeServerCommand(host: string, port: number): ServerCommand {
  return {
    name: 'fake server',
    command: 'node --import tsx dev/fakeServer/main.ts',
    cwd: projectRoot,
    env: { HOST: host, PORT: String(port) },
  };
}

/** Serves dev/phone.ts to a debug build. `isLoopbackOnly` hides it from other machines. */
export function createMetroCommand(
  port: number,
  apiUrl: string,
  isLoopbackOnly: boolean,
): ServerCommand {
  return {
    name: 'metro',
    command: `expo start --port ${port} --host ${isLoopbackOnly ? 'localhost' : 'lan'}`,
    cwd: projectRoot,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: apiUrl },
  };
}

export function createPreviewCommand(port: number, apiUrl: string): ServerCommand {
  return {
    ...createMetroCommand(port, apiUrl, true),
    name: 'preview',
    cwd: path.join(projectRoot, 'dev/preview'),
  };
}

/** Returns CORS_ALLOWED_ORIGINS for a preview on `port`. */
export function formatPreviewOrigins(port: number): string {
  return `http://localhost:${port},http://127.0.0.1:${port}`;
}
