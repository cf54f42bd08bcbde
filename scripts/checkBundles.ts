/** Fails if a production bundle contains development code or exceeds the size budget. */
import { ANDROID_BUDGET_BYTES, findBundleViolations } from './bundleRules';
import { measureProductionBundles } from './productionBundles';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

const { android, ios } = measureProductionBundles();
console.log(`Android bytecode: ${formatMegabytes(android.bytecodeBytes)}`);
console.log(`Metro assets:     ${formatMegabytes(android.assetBytes)}`);
console.log(`Embedded fonts:   ${formatMegabytes(android.fontBytes)}`);
console.log(`Total:            ${formatMegabytes(android.totalBytes)}`);
console.log(`Budget:           ${formatMegabytes(ANDROID_BUDGET_BYTES)}`);

const violations = findBundleViolations(android, ios);
if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The Android and iOS bundles contain no development or test module.');
}
