import { findBundleViolations } from './bundleRules';

const VALID_BUNDLE = { modulePaths: ['/index.ts', '/src/App.tsx'], totalBytes: 5_350_000 };

function addModule(modulePath) {
  return { ...VALID_BUNDLE, modulePaths: [...VALID_BUNDLE.modulePaths, modulePath] };
}

test('accepts production modules at exactly the size budget', () => {
  expect(findBundleViolations(VALID_BUNDLE, VALID_BUNDLE)).toEqual([]);
});

test.each(['/dev/index.ts', '/test/fakes.ts', '/src/app/index.test.tsx'])(
  'reports %s in either bundle',
  (modulePath) => {
    expect(findBundleViolations(addModule(modulePath), addModule(modulePath))).toEqual([
      `The android bundle contains the development module ${modulePath}.`,
      `The ios bundle contains the development module ${modulePath}.`,
    ]);
  },
);

test('accepts a directory named dev inside a dependency', () => {
  const bundle = addModule('/node_modules/library/dev/index.js');

  expect(findBundleViolations(bundle, bundle)).toEqual([]);
});

test('reports a source map with an unknown path format', () => {
  const bundle = { ...VALID_BUNDLE, modulePaths: ['/project/index.ts', '/project/dev/index.ts'] };

  expect(findBundleViolations(VALID_BUNDLE, bundle)).toEqual([
    'The ios source map does not list /index.ts.',
  ]);
});

test('reports an Android size one byte above the budget', () => {
  const bundle = { ...VALID_BUNDLE, totalBytes: 5_350_001 };

  expect(findBundleViolations(bundle, VALID_BUNDLE)).toEqual([
    'The android size of 5350001 bytes exceeds the budget of 5350000.',
  ]);
});
