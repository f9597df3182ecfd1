// Packages that publish untranspiled source or ES modules only.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@bacons',
  '@gorhom',
  '@shopify',
  '@szydlovski',
  'procreate-swatches',
  'standard-navigation',
  'uuid'
];
const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
  '/node_modules/@react-native/babel-preset/'
];

function createPhoneProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/mockNativeModules.js'],
    transformIgnorePatterns,
    testMatch
  };
}

function createNodeProject(displayName, testMatch) {
  return { displayName, testEnvironment: 'node', transformIgnorePatterns, testMatch };
}

module.exports = {
  // With an empty cache, a suite's first test also transforms much of React Native.
  testTimeout: 180000,
  projects: [
    createNodeProject('unit', [
      '<rootDir>/__tests__/{libs,constants,storage,network}/**/*.test.js'
    ]),
    createPhoneProject('ios', [
      '<rootDir>/__tests__/*.test.js',
      '<rootDir>/__tests__/{navigation,screens,components,hooks,stores,operations,device}/**/*.test.js'
    ]),
    createPhoneProject('android', [
      '<rootDir>/__tests__/index.test.js',
      '<rootDir>/__tests__/{android,device}/**/*.test.js'
    ]),
    createNodeProject('native', ['<rootDir>/__tests__/native/*.test.js']),
    createNodeProject('integration', ['<rootDir>/__tests__/integration/**/*.test.js'])
  ]
};
