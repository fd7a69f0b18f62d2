/** Runs the native side of the app once as iOS and once as Android. The web side is tested in e2e/. */
const projectFor = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test'],
  setupFiles: ['<rootDir>/test/support/nativeModules.ts'],
  moduleNameMapper: {
    '^@incident/core/(.*)$': '<rootDir>/../core/src/$1',
    // The preset follows tsconfig's `paths`, which lead to this library's types.
    '^toastify-react-native$': require.resolve('toastify-react-native'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|toastify-react-native|uuid|color))',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
});

// A generous limit: it catches a hang, and a first run that has to compile React Native.
module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 300_000, watchman: false };
