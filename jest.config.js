module.exports = {
  testTimeout: 40_000,
  workerIdleMemoryLimit: '1500MB',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    moduleNameMapper: {
      '^axios$': require.resolve('axios'),
      '^yaml$': require.resolve('yaml'),
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/fail-on-console.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list|gifted-charts-core|supercluster|kdbush|fast-check|pure-rand))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  })),
};
