import type { Section, TimeZone } from '@nightlife/contract';
import { localDate } from '@/foundation/time';

/** The instants that divide the sections during one local day. */
export interface DayWindows {
  morning: number;
  evening: number;
  midnight: number;
  nextMorning: number;
  weekendStart: number;
  weekendEnd: number;
}

export function windowsAt(now: number, timeZone: TimeZone): DayWindows {
  const today = localDate(now, timeZone);
  const at = (days: number, hour: number) =>
    today.add({ days }).toZonedDateTime({ timeZone, plainTime: { hour } }).epochMilliseconds;
  const daysToNextSunday = 7 - (today.dayOfWeek % 7);
  return {
    morning: at(0, 6),
    evening: at(0, 18),
    midnight: at(1, 0),
    nextMorning: at(1, 6),
    weekendStart: at(daysToNextSunday - 2, 18),
    weekendEnd: at(daysToNextSunday + 1, 0),
  };
}

/** The first section that fits an occurrence, if any does. */
export function sectionOf(
  { start, end }: { start: number; end: number },
  now: number,
  windows: DayWindows,
): Section | undefined {
  if (start <= now) return now < end ? 'now' : undefined;
  if (start >= windows.morning && start < windows.evening) return 'later';
  if (start < windows.nextMorning) return 'tonight';
  return start >= windows.weekendStart && start < windows.weekendEnd ? 'weekend' : undefined;
}
