import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

/** Generates one platform's native project in a temporary directory, which the caller removes. */
export function generateNativeProject(platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `levelcup-${platform}-`));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install', '--platform', platform],
    {
      cwd: outputDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  return outputDirectory;
}

export function readXml(filePath) {
  return XML.parseXMLAsync(readFileSync(filePath, 'utf8'));
}

export function readPlist(filePath) {
  return plist.parse(readFileSync(filePath, 'utf8'));
}

/** Returns the attributes of each permission request in an AndroidManifest.xml. */
export async function readPermissions(manifestPath) {
  const { manifest } = await readXml(manifestPath);
  return ['uses-permission', 'uses-permission-sdk-23', 'uses-permission-sdk-m']
    .flatMap((elementName) => manifest[elementName] ?? [])
    .map((element) => element.$);
}
