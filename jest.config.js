const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

/** Packages that publish ES modules or untranspiled source. A name matches as a prefix. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'lucide-react-native',
  'nativewind',
  'uuid',
];

const SOURCE_PATTERN = '\\.[jt]sx?$';

/** Jest accepts `watchPlugins` and `passWithNoTests` only outside a project. */
function createProject({ watchPlugins, passWithNoTests, ...preset }) {
  const [babelJestPath, babelOptions] = preset.transform[SOURCE_PATTERN];
  // As Metro does. Without an engine, Babel also rewrites syntax that Hermes runs as it is.
  const caller = { ...babelOptions.caller, engine: 'hermes' };
  const babelTransform = [babelJestPath, { ...babelOptions, caller }];
  return {
    ...preset,
    testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/fakes/setUpJest.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/$1',
      // Metro's entry. The CommonJS build's worklets capture the whole react-native module.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
    transform: { ...preset.transform, [SOURCE_PATTERN]: babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
    clearMocks: true,
  };
}

module.exports = {
  projects: [createProject(getIOSPreset()), createProject(getAndroidPreset())],
  // Jest's default leaves one core idle, which halves the speed on a machine with two.
  maxWorkers: '100%',
  // With a cold cache, a file's first test also compiles React Native's lazily loaded modules.
  testTimeout: 300_000,
};
