import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DEVELOPMENT_CODE = {
  regex: '^\\.{1,2}/(\\.\\./)*(dev|test)/',
  message: 'Shipped code must not import from dev/ or test/.',
};
const APP_CODE = { regex: '^(\\.\\./)+src/', message: 'Only the app may import from src/.' };
const SERVER_CODE = {
  regex: '^(\\.\\./)+functions/',
  message: 'Only the server may import from functions/.',
};
const PLATFORM_LIBRARIES = {
  regex:
    '^(firebase|idb-keyval|expo-(?!status-bar)|heic-to|react-native-(image-picker|permissions)|@react-native-(async-storage|google-signin|community/netinfo))',
  message: 'Only src/adapters/ may access Firebase or the device.',
};
const RUNTIME_LIBRARIES = {
  regex: '^(react|expo|firebase|node:)',
  message: 'domain/ must run unchanged on the phone, in the browser and on the server.',
};

// Browsers, Node and Jest have these, so nothing else would report them before a phone crashes.
const GLOBALS_MISSING_ON_PHONES = ['Buffer', 'crypto', 'indexedDB', 'localStorage'];
const PROPERTIES_MISSING_ON_PHONES = [
  { property: 'throwIfAborted' },
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig([
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', '**/public/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These rules parse every imported package; the bundlers already report the same errors.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['index.js', 'src/**', 'domain/**', 'functions/**'],
    rules: {
      ...restrictImports(DEVELOPMENT_CODE, SERVER_CODE),
      'max-lines': ['error', 300],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: ['**/*.web.js'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_PHONES],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/adapters/**'],
    rules: restrictImports(DEVELOPMENT_CODE, SERVER_CODE, PLATFORM_LIBRARIES),
  },
  { files: ['functions/**'], rules: restrictImports(DEVELOPMENT_CODE, APP_CODE) },
  {
    files: ['domain/**'],
    rules: restrictImports(DEVELOPMENT_CODE, APP_CODE, SERVER_CODE, RUNTIME_LIBRARIES),
  },
  {
    files: ['*.{js,cjs}', 'functions/**', 'dev/**', 'test/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/e2e/**'], languageOptions: { globals: globals.jest } },
]);
