import type { DateField, NightDetail, OrganizerFields } from '@nightlife/contract';
import { kmBetween } from '@nightlife/contract/distance';
import { only, type Db } from '@/database/database';
import { countsFor } from '@/features/going/tally';
import { describeNight, roundKm, shownFacts, shownOccurrence } from '@/features/nights/describe';
import type { Night } from '@/features/nights/find-night';
import {
  editableOccurrence,
  exceptionAt,
  isHeld,
  isOpen,
  occurrenceAt,
  occurrenceOn,
  occurrencesAfter,
  type Occurrence,
} from '@/features/nights/series';
import { byName, firstFriendIds } from '@/features/people/circle';
import type { Call, Viewer } from '@/features/routing';
import { found, notFound } from '@/foundation/problem';
import { prepareDetailQuery } from './detail-query';

type DetailOptions = Call<'readNight'>['query'];

function askedOccurrence(night: Night, { sequence, occurrenceDate }: DetailOptions): Occurrence | undefined {
  const { series, status } = night;
  if (status === 'draft') return shownOccurrence(night);
  if (sequence !== undefined)
    return found(isHeld(series, sequence) ? occurrenceAt(series, sequence) : undefined, 'night');
  return occurrenceDate ? found(occurrenceOn(series, occurrenceDate), 'night') : shownOccurrence(night);
}

function hasOtherDates({ series, status }: Night, shown: Occurrence | undefined, now: number): boolean {
  if (status === 'draft') return false;
  for (const { sequence } of occurrencesAfter(series, now)) if (sequence !== shown?.sequence) return true;
  return false;
}

function organizerFields(night: Night, shown: Occurrence | undefined, now: number): OrganizerFields {
  const { series, status, version, universityIds, draftEnd } = night;
  const editable = status === 'draft' ? shown : editableOccurrence(series, now);
  return {
    version,
    universityIds,
    hasEnd: shownFacts(night, shown).times.lengthMs !== null || draftEnd !== null,
    begun: status !== 'draft' && shown!.start <= now,
    ownFields: Object.keys((shown && exceptionAt(series, shown.sequence)?.facts) ?? {}) as DateField[],
    editable: editable && { ...editable, occurrenceDate: editable.date },
  };
}

export function createDetailReader(db: Db) {
  const query = prepareDetailQuery(db);

  return async (viewer: Viewer, night: Night, options: DetailOptions = {}): Promise<NightDetail> => {
    const now = Date.now();
    const occurrence = askedOccurrence(night, options);
    const { description, lineup, venue } = shownFacts(night, occurrence);
    const { tally, going, friendsGoing, followedIds } = only(
      await query.execute({
        viewerId: viewer.id,
        nightId: night.id,
        sequence: occurrence?.sequence ?? null,
        artistIds: lineup.map(({ id }) => id),
      }),
    );
    // A date that had marks when it moved past the 60 days stays open.
    if (occurrence && !tally && night.status !== 'draft' && !isOpen(night.series, occurrence, now))
      throw notFound('night');

    const own = night.organizerId === viewer.id;
    const { lat, lng } = options;
    const measurable = lat !== undefined && lng !== undefined && venue.lat !== null;
    return {
      ...describeNight(night, occurrence),
      ...countsFor(viewer, tally ?? undefined),
      ...(own && organizerFields(night, occurrence, now)),
      own,
      description,
      hasOtherDates: hasOtherDates(night, occurrence, now),
      distanceKm: measurable ? roundKm(kmBetween({ lat, lng }, { lat: venue.lat!, lng: venue.lng! })) : null,
      going,
      friendCount: friendsGoing.length,
      friendIds: firstFriendIds(friendsGoing.map(({ id }) => id)),
      friendsGoing: friendsGoing.sort(byName),
      lineup: lineup.map((artist) => ({ ...artist, following: followedIds.includes(artist.id) })),
    };
  };
}
