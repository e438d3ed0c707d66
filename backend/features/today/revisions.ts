import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { only, type Db } from '@/database/database';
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
 * What changed after revision `since`, or null if nothing did. Both ranges have two ends, since the planner takes an
 * open one for a third of the table.
 */
export const changesSince = (since: SQLWrapper, now: SQLWrapper) => sql<BoardChanges | null>`(
  select case
    when state.reload_revision > ${since} then json_build_object(
      'revision', state.revision,
      'nights', ${listedNights(sql`n.status = 'published' and (n.last_end_at is null or n.last_end_at between ${now} and 'infinity')`)},
      'cities', (select coalesce(json_agg(json_build_object('id', c.id, 'lat', c.lat, 'lng', c.lng)), '[]') from cities c))
    when state.revision > ${since} then json_build_object(
      'revision', state.revision,
      'nights', ${listedNights(sql`n.revision > ${since} and n.revision <= state.revision`)},
      'cities', null)
  end from site_state state)`;
