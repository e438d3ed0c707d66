import type { Access, Endpoint } from '@nightlife/contract';
import type { FastifyRequest } from 'fastify';
import { hashSecret } from '@/features/auth/secrets';
import type { ViewerLookup } from '@/features/auth/viewer';
import type { Viewer } from '@/features/routing';
import { networkOf } from '@/foundation/network';
import { noSession, Problem, suspended } from '@/foundation/problem';
import type { RateLimiter } from '@/foundation/rate-limits';

export function requireAccess(viewer: Viewer, access: Access) {
  if (access === 'account') return;
  if (!viewer.onboarded) throw new Problem('not_onboarded', 'Give a name and a birth date first.');
  if (access === 'member' || viewer.role === 'moderator' || viewer.role === access) return;
  throw new Problem('not_allowed', `Only ${access}s may do this.`);
}

/** Builds the check that runs before an endpoint's body is read: session, rate limit, role, then suspension. */
export function gateFor(endpoint: Endpoint, lookUp: ViewerLookup, limit: RateLimiter) {
  const { access, rate, route, whileSuspended } = endpoint;
  const reads = route.startsWith('GET');
  const accountScope = rate ?? (reads ? 'read' : 'write');

  return async (request: FastifyRequest): Promise<Viewer | undefined> => {
    if (access === 'public') return void (await limit(rate ?? 'anonymous', networkOf(request.ip)));

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = token && (await lookUp(hashSecret(token)));
    if (!viewer) {
      await limit('anonymous', networkOf(request.ip));
      throw noSession();
    }
    await limit(accountScope, viewer.id);
    requireAccess(viewer, access);
    if (viewer.suspended && !reads && !whileSuspended) throw suspended();
    return viewer;
  };
}
