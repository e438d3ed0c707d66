import type { RateScope } from '@nightlife/contract';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { tooFast } from './problem';

const MINUTE = 60;
const HOUR = 3600;

type Scope = RateScope | 'socket' | 'passwordCheck' | 'newPassword';

/** Requests in so many seconds, on each server. */
export const RATE_LIMITS: Record<Scope, [requests: number, seconds: number]> = {
  read: [600, MINUTE],
  write: [240, MINUTE],
  search: [240, MINUTE],
  socket: [240, MINUTE],
  upload: [120, HOUR],
  outreach: [100, HOUR],
  // These count by address, and a whole campus may be behind one. The last two count only forms that cost a hash.
  anonymous: [30_000, MINUTE],
  passwordCheck: [900, MINUTE],
  newPassword: [900, MINUTE],
};

export type RateLimiter = (scope: Scope, who: string) => Promise<void>;

export function createRateLimiter(scale: number): RateLimiter {
  const limiters = Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([scope, [requests, duration]]) => [
      scope,
      new RateLimiterMemory({ points: Math.ceil(requests * scale), duration, keyPrefix: '' }),
    ]),
  ) as Record<Scope, RateLimiterMemory>;

  return async (scope, who) => {
    try {
      await limiters[scope].consume(who);
    } catch (refusal) {
      throw tooFast(scope, Math.ceil((refusal as { msBeforeNext: number }).msBeforeNext / 1000));
    }
  };
}
