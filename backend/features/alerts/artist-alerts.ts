import { LIMITS } from '@nightlife/contract';
import { kmBetween } from '@nightlife/contract/distance';
import { and, eq, gt, sql } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { artistAnnouncements, artistFollows, cities, nights, users, type NightRow } from '@/database/schema';
import { canSee } from '@/features/nights/visibility';
import { lisbonDate } from '@/foundation/time';
import { storeAlerts } from './store';

const ALERTS_A_DAY = 3;
/** Small enough that the embedded database, which runs one statement at a time, keeps answering. */
export const FOLLOWERS_A_BATCH = 200;

/** Records, with the night itself, that these artists' followers are to hear of it. */
export async function announceArtists(tx: Db, nightId: string, artistIds: string[]) {
  if (artistIds.length > 0)
    await tx.insert(artistAnnouncements).values(artistIds.map((artistId) => ({ nightId, artistId })));
}

/** Alerts the next batch of followers. Returns how many it considered, or nothing when no announcement waits. */
export function announceBatch(db: Db): Promise<number | undefined> {
  return transact(db, async (tx) => {
    // One batch at a time across servers, or two nights could each be a person's third.
    await lockNamed(tx, 'artist alerts');
    const [next] = await tx
      .select({ announcement: artistAnnouncements, night: nights })
      .from(artistAnnouncements)
      .innerJoin(nights, eq(nights.id, artistAnnouncements.nightId))
      .orderBy(sql`${artistAnnouncements.afterUserId} nulls first`)
      .limit(1);
    if (!next) return undefined;

    const { announcement, night } = next;
    const upcoming = night.status === 'published' && (night.lastEndAt?.getTime() ?? Infinity) > Date.now();
    const followers = upcoming ? await nextFollowers(tx, announcement) : [];
    const nearby = followers.length > 0 ? await citiesNear(tx, night) : [];
    const recipients = followers.filter(
      (follower) =>
        nearby.includes(follower.cityId!) &&
        follower.alertsToday < ALERTS_A_DAY &&
        follower.id !== night.organizerId &&
        canSee(follower, night),
    );
    await storeAlerts(tx, recipients, { kind: 'artist_nearby', nightId: night.id });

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

function nextFollowers(tx: Db, { artistId, afterUserId }: typeof artistAnnouncements.$inferSelect) {
  const dayStart = lisbonDate(Date.now()).toZonedDateTime('Europe/Lisbon').toInstant().toString();
  const alertsToday = sql<number>`(
    select count(*)::int from notifications sent
    where sent.user_id = users.id and sent.kind = 'artist_nearby' and sent.sent_at >= ${dayStart})`;
  const batch = tx
    .select({ userId: artistFollows.userId })
    .from(artistFollows)
    .where(and(eq(artistFollows.artistId, artistId), afterUserId ? gt(artistFollows.userId, afterUserId) : undefined))
    .orderBy(artistFollows.userId)
    .limit(FOLLOWERS_A_BATCH);
  return tx
    .select({ id: users.id, cityId: users.cityId, universityId: users.universityId, alerts: users.alerts, alertsToday })
    .from(users)
    .where(sql`${users.id} = any(array${batch})`)
    .orderBy(users.id);
}

async function citiesNear(tx: Db, { cityId, lat, lng }: NightRow): Promise<string[]> {
  const all = await tx.select().from(cities);
  return all
    .filter((city) => city.id === cityId || kmBetween(city, { lat: lat!, lng: lng! }) <= LIMITS.nearbyKm)
    .map(({ id }) => id);
}
