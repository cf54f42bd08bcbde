/** Fails if a production bundle contains development code or exceeds the size budget. */
import { findBundleViolations } from './bundleRules';
import { measureProductionBundles, printBundleSizes } from './productionBundles';

const { android, ios } = measureProductionBundles();
printBundleSizes(android);

const violations = findBundleViolations(android, ios);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The Android and iOS bundles contain no development or test module.');
}
