import type { TimeZone } from '@nightlife/contract';
import { Temporal } from 'temporal-polyfill';

export const HOUR_MS = 60 * 60_000;
export const DAY_MS = 24 * HOUR_MS;
export const WEEK_MS = 7 * DAY_MS;

const zoned = (instant: number, timeZone: TimeZone) =>
  Temporal.Instant.fromEpochMilliseconds(instant).toZonedDateTimeISO(timeZone);

/** The wall clock at an instant, as `2027-01-14T23:30`. */
export const localTime = (instant: number, timeZone: TimeZone) =>
  zoned(instant, timeZone).toPlainDateTime().toString({ smallestUnit: 'minute' });

export const localDate = (instant: number, timeZone: TimeZone) => zoned(instant, timeZone).toPlainDate();

export const lisbonDate = (instant: number) => localDate(instant, 'Europe/Lisbon');

/**
 * Reads a time as an instant if it has an offset, else as the wall clock of `timeZone`. A time that the clocks skip
 * moves forward an hour, and one that happens twice takes the first.
 */
export function readMoment(text: string, timeZone: TimeZone): { instant: number; wallClock: string } {
  if (/(Z|[+-]\d\d:\d\d)$/.test(text)) {
    const instant = Date.parse(text);
    return { instant, wallClock: zoned(instant, timeZone).toPlainDateTime().toString() };
  }
  return { instant: Temporal.PlainDateTime.from(text).toZonedDateTime(timeZone).epochMilliseconds, wallClock: text };
}
