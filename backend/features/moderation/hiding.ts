import { randomUUID } from 'node:crypto';
import type { HidingCause } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import { difference, union } from 'es-toolkit';
import type { Db } from '@/database/database';
import { nights } from '@/database/schema';
import { replaceAlerts } from '@/features/alerts/store';
import { listArtistsOf } from '@/features/artists/lineup';
import { attendeeAlerts, tellOfChanges } from '@/features/going/attendees';
import type { Night } from '@/features/nights/find-night';
import { defaultOccurrence } from '@/features/nights/series';
import { restrictPostersOf } from '@/features/posters/store';

/** Changes why a locked night is hidden. If that hides or restores it, its organizer and attendees are told. */
export async function changeHiding(
  tx: Db,
  night: Night,
  { add = [], remove = [] }: Partial<Record<'add' | 'remove', HidingCause[]>>,
) {
  const hiddenBy = union(difference(night.hiddenBy, remove), add);
  const hidden = hiddenBy.length > 0;
  const status = hidden ? 'hidden' : 'published';
  const flips = status !== night.status;
  const marks = { hiddenAt: hidden ? new Date() : null, posterKey: hidden ? randomUUID() : null };
  await tx
    .update(nights)
    .set({ hiddenBy, status, ...(flips && marks) })
    .where(eq(nights.id, night.id));
  if (!flips) return;

  const { sequence } = defaultOccurrence(night.series, Date.now());
  const attendees = (await attendeeAlerts(tx, night)).filter(({ userId }) => userId !== night.organizerId);
  const alerts = [...attendees, { userId: night.organizerId, nightId: night.id, sequence }];
  await replaceAlerts(tx, hidden ? 'night_hidden' : 'night_restored', night.id, alerts);
  if (hidden) return restrictPostersOf(tx, night.id);
  // What its organizer changed while it was hidden.
  await tellOfChanges(tx, night);
  await listArtistsOf(tx, night.id);
}
