// The app's real services on Node, against the real server and PostgreSQL.
module.exports = {
  rootDir: '../..',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/e2e/integration/**/*.test.ts'],
  testTimeout: 90_000,
  maxWorkers: 2,
  globalSetup: '<rootDir>/e2e/integration/globalSetup.ts',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/package.json'],
};
