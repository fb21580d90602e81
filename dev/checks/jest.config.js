// These checks run Expo's tools for about a minute, so they are not part of `npm test`.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/dev/checks'],
  testMatch: ['**/*.check.ts'],
  testEnvironment: 'node',
  testTimeout: 900_000,
};
