import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { nights } from '@/database/schema';
import type { Viewer } from '@/features/auth/viewer';
import { notFound } from '@/server/problem';
import { canOpen } from './visibility';

/** The columns that decide who sees a night. */
export const audienceFields = {
  status: nights.status,
  organizerId: nights.organizerId,
  universityIds: nights.universityIds,
};

const reported = sql<boolean>`exists (select from reports where reports.night_id = nights.id)`;

/** A night that the viewer may open. One that they may not is the same 404 as one that does not exist. */
export async function findNight(db: Db, viewer: Viewer, id: string, lock?: 'update') {
  const query = db
    .select({ ...getTableColumns(nights), reported })
    .from(nights)
    .where(eq(nights.id, id));
  const [night] = await (lock ? query.for(lock) : query);
  if (!night || !canOpen(viewer, night)) throw notFound('night');
  return night;
}
