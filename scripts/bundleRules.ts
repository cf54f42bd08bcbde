import type { BundleReport } from './productionBundles';

const ANDROID_BUDGET_BYTES = 5_350_000;

const ENTRY_MODULE_PATH = '/index.ts';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\/|\.test\.\w+$/;

function findModuleViolations(platform: string, modulePaths: string[]): string[] {
  // If the source map's path format changed, the pattern would match nothing and always pass.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    return [`The ${platform} source map does not list ${ENTRY_MODULE_PATH}.`];
  }
  return modulePaths
    .filter((modulePath) => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The ${platform} bundle contains the development module ${modulePath}.`);
}

function findSizeViolations(totalBytes: number): string[] {
  return totalBytes > ANDROID_BUDGET_BYTES
    ? [`The android size of ${totalBytes} bytes exceeds the budget of ${ANDROID_BUDGET_BYTES}.`]
    : [];
}

/** Returns one message for each release rule that the production bundles break. */
export function findBundleViolations(android: BundleReport, ios: BundleReport): string[] {
  return [
    ...findModuleViolations('android', android.modulePaths),
    ...findModuleViolations('ios', ios.modulePaths),
    ...findSizeViolations(android.totalBytes),
  ];
}
