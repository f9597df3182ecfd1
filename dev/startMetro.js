// Starts Metro for phones and for the browser preview. Usage: node dev/startMetro.js [--port 8081]
const { spawn } = require('node:child_process');
const { existsSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const { parseArgs } = require('node:util');

const DEV_SERVER_PORT = process.env.PORT ?? 4000;

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

const { port } = parseArgs({ options: { port: { type: 'string', default: '8081' } } }).values;
if (existsSync('.env')) process.loadEnvFile();
const apiUrl = process.env.EXPO_PUBLIC_API_URL;

console.log(`Browser preview: http://localhost:${port}/devices.html`);

const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--port', port], {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_FOLDER: 'dev/preview/public',
    EXPO_PUBLIC_API_URL: apiUrl ?? `http://${getLanAddress()}:${DEV_SERVER_PORT}`,
    EXPO_PUBLIC_PREVIEW_API_URL: apiUrl ?? `http://localhost:${DEV_SERVER_PORT}`,
    // network/schema.d.ts serves editors only.
    EXPO_NO_TYPESCRIPT_SETUP: '1'
  }
});
metro.on('exit', (exitCode) => process.exit(exitCode));
