import { and, eq, getTableColumns, ne, sql, type SQL } from 'drizzle-orm';
import { isAnyOf, type Db } from '@/database/database';
import { parameter } from '@/database/prepared';
import { nights, type NightRow } from '@/database/schema';
import type { Viewer } from '@/features/routing';
import { notFound } from '@/foundation/problem';
import type { Series } from './series';
import { readSeries, storedSeries, type StoredSeries } from './series-store';
import { canOpen } from './visibility';

export interface Night extends NightRow {
  series: Series;
}

/** The columns that decide who sees a night. */
export const audienceFields = {
  status: nights.status,
  organizerId: nights.organizerId,
  universityIds: nights.universityIds,
};

const reported = sql<boolean>`exists (select from reports where reports.night_id = nights.id)`;

/** A deleted night has no series, and is never found. */
export const selectNights = (db: Db, which: SQL | undefined) =>
  db
    .select({ ...getTableColumns(nights), series: storedSeries, reported })
    .from(nights)
    .where(and(ne(nights.status, 'deleted'), which));

export const toNight = <Row extends { series: StoredSeries }>(row: Row) =>
  ({ ...row, series: readSeries(row.series) }) as Omit<Row, 'series'> & { series: Series };

export const findNights = async (db: Db, which: SQL | undefined) => (await selectNights(db, which)).map(toNight);

/** `key share` keeps edits away, and `update` marks too. */
export async function lockNights(tx: Db, which: SQL | undefined, strength: 'update' | 'key share' = 'update') {
  const locked = await tx.select({ id: nights.id }).from(nights).where(which).orderBy(nights.id).for(strength);
  // A statement of its own: one that waited for the lock would still read the series as it was before.
  return locked.length > 0
    ? findNights(
        tx,
        isAnyOf(
          nights.id,
          locked.map(({ id }) => id),
        ),
      )
    : [];
}

/** A night that the viewer may not open is the same 404 as one that does not exist. */
function opened(viewer: Viewer, [night]: (Night & { reported: boolean })[]): Night {
  if (!night || !canOpen(viewer, night)) throw notFound('night');
  return night;
}

export function prepareNightFinder(db: Db) {
  const query = selectNights(db, eq(nights.id, parameter('id', 'uuid'))).prepare('night');
  return async (viewer: Viewer, id: string) => opened(viewer, (await query.execute({ id })).map(toNight));
}

/** Finds a night that the viewer may open, and locks it until the transaction ends. */
export const lockNight = async (tx: Db, viewer: Viewer, id: string) =>
  opened(viewer, await lockNights(tx, eq(nights.id, id)));
