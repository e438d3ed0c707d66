import { sql, type SQL } from 'drizzle-orm';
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
  /** The friends who marked each unended occurrence. */
  friendsGoing: Map<number, string[]>;
  /** Whether they changed a count so lately that a kept one might not show it. */
  justCounted: boolean;
}

type Marks = [userId: string, occurrenceId: number][] | null;

const marksOf = (whose: SQL, now: SQL) => sql<Marks>`(
  select json_agg(json_build_array(mark.user_id, mark.occurrence_id)) from attendances mark
  where mark.user_id = any(${whose}) and mark.end_at > ${now} and not mark.archived)`;

function readMarks(viewerId: string, marks: Marks) {
  const ownMarks: number[] = [];
  const friendsGoing = new Map<number, string[]>();
  for (const [userId, id] of marks ?? []) {
    if (userId === viewerId) ownMarks.push(id);
    else if (!friendsGoing.get(id)?.push(userId)) friendsGoing.set(id, [userId]);
  }
  return { ownMarks, friendsGoing };
}

// Half of a busy server's requests are answered while the database works on the other half.
const BATCH_SIZE = 8;

/** The session query of a list: in one round trip it also brings the marks and whatever the board is missing. */
export function createListViewerLookup(db: Db, board: Board): ViewerLookup<ListViewer> {
  const now = parameter('now', 'timestamptz');
  const find = prepareViewerQuery(db, 'list_viewers', {
    marks: marksOf(sql`array${friendIdsOf(users.id)} || ${users.id}`, now),
    justCounted: sql<boolean>`coalesce(${users.countedAt} > ${now} - interval '5 seconds', false)`,
    changes: sql<BoardChanges | null>`case when row_number() over () = 1 then ${changesSince(parameter('since', 'int'), now)} end`,
  });

  return batchLookups(async (hashes) => {
    const viewers = await find(hashes, { since: board.knownRevision });
    for (const { changes } of viewers) board.apply(changes);
    return viewers.map((viewer) => Object.assign(viewer, readMarks(viewer.id, viewer.marks)));
  }, BATCH_SIZE);
}
