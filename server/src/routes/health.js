import { Router } from 'express';

export function createHealthRouter({ database }) {
  const router = Router();

  router.get('/', async (request, response) => {
    await database.checkConnection();
    response.json({ status: 'ok' });
  });

  return router;
}
