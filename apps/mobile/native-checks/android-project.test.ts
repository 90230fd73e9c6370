import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';

import { name as componentName } from '../app.json';
import { listCaptures, listRequestedPermissions, readAppFile, resolveAppPath } from './project-files';

const MAIN_DIRECTORY = 'android/app/src/main';
const INSTALL_TIME_PERMISSIONS = ['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE'];

const filePaths = readdirSync(resolveAppPath(MAIN_DIRECTORY), { recursive: true, encoding: 'utf8' });
const xmlPaths = filePaths.filter(filePath => filePath.endsWith('.xml'));
const { manifest } = parseXml('AndroidManifest.xml');

function parseXml(filePath) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true });
  return parser.parse(readAppFile(MAIN_DIRECTORY, filePath));
}

/** Returns `type/name` for each resource that the file defines. */
function listDefinedResources(filePath) {
  const { dir, name } = path.parse(filePath);
  const [type] = path.basename(dir).split('-');
  if (type !== 'values') {
    return [`${type}/${name}`];
  }
  const definitions = readAppFile(MAIN_DIRECTORY, filePath).matchAll(/<(\w+) name="(\w+)"/g);
  return [...definitions].map(([, valueType, valueName]) => `${valueType}/${valueName}`);
}

describe.each(['android/settings.gradle', 'android/app/build.gradle'])('%s', gradlePath => {
  const relativePaths = new Set(listCaptures(readAppFile(gradlePath), /"(\.\.?\/[^"]*)"/g));

  it.each([...relativePaths])('refers to the existing path %s', relativePath => {
    expect(existsSync(resolveAppPath(path.dirname(gradlePath), relativePath))).toBe(true);
  });
});

describe('resources', () => {
  it.each(xmlPaths)('%s is well-formed', xmlPath => {
    expect(XMLValidator.validate(readAppFile(MAIN_DIRECTORY, xmlPath))).toBe(true);
  });

  it('defines every resource that an XML file refers to', () => {
    const definedResources = filePaths.flatMap(listDefinedResources);
    // AppCompat defines the resources whose names start with abc_.
    const references = xmlPaths.flatMap(xmlPath =>
      listCaptures(readAppFile(MAIN_DIRECTORY, xmlPath), /[">]@(\w+\/(?!abc_)\w+)/g),
    );

    expect(definedResources).toEqual(expect.arrayContaining(references));
  });

  it.each([
    ['values', 'Tebdila'],
    ['values-ar', 'تبديلة'],
  ])('%s names the app %s', (directory, expectedName) => {
    expect(parseXml(`res/${directory}/strings.xml`).resources.string['#text']).toBe(expectedName);
  });
});

describe('manifest', () => {
  it('declares exactly the permissions that the app uses', () => {
    const declaredPermissions = manifest['uses-permission']
      .filter(permission => permission.node !== 'remove')
      .map(permission => permission.name.replace('android.permission.', ''));

    expect(declaredPermissions.sort()).toEqual(
      [...listRequestedPermissions('ANDROID'), ...INSTALL_TIME_PERMISSIONS].sort(),
    );
  });

  it('takes the cleartext policy from the build type', () => {
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  it('disables backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });

  it('supports right-to-left layouts', () => {
    expect(manifest.application.supportsRtl).toBe('true');
  });

  it('opens tebdila://listing links', () => {
    expect(manifest.application.activity['intent-filter']).toContainEqual(
      expect.objectContaining({ data: { scheme: 'tebdila', host: 'listing' } }),
    );
  });
});

it('MainActivity starts the component that index.js registers', () => {
  expect(readAppFile(MAIN_DIRECTORY, 'java/dz/tebdila/app/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${componentName}"`,
  );
});
