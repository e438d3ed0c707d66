import { LIMITS, type Person } from '@nightlife/contract';
import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { isOnboarded, users } from '@/database/schema';
import { found } from '@/foundation/problem';

// The one place that decides who sees an attendee's name: accepted friends, and nobody else.

export const friendIdsOf = (userId: string | SQLWrapper) => sql`(
  select asked.addressee_id as id from friendships asked where asked.requester_id = ${userId} and asked.status = 'accepted'
  union all
  select asker.requester_id from friendships asker where asker.addressee_id = ${userId} and asker.status = 'accepted')`;

export const personFields = { id: users.id, displayName: sql<string>`${users.displayName}`, tag: users.tag };

export function friendsOf(db: Db, userId: string) {
  return db
    .select({ ...personFields, universityId: users.universityId })
    .from(users)
    .where(sql`${users.id} = any(array${friendIdsOf(userId)})`);
}

const collator = new Intl.Collator('pt');
export const byName = (a: { displayName: string }, b: { displayName: string }) =>
  collator.compare(a.displayName, b.displayName);

/** As a JSON list. It starts from the viewer's friends, so the size of the crowd makes no difference. */
export const friendsGoingTo = (viewerId: SQLWrapper, occurrenceId: SQLWrapper) => sql<Omit<Person, 'tag'>[]>`(
  select coalesce(json_agg(json_build_object('id', person.id, 'displayName', person.display_name)), '[]')
  from ${friendIdsOf(viewerId)} friend, lateral (
    select users.id, users.display_name from attendances mark, users
    where mark.occurrence_id = ${occurrenceId} and mark.user_id = friend.id and users.id = mark.user_id offset 0) person)`;

/** The friends that a card names. Sorted, so that they are the same ones from one call to the next. */
export const firstFriendIds = (ids: string[]) => ids.sort().slice(0, LIMITS.friendsOnCard);

export async function findPerson(db: Db, userId: string) {
  const [person] = await db.select(personFields).from(users).where(eq(users.id, userId));
  return person;
}

export const blockBetween = (one: string | SQLWrapper, other: string | SQLWrapper) => sql<boolean>`exists (
  select from blocks where (blocker_id, blocked_id) in ((${one}::uuid, ${other}::uuid), (${other}::uuid, ${one}::uuid)))`;

/** Holds for the rows of `users` that are people: onboarded, and not deleted. */
export const isPresent = sql<boolean>`(${isOnboarded} and ${users.deletionRequestedAt} is null)`;

/** Holds for the people whom the viewer may find and ask to be friends. */
export const isReachableBy = (viewerId: string) =>
  sql<boolean>`(${isPresent} and not ${users.suspended} and not ${blockBetween(viewerId, users.id)})`;

export async function requireReachablePerson(db: Db, viewerId: string, userId: string) {
  const [person] = await db
    .select(personFields)
    .from(users)
    .where(and(eq(users.id, userId), isReachableBy(viewerId)));
  return found(person, 'person');
}

export async function requirePerson(tx: Db, userId: string) {
  const [person] = await tx
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isPresent));
  return found(person, 'person');
}
