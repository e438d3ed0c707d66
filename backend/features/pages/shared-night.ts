import { calendarDate, id } from '@nightlife/contract';
import { eq } from 'drizzle-orm';
import type { Db } from '@/database/database';
import { cities, nights } from '@/database/schema';
import { describeCard } from '@/features/nights/describe';
import { findNights } from '@/features/nights/find-night';
import { defaultOccurrence, isOpen, occurrenceOn } from '@/features/nights/series';
import { isPublic } from '@/features/nights/visibility';
import { posterUrl } from '@/features/posters/urls';

export type SharedNight = NonNullable<Awaited<ReturnType<typeof findSharedNight>>>;

/** What anyone with a night's link may know of it: no counts, no people, and nothing of a night that is not public. */
export async function findSharedNight(db: Db, link: { id: string; date: unknown }) {
  const nightId = id.safeParse(link.id).data;
  const [night] = nightId ? await findNights(db, eq(nights.id, nightId)) : [];
  if (!night || !isPublic(night)) return undefined;

  const now = Date.now();
  const date = calendarDate.safeParse(link.date).data;
  const onDate = date ? occurrenceOn(night.series, date) : undefined;
  const asked = onDate && isOpen(night.series, onDate, now) ? onDate : undefined;
  const occurrence = asked ?? defaultOccurrence(night.series, now);
  const { description, lineup, posterId, venue } = occurrence.facts;
  const [city] = await db.select({ name: cities.name }).from(cities).where(eq(cities.id, venue.cityId!));
  return {
    ...describeCard(night, occurrence),
    description,
    lineup: lineup.map(({ name }) => name),
    posterUrl: posterUrl(posterId!, 'poster.jpg'),
    address: venue.address || city?.name,
    path: `/nights/${night.id}${asked ? `?date=${asked.date}` : ''}`,
    ended: occurrence.end <= now,
    isOtherDate: link.date !== undefined && !asked,
  };
}
