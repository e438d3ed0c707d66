import type { Pin, Section, Today } from '@nightlife/contract';
import { kmBetween, type Point } from '@nightlife/contract/distance';
import { readWallClock, sectionOf, windowsOn } from '@nightlife/contract/sections';
import { LIMITS, SECTIONS } from '@nightlife/contract/vocabulary';
import type { ListedCard, TodayList } from '@/services/api/today';
import { occurrenceKey } from './occurrence-key';

export interface PlacedCard {
  card: ListedCard;
  far: boolean;
}

export interface Sections extends Record<Section, PlacedCard[]> {
  /** Tomorrow's date in Lisbon. */
  tomorrow: string;
}

type Clock = Today['clock'];

const DAY_MS = 24 * 60 * 60_000;

// The app reads the time in steps, so it can be a little behind that of the list.
const notBefore = (now: number, clock?: Clock) => Math.max(now, clock ? Date.parse(clock.now) : 0);
const wallClockAt = (now: number, zone: ListedCard['timeZone'], clock?: Clock) =>
  now + (clock?.utcOffsets[zone] ?? 0) * 60_000;

export function sectionAt({ startAt, endAt, localStart, timeZone }: Pin, now: number, clock?: Clock) {
  const times = { start: Date.parse(startAt), end: Date.parse(endAt), wallStart: readWallClock(localStart) };
  return sectionOf(times, now, windowsOn(wallClockAt(now, timeZone, clock)));
}

/** Whether a day has begun since the list was made, or one of its nights has started or ended. */
export function isOutdated(list: TodayList, time: number): boolean {
  const { clock } = list;
  const now = notBefore(time, clock);
  const dayAt = (instant: number) => Math.floor(wallClockAt(instant, 'Europe/Lisbon', clock) / DAY_MS);
  return (
    dayAt(now) !== dayAt(Date.parse(clock.now)) ||
    SECTIONS.some((section) => list[section].items.some((card) => sectionAt(card, now, clock) !== section))
  );
}

/** Cards in the sections of the present moment, and in the order of the present position, however old they are. */
export function sortIntoSections(
  cards: ListedCard[],
  { now: time, clock, point }: { now: number; clock?: Clock; point?: Point },
): Sections {
  const now = notBefore(time, clock);
  const placed = [...new Map(cards.map((card) => [occurrenceKey(card), card])).values()].map((card) => {
    const section = sectionAt(card, now, clock);
    const km = point ? kmBetween(point, card) : 0;
    return { card, section, far: km > LIMITS.nearbyKm, order: section === 'upcoming' ? 0 : km };
  });
  const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);
  placed.sort(
    (a, b) => a.order - b.order || compareText(a.card.startAt, b.card.startAt) || compareText(a.card.id, b.card.id),
  );

  const sections = SECTIONS.map((section) => [section, placed.filter((one) => one.section === section)]);
  const tomorrow = new Date(wallClockAt(now, 'Europe/Lisbon', clock) + DAY_MS).toISOString().slice(0, 10);
  return { ...(Object.fromEntries(sections) as Record<Section, PlacedCard[]>), tomorrow };
}
