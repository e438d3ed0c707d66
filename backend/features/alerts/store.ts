import type { AlertKind } from '@nightlife/contract';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { difference, union, uniq } from 'es-toolkit';
import { isAnyOf, type Db } from '@/database/database';
import { notifications, occurrences } from '@/database/schema';
import { DAY_MS } from '@/foundation/time';

// Alerts are stored in the transaction of their cause.

type Row = typeof notifications.$inferInsert;
type NewAlert = Pick<
  Row,
  'userId' | 'nightId' | 'sequence' | 'actorId' | 'artistId' | 'changes' | 'laterDates' | 'cancelled' | 'pushedAt'
>;

const BETWEEN_PUSHES_MINUTES = 10;
const BETWEEN_REQUEST_ALERTS_MS = 30 * DAY_MS;

/** Stores alerts for those who want their kind and have not had them. */
export async function storeAlerts(tx: Db, kind: AlertKind, alerts: NewAlert[]) {
  if (alerts.length === 0) return;
  const now = sql`${new Date().toISOString()}::timestamptz`;
  await tx.execute(sql`
    insert into notifications (user_id, kind, night_id, sequence, actor_id, artist_id, changes, later_dates, cancelled,
      sent_at, pushed_at, push_due_at)
    select users.id, ${kind}, "nightId", sequence, "actorId", "artistId", coalesce(changes, '{}'), coalesce("laterDates", 0),
      cancelled, ${now}, "pushedAt",
      (select greatest(${now}, "pushedAt" + make_interval(mins => ${BETWEEN_PUSHES_MINUTES}))
        from sessions where user_id = users.id and push_token is not null limit 1)
    from json_to_recordset(${JSON.stringify(alerts)}::text::json) as alert ("userId" uuid, "nightId" uuid, sequence int,
      "actorId" uuid, "artistId" uuid, changes text[], "laterDates" int, cancelled jsonb, "pushedAt" timestamptz)
    join users on users.id = "userId"
    where users.alerts -> ${kind}::text is distinct from 'false'
    on conflict do nothing`);
}

/** Each alert takes the place of the one before it for that person and date. Its push waits if that one's was recent. */
export async function replaceAlerts(
  tx: Db,
  kind: AlertKind,
  alerts: (NewAlert & { nightId: string; sequence: number })[],
) {
  const { userId, nightId, sequence, changes, pushedAt } = notifications;
  const samePlace = sql`(${userId}, ${nightId}, ${sequence}) in (select * from json_to_recordset(${JSON.stringify(alerts)}::text::json)
    as alert ("userId" uuid, "nightId" uuid, sequence int))`;
  const replaced = await tx
    .delete(notifications)
    .where(and(isAnyOf(nightId, uniq(alerts.map((alert) => alert.nightId))), eq(notifications.kind, kind), samePlace))
    .returning({ userId, nightId, changes, pushedAt });
  const before = new Map(replaced.map((alert) => [alert.nightId + alert.userId, alert]));
  await storeAlerts(
    tx,
    kind,
    alerts.map((alert) => {
      const earlier = before.get(alert.nightId + alert.userId);
      return { ...alert, pushedAt: earlier?.pushedAt, changes: union(earlier?.changes ?? [], alert.changes ?? []) };
    }),
  );
}

/** Asking again within 30 days lists the first alert again, and pushes nothing. */
export async function alertOfRequest(tx: Db, userId: string, actorId: string) {
  const earlier = and(
    eq(notifications.userId, userId),
    eq(notifications.actorId, actorId),
    eq(notifications.kind, 'friend_request'),
  );
  await tx
    .delete(notifications)
    .where(and(earlier, lte(notifications.sentAt, new Date(Date.now() - BETWEEN_REQUEST_ALERTS_MS))));
  if ((await tx.$count(notifications, earlier)) === 0) await storeAlerts(tx, 'friend_request', [{ userId, actorId }]);
}

/** Outside a transaction. It never waits for one row while it holds another, so it cannot deadlock with an edit. */
export async function updateAlerts(db: Db, ids: string[], values: Partial<Row>) {
  const { id } = notifications;
  const free = db.select({ id }).from(notifications).where(isAnyOf(id, ids)).for('no key update', { skipLocked: true });
  const done = await db
    .update(notifications)
    .set(values)
    .where(sql`${id} = any(array${free})`)
    .returning({ id });
  for (const held of difference(
    ids,
    done.map((row) => row.id),
  ))
    await db.update(notifications).set(values).where(eq(id, held));
}

/** For dates that are gone. If the night is made weekly again, their numbers are used anew. */
export async function forgetAlertsOf(tx: Db, occurrenceIds: number[]) {
  const { kind, nightId, sequence } = notifications;
  const dates = tx
    .select({ nightId: occurrences.nightId, sequence: occurrences.sequence })
    .from(occurrences)
    .where(isAnyOf(occurrences.id, occurrenceIds));
  await tx
    .delete(notifications)
    .where(and(sql`(${nightId}, ${sequence}) in ${dates}`, inArray(kind, ['night_changed', 'friend_going'])));
}
