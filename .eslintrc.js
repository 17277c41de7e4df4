/** Forbids the files in `directory` to import from `forbiddenDirectories`. */
function restrictImports(directory, forbiddenDirectories) {
  const group = [...forbiddenDirectories, 'dev'].map(name => `**/${name}/**`);
  const message = 'Imports point downward: presentation, data, domain. Entry points alone import adapters.';
  return {
    files: [`${directory}/**`],
    excludedFiles: ['*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const USER_FACING_PROPS = [
  'accessibilityLabel',
  'actionLabel',
  'aria-label',
  'cancelLabel',
  'confirmLabel',
  'description',
  'error',
  'hint',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['i18next', 'simple-import-sort'],
  ignorePatterns: ['android', 'ios', 'server', 'build', 'test-results', '*.generated.ts'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'simple-import-sort/imports': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['*.test.*', 'e2e/**', 'dev/testing/**'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    { files: ['dev/preview/**', 'e2e/**'], env: { browser: true } },
    { files: ['dev/testing/**'], env: { jest: true } },
    // A Playwright fixture must destructure its first parameter, and its `use` is not a React hook.
    { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
    {
      files: ['src/**/*.tsx'],
      excludedFiles: ['*.test.*'],
      rules: {
        'i18next/no-literal-string': 'error',
        'no-restricted-syntax': [
          'error',
          {
            selector: `JSXAttribute[name.name=/^(${USER_FACING_PROPS.join('|')})$/] > Literal`,
            message: 'User-facing text belongs in src/presentation/i18n/resources.',
          },
        ],
      },
    },
    restrictImports('src', ['infrastructure']),
    restrictImports('src/data', ['presentation', 'infrastructure']),
    restrictImports('src/infrastructure', ['presentation', 'data']),
    restrictImports('src/domain', ['presentation', 'data', 'infrastructure']),
  ],
};
