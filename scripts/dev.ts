// Starts the API server (the fake one with --fake), Metro for a phone, and the browser preview.
import { once } from 'node:events';
import net from 'node:net';
import os from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import {
  buildGoServer,
  createFakeServerCommand,
  createMetroCommand,
  createPreviewCommand,
  formatPreviewOrigins,
  type ServerCommand,
} from './lib/commands';
import { getPort } from './lib/environment';
import { runScript } from './lib/process';

const wildcardHost = '0.0.0.0';
const loopbackHost = '127.0.0.1';

function parseHttpAddress(httpAddress: string): { host: string; port: number } {
  const [, host, port] = httpAddress.match(/^([\w.-]*):(\d+)$/) ?? [];
  if (!port) {
    throw new Error(`HTTP_ADDRESS must be host:port, received "${httpAddress}".`);
  }
  return { host: host || wildcardHost, port: Number(port) };
}

function findLanHost(): string {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return (
    addresses.find(entry => entry?.family === 'IPv4' && !entry.internal)?.address ?? loopbackHost
  );
}

async function checkPortIsFree(host: string, port: number, variableName: string): Promise<void> {
  const server = net.createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot listen on ${host}:${port} (${code}). Free the port, or set ${variableName}.`,
    );
  } finally {
    server.close();
  }
}

async function createGoServerCommand(
  httpAddress: string,
  previewPort: number,
): Promise<ServerCommand> {
  const server = await buildGoServer();
  const env = {
    ...server.env,
    CORS_ALLOWED_ORIGINS: process.env.CORS_ALLOWED_ORIGINS || formatPreviewOrigins(previewPort),
    HTTP_ADDRESS: httpAddress,
  };
  return { ...server, env };
}

void runScript(async () => {
  const { values: options } = parseArgs({ options: { fake: { type: 'boolean' } } });
  // A phone reaches this machine over the local network, so the default is every interface.
  const { host, port } = parseHttpAddress(process.env.HTTP_ADDRESS || `${wildcardHost}:8080`);
  const metroPort = getPort('RCT_METRO_PORT', 8081);
  const previewPort = getPort('PREVIEW_PORT', 8082);
  await checkPortIsFree(host, port, 'HTTP_ADDRESS');
  await checkPortIsFree(loopbackHost, metroPort, 'RCT_METRO_PORT');
  await checkPortIsFree(loopbackHost, previewPort, 'PREVIEW_PORT');

  const phoneHost = host === wildcardHost ? findLanHost() : host;
  const phoneApiUrl = `http://${phoneHost}:${port}`;
  const localApiUrl = `http://${host === wildcardHost ? loopbackHost : host}:${port}`;
  const commands = [
    options.fake
      ? createFakeServerCommand(host, port)
      : await createGoServerCommand(`${host}:${port}`, previewPort),
    createMetroCommand(metroPort, phoneApiUrl, [loopbackHost, 'localhost'].includes(phoneHost)),
    createPreviewCommand(previewPort, localApiUrl),
  ];

  console.log(`
  Browser preview    http://localhost:${previewPort}
  API server         ${localApiUrl} (from a phone: ${phoneApiUrl})
  Metro for a phone  http://${phoneHost}:${metroPort}

  Press Ctrl-C to stop all three.
`);
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: ['auto'],
  });
  await result.catch(() => {
    throw new Error('A dev server exited with an error; its output is above.');
  });
});
