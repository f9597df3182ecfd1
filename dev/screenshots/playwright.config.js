const { defineConfig } = require('@playwright/test');
const { baseConfig } = require('../../e2e/support/config');

module.exports = defineConfig({
  ...baseConfig,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light' },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'small', use: { viewport: { width: 320, height: 568 } } },
    { name: 'landscape', use: { viewport: { width: 844, height: 390 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
    { name: 'hinge', use: { viewport: { width: 1108, height: 720 }, hinge: 'vertical' } }
  ]
});
