import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { hashText } from './hash.js';
import { RATE_LIMIT_WINDOW_SECONDS } from './limits.js';

// An IPv6 subscriber controls a whole /64 prefix, so the prefix counts as one address.
function normalizeIp(ip) {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Creates a fixed-window limiter whose counters live in PostgreSQL and hold across instances. */
export function createRateLimiter(database, { name, perEmail, perIp }) {
  const options = {
    storeClient: database,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    duration: RATE_LIMIT_WINDOW_SECONDS
  };
  const ipLimiter = new RateLimiterPostgres({ ...options, keyPrefix: `${name}:ip`, points: perIp });
  const emailLimiter = new RateLimiterPostgres({
    ...options,
    keyPrefix: `${name}:email`,
    points: perEmail
  });

  /** Rejects with `rate_limited` when `email` or `ip` is over its limit. */
  async function countRequest({ email, ip }) {
    try {
      await ipLimiter.consume(hashText(normalizeIp(ip)));
      await emailLimiter.consume(hashText(email));
    } catch (rejection) {
      if (!(rejection instanceof RateLimiterRes)) throw rejection;
      const seconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
      throw new ApiError('rate_limited', `Too many requests. Retry in ${seconds} seconds.`, {
        headers: { 'Retry-After': seconds }
      });
    }
  }

  return { countRequest };
}
