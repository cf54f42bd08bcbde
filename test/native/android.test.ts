import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { FONT_FILE_NAMES } from './bundledFonts';
import { findLinkedLibraryFiles } from './linkedLibraries';
import { generateNativeProject, readPermissions, readXml } from './nativeProject';

const EXPECTED_EXCLUSIONS = {
  exclude: [{ $: { domain: 'file', path: 'mmkv' } }, { $: { domain: 'sharedpref', path: '.' } }],
};

let projectDirectory;
let application;

function getSourcePath(relativePath) {
  return path.join(projectDirectory, 'android/app/src', relativePath);
}

/** Reads the file that a manifest reference such as `@xml/backup_rules` points to. */
function readXmlResource(reference) {
  return readXml(getSourcePath(`main/res/${reference.slice(1)}.xml`));
}

beforeAll(async () => {
  projectDirectory = generateNativeProject('android');
  const { manifest } = await readXml(getSourcePath('main/AndroidManifest.xml'));
  application = manifest.application[0].$;
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('permissions (acceptance check 11)', () => {
  let mainPermissions;

  beforeAll(async () => {
    mainPermissions = await readPermissions(getSourcePath('main/AndroidManifest.xml'));
  });

  test('the main manifest requests no permission', () => {
    const requested = mainPermissions.filter((permission) => permission['tools:node'] !== 'remove');

    expect(requested).toEqual([]);
  });

  test('only debug builds have a manifest overlay', () => {
    expect(readdirSync(getSourcePath('.')).sort()).toEqual(['debug', 'debugOptimized', 'main']);
  });

  test('the main manifest removes every permission that a linked library requests', async () => {
    const manifestPaths = findLinkedLibraryFiles('android', 'AndroidManifest.xml');
    const libraryPermissions = await Promise.all(manifestPaths.map(readPermissions));
    const requestedNames = libraryPermissions.flat().map((entry) => entry['android:name']);
    const removedNames = mainPermissions
      .filter((permission) => permission['tools:node'] === 'remove')
      .map((permission) => permission['android:name']);

    // expo-haptics requests VIBRATE, so its absence would mean that the scan is broken.
    expect(requestedNames).toContain('android.permission.VIBRATE');
    expect(requestedNames.filter((name) => !removedNames.includes(name))).toEqual([]);
  });

  test.each(['debug', 'debugOptimized'])('%s builds can reach Metro', async (sourceSet) => {
    const permissions = await readPermissions(getSourcePath(`${sourceSet}/AndroidManifest.xml`));

    expect(permissions).toContainEqual({
      'android:name': 'android.permission.INTERNET',
      'tools:node': 'replace',
    });
  });
});

describe('backup', () => {
  test('is disabled', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test('excludes the stored data on Android 11 and below', async () => {
    const rules = await readXmlResource(application['android:fullBackupContent']);

    expect(rules).toEqual({ 'full-backup-content': EXPECTED_EXCLUSIONS });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'excludes the stored data from %s on Android 12 and above',
    async (section) => {
      const rules = await readXmlResource(application['android:dataExtractionRules']);

      expect(rules['data-extraction-rules'][section]).toEqual([EXPECTED_EXCLUSIONS]);
    },
  );

  test('excludes the directory that the installed MMKV version writes to', () => {
    const [sourcePath] = findLinkedLibraryFiles('android', 'HybridMMKVPlatformContext.kt');

    expect(readFileSync(sourcePath, 'utf8')).toContain('filesDir.absolutePath + "/mmkv"');
  });
});

describe('assets', () => {
  test('every font is embedded', () => {
    expect(readdirSync(getSourcePath('main/assets/fonts')).sort()).toEqual(FONT_FILE_NAMES);
  });

  test('the launcher icon has background, foreground and monochrome layers', async () => {
    const icon = await readXml(getSourcePath('main/res/mipmap-anydpi-v26/ic_launcher.xml'));

    expect(Object.keys(icon['adaptive-icon'])).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });

  test.each([
    ['values', '#2B4FC7'],
    ['values-night', '#101A3D'],
  ])('the splash background in %s is %s', async (directory, expectedColor) => {
    const { resources } = await readXml(getSourcePath(`main/res/${directory}/colors.xml`));

    expect(resources.color).toContainEqual({
      $: { name: 'splashscreen_background' },
      _: expectedColor,
    });
  });
});
