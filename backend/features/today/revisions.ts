import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { only, transact, type Db } from '@/database/database';
import { lockNamed } from '@/database/locks';
import { nights, siteState, type CityRow } from '@/database/schema';
import type { Described } from '@/features/nights/describe';
import type { Schedule } from '@/features/nights/recurrence';
import type { Audience } from '@/features/nights/visibility';

// Whatever changes a list raises the site's revision in its own transaction. The row's lock is held until the commit,
// so revisions become visible in order and a server that has seen one has missed none before it.

const nextRevision = sql`${siteState.revision} + 1`;

/** Call it last in a transaction that changed these nights. */
export async function reviseNights(tx: Db, which: SQL) {
  const { revision } = only(await tx.update(siteState).set({ revision: nextRevision }).returning());
  await tx.update(nights).set({ revision }).where(which);
}

/** For changes that no night's row can tell of: the cities, and nights that are gone. */
export async function reviseEverything(tx: Db) {
  await tx.update(siteState).set({ revision: nextRevision, reloadRevision: nextRevision });
}

export interface ListedNight extends Described, Audience {
  revision: number;
  schedule: Schedule | null;
  organizerUniversityId: string | null;
  artistIds: string[];
}

export interface BoardChanges {
  revision: number;
  nights: ListedNight[];
  /** Set when `nights` is everything, and not just what changed. */
  cities: Pick<CityRow, 'id' | 'lat' | 'lng'>[] | null;
}

const listedNights = (which: SQL) => sql`(
  select coalesce(json_agg(json_build_object(
    'id', n.id, 'revision', n.revision, 'status', n.status, 'organizerId', n.organizer_id, 'universityIds', n.university_ids,
    'title', n.title, 'type', n.type, 'posterId', n.poster_id, 'venueName', n.venue_name, 'address', n.address,
    'lat', n.lat, 'lng', n.lng, 'cityId', n.city_id, 'weekly', n.weekly, 'schedule', n.schedule,
    'organizerUniversityId', (select organizer.university_id from users organizer where organizer.id = n.organizer_id),
    'artistIds', array(select billed.artist_id from night_artists billed where billed.night_id = n.id)
  )), '[]') from nights n where ${which})`;

/**
 * Defines `board_changes` for this release, at each start. Written into the list's own statement, its subqueries would
 * be set up for every request. Being stable, it reads the caller's snapshot. Both ranges have two ends, since the
 * planner takes an open one for a third of the table.
 */
export function defineBoardChanges(db: Db): Promise<void> {
  return transact(db, async (tx) => {
    await lockNamed(tx, 'board_changes');
    await tx.execute(sql`
      create or replace function board_changes(since int, moment timestamptz, latest int, everything boolean) returns json
      language plpgsql stable as $$ begin
        if everything then return json_build_object(
          'revision', latest,
          'nights', ${listedNights(sql`n.status = 'published' and (n.last_end_at is null or n.last_end_at between moment and 'infinity')`)},
          'cities', (select coalesce(json_agg(json_build_object('id', c.id, 'lat', c.lat, 'lng', c.lng)), '[]') from cities c));
        end if;
        return json_build_object(
          'revision', latest,
          'nights', ${listedNights(sql`n.revision > since and n.revision <= latest`)},
          'cities', null);
      end $$`);
  });
}

/** What changed after revision `since`, or null if nothing did. */
export const changesSince = (since: SQLWrapper, now: SQLWrapper) => sql<BoardChanges | null>`(
  select board_changes(${since}, ${now}, state.revision, state.reload_revision > ${since})
  from site_state state where state.revision > ${since})`;
