import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { projectRoot } from './environment';
import { runCommand } from './process';

export function checkGeneratedTypeScript(): void {
  try {
    runCommand('openapi-typescript', [
      'server/openapi.yaml',
      '--output=src/types/api.generated.ts',
      '--check',
    ]);
  } catch {
    throw new Error('src/types/api.generated.ts is stale. Run "npm run generate".');
  }
}

/** Runs `go generate` in a copy of server/, so that the working tree is left unchanged. */
export function checkGeneratedGo(): void {
  const serverDirectory = path.join(projectRoot, 'server');
  const copyDirectory = mkdtempSync(path.join(os.tmpdir(), 'ovalo-generate-'));
  try {
    cpSync(serverDirectory, copyDirectory, { recursive: true });
    runCommand('go', ['-C', copyDirectory, 'generate', './...']);
    runCommand('diff', ['-rq', serverDirectory, copyDirectory]);
  } catch (error) {
    throw new Error(`${(error as Error).message}. Run "npm run generate".`);
  } finally {
    rmSync(copyDirectory, { recursive: true });
  }
}
