const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const TEST_FILES = '**/*.test.{ts,tsx}';

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Notifee ships its mock and its validators as ES modules.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@notifee|'),
    ),
  };
}

module.exports = {
  projects: [
    createProject('android', [TEST_FILES]),
    // ESLint forbids platform branches in src/features, so its tests need only one preset.
    createProject('ios', [TEST_FILES, '!**/src/features/**']),
  ],
  // With a cold cache, a file's first test waits for Babel.
  testTimeout: 180_000,
};
