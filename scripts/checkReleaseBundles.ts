// Builds each platform's release JavaScript as its native build would, and checks the result.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import path from 'node:path';
import accounts from '../dev/accounts.json';
import { LOCAL_ISSUER_CLIENT_ID } from '../dev/localIssuer';

const PLATFORMS = ['android', 'ios'];
const DEV_DIRECTORIES = ['dev', 'e2e', 'node_modules/react-native-web'];
const DEV_STRINGS = [
  LOCAL_ISSUER_CLIENT_ID,
  ...accounts.flatMap(({ email, password }) => [email, password]),
];
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runReactNative(
  command: string,
  options: Record<string, string>,
): void {
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync('npx', ['react-native', command, ...flags]);
}

function checkCodegen(platform: string, outputPath: string): void {
  runReactNative('codegen', { platform, outputPath });
  assert.ok(readdirSync(outputPath).length > 0, `${outputPath} is empty`);
}

function buildBundle(platform: string, bundlePath: string): void {
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'true',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  });
}

function assertNoDevCode(bundlePath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modulePaths = sourceMap.sources.map(source =>
    path.relative('.', source),
  );
  assert.ok(
    modulePaths.includes('src/App.tsx'),
    `${bundlePath} lacks src/App.tsx`,
  );

  const devModules = modulePaths.filter(modulePath =>
    DEV_DIRECTORIES.some(directory => modulePath.startsWith(`${directory}/`)),
  );
  assert.deepEqual(devModules, [], `${bundlePath} includes ${devModules}`);

  const code = readFileSync(bundlePath, 'utf8');
  const devStrings = DEV_STRINGS.filter(text => code.includes(text));
  assert.deepEqual(devStrings, [], `${bundlePath} includes ${devStrings}`);
}

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

for (const platform of PLATFORMS) {
  const outputDirectory = path.join('build/release', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  checkCodegen(platform, path.join(outputDirectory, 'codegen'));
  buildBundle(platform, bundlePath);
  assertNoDevCode(bundlePath);
  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  console.log(
    '%s: %s minified JavaScript, %s Hermes bytecode',
    platform,
    formatFileSize(bundlePath),
    formatFileSize(bytecodePath),
  );
}
