import { Router } from 'express';
import { pullChanges, pushChanges } from '../domain/sync.js';

export function createSyncRouter({ database }) {
  const router = Router();

  router.get('/sync/pull', async (request, response) => {
    response.json(await pullChanges(database, request.session, request.query.since));
  });

  router.post('/sync/push', async (request, response) => {
    await pushChanges(database, request.session.userId, request.body);
    response.status(204).end();
  });

  return router;
}
