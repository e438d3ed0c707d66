import type { NightDetail } from '@nightlife/contract';
import { kmBetween } from '@nightlife/contract/distance';
import { and, eq } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { artists, attendances, nightArtists, type NightRow } from '@/database/schema';
import { artistFields } from '@/features/artists/artist-fields';
import type { Viewer } from '@/features/auth/viewer';
import { friendsGoingTo } from '@/features/friends/circle';
import { countsFor, findTally } from '@/features/going/tally';
import { editableOccurrence } from '@/features/organizing/reschedule';
import { notFound } from '@/server/problem';
import { describeNight, roundKm } from './describe';
import { findOccurrence, isOpen, occurrenceAt, runOf, type Occurrence } from './recurrence';

/** The occurrence that a night shows by default, or on a date. A draft shows the start that it was given. */
export function shownOccurrence({ schedule, status }: NightRow, date?: string): Occurrence | undefined {
  if (!schedule) return undefined;
  if (status === 'draft') return occurrenceAt(schedule, 0);
  const now = Date.now();
  const occurrence = findOccurrence(schedule, date, now);
  if (!occurrence || !isOpen(schedule, occurrence, now)) throw notFound('night');
  return occurrence;
}

interface DetailOptions {
  occurrenceDate?: string;
  lat?: number;
  lng?: number;
}

export async function nightDetail(
  db: Db,
  viewer: Viewer,
  night: NightRow,
  { occurrenceDate, lat, lng }: DetailOptions = {},
): Promise<NightDetail> {
  const occurrence = shownOccurrence(night, occurrenceDate);
  const [tally, lineup] = await Promise.all([
    occurrence && findTally(db, night.id, occurrence.sequence),
    db
      .select(artistFields(viewer.id))
      .from(nightArtists)
      .innerJoin(artists, eq(artists.id, nightArtists.artistId))
      .where(eq(nightArtists.nightId, night.id))
      .orderBy(nightArtists.position),
  ]);
  const [friendsGoing, ownMarks] = tally
    ? await Promise.all([
        friendsGoingTo(db, viewer.id, tally.id),
        db.$count(attendances, and(eq(attendances.occurrenceId, tally.id), eq(attendances.userId, viewer.id))),
      ])
    : [[], 0];
  const measurable = lat !== undefined && lng !== undefined && night.lat !== null && night.lng !== null;

  return {
    ...describeNight(night, occurrence),
    ...countsFor(viewer, tally),
    ...(night.organizerId === viewer.id && organizerFields(night)),
    distanceKm: measurable ? roundKm(kmBetween({ lat, lng }, { lat: night.lat!, lng: night.lng! })) : null,
    going: ownMarks > 0,
    friendCount: friendsGoing.length,
    friendsGoing,
    lineup,
  };
}

function organizerFields({ schedule, status, universityIds }: NightRow) {
  if (!schedule) return { universityIds, hasEnd: false };
  const editable = status === 'draft' ? occurrenceAt(schedule, 0) : editableOccurrence(schedule, Date.now());
  return { universityIds, hasEnd: runOf(schedule, editable.sequence).lengthMs !== null, editable };
}
