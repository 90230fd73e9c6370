import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { describe, expect, it, onTestFinished } from 'vitest';

import { listBundleViolations } from '../scripts/bundle-violations.mjs';
import { resolveAppPath } from './project-files';

function writeEnvFile(content) {
  const directory = mkdtempSync(path.join(tmpdir(), 'tebdila-env-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const envFilePath = path.join(directory, '.env');
  writeFileSync(envFilePath, content);
  return envFilePath;
}

function checkReleaseConfig(envFilePath) {
  return spawnSync(process.execPath, [resolveAppPath('scripts/check-release-config.mjs')], {
    env: { ENVFILE: envFilePath },
    encoding: 'utf8',
  });
}

describe('release configuration', () => {
  it.each(['API_URL=https://api.example.com', 'API_URL="https://api.example.com/"'])(
    'accepts %s',
    content => {
      expect(checkReleaseConfig(writeEnvFile(content)).status).toBe(0);
    },
  );

  it.each(['SENTRY_DSN=', 'API_URL=', 'API_URL=http://api.example.com', 'API_URL=https://'])(
    'rejects %s',
    content => {
      expect(checkReleaseConfig(writeEnvFile(content))).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('expected an https:// URL'),
      });
    },
  );

  it('rejects a missing file', () => {
    expect(checkReleaseConfig('.env.missing')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('.env.missing is ""'),
    });
  });
});

describe('listBundleViolations', () => {
  const validBundle = {
    modulePaths: ['apps/mobile/index.js', 'node_modules/library/dev/index.js'],
    sourceText: 'var placeholder = "name@example.com";',
    bytecodeBytes: 8_999_999,
  };

  it('returns nothing for a valid bundle', () => {
    expect(listBundleViolations(validBundle)).toEqual([]);
  });

  it.each([
    'dev/stand-ins/fake-push-service.ts',
    'apps/mobile/test/test-services.tsx',
    'node_modules/react-native-web/dist/index.js',
  ])('reports the module %s', modulePath => {
    expect(listBundleViolations({ ...validBundle, modulePaths: [modulePath] })).toEqual([
      `contains the development module ${modulePath}`,
    ]);
  });

  it('reports a test login', () => {
    expect(listBundleViolations({ ...validBundle, sourceText: '"someone@tebdila.example"' })).toEqual([
      'contains a test login ending in @tebdila.example',
    ]);
  });

  it('reports 9 MB of bytecode', () => {
    expect(listBundleViolations({ ...validBundle, bytecodeBytes: 9_000_000 })).toEqual([
      'has 9000000 bytes of bytecode, expected fewer than 9000000',
    ]);
  });
});
