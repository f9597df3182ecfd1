import { once } from 'node:events';
import { createApp } from '../../server/src/app.js';
import { createDatabase } from '../../server/src/data/database.js';
import { createLogger } from '../../server/src/logger.js';
import { createMailer } from '../../server/src/mailer.js';
import { DEFAULT_DATABASE_URL, prepareDatabase } from '../../server/test/support/databases.js';
import { startSmtpInbox } from '../../server/test/support/smtpInbox.js';
import { createControlRouter } from './controlRouter.js';
import { cors, express } from './serverPackages.js';
import { applySwitches, DEFAULT_SWITCHES } from './switches.js';

/** A problem with the developer's machine. Its message says how to fix it. */
export class SetupError extends Error {}

export async function startDevServer({ PORT = 4000, DATABASE_URL = DEFAULT_DATABASE_URL }) {
  await prepareDatabase(DATABASE_URL).catch((error) => {
    // A refused connection to localhost is an AggregateError with a code and no message.
    const reason = error.message || error.code;
    throw new SetupError(`cannot use PostgreSQL (${reason}). Start it or set DATABASE_URL.`);
  });

  const logger = createLogger();
  logger.level = 'warn';
  const database = createDatabase({ url: DATABASE_URL, logger });
  const inbox = await startSmtpInbox({
    onMessage: ({ recipients, code }) => console.log(`Sign-in code for ${recipients[0]}: ${code}`)
  });
  const mailer = createMailer({ smtpUrl: inbox.url, from: 'Fandeck <sign-in@example.com>' });
  const switches = { ...DEFAULT_SWITCHES };

  const app = express();
  // The control routes precede CORS, so that a web page cannot read sign-in codes.
  app.use('/dev', createControlRouter({ database, inbox, switches }));
  app.use(cors({ exposedHeaders: ['Retry-After'] }));
  app.use(applySwitches(switches));
  app.use(createApp({ database, mailer, logger }));

  const server = app.listen(Number(PORT));
  await once(server, 'listening').catch((error) => {
    throw new SetupError(`cannot listen on port ${PORT} (${error.code}). Free it or set PORT.`);
  });
  console.log(`Sync server listening on http://localhost:${server.address().port}`);
}
