const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

// A layer imports only the layers after it.
const REACT_LAYERS = ['navigation', 'screens', 'components', 'hooks'];
const PLAIN_LAYERS = ['stores', 'operations', 'storage', 'network', 'libs', 'constants'];
const LAYERS = [...REACT_LAYERS, ...PLAIN_LAYERS];
const ROOT_FILES = ['index.js', 'App.js', 'i18n.js', 'createContainer.js'];
const TOOLING = ['dev', '__tests__', 'e2e', 'server'];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), ...ROOT_FILES, ...TOOLING, 'device', 'modules']
  })),
  { target: 'device', from: [...REACT_LAYERS, 'stores', 'operations', ...ROOT_FILES, ...TOOLING] },
  { target: ['App.js', 'createContainer.js'], from: ['device', ...TOOLING] },
  { target: 'index.js', from: TOOLING }
];

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'dist', '.expo', 'server', 'network/schema.d.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error'
    }
  },
  {
    files: [...LAYERS, 'device'].map((layer) => `${layer}/**`).concat(ROOT_FILES),
    rules: {
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // Hermes has none of these globals.
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'crypto', 'Buffer']
    }
  },
  {
    files: PLAIN_LAYERS.map((layer) => `${layer}/**`),
    rules: { 'no-restricted-imports': ['error', 'react', 'react-i18next', 'zustand'] }
  },
  {
    files: ['*.config.js', 'plugins/**', 'targets/**', 'dev/**', 'e2e/**', '__tests__/**'],
    languageOptions: { globals: globals.node }
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } }
]);
