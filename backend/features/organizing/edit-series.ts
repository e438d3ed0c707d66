import { LIMITS, type DateField, type TimeZone } from '@nightlife/contract';
import { omit } from 'es-toolkit';
import {
  editableOccurrence,
  exceptionAt,
  isWeekly,
  lastSpecialSequence,
  occurrenceAt,
  occurrenceOn,
  occurrencesBefore,
  occurrencesFrom,
  regularFacts,
  type Exception,
  type Facts,
  type Occurrence,
  type Series,
  type Times,
  type Venue,
} from '@/features/nights/series';
import { invalid, Problem } from '@/foundation/problem';
import { HOUR_MS, readMoment, weeksLater } from '@/foundation/time';

// What each kind of edit does to a series. Runs and exceptions that an edit leaves alone stay the same objects.

export interface Edit {
  facts: Partial<Omit<Facts, 'venue' | 'times'>>;
  venue?: Partial<Venue>;
  startAt?: string | null;
  endAt?: string | null;
}

const begun = () => new Problem('night_started', 'This night has begun.', { startAt: 'read_only' });
const ended = () => new Problem('night_ended', 'This night has ended.', { endAt: 'read_only' });

function lengthUntil(endAt: string | null, start: string, timeZone: TimeZone): number | null {
  if (endAt === null) return null;
  const length = readMoment(endAt, timeZone) - readMoment(start, timeZone);
  if (length <= 0) throw invalid({ endAt: 'before_start' });
  if (length > LIMITS.nightHours * HOUR_MS) throw invalid({ endAt: 'over_24_hours' });
  return length;
}

/** A draft has no past to keep. */
export function editDraft(
  series: Series,
  { facts, venue: place, startAt, endAt }: Edit,
  weekly = isWeekly(series),
): Series {
  const before = regularFacts(series, 0);
  const venue = { ...before.venue, ...place };
  const start = startAt === undefined ? before.times.start : startAt;
  const lengthMs = !start
    ? null
    : endAt === undefined
      ? before.times.lengthMs
      : lengthUntil(endAt, start, venue.timeZone);
  const run = { sequence: 0, facts: { ...before, ...facts, venue, times: { start, lengthMs } } };
  return { runs: [run], exceptions: [], count: weekly ? null : 1 };
}

/** The start and length that an edit gives the occurrence that it was made on. Each is left out if it stays. */
function newTimes(target: Occurrence, { startAt, endAt }: Edit, timeZone: TimeZone, now: number): Partial<Times> {
  const sameZone = timeZone === target.facts.venue.timeZone;
  // Cards show minutes, so a wall clock that reads the same is the same time.
  const stays =
    !startAt || startAt === `${target.localStart}:00` || (sameZone && readMoment(startAt, timeZone) === target.start);
  if (!stays && target.start <= now) throw begun();

  const times: Partial<Times> = {};
  if (!stays) times.start = startAt;
  // In another zone a start keeps its wall clock, unless it has happened already.
  else if (!sameZone && target.start <= now) times.start = new Date(target.start).toISOString();
  if (endAt !== undefined) times.lengthMs = lengthUntil(endAt, times.start ?? target.facts.times.start!, timeZone);
  return times;
}

/** The whole value of each field that an edit touches, where `base` gives the parts that it leaves out. */
function touchedFacts(base: Facts, target: Occurrence, edit: Edit, now: number) {
  const venue = { ...base.venue, ...edit.venue };
  const times = newTimes(target, edit, venue.timeZone, now);
  const facts: Partial<Facts> = { ...edit.facts };
  if (edit.venue) facts.venue = venue;
  if (Object.keys(times).length > 0) facts.times = { ...base.times, ...times };
  return { facts, times };
}

/** Refuses an edit from number `first` on that moves a date into the past, or out of its order. */
function checkDates(before: Series, after: Series, first: number, now: number): Series {
  const lastSpecial = Math.max(first, lastSpecialSequence(after));
  let previous = occurrencesBefore(after, first).next().value;
  for (const is of occurrencesFrom(after, first)) {
    const was = occurrenceAt(before, is.sequence);
    if (was.end <= now && is.end !== was.end) throw ended();
    if (is.start !== was.start && is.start <= now) throw invalid({ startAt: 'in_the_past' });
    if (previous && is.date <= previous.date)
      throw new Problem('date_taken', 'startAt would put a date on or past the date of another.', {
        startAt: 'invalid',
      });
    if (is.sequence > lastSpecial) break;
    previous = is;
  }
  return after;
}

function withException(series: Series, exception: Exception): Series {
  const others = series.exceptions.filter(({ sequence }) => sequence !== exception.sequence);
  return { ...series, exceptions: [...others, exception] };
}

/** Changes one unended date. What it changes stays through later edits of the series. */
export function editDate(series: Series, target: Occurrence, edit: Edit, now: number): Series {
  if (target.end <= now) throw ended();
  const { sequence } = target;
  const facts = { ...exceptionAt(series, sequence)?.facts, ...touchedFacts(target.facts, target, edit, now).facts };
  return checkDates(series, withException(series, { sequence, cancelled: false, facts }), sequence, now);
}

export function cancelDate(series: Series, { sequence, end }: Occurrence, now: number): Series {
  if (end <= now) throw ended();
  return withException(series, { sequence, cancelled: true, facts: {} });
}

/** Turns weekly on. The weeks that went by meanwhile do not become dates. */
function resume(series: Series, now: number): Series {
  if (series.count === null) return series;
  const endless = { ...series, count: null };
  const after = Math.max(now, Date.parse(occurrencesBefore(series, series.count).next().value!.date) + 24 * HOUR_MS);
  for (const { sequence, start } of occurrencesFrom(endless, series.count)) {
    if (start <= after) continue;
    if (sequence === series.count) break;
    return { ...endless, runs: [...series.runs, { sequence: series.count, facts: regularFacts(endless, sequence) }] };
  }
  return endless;
}

function endAfter({ runs, exceptions }: Series, last: number): Series {
  const kept = ({ sequence }: { sequence: number }) => sequence <= last;
  return { runs: runs.filter(kept), exceptions: exceptions.filter(kept), count: last + 1 };
}

function editFrom(series: Series, target: Occurrence, edit: Edit, now: number): Series {
  const { sequence: first } = target;
  // An edit that can reach no later date is meant for this one, even where it has something of its own.
  const isLast = occurrencesFrom(series, first + 1).next().done;
  const regular = regularFacts(series, first);
  const { facts, times } = touchedFacts(isLast ? target.facts : regular, target, edit, now);
  const fields = Object.keys(facts) as DateField[];
  if (fields.length === 0) return series;

  const run = { sequence: first, facts: { ...regular, ...facts } };
  const later = series.runs
    .filter(({ sequence }) => sequence > first)
    .map(({ sequence, facts: own }) => {
      const start = times.start ? weeksLater(times.start, sequence - first, run.facts.venue.timeZone) : own.times.start;
      return { sequence, facts: { ...own, ...facts, times: { ...own.times, ...times, start } } };
    });
  const edited = { ...series, runs: [...series.runs.filter(({ sequence }) => sequence < first), run, ...later] };
  const exception = exceptionAt(series, first);
  return isLast && exception ? withException(edited, { ...exception, facts: omit(exception.facts, fields) }) : edited;
}

/** Edits a published night from `fromDate`, else from its next unstarted date, else its last. */
export function editSeries(
  before: Series,
  edit: Edit,
  { weekly, fromDate }: { weekly?: boolean; fromDate?: string },
  now: number,
) {
  const repeating = weekly ? resume(before, now) : before;
  const target = fromDate ? occurrenceOn(repeating, fromDate) : editableOccurrence(repeating, now);
  if (!target) throw new Problem('night_edited', 'fromDate is not a date of this night.', { fromDate: 'unknown' });
  if (fromDate && target.start <= now) throw begun();

  const series = weekly === false && isWeekly(repeating) ? endAfter(repeating, target.sequence) : repeating;
  return { target, series: checkDates(repeating, editFrom(series, target, edit, now), target.sequence, now) };
}
