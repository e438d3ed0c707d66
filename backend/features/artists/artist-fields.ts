import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { artists } from '@/database/schema';
import { found } from '@/foundation/problem';

export const isFollowedBy = (userId: string | SQLWrapper) =>
  sql<boolean>`exists (select from artist_follows follow where follow.artist_id = artists.id and follow.user_id = ${userId})`;

export const artistFields = (viewerId: string) => ({
  id: artists.id,
  name: artists.name,
  following: isFollowedBy(viewerId),
});

/** An artist named only in drafts is seen only by their organizers, and by whoever already follows it. */
export const isKnownTo = (userId: string) => sql`(${artists.listed} or ${isFollowedBy(userId)} or exists (
  select from night_artists billed join nights on nights.id = billed.night_id
  where billed.artist_id = artists.id and nights.organizer_id = ${userId}))`;

export async function findArtist(db: Db, viewerId: string, id: string) {
  const [artist] = await db
    .select(artistFields(viewerId))
    .from(artists)
    .where(and(eq(artists.id, id), isKnownTo(viewerId)));
  return found(artist, 'artist');
}
