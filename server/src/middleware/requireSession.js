import { authenticateToken } from '../domain/sessions.js';
import { createUnauthorizedError } from '../errors.js';

/** Sets `response.locals.session` from the bearer token, or fails the request with 401. */
export function requireSession(database) {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw createUnauthorizedError();
    response.locals.session = await authenticateToken(database, token);
    next();
  };
}
