import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { transact, type Db } from '@/database/database';
import { columnsOf, jsonList, jsonObject } from '@/database/json';
import { lockNamed } from '@/database/locks';
import { cities, nights, revisions, users } from '@/database/schema';
import { audienceFields } from '@/features/nights/find-night';
import { storedSeries } from '@/features/nights/series-store';

// Triggers raise the site's revision as a transaction that changed the board commits, and note in `revisions` what it
// changed. The site's row stays locked until then, so a server that has seen one revision has missed none before it.

// `since`, `latest`, `moment` and `everything` are the arguments of the function below. Each range has two ends, since
// the planner takes an open one for a third of the table.
const revised = (kind: (typeof revisions.kind.enumValues)[number]) =>
  sql`${revisions} where ${revisions.kind} = '${sql.raw(kind)}' and ${revisions.revision} > since and ${revisions.revision} <= latest`;
const isListed = sql`${nights.status} = 'published' and (${nights.lastEndAt} is null or ${nights.lastEndAt} between moment and 'infinity')`;

const listedNight = jsonObject({
  id: nights.id,
  ...audienceFields,
  series: storedSeries,
  organizerUniversityId: sql<
    string | null
  >`(select ${users.universityId} from ${users} where ${users.id} = ${nights.organizerId})`,
});

const changesTo = (whichNights: SQL) =>
  jsonObject({
    revision: sql<number>`latest`,
    /** Whether `nights` is the whole board, and not just what changed. */
    everything: sql<boolean>`everything`,
    changedIds: jsonList(revisions.id, sql`${revised('night')} and not everything`),
    nights: jsonList(listedNight, sql`${nights} where ${isListed} and ${whichNights}`),
    organizers: jsonList(
      jsonObject(columnsOf(users, ['id', 'universityId'])),
      sql`${users} where ${users.id} = any(array(select ${revisions.id} from ${revised('organizer')}))`,
    ),
    /** All of them if any changed, else none. */
    cities: jsonList(
      jsonObject(columnsOf(cities, ['id', 'name', 'lat', 'lng', 'timeZone', 'municipalityCode'])),
      sql`${cities} where everything or exists (select from ${revised('city')})`,
    ),
  });

export type BoardChanges = ReturnType<typeof changesTo>['_']['type'];

/**
 * Defines `board_changes` for this release, at each start. Written into the list's own statement, its subqueries would
 * be set up for every request. Being stable, it reads the caller's snapshot.
 */
export function defineBoardChanges(db: Db): Promise<void> {
  return transact(db, async (tx) => {
    await lockNamed(tx, 'board_changes');
    await tx.execute(sql`
      create or replace function board_changes(since int, moment timestamptz, latest int, everything boolean) returns json
      language plpgsql stable as $$ begin
        if everything then return ${changesTo(sql`true`)}; end if;
        return ${changesTo(sql`${nights.id} = any(array(select ${revisions.id} from ${revised('night')}))`)};
      end $$`);
  });
}

/** What changed after revision `since`, or null if nothing did. */
export const changesSince = (since: SQLWrapper, now: SQLWrapper) => sql<BoardChanges | null>`(
  select board_changes(${since}, ${now}, state.revision, state.reload_revision > ${since})
  from site_state state where state.revision > ${since})`;
