// Runs every test: Jest, Go, then Playwright's flows and its screens at one size.
import { findChromium, prepareServerEnvironment } from './lib/prerequisites';
import { runCommand, runScript } from './lib/process';

void runScript(async () => {
  // Report a missing prerequisite before the first suite starts.
  findChromium();
  const env = { ...process.env, ...(await prepareServerEnvironment()) };

  runCommand('jest', []);
  runCommand('go', ['-C', 'server', 'test', '-race', '-pgo=off', './...'], { env });
  runCommand('playwright', ['test', '--project=flows', '--project=screens-320']);
});
