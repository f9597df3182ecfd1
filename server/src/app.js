import express from 'express';
import OpenApiValidator from 'express-openapi-validator';
import helmet from 'helmet';
import { CONTRACT_PATH } from './contract.js';
import { MAX_AUTH_BODY_BYTES, MAX_PHOTO_BYTES, MAX_PUSH_BODY_BYTES } from './domain/limits.js';
import { logRequests } from './logger.js';
import { handleError } from './middleware/handleError.js';
import { parseJpegBody, parseJsonBody } from './middleware/parseBody.js';
import { requireSession } from './middleware/requireSession.js';
import { validateRecords } from './middleware/validateRecords.js';
import { createAuthRouter } from './routes/auth.js';
import { createHealthRouter } from './routes/health.js';
import { createPhotosRouter } from './routes/photos.js';
import { createSyncRouter } from './routes/sync.js';

export function createApp({ database, mailer, logger, proxyCount = 0 }) {
  const app = express();
  app.set('trust proxy', proxyCount);
  app.disable('etag');

  app.use(logRequests(logger));
  app.use(helmet());
  app.use((request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Authentication precedes the body parsers, so an anonymous request cannot buffer a large body.
  app.use(['/sync', '/photos', '/account', '/auth/session'], requireSession(database));
  app.use('/auth', parseJsonBody(MAX_AUTH_BODY_BYTES));
  app.post('/sync/push', parseJsonBody(MAX_PUSH_BODY_BYTES), validateRecords);
  app.put('/photos/:id', parseJpegBody(MAX_PHOTO_BYTES));
  app.use(
    OpenApiValidator.middleware({
      apiSpec: CONTRACT_PATH,
      // The default 'fast' mode accepts February 31.
      ajvFormats: { mode: 'full' },
      validateSecurity: false,
      fileUploader: false
    })
  );

  app.use(createSyncRouter({ database }));
  app.use(createPhotosRouter({ database }));
  app.use(createAuthRouter({ database, mailer }));
  app.use(createHealthRouter({ database }));
  app.use(handleError);
  return app;
}
