import type { DateChanges } from '@nightlife/contract';
import { isUndefined, omitBy } from 'es-toolkit';
import type { Db } from '@/database/database';
import { cities } from '@/database/schema';
import { resolveLineup } from '@/features/artists/lineup';
import { venueCity } from '@/features/geo/venue-city';
import type { Spend } from '@/features/limits/daily-limits';
import type { Venue } from '@/features/nights/series';
import { requireOwnPoster } from '@/features/posters/store';
import type { Edit } from './edit-series';

export const NO_POINT = { lat: null, lng: null, cityId: null, timeZone: 'Europe/Lisbon' } as const;

const given = <Fields extends object>(fields: Fields) => omitBy(fields, isUndefined) as Fields;

async function pointOf(tx: Db, { lat, lng }: DateChanges): Promise<Partial<Venue>> {
  if (typeof lat !== 'number' || typeof lng !== 'number') return lat === null || lng === null ? NO_POINT : {};
  const { id, timeZone } = venueCity({ lat, lng }, await tx.select().from(cities));
  return { lat, lng, cityId: id, timeZone };
}

/** Looks up what a request names: its poster, its artists and the city of its point. */
export async function readEdit(tx: Db, organizerId: string, changes: DateChanges, spend: Spend): Promise<Edit> {
  const { title, type, description, posterUrl, lineup, venueName, address, startAt, endAt } = changes;
  const venue = given({ name: venueName, address, ...(await pointOf(tx, changes)) });
  return {
    facts: given({
      title,
      type,
      description: description === '' ? null : description,
      posterId: typeof posterUrl === 'string' ? await requireOwnPoster(tx, organizerId, posterUrl) : posterUrl,
      lineup: lineup && (await resolveLineup(tx, organizerId, lineup, spend)),
    }),
    venue: Object.keys(venue).length > 0 ? venue : undefined,
    startAt,
    endAt,
  };
}
