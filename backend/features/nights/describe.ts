import type { NightRow } from '@/database/schema';
import { posterUrl } from '@/features/posters/urls';
import type { Occurrence } from './recurrence';

export type Described = Pick<
  NightRow,
  'id' | 'title' | 'type' | 'posterId' | 'venueName' | 'address' | 'lat' | 'lng' | 'cityId' | 'weekly' | 'status'
>;

/** What is the same for every viewer of an occurrence. A draft may have none yet. */
export function describeNight(night: Described, occurrence: Occurrence | undefined) {
  const { id, title, type, posterId, venueName, address, lat, lng, cityId, weekly, status } = night;
  return {
    id,
    title,
    type,
    venueName,
    address,
    lat,
    lng,
    cityId,
    weekly,
    status,
    posterUrl: posterId && posterUrl(posterId, 'poster.jpg'),
    thumbnailUrl: posterId && posterUrl(posterId, 'thumbnail.jpg'),
    occurrenceDate: occurrence?.date ?? null,
    startAt: occurrence ? new Date(occurrence.start).toISOString() : null,
    endAt: occurrence ? new Date(occurrence.end).toISOString() : null,
    localStart: occurrence?.localStart ?? null,
    localEnd: occurrence?.localEnd ?? null,
    timeZone: occurrence?.timeZone ?? 'Europe/Lisbon',
  };
}

export const roundKm = (km: number) => Math.round(km * 100) / 100;
