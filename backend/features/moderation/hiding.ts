import type { HidingCause } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { difference, groupBy, union, uniqBy } from 'es-toolkit';
import { idsOf, isAnyOf, type Db } from '@/database/database';
import { nights } from '@/database/schema';
import { replaceAlerts } from '@/features/alerts/store';
import { listArtistsOf } from '@/features/artists/lineup';
import { attendeeAlerts, tellOfChanges } from '@/features/going/attendees';
import type { Night } from '@/features/nights/find-night';
import { defaultOccurrence } from '@/features/nights/series';
import { restrictPostersOf } from '@/features/posters/store';

async function tell(tx: Db, kind: 'night_hidden' | 'night_restored', changed: Night[]) {
  const organizers = changed.map(({ id, organizerId, series }) => ({
    userId: organizerId,
    nightId: id,
    sequence: defaultOccurrence(series, Date.now()).sequence,
  }));
  const alerts = [...organizers, ...(await attendeeAlerts(tx, changed))];
  await replaceAlerts(
    tx,
    kind,
    uniqBy(alerts, ({ nightId, userId }) => nightId + userId),
  );
}

const update = (tx: Db, some: Night[], values: PgUpdateSetSource<typeof nights>) =>
  tx
    .update(nights)
    .set(values)
    .where(isAnyOf(nights.id, idsOf(some)));

async function hide(tx: Db, listed: Night[]) {
  await update(tx, listed, { status: 'hidden', hiddenAt: new Date(), posterKey: sql`gen_random_uuid()` });
  await tell(tx, 'night_hidden', listed);
  await restrictPostersOf(tx, idsOf(listed));
}

async function restore(tx: Db, hidden: Night[]) {
  await update(tx, hidden, { status: 'published', hiddenAt: null, posterKey: null });
  await tell(tx, 'night_restored', hidden);
  // What their organizers changed while they were hidden.
  await tellOfChanges(tx, hidden);
  await listArtistsOf(tx, idsOf(hidden));
}

/** Changes why locked nights are hidden. Where that hides or restores one, its organizer and attendees are told. */
export async function changeHiding(
  tx: Db,
  changed: Night[],
  { add = [], remove = [] }: Partial<Record<'add' | 'remove', HidingCause[]>>,
) {
  for (const alike of Object.values(groupBy(changed, ({ status, hiddenBy }) => `${status} ${hiddenBy}`))) {
    const { status, hiddenBy: before } = alike[0]!;
    const hiddenBy = union(difference(before, remove), add);
    await update(tx, alike, { hiddenBy });
    if (hiddenBy.length > 0 && status === 'published') await hide(tx, alike);
    if (hiddenBy.length === 0 && status === 'hidden') await restore(tx, alike);
  }
}
