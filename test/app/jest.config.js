export default {
  rootDir: '../..',
  roots: ['test/app'],
  preset: '@react-native/jest-preset',
  testTimeout: 120 * 1000,
  maxWorkers: 2,
  transformIgnorePatterns: [
    'node_modules/(?!(@react-native|react-native|@react-navigation|@notifee|@reduxjs|react-redux|immer))',
  ],
};
