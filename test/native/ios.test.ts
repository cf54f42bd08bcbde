import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { FONT_FILE_NAMES } from './bundledFonts';
import { findLinkedLibraryFiles } from './linkedLibraries';
import { generateNativeProject, readPlist } from './nativeProject';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

let projectDirectory;

function getTargetPath(relativePath) {
  return path.join(projectDirectory, 'ios/Levelcup', relativePath);
}

function getApiCategories(privacyManifest) {
  return (privacyManifest.NSPrivacyAccessedAPITypes ?? []).map(
    (entry) => entry.NSPrivacyAccessedAPIType,
  );
}

beforeAll(() => {
  projectDirectory = generateNativeProject('ios');
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('permissions (acceptance check 11)', () => {
  test('Info.plist has no usage description', () => {
    const keys = Object.keys(readPlist(getTargetPath('Info.plist')));

    expect(keys.filter((key) => key.includes('UsageDescription'))).toEqual([]);
  });

  test('the app has no entitlement', () => {
    expect(readPlist(getTargetPath('Levelcup.entitlements'))).toEqual({});
  });
});

describe('privacy manifest', () => {
  let appManifest;
  let libraryManifests;

  beforeAll(() => {
    appManifest = readPlist(getTargetPath('PrivacyInfo.xcprivacy'));
    libraryManifests = findLinkedLibraryFiles('ios', 'PrivacyInfo.xcprivacy').map(readPlist);
  });

  test('declares no tracking and no collected data', () => {
    expect(appManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares exactly the required-reason API categories of the linked libraries', () => {
    expect(new Set(getApiCategories(appManifest))).toEqual(
      new Set(libraryManifests.flatMap(getApiCategories)),
    );
  });

  test('is contradicted by no linked library that tracks or collects data', () => {
    const contradictingManifests = libraryManifests.filter(
      (manifest) => manifest.NSPrivacyTracking || manifest.NSPrivacyCollectedDataTypes?.length > 0,
    );

    expect(contradictingManifests).toEqual([]);
  });
});

describe('backup', () => {
  test('the MMKV directory is excluded before React Native starts', () => {
    const appDelegate = readFileSync(getTargetPath('AppDelegate.swift'), 'utf8');
    const launchSource = appDelegate.slice(
      appDelegate.indexOf('didFinishLaunchingWithOptions'),
      appDelegate.indexOf('factory.startReactNative'),
    );

    expect(launchSource).toContain('URL.documentsDirectory.appendingPathComponent("mmkv"');
    expect(launchSource).toContain('resourceValues.isExcludedFromBackup = true');
    expect(launchSource).toContain('mmkvDirectory.setResourceValues(resourceValues)');
  });

  test('excludes the directory that the installed MMKV version writes to', () => {
    const [sourcePath] = findLinkedLibraryFiles('ios', 'HybridMMKVPlatformContext.swift');

    expect(readFileSync(sourcePath, 'utf8')).toContain(
      'documentsPath.appendingPathComponent("mmkv"',
    );
  });

  test('no app group redirects MMKV to another directory', () => {
    expect(readPlist(getTargetPath('Info.plist'))).not.toHaveProperty('AppGroupIdentifier');
  });
});

describe('assets', () => {
  test('every font is registered', () => {
    expect(readPlist(getTargetPath('Info.plist')).UIAppFonts.sort()).toEqual(FONT_FILE_NAMES);
  });

  test.each(FONT_FILE_NAMES)('%s is copied into the app bundle', (fileName) => {
    const xcodeProject = readFileSync(
      getTargetPath('../Levelcup.xcodeproj/project.pbxproj'),
      'utf8',
    );

    expect(xcodeProject).toContain(`${fileName} in Resources`);
  });

  test('the App Store icon has no alpha channel', () => {
    const png = readFileSync(
      getTargetPath('Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    );

    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });

  test('the splash has a default and a dark background', () => {
    const colorSetPath = 'Images.xcassets/SplashScreenBackground.colorset/Contents.json';
    const { colors } = JSON.parse(readFileSync(getTargetPath(colorSetPath), 'utf8'));

    expect(colors.map((color) => color.appearances?.[0].value)).toEqual([undefined, 'dark']);
  });
});
