import { sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';
import { alertRoutes } from '@/features/alerts/routes';
import { artistRoutes } from '@/features/artists/routes';
import { authRoutes } from '@/features/auth/routes';
import { securityRoutes } from '@/features/auth/security-routes';
import { catalogRoutes } from '@/features/catalog/routes';
import { detailRoutes } from '@/features/detail/routes';
import { friendRoutes } from '@/features/friends/routes';
import { goingRoutes } from '@/features/going/routes';
import { catalogEditingRoutes } from '@/features/moderation/catalog-routes';
import { moderationRoutes } from '@/features/moderation/routes';
import { organizingRoutes } from '@/features/organizing/routes';
import { posterRoutes } from '@/features/posters/routes';
import type { Handlers } from '@/features/routing';
import { todayRoutes, type BoardHandlers } from '@/features/today/routes';
import { userRoutes } from '@/features/users/routes';
import { venueRoutes } from '@/features/venues/routes';
import type { Context } from './context';

/** A handler for every endpoint of the contract; a missing one is a type error. */
export function allHandlers(context: Context): Omit<Handlers, keyof BoardHandlers> & BoardHandlers {
  return {
    async health() {
      await context.db.execute(sql`select 1`);
      return { status: 'ok' };
    },
    appConfig: () => pick(context.settings, ['mapboxToken', 'mapboxPhoneToken']),
    ...alertRoutes(context),
    ...artistRoutes(context),
    ...authRoutes(context),
    ...securityRoutes(context),
    ...catalogRoutes(context),
    ...catalogEditingRoutes(context),
    ...friendRoutes(context),
    ...goingRoutes(context),
    ...moderationRoutes(context),
    ...detailRoutes(context),
    ...organizingRoutes(context),
    ...posterRoutes(context),
    ...todayRoutes(context),
    ...userRoutes(context),
    ...venueRoutes(context),
  };
}
