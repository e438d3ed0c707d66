import { eq } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { nightFacts, nights } from '@/database/schema';
import { cancelAllMarks } from '@/features/going/attendees';
import type { Night } from '@/features/nights/find-night';

/** Deletes a locked night and tells its attendees. Its row stays, since it says which past dates earn a level. */
export async function cancelNight(tx: Db, night: Night) {
  await cancelAllMarks(tx, night);
  // Lets go of its posters and catalog rows, so that they can be removed.
  await tx.delete(nightFacts).where(eq(nightFacts.nightId, night.id));
  await tx
    .update(nights)
    .set({ status: 'deleted', universityIds: [], requestKey: null, posterKey: null, updatedAt: new Date() })
    .where(eq(nights.id, night.id));
}
