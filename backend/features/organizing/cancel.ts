import { isAnyOf, type Db } from '@/database/database';
import { nightFacts, nights } from '@/database/schema';
import { cancelAllMarks } from '@/features/going/attendees';
import type { Night } from '@/features/nights/find-night';

/** Deletes locked nights and tells their attendees. A night's row stays, since it says which past dates earn a level. */
export async function cancelNights(tx: Db, cancelled: Night[]) {
  const ids = cancelled.map(({ id }) => id);
  await cancelAllMarks(tx, cancelled);
  // Lets go of their posters and catalog rows, so that they can be removed.
  await tx.delete(nightFacts).where(isAnyOf(nightFacts.nightId, ids));
  await tx
    .update(nights)
    .set({ status: 'deleted', universityIds: [], requestKey: null, posterKey: null, updatedAt: new Date() })
    .where(isAnyOf(nights.id, ids));
}
