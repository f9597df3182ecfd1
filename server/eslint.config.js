import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: { eqeqeq: 'error', 'prefer-const': 'error' }
  },
  {
    files: ['src/**'],
    rules: { 'no-console': 'error' }
  }
]);
