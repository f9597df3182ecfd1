import { once } from 'node:events';
import { afterAll, beforeEach } from 'vitest';
import { createApp } from '../../src/app.js';
import { createDatabase } from '../../src/data/database.js';
import { createLogger } from '../../src/logger.js';
import { createMailer } from '../../src/mailer.js';
import { createApiClient } from './apiClient.js';
import { createTemporaryDatabase } from './databases.js';
import { startSmtpInbox } from './smtpInbox.js';

/**
 * Serves the app on loopback, with its own database and SMTP inbox, until the test file ends.
 * Rate limits reset before each test.
 */
export async function startTestServer({ proxyCount, onMessage } = {}) {
  const temporaryDatabase = await createTemporaryDatabase();
  const inbox = await startSmtpInbox({ onMessage });
  const logLines = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  const database = createDatabase({ url: temporaryDatabase.url, logger });
  const mailer = createMailer({ smtpUrl: inbox.url, from: 'Fandeck <sign-in@example.com>' });
  const httpServer = createApp({ database, mailer, logger, proxyCount }).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;

  beforeEach(async () => {
    await database.query('DELETE FROM rate_limits');
  });
  afterAll(async () => {
    httpServer.close();
    await inbox.close();
    await database.close();
    await temporaryDatabase.drop();
  });

  return { url, inbox, database, temporaryDatabase, logLines, anonymous: createApiClient(url) };
}
