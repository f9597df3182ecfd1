const STATUS_BY_CODE = {
  code_expired: 400,
  code_invalid: 400,
  invalid_photo: 400,
  invalid_records: 400,
  invalid_request: 400,
  too_many_attempts: 400,
  unauthorized: 401,
  quota_exceeded: 403,
  not_found: 404,
  photo_not_referenced: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503
};

/** An error whose `code`, `message`, `details` and `headers` are sent to the client. */
export class ApiError extends Error {
  constructor(code, message, { details, headers = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.details = details;
    this.headers = headers;
  }
}

export function createUnauthorizedError() {
  return new ApiError('unauthorized', 'The bearer token is missing, revoked or expired.', {
    headers: { 'WWW-Authenticate': 'Bearer' }
  });
}

export function createPayloadTooLargeError(maxBytes) {
  return new ApiError('payload_too_large', `The body exceeds the limit of ${maxBytes} bytes.`);
}
