const aliases = require('./scripts/aliases.cjs');

/** Component tests only: vitest runs the `.test.ts` files. */
module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/mocks/nativeModules.js'],
  transform: {'\\.[jt]sx?$': ['babel-jest', {plugins: ['@babel/plugin-transform-dynamic-import']}]},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@noble|@sayem314|@bugsnag|@sentry|culori|uqr))',
  ],
  moduleNameMapper: {
    ...Object.fromEntries(aliases.map(({find, replacement}) => [`^${find}/(.*)`, `${replacement}/$1`])),
    // The package's `exports` lead to its browser twin, which a phone never calls and which brings all of Firebase's SDK.
    '^(@react-native-firebase/app/dist/module/internal/nativeModule)$': '<rootDir>/node_modules/$1.ios.js',
    '\\.ttf$': '<rootDir>/test/mocks/font.js',
  },
  // With a cold cache, the first test of a file also compiles React Native and the app.
  testTimeout: 600_000,
};
