import type { NightChanges } from '@nightlife/contract';
import { foldText } from '@nightlife/contract/search-text';
import { and, eq, inArray, or, sql } from 'drizzle-orm';
import { sortBy, uniqBy } from 'es-toolkit';
import { isAnyOf, type Db } from '@/database/database';
import { artists, nightArtists } from '@/database/schema';
import { artistRow } from '@/features/catalog/rows';
import type { Spend } from '@/features/limits/daily-limits';
import { invalid } from '@/foundation/problem';
import { isKnownTo } from './artist-fields';

/** The artists that a lineup names, each once. New ones are added, unlisted until a night with them is published. */
export async function resolveLineup(
  tx: Db,
  organizerId: string,
  lineup: NonNullable<NightChanges['lineup']>,
  spend: Spend,
) {
  const named = lineup.flatMap((act) =>
    'name' in act ? [{ ...artistRow(act.name), createdBy: organizerId, listed: false }] : [],
  );
  // In one order for everyone, since each new name waits for whoever else is adding it.
  if (named.length > 0) {
    const added = await tx
      .insert(artists)
      .values(sortBy(named, ['searchName']))
      .onConflictDoNothing()
      .returning();
    await spend(tx, 'artists', added.length);
  }

  const givenIds = lineup.flatMap((act) => ('artistId' in act ? [act.artistId] : []));
  const known = await tx
    .select()
    .from(artists)
    .where(
      or(
        and(isAnyOf(artists.id, givenIds), isKnownTo(organizerId)),
        isAnyOf(
          artists.searchName,
          named.map(({ searchName }) => searchName),
        ),
      ),
    )
    .for('key share');
  const billed = lineup.map((act) => {
    const artist = known.find(({ id, searchName }) =>
      'name' in act ? searchName === foldText(act.name) : id === act.artistId,
    );
    if (!artist) throw invalid({ lineup: 'unknown' });
    return { id: artist.id, name: artist.name };
  });
  return uniqBy(billed, ({ id }) => id);
}

/** Makes the artists of published nights known to everyone. */
export async function listArtistsOf(tx: Db, nightIds: string[]) {
  const billed = tx
    .select({ id: nightArtists.artistId })
    .from(nightArtists)
    .where(isAnyOf(nightArtists.nightId, nightIds));
  const unlisted = tx
    .select({ id: artists.id })
    .from(artists)
    .where(and(eq(artists.listed, false), inArray(artists.id, billed)))
    .orderBy(artists.id)
    .for('no key update');
  await tx.update(artists).set({ listed: true }).where(inArray(artists.id, unlisted));
}

/** Takes the artists that a person added out of the catalog, unless a published night or someone else's follow holds them. */
export async function unlistArtistsBy(tx: Db, userId: string) {
  const unheld = sql`not exists (select from artist_follows where artist_id = artists.id and user_id <> ${userId})
    and not exists (select from night_artists join nights on nights.id = night_id where artist_id = artists.id and status = 'published')`;
  await tx
    .update(artists)
    .set({ listed: false })
    .where(and(eq(artists.createdBy, userId), unheld));
}

/** Removes the unlisted names that no draft or follow holds any more. */
export async function removeUnusedArtists(db: Db) {
  await db.delete(artists).where(sql`not artists.listed
    and not exists (select from night_artists where artist_id = artists.id)
    and not exists (select from artist_follows where artist_id = artists.id)`);
}
