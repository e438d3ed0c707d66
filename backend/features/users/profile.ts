import { LIMITS, type Me, type ProfileChanges } from '@nightlife/contract';
import { eq, getTableColumns } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { lockUser } from '@/database/locks';
import { cities, isOnboarded, universities, users } from '@/database/schema';
import { claimPushToken } from '@/features/alerts/push-tokens';
import { requireCatalogRows } from '@/features/catalog/references';
import { readLevel } from '@/features/going/levels';
import { moveMarks } from '@/features/going/university-change';
import type { Spend } from '@/features/limits/daily-limits';
import { searchWordsFor } from '@/features/people/people-search';
import type { Viewer } from '@/features/routing';
import { invalid, noSession, suspended } from '@/foundation/problem';
import { ageAt } from './age';

export async function readProfile(db: Db, userId: string): Promise<Me> {
  const [user] = await db
    .select({ ...getTableColumns(users), onboarded: isOnboarded })
    .from(users)
    .where(eq(users.id, userId));
  if (!user) throw noSession();
  return {
    ...user,
    ...(await readLevel(db, userId)),
    alerts: { artist_nearby: true, friend_request: true, friend_going: true, ...user.alerts },
  };
}

/** Returns the nights whose counts changed, or `under_age` when the account was deleted for that. */
export function changeProfile(
  db: Db,
  viewer: Pick<Viewer, 'id' | 'sessionHash'>,
  { pushToken, pushPlatform, pushLanguage, alerts, acceptTerms, ...changes }: ProfileChanges,
  spend: Spend,
) {
  return transact(db, async (tx) => {
    const user = await lockUser(tx, viewer.id);
    const { birthDate, displayName, universityId, cityId } = changes;

    if (birthDate && birthDate !== user.birthDate) {
      if (user.onboarded) throw invalid({ birthDate: 'read_only' });
      const age = ageAt(birthDate, Date.now());
      // A date in the future is a slip of the finger, not a child.
      if (age < 0) throw invalid({ birthDate: 'out_of_range' });
      if (age < LIMITS.minimumAge) {
        await tx.delete(users).where(eq(users.id, user.id));
        return 'under_age';
      }
    }
    if (user.suspended && displayName && displayName !== user.displayName) throw suspended();
    const changesUniversity = universityId !== undefined && universityId !== user.universityId;
    if (changesUniversity && user.onboarded) await spend(tx, 'university_changes');
    await requireCatalogRows(tx, universities, 'universityId', universityId ? [universityId] : []);
    await requireCatalogRows(tx, cities, 'cityId', cityId ? [cityId] : []);

    await tx
      .update(users)
      .set({
        ...changes,
        alerts: { ...user.alerts, ...alerts },
        termsAcceptedAt: acceptTerms && new Date(),
        searchWords: displayName && searchWordsFor(displayName, user.tag),
      })
      .where(eq(users.id, user.id));
    if (pushToken !== undefined) await claimPushToken(tx, viewer, { pushToken, pushPlatform, pushLanguage });
    return changesUniversity ? moveMarks(tx, user, universityId) : [];
  });
}
