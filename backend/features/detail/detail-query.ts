import type { Artist } from '@nightlife/contract';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { parameter } from '@/database/prepared';
import { occurrences } from '@/database/schema';
import { isFollowedBy } from '@/features/artists/artist-fields';
import { friendsGoingTo } from '@/features/people/circle';

/** One statement for all that Detail adds to a night's row, so that the counts and the names always agree. */
export function prepareDetailQuery(db: Db) {
  const viewerId = parameter('viewerId', 'uuid');
  const nightId = parameter('nightId', 'uuid');
  return (
    db
      .select({
        tally: occurrences,
        going: sql<boolean>`exists (
          select from attendances mark where mark.occurrence_id = ${occurrences.id} and mark.user_id = ${viewerId})`,
        friendsGoing: friendsGoingTo(viewerId, occurrences.id),
        lineup: sql<Artist[]>`to_json(array(
          select json_build_object('id', artists.id, 'name', artists.name, 'following', ${isFollowedBy(viewerId)})
          from night_artists billed join artists on artists.id = billed.artist_id
          where billed.night_id = ${nightId} order by billed.position))`,
      })
      // Gives a row also to an occurrence that nobody marked.
      .from(sql`(select) as one_row`)
      .leftJoin(
        occurrences,
        and(eq(occurrences.nightId, nightId), eq(occurrences.sequence, parameter('sequence', 'int'))),
      )
      .prepare('night_detail')
  );
}
