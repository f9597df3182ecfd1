const MISSING_MODULE_CODES = ['ERR_MODULE_NOT_FOUND', 'MODULE_NOT_FOUND'];

// The exit status is 0, so that `npm run dev` keeps the app running.
function exitWithoutSync(reason) {
  console.log(`Sync is off: ${reason}`);
  process.exit(0);
}

const { SetupError, startDevServer } = await import('./startDevServer.js').catch((error) => {
  if (!MISSING_MODULE_CODES.includes(error.code)) throw error;
  exitWithoutSync("the server's packages are missing. Run `npm ci --prefix server`.");
});

await startDevServer(process.env).catch((error) => {
  if (!(error instanceof SetupError)) throw error;
  exitWithoutSync(error.message);
});
