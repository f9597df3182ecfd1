import { normalizeEmail } from '../../server/src/domain/accounts.js';
import { hashText } from '../../server/src/domain/hash.js';
import { express } from './serverPackages.js';
import { areSwitchesValid, DEFAULT_SWITCHES } from './switches.js';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

function requireLoopback(request, response, next) {
  if (LOOPBACK_ADDRESSES.includes(request.socket.remoteAddress)) return next();
  response.status(403).json({ message: 'The /dev routes accept loopback connections only.' });
}

function getEmailParameter(request) {
  return normalizeEmail(String(request.query.email));
}

export function createControlRouter({ database, inbox, switches }) {
  const router = express.Router();
  router.use(requireLoopback);

  // The body is parsed as JSON for any content type, so `curl -d` needs no header.
  router.put('/switches', express.json({ type: () => true }), (request, response) => {
    const nextSwitches = { ...DEFAULT_SWITCHES, ...request.body };
    if (!areSwitchesValid(nextSwitches)) {
      const message = 'Expected { delayMs: integer, isOffline: boolean, refusalStatus: 400-599 }.';
      return response.status(400).json({ message });
    }
    response.json(Object.assign(switches, nextSwitches));
  });

  router.get('/inbox', (request, response) => {
    const email = getEmailParameter(request);
    const code = inbox.findLatestMessage(email)?.code;
    if (!code) return response.status(404).json({ message: `No code was sent to ${email}.` });
    response.json({ code });
  });

  router.post('/expire-code', async (request, response) => {
    await database.query('UPDATE sign_in_codes SET expires_at = now() WHERE email_hash = $1', [
      hashText(getEmailParameter(request))
    ]);
    response.status(204).end();
  });

  router.delete('/rate-limits', async (request, response) => {
    await database.query('DELETE FROM rate_limits');
    response.status(204).end();
  });

  return router;
}
