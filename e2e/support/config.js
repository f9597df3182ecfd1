// Playwright settings that the end-to-end tests and the screenshots share.
const path = require('node:path');
const which = require('which');

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREVIEW_URL = 'http://localhost:8081';
const API_PORT = '4010';
const API_URL = `http://localhost:${API_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432'
);
databaseUrl.pathname = '/fandeck_e2e';

const baseConfig = {
  timeout: 120000,
  expect: { timeout: 20000 },
  fullyParallel: true,
  reporter: 'list',
  outputDir: path.join(PROJECT_ROOT, 'test-results'),
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30000,
    permissions: ['clipboard-read', 'clipboard-write', 'screen-wake-lock'],
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--use-fake-device-for-media-stream', '--font-render-hinting=none']
    }
  },
  webServer: [
    {
      command: 'node dev/startMetro.js',
      cwd: PROJECT_ROOT,
      // Waiting for the bundle keeps its build time out of the first test.
      url: `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=true&lazy=true`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      reuseExistingServer: true,
      timeout: 600000
    },
    {
      command: 'node dev/server/index.js',
      cwd: PROJECT_ROOT,
      url: `${API_URL}/health`,
      env: { PORT: API_PORT, DATABASE_URL: databaseUrl.href },
      reuseExistingServer: true
    }
  ]
};

module.exports = { API_URL, baseConfig };
