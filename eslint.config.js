const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const DEV_IMPORTS = {
  group: ['**/dev/*', '@test/*'],
  message: 'The app must work with dev/ deleted.',
};
const PLATFORM_MESSAGE =
  'Features are tested under the Android preset only. Move the platform branch out of src/features.';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'server', 'src/api/generated', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      // These rules parse every imported package to repeat what tsc checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
    },
  },
  {
    files: ['src/**'],
    ignores: [...TEST_FILES, 'src/lib/theme.ts', 'src/shared/illustrations/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
          message: 'Take colours from src/lib/theme.ts.',
        },
      ],
    },
  },
  {
    files: ['src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [DEV_IMPORTS],
          paths: [{ name: 'react-native', importNames: ['Platform'], message: PLATFORM_MESSAGE }],
        },
      ],
      'no-restricted-properties': ['error', { property: 'EXPO_OS', message: PLATFORM_MESSAGE }],
    },
  },
  {
    files: ['src/features/**/*.{android,ios}.*'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: PLATFORM_MESSAGE }],
    },
  },
  // A Playwright fixture names its callback `use`, and must destructure even no dependencies.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
