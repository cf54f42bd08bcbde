const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** For each directory of src/, the other entries of src/ that it may import. */
const ALLOWED_IMPORTS = {
  app: ['screens', 'components'],
  screens: ['components', 'ui', 'state', 'lib', 'data', 'i18n', 'theme.ts'],
  components: ['ui', 'state', 'services', 'lib', 'data', 'i18n', 'theme.ts'],
  ui: ['i18n', 'theme.ts'],
  state: ['services', 'lib', 'data'],
  services: [],
  i18n: ['lib', 'data'],
  lib: ['data'],
  data: [],
};

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedImports]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedImports].map((entry) => `./${entry}`),
  message: `src/${layer} may import only: ${[layer, ...allowedImports].join(', ')}.`,
}));

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['index.ts', '{src,dev,plugins,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./index.ts', './src'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'react-native', importNames: ['Text'], message: 'Use src/ui/AppText.' },
            { name: '@expo/vector-icons', message: 'The package root bundles every icon font.' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/lib/**', 'src/data/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'src/lib and src/data import no package.' }] },
      ],
    },
  },
]);
