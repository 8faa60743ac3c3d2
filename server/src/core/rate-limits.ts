import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from './database/database.ts';
import { HttpError } from './http-error.ts';

const IPV6_PREFIX_PART_COUNT = 4;

interface RateLimit {
  readonly name: string;
  readonly maxCount: number;
  readonly windowSeconds: number;
}

export interface SharedRateLimiter {
  /** Counts one attempt for `key`, and throws a 429 if it exceeds the limit. */
  consumeAttempt(key: string): Promise<void>;
  /** Like `consumeAttempt`, but a `value` that `key` repeats within the window counts once. */
  consumeDistinctAttempt(key: string, value: string): Promise<void>;
  /** Throws a 429 if `key` has no attempt left, without counting one. */
  assertAttemptLeft(key: string): Promise<void>;
  /** Decrements the count of `key`, for an attempt that had no effect. */
  refundAttempt(key: string): Promise<void>;
}

/**
 * Returns the client's IPv4 address, or its IPv6 /64, since one subscriber holds a whole prefix.
 */
export function getClientKey({ ip }: FastifyRequest): string {
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':')
    : address.toString();
}

/** rate-limiter-flexible rejects with its result over the limit, and with an error otherwise. */
function throwRateLimitError(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  throw new HttpError(429, 'rate_limited', `Too many requests; retry in ${retryAfterSeconds} s`, {
    'retry-after': String(retryAfterSeconds),
  });
}

/** Creates the hook that limits all routes per address, counted in each replica's memory. */
export function createGeneralRateLimitHook(
  requestsPerMinute: number,
): (request: FastifyRequest) => Promise<unknown> {
  // Without a prefix, the limiter builds no new key string for each request.
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60, keyPrefix: '' });
  return (request) => limiter.consume(getClientKey(request)).catch(throwRateLimitError);
}

/** Creates a limiter that counts in PostgreSQL, so that all replicas share its counts. */
export function createSharedRateLimiter(database: Database, limit: RateLimit): SharedRateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: database.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  return {
    async consumeAttempt(key) {
      await limiter.consume(key).catch(throwRateLimitError);
    },
    async consumeDistinctAttempt(key, value) {
      const { consumedPoints } = await limiter.penalty(`${key} ${value}`);
      if (consumedPoints === 1) await limiter.consume(key).catch(throwRateLimitError);
    },
    async assertAttemptLeft(key) {
      const usage = await limiter.get(key);
      if (usage?.remainingPoints === 0) throwRateLimitError(usage);
    },
    async refundAttempt(key) {
      await limiter.reward(key);
    },
  };
}
