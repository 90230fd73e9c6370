// Builds both release bundles with the Metro and Hermes options that Gradle and Xcode use. Needs neither SDK.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listBundleViolations, type ReleaseBundle } from './bundle-violations.mjs';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const REPOSITORY_ROOT = path.resolve(APP_DIRECTORY, '../..');
const CLI_PATH = path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js');
const HERMES_DIRECTORY = path.join(REPOSITORY_ROOT, 'node_modules/hermes-compiler/hermesc');
const HERMES_BINARIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(executablePath: string, commandArguments: string[]): void {
  execFileSync(executablePath, commandArguments, {
    cwd: APP_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function writeBundle(platform: string, bundlePath: string): void {
  mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCommand(process.execPath, [
    CLI_PATH,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const binaryPath = HERMES_BINARIES[process.platform];
  if (!binaryPath) {
    throw new Error(`hermes-compiler has no binary for platform "${process.platform}"`);
  }
  const flags = ['-w', '-O', '-emit-binary', '-output-source-map'];
  runCommand(path.join(HERMES_DIRECTORY, binaryPath), [...flags, '-out', bytecodePath, bundlePath]);
}

function buildReleaseBundle(platform: string): ReleaseBundle {
  const bundlePath = path.join(APP_DIRECTORY, 'build', platform, 'index.bundle');
  const bytecodePath = `${bundlePath}.hbc`;
  writeBundle(platform, bundlePath);
  compileBytecode(bundlePath, bytecodePath);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  return {
    modulePaths: sources.map(source => path.relative(REPOSITORY_ROOT, source).replaceAll(path.sep, '/')),
    sourceText: readFileSync(bundlePath, 'utf8'),
    bytecodeBytes: statSync(bytecodePath).size,
  };
}

for (const platform of ['android', 'ios']) {
  const bundle = buildReleaseBundle(platform);
  const megabytes = (bundle.bytecodeBytes / 1_000_000).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode, ${bundle.modulePaths.length} modules`);

  for (const violation of listBundleViolations(bundle)) {
    console.error(`The ${platform} bundle ${violation}`);
    process.exitCode = 1;
  }
}
