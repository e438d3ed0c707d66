import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { jsonList } from '@/database/json';
import { parameter } from '@/database/prepared';
import { artistFollows, occurrences } from '@/database/schema';
import { isMarkedBy } from '@/features/going/tally';
import { friendsGoingTo } from '@/features/people/circle';

/** One statement for all that Detail adds to a night, so that the counts and the names always agree. */
export function prepareDetailQuery(db: Db) {
  const viewerId = parameter('viewerId', 'uuid');
  const { artistId, userId } = artistFollows;
  return (
    db
      .select({
        tally: occurrences,
        going: isMarkedBy(viewerId),
        friendsGoing: friendsGoingTo(viewerId, occurrences.id),
        followedIds: jsonList(
          artistId,
          sql`${artistFollows} where ${userId} = ${viewerId} and ${artistId} = any(${parameter('artistIds', 'uuid[]')})`,
        ),
      })
      // Gives a row also to an occurrence that nobody marked.
      .from(sql`(select) as one_row`)
      .leftJoin(
        occurrences,
        and(
          eq(occurrences.nightId, parameter('nightId', 'uuid')),
          eq(occurrences.sequence, parameter('sequence', 'int')),
        ),
      )
      .prepare('night_detail')
  );
}
