import { once } from 'node:events';
import dotenv from 'dotenv';
import { createApp } from './app.js';
import { loadConfig } from './config.js';
import { createDatabase } from './data/database.js';
import { deleteExpiredRows } from './domain/cleanup.js';
import { createLogger } from './logger.js';
import { createMailer } from './mailer.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

dotenv.config({ quiet: true });
const config = loadConfig(process.env);
const logger = createLogger();
const database = createDatabase({ url: config.DATABASE_URL, logger });
const mailer = createMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM });
const app = createApp({ database, mailer, logger, proxyCount: config.TRUST_PROXY });

const server = app.listen(config.PORT);
await once(server, 'listening');

const cleanupTimer = setInterval(() => {
  deleteExpiredRows(database).catch((error) => logger.error({ err: error }, 'cleanup failed'));
}, CLEANUP_INTERVAL_MS);

function shutDown(signal) {
  logger.info({ signal }, 'shutting down');
  clearInterval(cleanupTimer);
  server.close();
  // close() keeps busy keep-alive connections open, and a proxy would continue to use them.
  server.prependListener('request', (request, response) => {
    response.setHeader('Connection', 'close');
  });
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
}

server.once('close', () => database.close());
process.once('SIGINT', shutDown);
process.once('SIGTERM', shutDown);
logger.info({ port: config.PORT }, 'listening');
