const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', '**/*.benchmark.tsx'];
const HERMES_MESSAGE = 'Hermes does not implement this.';
const UI_LAYERS = ['@/screens/*', '@/components/*', '@/navigation/*'];

/** Forbids `patterns` in `files`, besides dev/ and test/, which no release code may import. */
function restrictImports(files, patterns) {
  const group = ['**/dev/**', '**/test/**', ...patterns];
  const message = 'Imports go one way: screens, stores and hooks, lib, domain.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', 'dev/dist-web', '**/.expo'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      // Passwords, tokens and pupils' names must not reach the device log.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
        ...['toSorted', 'groupBy'].map((property) => ({ property, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/components/**', 'src/hooks/**'], ['@/screens/*']),
  restrictImports(['src/stores/**'], [...UI_LAYERS, '@/hooks/*']),
  restrictImports(['src/lib/**'], [...UI_LAYERS, '@/hooks/*', '@/stores/*']),
  restrictImports(['src/domain/**'], ['@/*', 'react', 'react-*', 'expo', 'expo-*', '@expo/*']),
]);
