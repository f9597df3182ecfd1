const MEBIBYTE = 1024 * 1024;

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const SESSION_IDLE_DAYS = 180;

export const RATE_LIMIT_WINDOW_SECONDS = 60 * 60;
export const REQUEST_CODE_RATE_LIMIT = { name: 'request-code', perEmail: 5, perIp: 30 };
export const VERIFY_RATE_LIMIT = { name: 'verify', perEmail: 15, perIp: 90 };

export const MAX_AUTH_BODY_BYTES = 4096;
export const MAX_PUSH_BODY_BYTES = 4 * MEBIBYTE;
export const MAX_PHOTO_BYTES = 5 * MEBIBYTE;
export const PULL_PAGE_SIZE = 500;

/** Per account, for non-deleted palettes and for non-deleted likes. */
export const MAX_ACTIVE_RECORDS = 50_000;
/** Per account and collection, soft-deleted records included. */
export const MAX_STORED_RECORDS = 200_000;
export const MAX_ACCOUNT_PHOTO_BYTES = 2_000_000_000;
