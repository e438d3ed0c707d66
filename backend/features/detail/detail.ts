import type { NightDetail } from '@nightlife/contract';
import { kmBetween } from '@nightlife/contract/distance';
import { only, type Db } from '@/database/database';
import type { NightRow } from '@/database/schema';
import { countsFor } from '@/features/going/tally';
import { describeNight, roundKm } from '@/features/nights/describe';
import { findOccurrence, isOpen, occurrenceAt, runOf, type Occurrence } from '@/features/nights/recurrence';
import { editableOccurrence } from '@/features/organizing/reschedule';
import { byName } from '@/features/people/circle';
import type { Viewer } from '@/features/routing';
import { notFound } from '@/foundation/problem';
import { prepareDetailQuery } from './detail-query';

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

export function createDetailReader(db: Db) {
  const query = prepareDetailQuery(db);

  return async (
    viewer: Viewer,
    night: NightRow,
    { occurrenceDate, lat, lng }: DetailOptions = {},
  ): Promise<NightDetail> => {
    const occurrence = shownOccurrence(night, occurrenceDate);
    const { tally, going, friendsGoing, lineup } = only(
      await query.execute({ viewerId: viewer.id, nightId: night.id, sequence: occurrence?.sequence ?? null }),
    );
    const measurable = lat !== undefined && lng !== undefined && night.lat !== null && night.lng !== null;

    return {
      ...describeNight(night, occurrence),
      ...countsFor(viewer, tally ?? undefined),
      ...(night.organizerId === viewer.id && organizerFields(night)),
      distanceKm: measurable ? roundKm(kmBetween({ lat, lng }, { lat: night.lat!, lng: night.lng! })) : null,
      going,
      friendCount: friendsGoing.length,
      friendsGoing: friendsGoing.sort(byName),
      lineup,
    };
  };
}

function organizerFields({ schedule, status, universityIds }: NightRow) {
  if (!schedule) return { universityIds, hasEnd: false };
  const editable = status === 'draft' ? occurrenceAt(schedule, 0) : editableOccurrence(schedule, Date.now());
  return { universityIds, hasEnd: runOf(schedule, editable.sequence).lengthMs !== null, editable };
}
