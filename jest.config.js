module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/dev/testing/setUp.ts'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|uuid|supercluster|kdbush|gcoord))',
  ],
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask'],
    now: Date.parse('2027-01-10T12:00:00Z'),
  },
  maxWorkers: 2,
  testTimeout: 60_000,
};
