import { LIMITS, type Me, type ProfileChanges } from '@nightlife/contract';
import { levelFor, nightsToReach } from '@nightlife/contract/level';
import { eq, getTableColumns, or, sql } from 'drizzle-orm';
import { lockNamed, transact, type Db } from '@/database/database';
import { cities, nights, sessions, universities, users } from '@/database/schema';
import type { Viewer } from '@/features/auth/viewer';
import { requireCatalogRows } from '@/features/catalog/references';
import { searchWordsFor } from '@/features/friends/people-search';
import { countPerson, lockMarkedOccurrences, unendedNightIds } from '@/features/going/tally';
import { reviseNights } from '@/features/today/revisions';
import { invalid, noSession } from '@/server/problem';
import { ageAt } from './age';
import { lockUser } from './lock-user';

// A night deleted before it ended has lost its marks. A hidden one keeps them, in case it is restored.
const nightsAttended = () => sql<number>`(
  select count(*)::int from attendances mark
  join occurrences occurrence on occurrence.id = mark.occurrence_id
  left join nights night on night.id = occurrence.night_id
  where mark.user_id = users.id and mark.end_at <= ${new Date().toISOString()}
    and (night.hidden_at is null or night.hidden_at >= mark.end_at))`;

const isOnboarded = (user: Pick<Me, 'displayName' | 'birthDate'>) =>
  user.displayName !== null && user.birthDate !== null;

export async function readProfile(db: Db, userId: string): Promise<Me> {
  const [user] = await db
    .select({ ...getTableColumns(users), goingCount: nightsAttended() })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw noSession();
  const level = levelFor(user.goingCount);
  return {
    ...user,
    onboarded: isOnboarded(user),
    level,
    nextLevelAt: nightsToReach(level + 1),
    alerts: { artist_nearby: true, friend_request: true, friend_going: true, ...user.alerts },
  };
}

/** Returns the nights whose counts changed, or `under_age` when the account was deleted for that. */
export function changeProfile(
  db: Db,
  viewer: Pick<Viewer, 'id' | 'sessionHash'>,
  { pushToken, alerts, ...changes }: ProfileChanges,
) {
  return transact(db, async (tx) => {
    const user = await lockUser(tx, viewer.id);
    const { birthDate, displayName, universityId, cityId } = changes;

    if (birthDate && birthDate !== user.birthDate) {
      if (isOnboarded(user)) throw invalid({ birthDate: 'read_only' });
      const age = ageAt(birthDate, Date.now());
      // A date in the future is a slip of the finger, not a child.
      if (age < 0) throw invalid({ birthDate: 'out_of_range' });
      if (age < LIMITS.minimumAge) {
        await tx.delete(users).where(eq(users.id, user.id));
        return 'under_age';
      }
    }
    const name = displayName ?? user.displayName;
    const born = birthDate ?? user.birthDate;
    await requireCatalogRows(tx, universities, 'universityId', universityId ? [universityId] : []);
    await requireCatalogRows(tx, cities, 'cityId', cityId ? [cityId] : []);

    await tx
      .update(users)
      .set({
        ...changes,
        alerts: { ...user.alerts, ...alerts },
        searchWords: born && name ? searchWordsFor(name, user.tag) : null,
      })
      .where(eq(users.id, user.id));
    if (pushToken !== undefined) await claimPushToken(tx, viewer, pushToken);
    if (universityId === undefined || universityId === user.universityId) return [];

    const marked = await lockMarkedOccurrences(tx, user.id);
    await countPerson(tx, marked, user, -1);
    const tallies = await countPerson(tx, marked, { ...user, universityId }, 1);
    // "My university" lists open nights by their organizer's university.
    if (user.role !== 'student') await reviseNights(tx, eq(nights.organizerId, user.id));
    return unendedNightIds(tallies);
  });
}

/** A token is kept with the session that gave it, so it ends with that session. It has one owner, the latest. */
async function claimPushToken(tx: Db, viewer: Pick<Viewer, 'id' | 'sessionHash'>, pushToken: string | null) {
  if (pushToken) await lockNamed(tx, `push ${pushToken}`);
  const heldElsewhere = pushToken ? eq(sessions.pushToken, pushToken) : undefined;
  await tx
    .update(sessions)
    .set({ pushToken: null })
    .where(or(eq(sessions.userId, viewer.id), heldElsewhere));
  await tx.update(sessions).set({ pushToken }).where(eq(sessions.tokenHash, viewer.sessionHash));
}
