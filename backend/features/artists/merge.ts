import { eq, sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { artistAnnouncements, artistFollows, artists, nightArtists, notifications } from '@/database/schema';

/** Removes an artist from the catalog, from every lineup and from their followers. */
export async function removeArtist(tx: Db, id: string) {
  await tx.delete(artistFollows).where(eq(artistFollows.artistId, id));
  await tx.delete(nightArtists).where(eq(nightArtists.artistId, id));
  await tx.delete(artists).where(eq(artists.id, id));
}

/** Gives one artist's followers, places in lineups and alerts to another, and removes the first. */
export async function mergeArtist(tx: Db, id: string, intoId: string) {
  await tx.execute(sql`
    insert into artist_follows (artist_id, user_id, created_at)
    select ${intoId}, user_id, created_at from artist_follows where artist_id = ${id} on conflict do nothing`);
  await tx.execute(sql`
    insert into night_artists (night_id, sequence, alone, artist_id, position)
    select night_id, sequence, alone, ${intoId}, position from night_artists where artist_id = ${id} on conflict do nothing`);
  await tx.update(notifications).set({ artistId: intoId }).where(eq(notifications.artistId, id));
  await tx.update(artistAnnouncements).set({ artistId: intoId }).where(eq(artistAnnouncements.artistId, id));
  await removeArtist(tx, id);
}
