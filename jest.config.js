const SEED_SETUP_FILE = '<rootDir>/test/seedPropertyTests.ts';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test,dev}/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/mockNativeModules.ts'],
  };
}

module.exports = {
  // The first screen test transforms React Native and the router when the cache is empty.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,plugins,scripts}/**/*.test.ts'],
      setupFiles: [SEED_SETUP_FILE],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
