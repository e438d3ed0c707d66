import type { TimeZone } from '@nightlife/contract';
import { Temporal } from 'temporal-polyfill';
import { DAY_MS, HOUR_MS, localTime, readMoment, WEEK_MS } from '@/foundation/time';

/** Occurrences a week apart, from number `from` until the next run begins. Each edit of the times starts a run. */
export interface Run {
  from: number;
  /** As it was given: an instant if it has an offset, else the wall clock. */
  start: string;
  lengthMs: number | null;
  timeZone: TimeZone;
}

export interface Schedule {
  runs: [Run, ...Run[]];
  /** How many occurrences there are; null while the night repeats. */
  count: number | null;
}

export interface Occurrence {
  /** Its place in the series, which no edit changes. */
  sequence: number;
  date: string;
  start: number;
  end: number;
  localStart: string;
  localEnd: string;
  timeZone: TimeZone;
}

export const DEFAULT_LENGTH_MS = 6 * HOUR_MS;
const OPEN_AHEAD_MS = 60 * DAY_MS;

export const runOf = ({ runs }: Schedule, sequence: number): Run =>
  runs.findLast((run) => run.from <= sequence) ?? runs[0];

/** When an occurrence starts, in the form of `Run.start`. Repeats follow the wall clock. */
export function startOf(run: Run, sequence: number): string {
  if (sequence === run.from) return run.start;
  const { wallClock } = readMoment(run.start, run.timeZone);
  return Temporal.PlainDateTime.from(wallClock)
    .add({ weeks: sequence - run.from })
    .toString();
}

export function occurrenceAt(schedule: Schedule, sequence: number): Occurrence {
  const run = runOf(schedule, sequence);
  const { timeZone } = run;
  const start = readMoment(startOf(run, sequence), timeZone).instant;
  const end = start + (run.lengthMs ?? DEFAULT_LENGTH_MS);
  const localStart = localTime(start, timeZone);
  return {
    sequence,
    date: localStart.slice(0, 10),
    start,
    end,
    localStart,
    localEnd: localTime(end, timeZone),
    timeZone,
  };
}

/** The occurrences that end after `instant`, in order. Endless for a weekly night. */
export function* occurrencesAfter(schedule: Schedule, instant: number): Generator<Occurrence, undefined> {
  for (const [place, run] of schedule.runs.entries()) {
    const until = Math.min(schedule.runs[place + 1]?.from ?? Infinity, schedule.count ?? Infinity);
    // Skips the weeks long gone without zone arithmetic. Three days cover any start time, offset and length.
    const weeksGone = Math.ceil((instant - Date.parse(run.start.slice(0, 10)) - 3 * DAY_MS) / WEEK_MS);
    for (let sequence = run.from + Math.max(0, weeksGone); sequence < until; sequence++) {
      const occurrence = occurrenceAt(schedule, sequence);
      if (occurrence.end > instant) yield occurrence;
    }
  }
}

export const firstUnended = (schedule: Schedule, now: number) => occurrencesAfter(schedule, now).next().value;

export function firstUnstarted(schedule: Schedule, now: number): Occurrence | undefined {
  for (const occurrence of occurrencesAfter(schedule, now)) if (occurrence.start > now) return occurrence;
}

export const lastOccurrence = (schedule: Schedule) => occurrenceAt(schedule, (schedule.count ?? 1) - 1);

/** The occurrence on `date`; without one, the earliest unended, else the last. */
export function findOccurrence(schedule: Schedule, date: string | undefined, now: number): Occurrence | undefined {
  if (!date) return firstUnended(schedule, now) ?? lastOccurrence(schedule);
  for (const occurrence of occurrencesAfter(schedule, Date.parse(date) - DAY_MS)) {
    if (occurrence.date >= date) return occurrence.date === date ? occurrence : undefined;
  }
}

/** Repeats open 60 days ahead. The next occurrence is open however far off it is. */
export function isOpen(schedule: Schedule, occurrence: Occurrence, now: number): boolean {
  return occurrence.start <= now + OPEN_AHEAD_MS || occurrence.sequence === firstUnstarted(schedule, now)?.sequence;
}
