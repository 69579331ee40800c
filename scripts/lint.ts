// Runs every static check, and lists those that failed.
import { checkGeneratedGo, checkGeneratedTypeScript } from './lib/generatedFiles';
import { checkNativeSyntax } from './lib/nativeSyntax';
import { checkGoToolchain } from './lib/prerequisites';
import { runCommand, runScript } from './lib/process';

// Run by version, so that its dependencies stay out of server/go.mod.
const golangciLint = 'github.com/golangci/golangci-lint/v2/cmd/golangci-lint@v2.15.0';

const checks: Record<string, () => void> = {
  Prettier: () => runCommand('prettier', ['--check', '--log-level=warn', '.']),
  ESLint: () => runCommand('eslint', ['--max-warnings=0', '.']),
  'TypeScript (shipped source)': () => runCommand('tsc', []),
  'TypeScript (tests and tools)': () => runCommand('tsc', ['--project', 'tsconfig.dev.json']),
  'golangci-lint': () => runCommand('go', ['-C', 'server', 'run', golangciLint, 'run']),
  'Generated TypeScript': checkGeneratedTypeScript,
  'Generated Go': checkGeneratedGo,
  'Swift and Kotlin syntax': checkNativeSyntax,
};

void runScript(() => {
  checkGoToolchain();
  const failedCheckNames: string[] = [];
  for (const [name, runCheck] of Object.entries(checks)) {
    console.log(`> ${name}`);
    try {
      runCheck();
    } catch (error) {
      console.error((error as Error).message);
      failedCheckNames.push(name);
    }
  }
  if (failedCheckNames.length > 0) {
    throw new Error(`Failed checks: ${failedCheckNames.join(', ')}`);
  }
});
