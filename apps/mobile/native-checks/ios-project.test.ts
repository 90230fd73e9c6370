import { existsSync } from 'node:fs';

import plist from 'plist';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';

import { name as componentName } from '../app.json';
import { version } from '../package.json';
import { FONT_FAMILIES } from '../src/presentation/theme/typography';
import { listCaptures, listRequestedPermissions, readAppFile, resolveAppPath } from './project-files';

const PERMISSION_HANDLERS = {
  CAMERA: 'Camera',
  LOCATION_WHEN_IN_USE: 'LocationWhenInUse',
  MICROPHONE: 'Microphone',
};

const requestedHandlers = listRequestedPermissions('IOS').map(permission => PERMISSION_HANDLERS[permission]);
const fontFileNames = Object.values(FONT_FAMILIES)
  .flatMap(Object.values)
  .map(family => `${family}.ttf`);
const infoPlist = parsePlist('Info.plist');
const { objects } = xcode.project(resolveAppPath('ios/Tebdila.xcodeproj/project.pbxproj')).parseSync()
  .hash.project;

function parsePlist(fileName) {
  return plist.parse(readAppFile('ios/Tebdila', fileName));
}

/** The parser stores each comment as a string beside its object. */
function listObjects(sectionName) {
  return Object.values(objects[sectionName]).filter(value => typeof value === 'object');
}

function listPhaseFileNames(sectionName) {
  const references = { ...objects.PBXFileReference, ...objects.PBXVariantGroup };
  const [phase] = listObjects(sectionName);
  return phase.files.map(({ value }) =>
    references[objects.PBXBuildFile[value].fileRef].name.replaceAll('"', ''),
  );
}

function getTargetSettings(configurationName) {
  return listObjects('XCBuildConfiguration').find(
    ({ name, buildSettings }) => name === configurationName && buildSettings.PRODUCT_NAME === 'Tebdila',
  ).buildSettings;
}

describe('Xcode project', () => {
  it('refers only to existing files, apart from those that CocoaPods generates', () => {
    const missingPaths = listObjects('PBXFileReference')
      .filter(({ sourceTree, path }) => sourceTree === '"<group>"' && !path.includes('Pods-Tebdila'))
      .map(({ path }) => path.replaceAll('"', ''))
      .filter(path => !existsSync(resolveAppPath('ios', path)));

    expect(missingPaths).toEqual([]);
  });

  it('compiles both delegates', () => {
    expect(listPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual([
      'AppDelegate.swift',
      'SceneDelegate.swift',
    ]);
  });

  it.each([
    ...fontFileNames,
    `${infoPlist.UILaunchStoryboardName}.storyboard`,
    'Colors.xcassets',
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ])('copies %s into the app', fileName => {
    expect(listPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
  });

  it.each(['Debug', 'Release'])(
    'has the version of package.json in the %s configuration',
    configurationName => {
      expect(getTargetSettings(configurationName).MARKETING_VERSION).toBe(version);
    },
  );

  it('builds a release from Info.plist', () => {
    expect(getTargetSettings('Release').INFOPLIST_FILE).toBe('Tebdila/Info.plist');
  });
});

describe('property lists', () => {
  it('registers the fonts of the theme and the icon font', () => {
    expect(new Set(infoPlist.UIAppFonts)).toEqual(new Set([...fontFileNames, 'Lucide.ttf']));
  });

  it.each(requestedHandlers)('describes the use of the %s permission', handler => {
    expect(infoPlist[`NS${handler}UsageDescription`]).toMatch(/\S/);
  });

  it('declares three localisations', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['ar', 'en', 'fr']);
  });

  it.each(['ar', 'en', 'fr'])('translates the name and every usage description into %s', language => {
    const strings = readAppFile(`ios/Tebdila/${language}.lproj/InfoPlist.strings`);
    const descriptionKeys = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(listCaptures(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual([
      'CFBundleDisplayName',
      ...descriptionKeys,
    ]);
  });

  it('opens tebdila:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['tebdila']);
  });

  it('has no transport security exception in a release build', () => {
    expect(infoPlist).not.toHaveProperty('NSAppTransportSecurity');
  });

  it('adds only local network access in a debug build', () => {
    expect(parsePlist('Debug-Info.plist')).toEqual({
      ...infoPlist,
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: expect.any(String),
    });
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(parsePlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
  });
});

it('the Podfile links exactly the permission handlers that the app uses', () => {
  const [handlerList] = listCaptures(readAppFile('ios/Podfile'), /^setup_permissions\((.*)\)/gm);

  expect(listCaptures(handlerList, /'(\w+)'/g)).toEqual(requestedHandlers);
});

it('SceneDelegate starts the component that index.js registers', () => {
  expect(readAppFile('ios/Tebdila/SceneDelegate.swift')).toContain(`withModuleName: "${componentName}"`);
});
