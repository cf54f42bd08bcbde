import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from './nativeProject';

function runAutolinking(command, platform) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

function findLinkedLibraryDirectories(platform) {
  const expoModules = runAutolinking('search', platform);
  const { reactNativePath, dependencies } = runAutolinking('react-native-config', platform);
  return new Set([
    reactNativePath,
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ]);
}

/** Finds every file named `fileName` in React Native and in the libraries linked on `platform`. */
export function findLinkedLibraryFiles(platform, fileName) {
  return [...findLinkedLibraryDirectories(platform)].flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter((relativePath) => path.basename(relativePath) === fileName)
      .map((relativePath) => path.join(directory, relativePath)),
  );
}
