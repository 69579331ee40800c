// Builds and runs the Go server alone, with the database and library path filled in.
import { buildGoServer } from './lib/commands';
import { runCommand, runScript } from './lib/process';

void runScript(async () => {
  const { command, env } = await buildGoServer();
  runCommand(command, [], { env: { ...process.env, ...env } });
});
