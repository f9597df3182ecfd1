import { Router } from 'express';
import { MAX_PUSH_BODY_BYTES } from '../domain/limits.js';
import { pullChanges, pushChanges } from '../domain/sync.js';
import { parseJsonBody } from '../middleware/parseBody.js';
import { requireSession } from '../middleware/requireSession.js';
import { validateRecords } from '../middleware/validateRecords.js';
import { validateRequest } from '../middleware/validateRequest.js';

export function createSyncRouter({ database }) {
  const router = Router();
  // Authentication precedes the body parser, so an anonymous request cannot buffer a large body.
  router.use(requireSession(database));

  router.get('/pull', validateRequest('pullChanges'), async (request, response) => {
    response.json(await pullChanges(database, response.locals.session, request.query.since));
  });

  router.post(
    '/push',
    parseJsonBody(MAX_PUSH_BODY_BYTES),
    validateRecords,
    validateRequest('pushChanges'),
    async (request, response) => {
      await pushChanges(database, response.locals.session.userId, request.body);
      response.status(204).end();
    }
  );

  return router;
}
