import type { NightType, TimeZone } from '@nightlife/contract';
import { DAY_MS, HOUR_MS, localTime, readMoment, WEEK_MS, weeksLater } from '@/foundation/time';

// The one place that says what each date of a night is. Lists, detail, pins, alerts and edits all ask here.

export interface Venue {
  name: string | null;
  address: string | null;
  lat: number | null;
  lng: number | null;
  cityId: string | null;
  timeZone: TimeZone;
}

export interface Times {
  /** As it was given: an instant if it has an offset, else the venue's wall clock. */
  start: string | null;
  lengthMs: number | null;
}

/** Only a draft lacks a type, a poster, a venue or a start. */
export interface Facts {
  title: string;
  type: NightType | null;
  description: string | null;
  posterId: string | null;
  lineup: { id: string; name: string }[];
  venue: Venue;
  times: Times;
}

/** Dates a week apart, from number `sequence` until the next run. An edit of the series starts a run. */
export interface Run {
  sequence: number;
  facts: Facts;
}

/** One date that was changed or cancelled alone. */
export interface Exception {
  sequence: number;
  cancelled: boolean;
  facts: Partial<Facts>;
}

export interface Series {
  /** By sequence, starting at 0. */
  runs: Run[];
  exceptions: Exception[];
  /** How many dates there are, cancelled ones included; null while the night repeats. */
  count: number | null;
}

export interface Occurrence {
  /** Its place in the series, which no edit changes. Dates rise with it. */
  sequence: number;
  facts: Facts;
  date: string;
  start: number;
  end: number;
  localStart: string;
  localEnd: string;
}

const DEFAULT_LENGTH_MS = 6 * HOUR_MS;
const OPEN_AHEAD_MS = 60 * DAY_MS;

export const isWeekly = (series: Series) => series.count === null;

export const exceptionAt = (series: Series, sequence: number) =>
  series.exceptions.find((exception) => exception.sequence === sequence);

/** Whether the series has this date, and has not cancelled it. */
export const isHeld = (series: Series, sequence: number) =>
  sequence < (series.count ?? Infinity) && !exceptionAt(series, sequence)?.cancelled;

/** After this number, every date is a plain repeat of the last run. */
export const lastSpecialSequence = ({ runs, exceptions }: Series) =>
  Math.max(...[...runs, ...exceptions].map(({ sequence }) => sequence));

/** The facts of a date, leaving out what was changed for it alone. Repeats follow the wall clock. */
export function regularFacts({ runs }: Series, sequence: number): Facts {
  const { sequence: first, facts } = runs.findLast((run) => run.sequence <= sequence)!;
  const { start, lengthMs } = facts.times;
  if (sequence === first) return facts;
  return { ...facts, times: { lengthMs, start: start && weeksLater(start, sequence - first, facts.venue.timeZone) } };
}

export function occurrenceAt(series: Series, sequence: number): Occurrence {
  const facts = { ...regularFacts(series, sequence), ...exceptionAt(series, sequence)?.facts };
  const { timeZone } = facts.venue;
  const start = readMoment(facts.times.start!, timeZone);
  const end = start + (facts.times.lengthMs ?? DEFAULT_LENGTH_MS);
  const localStart = localTime(start, timeZone);
  return { sequence, facts, date: localStart.slice(0, 10), start, end, localStart, localEnd: localTime(end, timeZone) };
}

/** The occurrences from number `first` on. Endless for a weekly night. */
export function* occurrencesFrom(series: Series, first: number): Generator<Occurrence, undefined> {
  for (let sequence = first; sequence < (series.count ?? Infinity); sequence++)
    if (isHeld(series, sequence)) yield occurrenceAt(series, sequence);
}

/** The occurrences before number `next`, latest first. */
export function* occurrencesBefore(series: Series, next: number): Generator<Occurrence, undefined> {
  for (let sequence = next - 1; sequence >= 0; sequence--)
    if (isHeld(series, sequence)) yield occurrenceAt(series, sequence);
}

// Skips the weeks long gone without zone arithmetic. Three days cover any start time, offset and length.
function firstRecentSequence({ runs, exceptions }: Series, instant: number): number {
  const weeksGone = ({ start }: Times) =>
    Math.max(0, Math.ceil((instant - Date.parse(start!.slice(0, 10)) - 3 * DAY_MS) / WEEK_MS));
  const regular = runs
    .map(({ sequence, facts }) => sequence + weeksGone(facts.times))
    .filter((sequence, at) => sequence < (runs[at + 1]?.sequence ?? Infinity));
  const moved = exceptions.filter(({ facts }) => facts.times && weeksGone(facts.times) === 0);
  return Math.min(...regular, ...moved.map(({ sequence }) => sequence));
}

/** The occurrences that end after `instant`, in order. Endless for a weekly night. */
export function* occurrencesAfter(series: Series, instant: number): Generator<Occurrence, undefined> {
  for (const occurrence of occurrencesFrom(series, firstRecentSequence(series, instant)))
    if (occurrence.end > instant) yield occurrence;
}

export const firstUnended = (series: Series, now: number) => occurrencesAfter(series, now).next().value;

export function firstUnstarted(series: Series, now: number): Occurrence | undefined {
  for (const occurrence of occurrencesAfter(series, now)) if (occurrence.start > now) return occurrence;
}

/** Only for a series that does not repeat. It has none if all its dates are cancelled. */
export const lastOccurrence = (series: Series) => occurrencesBefore(series, series.count ?? 0).next().value;

/** The occurrence that a night shows when no date is asked for. */
export const defaultOccurrence = (series: Series, now: number) => firstUnended(series, now) ?? lastOccurrence(series)!;

/** The occurrence that an edit of the series starts from when it names none. */
export const editableOccurrence = (series: Series, now: number) =>
  firstUnstarted(series, now) ?? lastOccurrence(series)!;

export function occurrenceOn(series: Series, date: string): Occurrence | undefined {
  for (const occurrence of occurrencesAfter(series, Date.parse(date) - DAY_MS))
    if (occurrence.date >= date) return occurrence.date === date ? occurrence : undefined;
}

/** Repeats open 60 days ahead. The next occurrence is open however far off it is. */
export function isOpen(series: Series, occurrence: Occurrence, now: number): boolean {
  return occurrence.start <= now + OPEN_AHEAD_MS || occurrence.sequence === firstUnstarted(series, now)?.sequence;
}

/** The unended occurrences that can be opened and marked. */
export function openOccurrences(series: Series, now: number): Occurrence[] {
  const open: Occurrence[] = [];
  for (const occurrence of occurrencesAfter(series, now)) {
    if (!isOpen(series, occurrence, now)) break;
    open.push(occurrence);
  }
  return open;
}

/** The weekday, from Sunday as 0, of the regular date that follows this one. */
export function weekdayAfter(series: Series, sequence: number): number | null {
  const { times, venue } = regularFacts(series, sequence + 1);
  if (!isWeekly(series) || !times.start) return null;
  return new Date(weeksLater(times.start, 0, venue.timeZone).slice(0, 10)).getUTCDay();
}
