import { LIMITS, type TimeZone } from '@nightlife/contract';
import {
  firstUnended,
  firstUnstarted,
  lastOccurrence,
  occurrenceAt,
  runOf,
  startOf,
  type Occurrence,
  type Run,
  type Schedule,
} from '@/features/nights/recurrence';
import { invalid, Problem } from '@/foundation/problem';
import { HOUR_MS, readMoment } from '@/foundation/time';

export interface TimeChanges {
  startAt?: string | null;
  endAt?: string | null;
  weekly: boolean;
  timeZone: TimeZone;
}

/** The occurrence that an edit applies to: the next unstarted one, else the last. */
export const editableOccurrence = (schedule: Schedule, now: number) =>
  firstUnstarted(schedule, now) ?? lastOccurrence(schedule);

function lengthUntil(
  endAt: string | null | undefined,
  start: number,
  timeZone: TimeZone,
  kept: number | null,
): number | null {
  if (endAt === undefined) return kept;
  if (endAt === null) return null;
  const length = readMoment(endAt, timeZone).instant - start;
  if (length <= 0) throw invalid({ endAt: 'before_start' });
  if (length > LIMITS.nightHours * HOUR_MS) throw invalid({ endAt: 'over_24_hours' });
  return length;
}

/** The schedule of a night that was never published, so has no past to keep. */
export function draftSchedule(
  before: Schedule | null,
  { startAt, endAt, weekly, timeZone }: TimeChanges,
): Schedule | null {
  const start = startAt === undefined ? before?.runs[0].start : startAt;
  if (!start) {
    if (endAt) throw invalid({ startAt: 'required' });
    return null;
  }
  const lengthMs = lengthUntil(endAt, readMoment(start, timeZone).instant, timeZone, before?.runs[0].lengthMs ?? null);
  return { runs: [{ from: 0, start, lengthMs, timeZone }], count: weekly ? null : 1 };
}

// Forms show minutes, so a wall clock that reads the same is the same time.
function isSameTime(typed: string, instant: number, local: string, timeZone: TimeZone): boolean {
  return typed === `${local}:00` || readMoment(typed, timeZone).instant === instant;
}

/** Turns weekly on. The weeks that went by meanwhile do not become occurrences. */
function resume(schedule: Schedule, now: number): Schedule {
  const endless = { ...schedule, count: null };
  const next = editableOccurrence(endless, now).sequence;
  if (schedule.count === null || next <= schedule.count) return endless;
  const run = runOf(schedule, next);
  return { runs: [...schedule.runs, { ...run, from: schedule.count, start: startOf(run, next) }], count: null };
}

/** Applies an edit to a published night. Occurrences that have begun stay as they were. */
export function reschedule(before: Schedule, { startAt, endAt, weekly, timeZone }: TimeChanges, now: number): Schedule {
  if (startAt === null) throw invalid({ startAt: 'required' });
  const repeating = weekly ? resume(before, now) : before;
  const target = editableOccurrence(repeating, now);
  const { sequence } = target;
  const run = runOf(repeating, sequence);
  const begun = target.start <= now;

  // A client may send back the times of an occurrence that it was shown. That moves nothing.
  const shown = [target, firstUnended(before, now), lastOccurrence(before), occurrenceAt(repeating, run.from)];
  const echoed =
    startAt === undefined
      ? target
      : shown.find((one) => one && isSameTime(startAt, one.start, one.localStart, one.timeZone));
  if (!echoed && begun)
    throw new Problem('night_started', 'startAt cannot change once the night has begun.', { startAt: 'read_only' });

  const zone = begun ? run.timeZone : timeZone;
  const start = echoed ? startOf(run, sequence) : startAt!;
  const typedStart = echoed && zone === echoed.timeZone ? echoed.start : readMoment(startAt ?? start, zone).instant;
  const endEchoed = echoed && endAt && isSameTime(endAt, echoed.end, echoed.localEnd, echoed.timeZone);
  const lengthMs = lengthUntil(endEchoed ? undefined : endAt, typedStart, zone, run.lengthMs);

  const edited: Run = { from: sequence, start, lengthMs, timeZone: zone };
  const unchanged = echoed && lengthMs === run.lengthMs && zone === run.timeZone;
  const [first = edited, ...rest] = [...repeating.runs.filter(({ from }) => from < sequence), edited];
  const runs: Schedule['runs'] = unchanged ? repeating.runs : [first, ...rest];
  const after = { runs, count: weekly ? null : sequence + 1 };
  if (!unchanged) checkMove(after, target, now);
  return after;
}

function checkMove(after: Schedule, was: Occurrence, now: number) {
  if (was.end <= now)
    throw new Problem('night_ended', 'endAt cannot change once the night has ended.', { endAt: 'read_only' });
  const moved = occurrenceAt(after, was.sequence);
  if (moved.start === was.start) return;
  if (moved.start <= now) throw invalid({ startAt: 'in_the_past' });
  if (was.sequence > 0 && moved.date <= occurrenceAt(after, was.sequence - 1).date) {
    throw new Problem('date_taken', 'startAt falls on the date of an earlier occurrence.', { startAt: 'invalid' });
  }
}
