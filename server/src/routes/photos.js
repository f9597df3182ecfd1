import { Router } from 'express';
import { loadPhotoFile, storePhotoFile } from '../domain/photos.js';

export function createPhotosRouter({ database }) {
  const router = Router();

  router.put('/photos/:id', async (request, response) => {
    const { session, params, body } = request;
    const remoteKey = await storePhotoFile(database, session.userId, params.id, body);
    response.json({ remoteKey });
  });

  router.get('/photos/:id', async (request, response) => {
    const bytes = await loadPhotoFile(database, request.session.userId, request.params.id);
    response.type('image/jpeg').send(bytes);
  });

  return router;
}
