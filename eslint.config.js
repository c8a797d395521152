const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The app's layers, highest first. A layer imports only from the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['services'],
  ['lib', 'data'],
];
const APP_DIRECTORIES = APP_LAYERS.flat();
const PRODUCT_PATHS = [...APP_DIRECTORIES, 'index.ts', 'contract', 'server'];
const TOOLING_DIRECTORIES = ['dev', 'test', '__tests__', 'bench', 'scripts'];

const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({
    target,
    from: APP_LAYERS.slice(0, index + 1).flat(),
  })),
  { target: 'components/ui', from: ['hooks', 'providers', 'services', 'data'] },
  { target: 'components/ui', from: 'components', except: ['./ui'] },
  { target: [...APP_DIRECTORIES, 'contract'], from: 'server' },
  { target: ['server', 'contract'], from: APP_DIRECTORIES },
  { target: PRODUCT_PATHS, from: TOOLING_DIRECTORIES },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.data', 'coverage', 'test-results', 'playwright-report']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // tsc reports these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', '__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
