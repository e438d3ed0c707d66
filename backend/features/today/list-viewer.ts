import { sql } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { parameter } from '@/database/prepared';
import { users } from '@/database/schema';
import { batchLookups, prepareViewerQuery, type ViewerLookup } from '@/features/auth/viewer';
import { friendIdsOf } from '@/features/people/circle';
import type { Viewer } from '@/features/routing';
import type { Board } from './board';
import { changesSince, type BoardChanges } from './board-changes';

export interface ListViewer extends Viewer {
  /** The unended occurrences that the viewer marked. */
  ownMarks: number[];
  /** The same for each friend who has any. */
  friendMarks: [friendId: string, occurrenceIds: number[]][];
  /** Whether they changed a count so lately that a kept one might not show it. */
  justCounted: boolean;
}

// Half of a busy server's requests are answered while the database works on the other half.
const BATCH_SIZE = 8;

/** The session query of a list: in one round trip it also brings the marks and whatever the board is missing. */
export function createListViewerLookup(db: Db, board: Board): ViewerLookup<ListViewer> {
  const now = parameter('now', 'timestamptz');
  const marksOf = (userId: unknown) =>
    sql`array(select mark.occurrence_id from attendances mark where mark.user_id = ${userId} and mark.end_at > ${now})`;

  const find = prepareViewerQuery(db, 'list_viewers', {
    ownMarks: sql<ListViewer['ownMarks']>`to_json(${marksOf(users.id)})`,
    friendMarks: sql<ListViewer['friendMarks']>`to_json(array(
      select json_build_array(id, marks) from (
        select friend.id, ${marksOf(sql`friend.id`)} as marks from ${friendIdsOf(users.id)} friend offset 0) marked
      where marks <> '{}'))`,
    justCounted: sql<boolean>`coalesce(${users.countedAt} > ${now} - interval '5 seconds', false)`,
    changes: sql<BoardChanges | null>`case when row_number() over () = 1 then ${changesSince(parameter('since', 'int'), now)} end`,
  });

  return batchLookups(async (hashes) => {
    const viewers = await find(hashes, { since: board.knownRevision });
    for (const { changes } of viewers) board.apply(changes);
    return viewers;
  }, BATCH_SIZE);
}
