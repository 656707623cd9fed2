const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['lib/hooks'],
  ['lib/store'],
  ['lib/storage'],
  ['lib/services', 'data'],
  ['lib/domain'],
  ['constants', 'lib/api'],
];
const PRODUCTION_PATHS = ['index.tsx', ...LAYERS.flat()];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: see docs/architecture.md.',
  })),
  {
    target: LAYERS.flat().filter((directory) => directory !== 'lib/services'),
    from: 'lib/services/device',
    message: 'Only an entry point imports the device services.',
  },
  {
    target: PRODUCTION_PATHS,
    from: ['dev', 'test', 'scripts'],
    message: 'Production code must work with this directory deleted.',
  },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.cache', 'server', 'test-results', 'android', 'ios'] },
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      // dev/ has its own package.json, which would make the rest of the project look external.
      'import/internal-regex': '^@/',
    },
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportDeclaration[source.value="zod"]',
          message:
            'Import "zod/v3". The main entry adds 460 KB, with every locale, to each bundle.',
        },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'lib/domain holds pure rules only.' }] },
      ],
    },
  },
  {
    files: ['test/e2e/*.spec.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@playwright/test',
          importNames: ['test'],
          message: 'Import it from ./support/fixtures, which fixes the seed and the date.',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
