import { Router } from 'express';
import { deleteAccount } from '../domain/accounts.js';
import { requireSession } from '../middleware/requireSession.js';

export function createAccountRouter({ database }) {
  const router = Router();
  router.use(requireSession(database));

  router.delete('/', async (request, response) => {
    await deleteAccount(database, response.locals.session.userId);
    response.status(204).end();
  });

  return router;
}
