import { existsSync } from 'node:fs';
import path from 'node:path';

export const projectRoot = path.resolve(__dirname, '../..');

/** Keeps Expo CLI from calling Expo's servers, downloading tools and writing a tsconfig.json. */
export const expoEnvironment = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Adds the variables in .env to process.env. A variable that is already set keeps its value. */
export function loadDotEnv(): void {
  const dotEnvPath = path.join(projectRoot, '.env');
  if (existsSync(dotEnvPath)) {
    process.loadEnvFile(dotEnvPath);
  }
}

export function getPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] || defaultPort);
}
