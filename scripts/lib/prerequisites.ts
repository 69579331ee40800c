import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { prepareDatabase } from './database';
import { projectRoot } from './environment';

const onnxRuntimeFileNames: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'libonnxruntime.1.dylib',
  linux: 'libonnxruntime.so.1',
};

const chromiumCommands = ['chromium', 'chromium-browser', 'google-chrome'];
const macOsChromiumPaths = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function checkGoToolchain(): void {
  // Inside server/, `go list` also fails when the toolchain is older than go.mod requires.
  const { status, stdout } = spawnSync(
    'go',
    ['-C', 'server', 'list', '-f', '{{context.CgoEnabled}}', 'runtime'],
    {
      cwd: projectRoot,
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    throw new Error('Go 1.26 or later was not found. Install it from https://go.dev/dl.');
  }
  if (stdout.trim() !== 'true') {
    throw new Error(
      'The server needs cgo. Install a C compiler (gcc or clang), and unset CGO_ENABLED.',
    );
  }
}

function findOnnxRuntimeLibrary(): string {
  const { arch, platform } = process;
  const packageDirectory = path.join(projectRoot, 'node_modules/onnxruntime-node/bin/napi-v6');
  const libraryPath =
    process.env.ONNXRUNTIME_LIBRARY_PATH ||
    path.join(
      packageDirectory,
      platform,
      arch,
      onnxRuntimeFileNames[platform] ?? 'onnxruntime.dll',
    );
  if (!existsSync(libraryPath)) {
    throw new Error(
      `${libraryPath} does not exist. Set ONNXRUNTIME_LIBRARY_PATH to an ONNX Runtime 1.31 or later library for ${platform}-${arch}.`,
    );
  }
  return libraryPath;
}

export function findChromium(): string {
  const pathDirectories = process.env.PATH?.split(path.delimiter) ?? [];
  const defaultPaths = [
    ...chromiumCommands.flatMap(name =>
      pathDirectories.map(directory => path.join(directory, name)),
    ),
    ...macOsChromiumPaths,
  ];
  const candidatePaths = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : defaultPaths;
  const executablePath = candidatePaths.find(candidatePath => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Checks what the Go server needs, creates its database, and returns its required variables. */
export async function prepareServerEnvironment(): Promise<Record<string, string>> {
  checkGoToolchain();
  const libraryPath = findOnnxRuntimeLibrary();
  const databaseUrl = process.env.DATABASE_URL || 'postgres:///ovalo';
  await prepareDatabase(databaseUrl);
  return { DATABASE_URL: databaseUrl, ONNXRUNTIME_LIBRARY_PATH: libraryPath };
}
