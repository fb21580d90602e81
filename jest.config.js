const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/build/', '<rootDir>/dev/package.json'];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      // Logic without React Native, on plain Node.
      displayName: 'services',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{services,dev,plugins,watch}/**/*.test.ts'],
      moduleNameMapper,
      modulePathIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: [
        '<rootDir>/*.test.{ts,tsx}',
        '<rootDir>/{components,constants,contexts,hooks,modules,platform}/**/*.test.{ts,tsx}',
      ],
      setupFiles: ['<rootDir>/dev/testing/setUpReactNative.js'],
      // The preset would resolve yaml, which the in-memory server uses, to its browser build.
      moduleNameMapper: { ...moduleNameMapper, '^yaml$': require.resolve('yaml') },
      modulePathIgnorePatterns,
    },
  ],
};
