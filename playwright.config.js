const { defineConfig } = require('@playwright/test');
const { baseConfig } = require('./e2e/support/config');

module.exports = defineConfig({ ...baseConfig, testDir: 'e2e' });
