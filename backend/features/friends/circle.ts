import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { users } from '@/database/schema';

// The one place that decides who sees an attendee's name: accepted friends, and nobody else.

export const friendIdsOf = (userId: string | SQLWrapper) => sql`(
  select asked.addressee_id as id from friendships asked where asked.requester_id = ${userId} and asked.status = 'accepted'
  union all
  select asker.requester_id from friendships asker where asker.addressee_id = ${userId} and asker.status = 'accepted')`;

export const personFields = { id: users.id, displayName: sql<string>`${users.displayName}`, tag: users.tag };

const isFriendOf = (userId: string) => sql`${users.id} = any(array${friendIdsOf(userId)})`;

export function friendsOf(db: Db, userId: string) {
  return db
    .select({ ...personFields, universityId: users.universityId, alerts: users.alerts })
    .from(users)
    .where(isFriendOf(userId));
}

const collator = new Intl.Collator('pt');
export const byName = (a: { displayName: string }, b: { displayName: string }) =>
  collator.compare(a.displayName, b.displayName);

/** Starts from the viewer's friends, so the size of the crowd makes no difference. */
export async function friendsGoingTo(db: Db, viewerId: string, occurrenceId: number) {
  const isGoing = sql`exists (select from attendances mark where mark.occurrence_id = ${occurrenceId} and mark.user_id = users.id offset 0)`;
  return (
    await db
      .select(personFields)
      .from(users)
      .where(and(isFriendOf(viewerId), isGoing))
  ).sort(byName);
}

export async function findPerson(db: Db, userId: string) {
  const [person] = await db.select(personFields).from(users).where(eq(users.id, userId));
  return person;
}
