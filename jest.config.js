const preset = require('@react-native/jest-preset');

// These packages publish ES modules or JSX, which Jest must transform.
const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  'immer',
  'react-redux',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...preset.haste, defaultPlatform: platform},
    // Time moves only while a test waits, so the machine's speed and date change no result.
    fakeTimers: {
      enableGlobally: true,
      // React's scheduler and promises run on these.
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      now: Date.parse('2027-01-09T12:00:00Z'),
    },
    testMatch: ['<rootDir>/__tests__/**/*.test.{js,jsx}'],
    modulePathIgnorePatterns: ['<rootDir>/out/', '<rootDir>/server/'],
    setupFiles: ['<rootDir>/__tests__/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.js'],
    transform: {'^.+\\.(jsx|mjs)$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first test also transforms React Native. A wait that fails
  // does so in fake time, long before this.
  testTimeout: 180_000,
};
