import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { dependencies } from '../package.json';
import { APP_DIRECTORY, readAppFile, resolveAppPath } from './project-files';

const MODULES_DIRECTORY = resolveAppPath('../../node_modules');

const nativePackageNames = Object.keys(dependencies).filter(packageName =>
  existsSync(path.join(MODULES_DIRECTORY, packageName, 'android')),
);
const codegenLibraryNames = nativePackageNames.flatMap(
  packageName =>
    JSON.parse(readAppFile(MODULES_DIRECTORY, packageName, 'package.json')).codegenConfig?.name ?? [],
);

function runReactNativeCli(...commandArguments) {
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

describe('autolinking', () => {
  let config;

  beforeAll(() => {
    config = JSON.parse(runReactNativeCli('config'));
  });

  it.each(nativePackageNames)('links %s on both platforms', packageName => {
    expect(config.dependencies[packageName].platforms).toMatchObject({
      android: { packageInstance: expect.stringMatching(/^new \w+/) },
      ios: { podspecPath: expect.stringMatching(/\.podspec$/) },
    });
  });
});

it.each(['android', 'ios'])('codegen generates the %s bindings of every library', platform => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tebdila-codegen-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));

  runReactNativeCli('codegen', '--platform', platform, '--outputPath', outputDirectory);

  // A module produces <name>JSI.h, and a component the directory <name>.
  const generatedNames = readdirSync(outputDirectory, { recursive: true }).map(filePath =>
    path.basename(filePath, 'JSI.h'),
  );
  expect(generatedNames).toEqual(expect.arrayContaining(codegenLibraryNames));
});
