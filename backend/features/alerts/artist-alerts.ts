import { LIMITS } from '@nightlife/contract';
import { kmBetween } from '@nightlife/contract/distance';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { isSubset } from 'es-toolkit';
import { transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { artistAnnouncements, artistFollows, cities, nights, users, type CityRow } from '@/database/schema';
import { findNights, type Night } from '@/features/nights/find-night';
import { openOccurrences, type Venue } from '@/features/nights/series';
import { admits } from '@/features/nights/visibility';
import { lisbonDate } from '@/foundation/time';
import { storeAlerts } from './store';

const ALERTS_A_DAY = 3;
/** Small enough that the embedded database, which runs one statement at a time, keeps answering. */
export const FOLLOWERS_A_BATCH = 200;

const isNear = (city: CityRow, { cityId, lat, lng }: Venue) =>
  city.id === cityId || kmBetween(city, { lat: lat!, lng: lng! }) <= LIMITS.nearbyKm;

/** For each artist of a night's open dates, the cities that they play near, with the first date that does. */
function reachOf({ series, status }: Night, catalog: CityRow[]) {
  const reach = new Map<string, Map<string, number>>();
  for (const { sequence, facts } of status === 'draft' ? [] : openOccurrences(series, Date.now()).reverse()) {
    const near = catalog.filter((city) => isNear(city, facts.venue)).map(({ id }) => [id, sequence] as const);
    for (const { id } of facts.lineup) reach.set(id, new Map([...(reach.get(id) ?? []), ...near]));
  }
  return reach;
}

/** Records, with the edit itself, the artists whose followers it brings the night near to or opens it to. */
export async function announceArtists(tx: Db, before: Night, after: Night) {
  const catalog = await tx.select().from(cities);
  const reachBefore = reachOf(before, catalog);
  const { universityIds } = before;
  const opened =
    universityIds.length > 0 && (after.universityIds.length === 0 || !isSubset(universityIds, after.universityIds));

  const announcements = [...reachOf(after, catalog)].flatMap(([artistId, near]) => {
    const cityIds = [...(reachBefore.get(artistId)?.keys() ?? [])];
    if (!opened && isSubset(cityIds, [...near.keys()])) return [];
    return [{ nightId: after.id, artistId, reached: { cityIds, universityIds } }];
  });
  if (announcements.length > 0) await tx.insert(artistAnnouncements).values(announcements);
}

/** Alerts the next batch of followers. Returns how many it considered, or nothing when no announcement waits. */
export function announceBatch(db: Db): Promise<number | undefined> {
  return transact(db, async (tx) => {
    // One batch at a time across servers, or two nights could each be a person's third.
    await lockNamed(tx, 'artist alerts');
    const [next] = await tx
      .select({ announcement: artistAnnouncements })
      .from(artistAnnouncements)
      .innerJoin(nights, eq(nights.id, artistAnnouncements.nightId))
      // Those of a hidden night wait for it to be restored.
      .where(ne(nights.status, 'hidden'))
      .orderBy(sql`${artistAnnouncements.afterUserId} nulls first`)
      .limit(1);
    if (!next) return undefined;

    const { announcement } = next;
    const { nightId, artistId, reached } = announcement;
    const [night] = await findNights(tx, eq(nights.id, nightId));
    const near = night && reachOf(night, await tx.select().from(cities)).get(artistId);
    const followers = near ? await nextFollowers(tx, announcement, night!.organizerId) : [];
    const alerts = followers.flatMap((follower) => {
      const sequence = near!.get(follower.cityId!);
      const hadTurn = reached?.cityIds.includes(follower.cityId!) && admits(follower, { ...night!, ...reached });
      const wanted =
        follower.alertsToday < ALERTS_A_DAY &&
        follower.id !== night!.organizerId &&
        !follower.blocked &&
        admits(follower, night!);
      return sequence !== undefined && wanted && !hadTurn ? [{ userId: follower.id, nightId, sequence, artistId }] : [];
    });
    await storeAlerts(tx, 'artist_nearby', alerts);

    const thisOne = eq(artistAnnouncements.id, announcement.id);
    if (followers.length < FOLLOWERS_A_BATCH) await tx.delete(artistAnnouncements).where(thisOne);
    else
      await tx
        .update(artistAnnouncements)
        .set({ afterUserId: followers.at(-1)!.id })
        .where(thisOne);
    return followers.length;
  });
}

function nextFollowers(
  tx: Db,
  { artistId, afterUserId }: typeof artistAnnouncements.$inferSelect,
  organizerId: string,
) {
  const dayStart = lisbonDate(Date.now()).toZonedDateTime('Europe/Lisbon').toInstant().toString();
  const alertsToday = sql<number>`(
    select count(*)::int from notifications sent
    where sent.user_id = users.id and sent.kind = 'artist_nearby' and sent.sent_at >= ${dayStart})`;
  const blocked = sql<boolean>`exists (select from blocks where blocker_id = users.id and blocked_id = ${organizerId})`;
  const batch = tx
    .select({ userId: artistFollows.userId })
    .from(artistFollows)
    .where(and(eq(artistFollows.artistId, artistId), afterUserId ? gt(artistFollows.userId, afterUserId) : undefined))
    .orderBy(artistFollows.userId)
    .limit(FOLLOWERS_A_BATCH);
  return tx
    .select({ id: users.id, cityId: users.cityId, universityId: users.universityId, alertsToday, blocked })
    .from(users)
    .where(sql`${users.id} = any(array${batch})`)
    .orderBy(users.id);
}
