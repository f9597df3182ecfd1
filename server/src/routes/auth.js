import { Router } from 'express';
import { deleteAccount, normalizeEmail } from '../domain/accounts.js';
import { REQUEST_CODE_RATE_LIMIT, VERIFY_RATE_LIMIT } from '../domain/limits.js';
import { createRateLimiter } from '../domain/rateLimiter.js';
import { revokeSession } from '../domain/sessions.js';
import { sendSignInCode, verifySignInCode } from '../domain/signIn.js';

export function createAuthRouter({ database, mailer }) {
  const router = Router();
  const requestCodeLimiter = createRateLimiter(database, REQUEST_CODE_RATE_LIMIT);
  const verifyLimiter = createRateLimiter(database, VERIFY_RATE_LIMIT);

  router.post('/auth/request-code', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await requestCodeLimiter.countRequest({ email, ip: request.ip });
    await sendSignInCode(database, mailer, email);
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const email = normalizeEmail(request.body.email);
    await verifyLimiter.countRequest({ email, ip: request.ip });
    response.json(await verifySignInCode(database, email, request.body.code));
  });

  router.delete('/auth/session', async (request, response) => {
    await revokeSession(database, request.session);
    response.status(204).end();
  });

  router.delete('/account', async (request, response) => {
    await deleteAccount(database, request.session.userId);
    response.status(204).end();
  });

  return router;
}
