import { existsSync } from 'node:fs';

// A setup problem exits with status 0, so that `npm run dev` keeps the app running without sync.
if (existsSync(new URL('../../server/node_modules', import.meta.url))) {
  // A static import would fail before the check above.
  const { SetupError, startDevServer } = await import('./startDevServer.js');
  try {
    await startDevServer(process.env);
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.log(`Sync is off: ${error.message}`);
    process.exit(0);
  }
} else {
  console.log("Sync is off: the server's packages are missing. Run `npm ci --prefix server`.");
}
