import { Router } from 'express';
import { normalizeEmail } from '../domain/accounts.js';
import {
  MAX_AUTH_BODY_BYTES,
  REQUEST_CODE_RATE_LIMIT,
  VERIFY_RATE_LIMIT
} from '../domain/limits.js';
import { createRateLimiter } from '../domain/rateLimiter.js';
import { revokeSession } from '../domain/sessions.js';
import { sendSignInCode, verifySignInCode } from '../domain/signIn.js';
import { parseJsonBody } from '../middleware/parseBody.js';
import { requireSession } from '../middleware/requireSession.js';
import { validateRequest } from '../middleware/validateRequest.js';

export function createAuthRouter({ database, mailer }) {
  const requestCodeLimiter = createRateLimiter(database, REQUEST_CODE_RATE_LIMIT);
  const verifyLimiter = createRateLimiter(database, VERIFY_RATE_LIMIT);
  const router = Router();
  router.use(parseJsonBody(MAX_AUTH_BODY_BYTES));

  router.post('/request-code', validateRequest('requestCode'), async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await requestCodeLimiter.countRequest({ email, ip: request.ip });
    await sendSignInCode(database, mailer, email);
    response.status(204).end();
  });

  router.post('/verify', validateRequest('verifyCode'), async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await verifyLimiter.countRequest({ email, ip: request.ip });
    response.json(await verifySignInCode(database, email, request.body.code));
  });

  router.delete('/session', requireSession(database), async (request, response) => {
    await revokeSession(database, response.locals.session);
    response.status(204).end();
  });

  return router;
}
