import type { Alert } from '@nightlife/contract';
import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { compact, uniq } from 'es-toolkit';
import { isAnyOf, type Db } from '@/database/database';
import { nights, notifications, users } from '@/database/schema';
import { findNights, type Night } from '@/features/nights/find-night';
import { defaultOccurrence, isHeld, occurrenceAt, openOccurrences, type Occurrence } from '@/features/nights/series';
import { admits, canSee, type Onlooker } from '@/features/nights/visibility';
import { friendIdsOf } from '@/features/people/circle';

// The one place that decides whether an alert is still true and may reach its recipient, for the list and the pushes.

type Stored = typeof notifications.$inferSelect;

const actor = alias(users, 'actor');
const { kind, userId, actorId } = notifications;

const actorStillDoes = sql<boolean>`case ${kind}
  when 'friend_request' then not ${actor.suspended} and exists (
    select from friendships where requester_id = ${actorId} and addressee_id = ${userId} and not withdrawn)
  when 'friend_going' then ${actorId} in ${friendIdsOf(userId)} and exists (
    select from occurrences join attendances mark on mark.occurrence_id = occurrences.id
    where (occurrences.night_id, occurrences.sequence, mark.user_id) = (${notifications.nightId}, ${notifications.sequence}, ${actorId}))
  else true end`;

function occurrenceNamed({ kind, sequence, artistId, sentAt }: Stored, { series }: Night): Occurrence | undefined {
  const named = sequence !== null && isHeld(series, sequence) ? occurrenceAt(series, sequence) : undefined;
  if (kind === 'night_hidden' || kind === 'night_restored') return named ?? defaultOccurrence(series, sentAt.getTime());
  if (kind !== 'artist_nearby') return named;
  // If that date is off, the artist may still play on another.
  const plays = ({ facts }: Occurrence) => facts.lineup.some(({ id }) => id === artistId);
  return named && plays(named) ? named : openOccurrences(series, sentAt.getTime()).find(plays);
}

const NO_NIGHT = {
  nightTitle: null,
  occurrenceDate: null,
  localStart: null,
  timeZone: null,
  venueName: null,
  artistName: null,
};

/** What an alert says of its night, or nothing if it may no longer say it. */
function aboutNight(
  alert: Stored,
  recipient: Onlooker,
  night: Night | undefined,
): Pick<Alert, keyof typeof NO_NIGHT> | undefined {
  if (alert.kind === 'friend_request') return NO_NIGHT;
  if (alert.kind === 'night_cancelled') {
    const { title = null, localStart = null, timeZone = null } = alert.cancelled ?? {};
    return {
      ...NO_NIGHT,
      nightTitle: title,
      localStart,
      timeZone,
      occurrenceDate: localStart && localStart.slice(0, 10),
    };
  }
  if (!night) return undefined;
  const reaches =
    alert.kind === 'night_hidden' ? night.status === 'hidden' && admits(recipient, night) : canSee(recipient, night);
  const occurrence = reaches ? occurrenceNamed(alert, night) : undefined;
  if (!occurrence) return undefined;

  const { title, venue, lineup } = occurrence.facts;
  const named = {
    ...NO_NIGHT,
    nightTitle: title,
    artistName: lineup.find(({ id }) => id === alert.artistId)?.name ?? null,
  };
  // The artist alerts of release 0.1.0 name no date.
  if (alert.sequence === null) return named;
  return {
    ...named,
    occurrenceDate: occurrence.date,
    localStart: occurrence.localStart,
    timeZone: venue.timeZone,
    venueName: alert.kind === 'night_hidden' ? null : venue.name,
  };
}

/** Stored alerts, newest first, each with what it `says` if that is still true. */
export async function readAlerts(db: Db, which: SQL | undefined, limit: number) {
  const rows = await db
    .select({
      stored: notifications,
      recipient: { id: users.id, universityId: users.universityId },
      actorName: actor.displayName,
      actorStillDoes,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(actor, eq(actor.id, actorId))
    .where(which)
    .orderBy(desc(notifications.serial))
    .limit(limit);
  const nightIds = uniq(compact(rows.map(({ stored }) => stored.nightId)));
  const named = nightIds.length > 0 ? await findNights(db, isAnyOf(nights.id, nightIds)) : [];

  return rows.map(({ stored, recipient, actorName, actorStillDoes }): { stored: Stored; says?: Alert } => {
    const about =
      actorStillDoes &&
      aboutNight(
        stored,
        recipient,
        named.find(({ id }) => id === stored.nightId),
      );
    if (!about) return { stored };
    const person = stored.actorId && actorName ? { id: stored.actorId, displayName: actorName } : null;
    return { stored, says: { ...stored, ...about, person, sentAt: stored.sentAt.toISOString() } };
  });
}
