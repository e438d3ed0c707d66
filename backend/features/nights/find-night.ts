import { eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { parameter } from '@/database/prepared';
import { nights } from '@/database/schema';
import type { Viewer } from '@/features/routing';
import { notFound } from '@/foundation/problem';
import { canOpen } from './visibility';

/** The columns that decide who sees a night. */
export const audienceFields = {
  status: nights.status,
  organizerId: nights.organizerId,
  universityIds: nights.universityIds,
};

const reported = sql<boolean>`exists (select from reports where reports.night_id = nights.id)`;

const selectNight = (db: Db, id: string | SQLWrapper) =>
  db
    .select({ ...getTableColumns(nights), reported })
    .from(nights)
    .where(eq(nights.id, id));

/** A night that the viewer may not open is the same 404 as one that does not exist. */
function opened(viewer: Viewer, [night]: Awaited<ReturnType<typeof selectNight>>) {
  if (!night || !canOpen(viewer, night)) throw notFound('night');
  return night;
}

export function prepareNightFinder(db: Db) {
  const query = selectNight(db, parameter('id', 'uuid')).prepare('night');
  return async (viewer: Viewer, id: string) => opened(viewer, await query.execute({ id }));
}

/** Finds a night that the viewer may open, and locks it until the transaction ends. */
export async function lockNight(tx: Db, viewer: Viewer, id: string) {
  return opened(viewer, await selectNight(tx, id).for('update'));
}
