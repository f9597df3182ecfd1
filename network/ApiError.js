import { isCancel } from 'axios';

export const FAILURE_KINDS = {
  canceled: 'canceled',
  codeExpired: 'codeExpired',
  codeInvalid: 'codeInvalid',
  invalidPhoto: 'invalidPhoto',
  invalidRecords: 'invalidRecords',
  invalidRequest: 'invalidRequest',
  mailUnavailable: 'mailUnavailable',
  notFound: 'notFound',
  offline: 'offline',
  quotaExceeded: 'quotaExceeded',
  rateLimited: 'rateLimited',
  server: 'server',
  /** Not a failure of a request: the database, a file or the keychain failed. */
  storage: 'storage',
  timeout: 'timeout',
  tooLarge: 'tooLarge',
  tooManyAttempts: 'tooManyAttempts',
  unauthorized: 'unauthorized'
};

const KINDS_BY_STATUS = {
  401: FAILURE_KINDS.unauthorized,
  404: FAILURE_KINDS.notFound,
  413: FAILURE_KINDS.tooLarge,
  429: FAILURE_KINDS.rateLimited
};

const KINDS_BY_CODE = {
  code_expired: FAILURE_KINDS.codeExpired,
  code_invalid: FAILURE_KINDS.codeInvalid,
  invalid_photo: FAILURE_KINDS.invalidPhoto,
  invalid_records: FAILURE_KINDS.invalidRecords,
  invalid_request: FAILURE_KINDS.invalidRequest,
  mail_unavailable: FAILURE_KINDS.mailUnavailable,
  photo_not_referenced: FAILURE_KINDS.notFound,
  quota_exceeded: FAILURE_KINDS.quotaExceeded,
  too_many_attempts: FAILURE_KINDS.tooManyAttempts
};

function classifyFailure(axiosError, errorCode) {
  if (isCancel(axiosError)) return FAILURE_KINDS.canceled;
  if (axiosError.code === 'ETIMEDOUT') return FAILURE_KINDS.timeout;
  if (!axiosError.response) return FAILURE_KINDS.offline;
  return (
    KINDS_BY_STATUS[axiosError.response.status] ?? KINDS_BY_CODE[errorCode] ?? FAILURE_KINDS.server
  );
}

/** A failed request. It does not keep the axios error, whose config holds the token. */
export class ApiError extends Error {
  constructor(axiosError) {
    /** @type {import('./schema').components['schemas']['ErrorResponse']['error'] | undefined} */
    const body = axiosError.response?.data?.error;
    super(body?.message ?? axiosError.message);
    this.name = 'ApiError';
    this.kind = classifyFailure(axiosError, body?.code);
    this.invalidRecords = body?.details ?? [];
    this.retryAfterSeconds = Number(axiosError.response?.headers['retry-after']) || 0;
  }
}

/** Returns one of FAILURE_KINDS for any error of a sync or account operation. */
export function getFailureKind(error) {
  return error instanceof ApiError ? error.kind : FAILURE_KINDS.storage;
}
