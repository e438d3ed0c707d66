import { eq } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { nightArtists, nights, type NightRow } from '@/database/schema';
import { cancelOccurrences, unendedOccurrences } from '@/features/going/attendees';

/** Deletes a locked night and tells its attendees. Ended occurrences keep their marks, which count towards levels. */
export async function cancelNight(tx: Db, { id }: NightRow) {
  const unended = await unendedOccurrences(tx, id);
  await cancelOccurrences(
    tx,
    id,
    unended.map((occurrence) => occurrence.id),
  );
  // Lets go of its poster and catalog rows, so that they can be removed.
  await tx.delete(nightArtists).where(eq(nightArtists.nightId, id));
  await tx
    .update(nights)
    .set({
      status: 'deleted',
      posterId: null,
      cityId: null,
      universityIds: [],
      requestKey: null,
      updatedAt: new Date(),
    })
    .where(eq(nights.id, id));
}
