/** Packages that ship JSX or ES modules, which Jest must transform. */
const transformIgnorePatterns = [
  '/node_modules/(?!(@?react-native|@?expo|standard-navigation|reanimated-color-picker|d3-|internmap|fast-xml-builder|unicode-segmenter|xml-naming|path-expression-matcher))',
  '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
];

/** Logic imports no React Native, so it runs once, in plain Node. */
const logicProject = {
  displayName: 'logic',
  testEnvironment: 'node',
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  testMatch: ['<rootDir>/{src/lib,src/utils,dev}/**/*.test.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPropertyTests.ts'],
  transformIgnorePatterns,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    // The preset transforms .js and .ts files, but d3 ships .mjs.
    transform: { '\\.mjs$': 'babel-jest' },
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: [
      '<rootDir>/src/{components,constants,hooks,services}/**/*.test.{ts,tsx}',
      '<rootDir>/tests/acceptance/**/*.test.tsx',
    ],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setUpPropertyTests.ts',
      '<rootDir>/tests/support/setUpReactNative.ts',
    ],
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  // With a cold cache, the first test that renders the app also waits for Babel to transform it.
  testTimeout: 300_000,
  // Each test file that renders the app leaves its modules in the worker's heap.
  workerIdleMemoryLimit: '512MB',
};
