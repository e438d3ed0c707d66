import { eq, sql } from 'drizzle-orm';
import PQueue from 'p-queue';
import { only, type Db } from '@/database/database';
import { columnsOf, jsonList, jsonObject } from '@/database/json';
import { cities, nightFacts, nights, revisions, siteState } from '@/database/schema';
import type { MoreRows } from '@/features/geo/address-search';
import { shortNamesOf } from '@/features/geo/address-words';
import { GazetteerBuilder, weightOf, type Gazetteer } from '@/features/geo/gazetteer';
import { audienceFields } from '@/features/nights/find-night';
import { isPublic } from '@/features/nights/visibility';

// About that of a bar in a large city.
const PROMINENCE = 3.8;
// Past this many venues that no night uses any more, they are all read again.
const MOST_UNUSED = 5000;

const venueOfNight = jsonObject({
  ...columnsOf(nightFacts, ['nightId', 'venueName', 'address', 'lat', 'lng']),
  ...audienceFields,
  city: cities.name,
});

/** The venues of the nights that changed after revision `since`, or of all nights. It follows the board's revisions. */
async function readChanges(db: Db, since: number) {
  const { revision, reloadRevision } = only(await db.select().from(siteState));
  const everything = since < reloadRevision;
  if (!everything && revision === since) return undefined;

  // What changed after `revision` is read here too, and again the next time.
  const changed = sql`${revisions} where ${revisions.revision} > ${since} and ${!everything}`;
  const which = everything ? sql`true` : sql`${nights.id} = any(array(select ${revisions.id} from ${changed}))`;
  const changes = jsonObject({
    nightIds: jsonList(revisions.id, changed),
    venues: jsonList(
      venueOfNight,
      sql`${nightFacts} join ${nights} on ${eq(nights.id, nightFacts.nightId)} join ${cities} on ${eq(cities.id, nightFacts.cityId)}
        where ${nightFacts.venueName} is not null and not ${nightFacts.cancelled} and ${which}`,
    ),
  });
  return { revision, everything, ...only(await db.select({ changes }).from(siteState)).changes };
}

type Venue = (typeof venueOfNight)['_']['type'];

/** One night's use of a venue. */
interface Use {
  row: number;
  organizerId: string;
  isPublic: boolean;
}

class VenueIndex {
  usesByRow: Set<Use>[] = [];
  unused = 0;
  private usesByNight = new Map<string, Use[]>();
  private rows = new Map<string, number>();
  private builder = new GazetteerBuilder();
  private built?: Gazetteer;

  get gazetteer() {
    return (this.built ??= this.builder.build(weightOf));
  }

  forget(nightId: string) {
    for (const use of this.usesByNight.get(nightId) ?? []) {
      this.usesByRow[use.row]!.delete(use);
      if (this.usesByRow[use.row]!.size === 0) this.unused++;
    }
    this.usesByNight.delete(nightId);
  }

  learn(venue: Venue) {
    const use = { row: this.rowOf(venue), organizerId: venue.organizerId, isPublic: isPublic(venue) };
    if (this.usesByRow[use.row]!.size === 0) this.unused--;
    this.usesByRow[use.row]!.add(use);
    this.usesByNight.set(venue.nightId, [...(this.usesByNight.get(venue.nightId) ?? []), use]);
  }

  private rowOf({ venueName, address, lat, lng, city }: Venue): number {
    const place = { name: venueName!, within: address ?? '', municipality: city, lat: lat!, lng: lng! };
    const key = Object.values(place).join('\n');
    if (!this.rows.has(key)) {
      const shortNames = shortNamesOf(place.name);
      this.rows.set(
        key,
        this.builder.add({ ...place, shortNames, kind: 'eatery', postalCode: 0, prominence: PROMINENCE }),
      );
      this.usesByRow.push(new Set());
      this.unused++;
      this.built = undefined;
    }
    return this.rows.get(key)!;
  }
}

/** Returns the function that gives the venues to offer someone: those of their own nights, and of every public one. */
export function createKnownVenues(db: Db): (viewerId: string) => Promise<MoreRows> {
  const turns = new PQueue({ concurrency: 1 });
  let index = new VenueIndex();
  let revision = -1;

  async function catchUp() {
    const changes = await readChanges(db, index.unused > MOST_UNUSED ? -1 : revision);
    if (!changes) return;
    if (changes.everything) index = new VenueIndex();
    for (const nightId of changes.nightIds) index.forget(nightId);
    for (const venue of changes.venues) index.learn(venue);
    revision = changes.revision;
  }

  return async (viewerId) => {
    await turns.add(catchUp);
    const { gazetteer, usesByRow } = index;
    return {
      gazetteer,
      standingOf(row) {
        let standing: 'shared' | undefined;
        for (const use of usesByRow[row]!) {
          if (use.organizerId === viewerId) return 'own';
          if (use.isPublic) standing = 'shared';
        }
        return standing;
      },
    };
  };
}
