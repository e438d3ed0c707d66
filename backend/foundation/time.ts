import type { TimeZone } from '@nightlife/contract';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

export const HOUR_MS = 60 * 60_000;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const zoned = (instant: number, timeZone: TimeZone) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);

// Zone arithmetic is slow, and thousands of nights share a few hundred times.
const known = new LRUCache<string, number>({ max: 20_000 });

function remembered(key: string, work: () => number): number {
  if (!known.has(key)) known.set(key, work());
  return known.get(key)!;
}

/** Portugal's clocks change on the hour. */
export const utcOffsetMs = (instant: number, timeZone: TimeZone) =>
  remembered(`${Math.floor(instant / HOUR_MS)} ${timeZone}`, () => zoned(instant, timeZone).offsetNanoseconds / 1e6);

const wallClockAt = (instant: number, timeZone: TimeZone) => instant + utcOffsetMs(instant, timeZone);

/** The wall clock at an instant, as `2027-01-14T23:30`. */
export const localTime = (instant: number, timeZone: TimeZone) =>
  new Date(wallClockAt(instant, timeZone)).toISOString().slice(0, 16);

export const localDate = (instant: number, timeZone: TimeZone) => zoned(instant, timeZone).toPlainDate();

export const lisbonDate = (instant: number) => localDate(instant, 'Europe/Lisbon');

const hasOffset = (moment: string) => /(Z|[+-]\d\d:\d\d)$/.test(moment);

/**
 * Reads a time as an instant if it has an offset, else as the wall clock of `timeZone`. A time that the clocks skip
 * moves forward an hour, and one that happens twice takes the first.
 */
export function readMoment(moment: string, timeZone: TimeZone): number {
  if (hasOffset(moment)) return Date.parse(moment);
  return remembered(
    `${moment} ${timeZone}`,
    () => Temporal.PlainDateTime.from(moment).toZonedDateTime(timeZone).epochMilliseconds,
  );
}

/** The same wall clock some weeks on, without an offset. */
export function weeksLater(moment: string, weeks: number, timeZone: TimeZone): string {
  const wallClock = hasOffset(moment) ? wallClockAt(Date.parse(moment), timeZone) : Date.parse(`${moment}Z`);
  return new Date(wallClock + weeks * WEEK_MS).toISOString().replace(/(\.000)?Z$/, '');
}
