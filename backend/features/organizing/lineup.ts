import type { NightChanges } from '@nightlife/contract';
import { foldText } from '@nightlife/contract/search-text';
import { eq, or } from 'drizzle-orm';
import { isAnyOf, type Db } from '@/database/database';
import { artists, nightArtists } from '@/database/schema';
import { invalid } from '@/foundation/problem';

export async function lineupOf(tx: Db, nightId: string): Promise<string[]> {
  const billed = await tx.select().from(nightArtists).where(eq(nightArtists.nightId, nightId));
  return billed.map(({ artistId }) => artistId);
}

/** Sets a night's lineup, adding the artists whose names are new. Returns their ids. */
export async function setLineup(
  tx: Db,
  nightId: string,
  organizerId: string,
  lineup: NonNullable<NightChanges['lineup']>,
): Promise<string[]> {
  const named = lineup.flatMap((act) =>
    'name' in act ? [{ name: act.name, searchName: foldText(act.name), createdBy: organizerId }] : [],
  );
  if (named.length > 0) await tx.insert(artists).values(named).onConflictDoNothing();

  const givenIds = lineup.flatMap((act) => ('artistId' in act ? [act.artistId] : []));
  const known = await tx
    .select()
    .from(artists)
    .where(
      or(
        isAnyOf(artists.id, givenIds),
        isAnyOf(
          artists.searchName,
          named.map(({ searchName }) => searchName),
        ),
      ),
    )
    .for('key share');
  const ids = lineup.map((act) => {
    const artist = known.find(({ id, searchName }) =>
      'name' in act ? searchName === foldText(act.name) : id === act.artistId,
    );
    if (!artist) throw invalid({ lineup: 'unknown' });
    return artist.id;
  });

  const artistIds = [...new Set(ids)];
  await tx.delete(nightArtists).where(eq(nightArtists.nightId, nightId));
  if (artistIds.length > 0)
    await tx.insert(nightArtists).values(artistIds.map((artistId, position) => ({ nightId, artistId, position })));
  return artistIds;
}
