import { Router } from 'express';
import { MAX_PHOTO_BYTES } from '../domain/limits.js';
import { loadPhotoFile, storePhotoFile } from '../domain/photos.js';
import { parseJpegBody } from '../middleware/parseBody.js';
import { requireSession } from '../middleware/requireSession.js';
import { validateRequest } from '../middleware/validateRequest.js';

export function createPhotosRouter({ database }) {
  const router = Router();
  // Authentication precedes the body parser, so an anonymous request cannot buffer a large body.
  router.use(requireSession(database));

  router.put(
    '/:id',
    parseJpegBody(MAX_PHOTO_BYTES),
    validateRequest('uploadPhoto'),
    async (request, response) => {
      const { userId } = response.locals.session;
      const remoteKey = await storePhotoFile(database, userId, request.params.id, request.body);
      response.json({ remoteKey });
    }
  );

  router.get('/:id', validateRequest('downloadPhoto'), async (request, response) => {
    const { userId } = response.locals.session;
    const bytes = await loadPhotoFile(database, userId, request.params.id);
    response.type('image/jpeg').send(bytes);
  });

  return router;
}
