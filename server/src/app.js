import express from 'express';
import helmet from 'helmet';
import { ApiError } from './errors.js';
import { handleError } from './middleware/handleError.js';
import { logRequests } from './middleware/logRequests.js';
import { createAccountRouter } from './routes/account.js';
import { createAuthRouter } from './routes/auth.js';
import { createHealthRouter } from './routes/health.js';
import { createPhotosRouter } from './routes/photos.js';
import { createSyncRouter } from './routes/sync.js';

function disableCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute(request) {
  throw new ApiError('not_found', `No route matches ${request.method} ${request.path}.`);
}

export function createApp({ database, mailer, logger, proxyCount = 0 }) {
  const app = express();
  app.set('trust proxy', proxyCount);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(logRequests(logger), helmet(), disableCaching);
  app.use('/sync', createSyncRouter({ database }));
  app.use('/photos', createPhotosRouter({ database }));
  app.use('/auth', createAuthRouter({ database, mailer }));
  app.use('/account', createAccountRouter({ database }));
  app.use('/health', createHealthRouter({ database }));
  app.use(rejectUnknownRoute, handleError);
  return app;
}
