import type { Section } from './vocabulary';

// The server sorts nights with this, and so does the app when the list that it holds has grown old. A wall-clock time
// is the venue's, counted in milliseconds as if it were UTC, so no zone is needed here.

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

export const readWallClock = (local: string) => Date.parse(`${local}Z`);

/** For one day, the wall-clock starts that each section takes, from the first to before the second. */
export function windowsOn(wallNow: number): Record<'later' | 'tonight' | 'weekend', [number, number]> {
  const midnight = Math.floor(wallNow / DAY_MS) * DAY_MS;
  const at = (days: number, hour: number) => midnight + days * DAY_MS + hour * HOUR_MS;
  const daysToNextSunday = 7 - new Date(wallNow).getUTCDay();
  return {
    later: [at(0, 6), at(0, 18)],
    tonight: [at(0, 0), at(1, 6)],
    weekend: [at(daysToNextSunday - 2, 18), at(daysToNextSunday + 1, 0)],
  };
}
export type DayWindows = ReturnType<typeof windowsOn>;

/** The first section that fits an occurrence. One that has ended is in none. */
export function sectionOf(
  { start, end, wallStart }: { start: number; end: number; wallStart: number },
  now: number,
  { later, tonight, weekend }: DayWindows,
): Section | undefined {
  if (start <= now) return now < end ? 'now' : undefined;
  if (wallStart >= later[0] && wallStart < later[1]) return 'later';
  if (wallStart < tonight[1]) return 'tonight';
  return wallStart >= weekend[0] && wallStart < weekend[1] ? 'weekend' : 'upcoming';
}
