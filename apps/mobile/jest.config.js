// These packages ship Flow, worklets or platform checks, and need the app's Babel preset.
const BABEL_PACKAGES = ['@?react-native', '(@|jest-)?expo', '@gorhom', '@livekit'];
// Under Jest these need only their imports, JSX and types compiled, which Sucrase does many times faster.
const SUCRASE_PACKAGES = [
  '@gluestack',
  '@legendapp',
  '@react-native-aria',
  '@react-navigation',
  '@reduxjs',
  'i18n-js',
  'immer',
  'make-plural',
  'p-limit',
  'react-native-(reanimated|screens|svg)/',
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
    // Each read of a global crosses the boundary of Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Math', 'Object', 'String'],
    transform: {
      [`/node_modules/(${SUCRASE_PACKAGES.join('|')}).*\\.[jt]sx?$`]: [
        '@sucrase/jest-plugin',
        { jsxRuntime: 'automatic', production: true },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${[...BABEL_PACKAGES, ...SUCRASE_PACKAGES].join('|')})`,
      '/react-native/Libraries/Renderer/implementations/',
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
