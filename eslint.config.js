const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const NATIVE_LIBRARIES = [
  '@op-engineering/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'ffmpeg-kit-react-native',
  'react-native-audio-api',
  'react-native-device-info',
  'react-native-file-access',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-share',
  'react-native-video',
];
const TESTS = ['**/*.test.js', '**/testing/**'];
const folders = (...names) => names.map(name => `**/${name}/**`);

// Imports run one way: screens → hooks → services → api, device → core.
const forbid = (files, group, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group, message: 'See docs/architecture.md, Layers.' }] },
    ],
  },
});
const outsideApp = [...NATIVE_LIBRARIES, 'node:*', '**/server/**'];
const views = folders('screens', 'components', 'navigation');

// Present in browsers or Node, but not in Hermes.
const NOT_ON_PHONES = [
  'window',
  'document',
  'navigator',
  'crypto',
  'Buffer',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'structuredClone',
  'localStorage',
];

module.exports = [
  { ignores: ['web/dist', '.build', 'android', 'ios', 'vendor'] },
  ...reactNative,
  {
    files: ['**/*.js', '**/*.mjs'],
    rules: {
      'no-console': 'error',
      'no-empty': 'error',
      'no-undef': 'error',
      'no-bitwise': 'off',
      'no-control-regex': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react/react-in-jsx-scope': 'off',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['{server,bench,scripts,e2e,__mocks__}/**', ...TESTS, '**/*.mjs'],
    languageOptions: { globals: globals.node },
    // These tests run on node:test, and nothing here is a React component.
    rules: {
      'jest/valid-expect': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
  { files: ['src/**/testing/**'], languageOptions: { globals: globals.jest } },
  { files: ['{bench,scripts}/**'], rules: { 'no-console': 'off' } },
  {
    files: ['**/*.web.js', 'web/**', '{e2e,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['{src,core}/**'],
    ignores: [...TESTS, '**/*.web.js'],
    rules: {
      'no-restricted-globals': ['error', ...NOT_ON_PHONES],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter' },
      ],
    },
  },
  forbid(['core/**'], [...outsideApp, '**/src/**', 'react', 'react-native']),
  forbid(['server/**'], ['../**/src/**']),
  forbid(['src/**'], outsideApp, ['src/services/device/**']),
  forbid(
    ['src/{screens,components,navigation}/**'],
    [...outsideApp, 'axios', ...folders('api', 'services/database')],
  ),
  forbid(['src/hooks/**'], [...outsideApp, 'axios', ...views]),
  forbid(
    ['src/{services,stores}/**'],
    [...outsideApp, ...views, ...folders('hooks')],
    ['src/services/device/**'],
  ),
  forbid(
    ['src/api/**'],
    [...outsideApp, ...views, ...folders('hooks', 'services')],
  ),
  forbid(
    ['src/services/device/**'],
    ['**/server/**', ...views, ...folders('hooks', 'stores')],
  ),
];
