import { and, eq } from 'drizzle-orm';
import { users } from '@/database/schema';
import type { AlertDispatcher } from '@/features/alerts/dispatcher';
import { spenderFor } from '@/features/limits/daily-limits';
import type { Services, SomeHandlers } from '@/features/routing';
import { Problem } from '@/foundation/problem';
import { closeAccount } from './deletion';
import { changeProfile, readProfile } from './profile';

export function userRoutes(services: Services & { alerts: AlertDispatcher }) {
  const { db, events, alerts } = services;
  return {
    readMe: ({ viewer }) => readProfile(db, viewer.id),

    async updateMe({ viewer, body, request }) {
      const outcome = await changeProfile(db, viewer, body, spenderFor(services, { viewer, request }));
      if (outcome === 'under_age') throw new Problem('under_age', 'You must be 16 or older. The account was deleted.');
      events.countsChanged(outcome);
      return readProfile(db, viewer.id);
    },

    async becomeOrganizer({ viewer }) {
      await db
        .update(users)
        .set({ role: 'organizer' })
        .where(and(eq(users.id, viewer.id), eq(users.role, 'student')));
      return readProfile(db, viewer.id);
    },

    async deleteMe({ viewer }) {
      const { nightIds, friendIds } = await closeAccount(db, viewer.id);
      events.disconnectUser(viewer.id);
      events.countsChanged(nightIds);
      events.tell(friendIds, 'friend:change');
      alerts.deliverSoon();
    },
  } satisfies SomeHandlers;
}
