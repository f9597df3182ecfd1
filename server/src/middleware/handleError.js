import { ApiError, createPayloadTooLargeError } from '../errors.js';

// Statuses of the errors that Express and its body parsers raise.
const CODE_BY_STATUS = { 400: 'invalid_request', 415: 'unsupported_media_type' };

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') return createPayloadTooLargeError(error.limit);
  if (error.status in CODE_BY_STATUS) {
    return new ApiError(CODE_BY_STATUS[error.status], error.message);
  }
  return new ApiError('internal_error', 'The server failed to process the request.');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);

  const { status, headers, code, message, details } = convertToApiError(error);
  // logRequests adds the error to the request's log line.
  if (status >= 500) response.locals.error = error;
  response.status(status).set(headers).json({ error: { code, message, details } });
}
