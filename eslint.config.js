const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports only point down: routes → features → storage, device, ui → core.
const layer = (folder, forbidden, message) => ({
  files: [`${folder}/**`],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: forbidden, message }] }] },
});
const folders = (...names) => `^(\\.\\./)+(src/)?(${names.join('|')})/`;

// Node and Chromium have these, so no test would notice that Hermes does not.
const MISSING_FROM_HERMES = ['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale'];

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', 'bench/.floor', 'test-results'] },
  expo,
  { rules: { 'import/no-unresolved': ['error', { ignore: ['\\.(pack|ttf)$'] }] } },
  {
    files: ['{app,src,tools,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  layer('app', folders('core', 'storage', 'device', 'ui'), 'A route only names a feature’s screen.'),
  layer('src/features', folders('app', 'tools'), 'Features do not know about routes or tools.'),
  layer('src/storage', folders('app', 'features', 'device', 'ui'), 'Storage may only import the core.'),
  layer('src/device', folders('app', 'features', 'storage', 'ui'), 'Device code may only import the core.'),
  layer('src/ui', folders('app', 'features', 'storage', 'device'), 'The UI kit may only import the core.'),
  layer('src/core', '^(?!\\./|unicode-segmenter/)', 'The core is pure: no React, no I/O, no other layer.'),
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name=Date][arguments.length=0], MemberExpression[object.name=Date][property.name=now]',
          message: 'The clock is passed in.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES.map((property) => ({ object: 'Intl', property, message: 'Hermes lacks it.' })),
      ],
    },
  },
  {
    files: ['*.js', 'plugins/**', 'targets/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
