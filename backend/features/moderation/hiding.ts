import { eq } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { nights } from '@/database/schema';
import { replaceAlerts } from '@/features/alerts/store';
import { listArtistsOf } from '@/features/artists/lineup';
import { attendeeAlerts, tellOfChanges } from '@/features/going/attendees';
import type { Night } from '@/features/nights/find-night';
import { defaultOccurrence } from '@/features/nights/series';

/** Hides or restores a locked night, and tells its organizer and attendees. It keeps its marks. */
export async function setStatus(tx: Db, night: Night, status: 'published' | 'hidden') {
  if (night.status === status) return;
  await tx
    .update(nights)
    .set({ status, hiddenAt: status === 'hidden' ? new Date() : null })
    .where(eq(nights.id, night.id));

  const { sequence } = defaultOccurrence(night.series, Date.now());
  const attendees = (await attendeeAlerts(tx, night)).filter(({ userId }) => userId !== night.organizerId);
  const alerts = [...attendees, { userId: night.organizerId, nightId: night.id, sequence }];
  await replaceAlerts(tx, status === 'hidden' ? 'night_hidden' : 'night_restored', night.id, alerts);
  if (status === 'hidden') return;
  // What its organizer changed while it was hidden.
  await tellOfChanges(tx, night);
  await listArtistsOf(tx, night.id);
}
