import type { CardFacts } from '@nightlife/contract';
import { posterUrl } from '@/features/posters/urls';
import type { Night } from './find-night';
import { defaultOccurrence, isWeekly, occurrenceAt, regularFacts, weekdayAfter, type Occurrence } from './series';

type Described = Pick<Night, 'id' | 'series'> & Partial<Pick<Night, 'posterKey'>>;

/** The occurrence that a night shows by default. A draft shows the start that it was given, if any. */
export function shownOccurrence({ series, status }: Night, now = Date.now()): Occurrence | undefined {
  if (status !== 'draft') return defaultOccurrence(series, now);
  return regularFacts(series, 0).times.start ? occurrenceAt(series, 0) : undefined;
}

export const shownFacts = ({ series }: Described, occurrence: Occurrence | undefined) =>
  occurrence?.facts ?? regularFacts(series, 0);

/** What is the same for every viewer of an occurrence. A draft may have none yet. */
function describe(night: Described, occurrence: Occurrence | undefined) {
  const { title, type, posterId, venue } = shownFacts(night, occurrence);
  const sequence = occurrence?.sequence ?? 0;
  return {
    id: night.id,
    occurrenceDate: occurrence?.date ?? null,
    sequence,
    title,
    type,
    thumbnailUrl: posterId && posterUrl(posterId, 'thumbnail.jpg', night.posterKey),
    venueName: venue.name,
    lat: venue.lat,
    lng: venue.lng,
    cityId: venue.cityId,
    startAt: occurrence ? new Date(occurrence.start).toISOString() : null,
    endAt: occurrence ? new Date(occurrence.end).toISOString() : null,
    localStart: occurrence?.localStart ?? null,
    localEnd: occurrence?.localEnd ?? null,
    timeZone: venue.timeZone,
    weekly: isWeekly(night.series),
    weeklyOn: weekdayAfter(night.series, sequence),
  } satisfies { [Name in keyof CardFacts]: CardFacts[Name] | null };
}

/** For a night that was published, and so lacks nothing. */
export const describeCard = (night: Described, occurrence: Occurrence) => describe(night, occurrence) as CardFacts;

export function describeNight(night: Night, occurrence: Occurrence | undefined) {
  const { posterId, venue } = shownFacts(night, occurrence);
  const described = describe(night, occurrence);
  return {
    ...described,
    localEnd: described.localEnd ?? night.draftEnd?.slice(0, 16) ?? null,
    status: night.status,
    address: venue.address,
    posterUrl: posterId && posterUrl(posterId, 'poster.jpg', night.posterKey),
  };
}

export const roundKm = (km: number) => Math.round(km * 100) / 100;
