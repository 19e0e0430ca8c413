import rateLimit, {
  type FastifyRateLimitStore,
  type FastifyRateLimitStoreCtor,
} from '@fastify/rate-limit';
import { ApiError, formatCount, type CodeRequest } from '@rowrose/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hashSecret } from '../auth/secrets.ts';
import { queryRow, type Queryable } from '../db/pool.ts';
import type { Router } from './router.ts';

interface RateLimit {
  max: number;
  timeWindow: string;
  getSubject: (request: FastifyRequest) => string;
}

const getIpAddress = (request: FastifyRequest): string => request.ip;
const getEmail = (request: FastifyRequest): string => (request.body as CodeRequest).email;
const getUserId = (request: FastifyRequest): string => request.user.id;

const RATE_LIMITS = {
  codeRequestsPerIp: { max: 100, timeWindow: '1 minute', getSubject: getIpAddress },
  codeGuessesPerIp: { max: 100, timeWindow: '1 minute', getSubject: getIpAddress },
  codeRequestsPerEmail: { max: 5, timeWindow: '15 minutes', getSubject: getEmail },
  dailyCodeRequestsPerEmail: { max: 20, timeWindow: '1 day', getSubject: getEmail },
  invitationGuesses: { max: 10, timeWindow: '15 minutes', getSubject: getUserId },
  exports: { max: 60, timeWindow: '1 hour', getSubject: getUserId },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof RATE_LIMITS;

interface Counter {
  current: number;
  /** Milliseconds until the window ends. */
  ttl: number;
}

function createKey(name: RateLimitName, request: FastifyRequest): string {
  return `${name} ${RATE_LIMITS[name].getSubject(request)}`;
}

function incrementCounter(db: Queryable, key: string, windowMs: number): Promise<Counter> {
  return queryRow<Counter>(
    db,
    `INSERT INTO rate_limits AS stored (key_hash, request_count, expires_at)
     VALUES ($1, 1, now() + $2 * interval '1 millisecond')
     ON CONFLICT (key_hash) DO UPDATE SET
       request_count = CASE WHEN stored.expires_at > now() THEN stored.request_count + 1 ELSE 1 END,
       expires_at = CASE WHEN stored.expires_at > now() THEN stored.expires_at ELSE excluded.expires_at END
     RETURNING request_count AS current, extract(epoch FROM expires_at - now()) * 1000 AS ttl`,
    [hashSecret(key), windowMs],
  );
}

/** Keeps the counters in PostgreSQL, so that a limit holds across API processes. */
function createStoreClass(db: Queryable): FastifyRateLimitStoreCtor {
  return class PostgresStore implements FastifyRateLimitStore {
    incr(
      key: string,
      callback: (error: Error | null, counter?: Counter) => void,
      windowMs: number,
    ): void {
      incrementCounter(db, key, windowMs).then((counter) => callback(null, counter), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

export async function registerRateLimiting(router: Router, db: Queryable): Promise<void> {
  await router.register(rateLimit, { global: false, store: createStoreClass(db) });
}

/** Creates a `preHandler` hook that responds with 429 once the limit `name` is exceeded. */
export function createRateLimitHook(
  router: Router,
  name: RateLimitName,
): (request: FastifyRequest, reply: FastifyReply) => Promise<void> {
  const { max, timeWindow } = RATE_LIMITS[name];
  const countRequest = router.createRateLimit({
    max,
    timeWindow,
    keyGenerator: (request) => createKey(name, request),
  });
  return async (request, reply) => {
    const status = await countRequest(request);
    if (status.isAllowed || !status.isExceeded) return;
    reply.header('retry-after', status.ttlInSeconds);
    throw new ApiError(
      429,
      `Too many attempts. Try again in ${formatCount(Math.ceil(status.ttlInSeconds / 60), 'minute')}.`,
    );
  };
}

/** Takes `request` off the counter, for a limit that counts only failures. */
export async function refundRateLimit(
  db: Queryable,
  name: RateLimitName,
  request: FastifyRequest,
): Promise<void> {
  await db.query('UPDATE rate_limits SET request_count = request_count - 1 WHERE key_hash = $1', [
    hashSecret(createKey(name, request)),
  ]);
}
