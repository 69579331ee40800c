// Builds the release JavaScript for iOS and Android as Xcode and Gradle do, into build/bundles.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expoEnvironment, projectRoot } from './lib/environment';
import { runCommand, runScript } from './lib/process';

const outputDirectory = path.join(projectRoot, 'build/bundles');
const hermescPath = path.join(
  projectRoot,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** These bundles are only inspected, so they are built with a reserved domain and sample IDs. */
const sampleBuildConfig = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_WEEKLY_PRODUCT_ID: 'sample.weekly',
  EXPO_PUBLIC_YEARLY_PRODUCT_ID: 'sample.yearly',
};

/** Matches a source map entry, which is the file's path from the project root. */
const developmentSourcePattern = /^\/(dev|e2e|__tests__)\//;

function checkBundleSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  if (!sources.includes('/index.js')) {
    throw new Error(`${sourceMapPath} does not list "/index.js"; its path format has changed.`);
  }
  const developmentSources = sources.filter(source => developmentSourcePattern.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The release bundle contains development files: ${developmentSources.join(', ')}`,
    );
  }
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

function buildBundle(platform: 'ios' | 'android'): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
  runCommand(
    'expo',
    [
      'export:embed',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { env: { ...process.env, ...expoEnvironment, ...sampleBuildConfig } },
  );
  checkBundleSources(sourceMapPath);
  runCommand(hermescPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${formatFileSize(bytecodePath)} of Hermes bytecode, from ${formatFileSize(bundlePath)} of JavaScript`,
  );
}

void runScript(() => {
  mkdirSync(outputDirectory, { recursive: true });
  buildBundle('ios');
  buildBundle('android');
});
