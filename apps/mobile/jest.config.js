// These packages ship ES modules or TypeScript.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '(@|jest-)?expo',
  '@gluestack',
  '@gorhom',
  '@legendapp',
  '@livekit',
  '@react-navigation',
  '@reduxjs',
  'i18n-js',
  'immer',
  'make-plural',
  'p-limit',
  'react-redux',
  'standard-navigation',
  'yocto-queue',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    // NAME.ios.test.ts and NAME.android.test.ts run under their own platform only.
    testPathIgnorePatterns: ['/node_modules/', `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/../../test/app/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/react-native-worklets/plugin/',
      '/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // Jest has no XMLHttpRequest, so requests to the fake server go through Node's HTTP client.
      '^axios$': require.resolve('axios'),
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
};
