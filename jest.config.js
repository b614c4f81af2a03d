/** Packages that ship ES modules or untranspiled source. */
const UNTRANSPILED_PACKAGES = [
  '@firebase/(?!firestore)',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'firebase/',
  'immer',
  'lucide-react-native',
  'nativewind',
  'p-timeout',
  'react-native',
  'react-redux',
];

const COMMON_SETUP_FILES = [
  './__tests__/support/workerEmulators.ts',
  './__tests__/support/cleanup.ts',
  './__tests__/support/failOnConsole.ts',
];

const withEmulators = {
  globalSetup: './__tests__/support/globalSetup.ts',
  globalTeardown: './__tests__/support/globalTeardown.ts',
};

const inNode = {
  testEnvironment: 'node',
  transformIgnorePatterns: ['node_modules/(?!p-timeout)'],
};

function matchAreas(...areas) {
  return areas.map(area => `<rootDir>/__tests__/${area}/**/*.test.{ts,tsx}`);
}

module.exports = {
  testTimeout: 90_000,
  // The emulators need a core too.
  maxWorkers: 2,
  workerIdleMemoryLimit: '1GB',
  projects: [
    { displayName: 'domain', ...inNode, testMatch: matchAreas('domain', 'unit') },
    {
      displayName: 'server',
      ...inNode,
      ...withEmulators,
      testMatch: matchAreas('browser', 'functions', 'rules', 'store'),
      setupFilesAfterEnv: COMMON_SETUP_FILES,
    },
    {
      displayName: 'app',
      ...withEmulators,
      testMatch: matchAreas('acceptance', 'screens', 'services'),
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: [...COMMON_SETUP_FILES, './__tests__/support/appSetup.ts'],
      moduleNameMapper: {
        // As in Metro. The CommonJS build makes worklets capture the whole react-native module.
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
        // The React Native build needs XMLHttpRequest, which Node lacks.
        '^@firebase/firestore$':
          '<rootDir>/node_modules/@firebase/firestore/dist/index.node.cjs.js',
      },
      transform: { '^.+\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    },
  ],
};
