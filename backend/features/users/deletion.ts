import { eq, isNotNull, or } from 'drizzle-orm';
import { transactAlone, type Db } from '@/database/database';
import { lockUser } from '@/database/locks';
import {
  accounts,
  artistAnnouncements,
  artistFollows,
  attendances,
  blocks,
  decisions,
  friendships,
  nights,
  notifications,
  reports,
  revisions,
  suspensions,
  usage,
  users,
} from '@/database/schema';
import { unlistArtistsBy } from '@/features/artists/lineup';
import { endAllSessions } from '@/features/auth/sessions';
import { removeUncreditedOccurrences } from '@/features/going/levels';
import { countPerson, lockMarkedOccurrences, unendedNightIds } from '@/features/going/tally';
import { lockNights } from '@/features/nights/find-night';
import { cancelNights } from '@/features/organizing/cancel';
import { friendsOf } from '@/features/people/circle';

/** Takes a person out of everything that others see, and cancels their nights. The purge removes the rest. */
export function closeAccount(db: Db, userId: string) {
  return transactAlone(db, async (tx) => {
    const user = await lockUser(tx, userId);
    const friends = await friendsOf(tx, userId);
    const organized = await lockNights(tx, eq(nights.organizerId, userId));

    const tallies = await countPerson(tx, await lockMarkedOccurrences(tx, userId), user, -1);
    await tx.delete(attendances).where(eq(attendances.userId, userId));
    await cancelNights(tx, organized);

    await tx.delete(friendships).where(or(eq(friendships.requesterId, userId), eq(friendships.addresseeId, userId)));
    await tx.delete(artistFollows).where(eq(artistFollows.userId, userId));
    await tx.delete(notifications).where(or(eq(notifications.userId, userId), eq(notifications.actorId, userId)));
    // The report stays, without its author or words, so that a night it helped to hide stays in the queue.
    await tx.update(reports).set({ reporterId: null, reason: '' }).where(eq(reports.reporterId, userId));
    await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
    for (const table of [reports, suspensions, decisions]) await tx.delete(table).where(eq(table.userId, userId));
    // Those that a moderator added are the catalog's.
    if (user.role !== 'moderator') await unlistArtistsBy(tx, userId);
    await tx.delete(accounts).where(eq(accounts.userId, userId));
    await endAllSessions(tx, userId);
    await tx.update(users).set({ deletionRequestedAt: new Date(), searchWords: null }).where(eq(users.id, userId));

    return { nightIds: unendedNightIds(tallies), friendIds: friends.map(({ id }) => id) };
  });
}

export async function purgeDeletedAccounts(db: Db) {
  const closed = await db.select({ id: users.id }).from(users).where(isNotNull(users.deletionRequestedAt));
  for (const { id } of closed) await transactAlone(db, (tx) => purge(tx, id));
}

async function purge(tx: Db, userId: string) {
  await removeUncreditedOccurrences(tx, userId);
  // An announcement's place among the followers may be this person's id. Starting over alerts nobody twice.
  await tx.update(artistAnnouncements).set({ afterUserId: null }).where(eq(artistAnnouncements.afterUserId, userId));
  await tx.delete(nights).where(eq(nights.organizerId, userId));
  await tx.delete(users).where(eq(users.id, userId));
  await tx.delete(usage).where(eq(usage.who, userId));
  await tx.delete(revisions).where(eq(revisions.id, userId));
}
