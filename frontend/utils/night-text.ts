import type { CardFacts, GoingState } from '@nightlife/contract';
import type { TFunction } from 'i18next';

// Times are the venue's wall clock as the server wrote it. Reading them as UTC keeps the phone's own zone out of it.

type Timed = Pick<CardFacts, 'startAt' | 'endAt' | 'localStart' | 'localEnd' | 'timeZone' | 'weeklyOn'>;

const MINUTE_MS = 60_000;
const SOON_MS = 60 * MINUTE_MS;
const WEEKDAY_SUFFICES_MS = 6 * 24 * 60 * MINUTE_MS;

export const dateOfWallClock = (local: string) => new Date(`${local}:00Z`);
export const wallClockOf = (date: Date) => date.toISOString().slice(0, 16);
export const wallClockAfter = (local: string, ms: number) =>
  wallClockOf(new Date(dateOfWallClock(local).getTime() + ms));
const clock = (local: string) => local.slice(11, 16);
const nameFrom = (t: TFunction, list: 'weekdays' | 'months' | 'everyWeekday', at: number) =>
  t(`time.${list}`).split('|')[at]!;
const weekday = (t: TFunction, local: string) => nameFrom(t, 'weekdays', dateOfWallClock(local).getUTCDay());
const zoned = (t: TFunction, text: string, timeZone: Timed['timeZone']) =>
  timeZone === 'Atlantic/Azores' ? `${text} ${t('time.azores')}` : text;

/** "Thu 14 Jan", from a date or a wall clock. */
export function dayText(t: TFunction, local: string): string {
  const date = new Date(local.slice(0, 10));
  return `${nameFrom(t, 'weekdays', date.getUTCDay())} ${date.getUTCDate()} ${nameFrom(t, 'months', date.getUTCMonth())}`;
}

export const dayAndTime = (t: TFunction, local: string) => `${dayText(t, local)}, ${clock(local)}`;

export const startText = (t: TFunction, { localStart, timeZone }: Pick<Timed, 'localStart' | 'timeZone'>) =>
  zoned(t, dayAndTime(t, localStart), timeZone);

export const spanText = (t: TFunction, night: Timed) =>
  zoned(t, `${dayAndTime(t, night.localStart)} – ${clock(night.localEnd)}`, night.timeZone);

export const repeatText = (t: TFunction, { weeklyOn }: Pick<Timed, 'weeklyOn'>) =>
  weeklyOn === null ? undefined : nameFrom(t, 'everyWeekday', weeklyOn);

/** A card's time: "23:00 – 05:00", "23:00 · in 30 min", "Sat 23:00" or "23:00 · every Thursday". */
export function cardTimeText(t: TFunction, night: Timed, now: number, dayIsKnown = false): string {
  const { localStart, localEnd, timeZone, weeklyOn } = night;
  const wait = Date.parse(night.startAt) - now;
  const when = () => {
    if (wait <= 0) return `${clock(localStart)} – ${clock(localEnd)}`;
    if (dayIsKnown || wait < SOON_MS) return clock(localStart);
    if (wait > WEEKDAY_SUFFICES_MS) return dayAndTime(t, localStart);
    const repeatNamesTheDay = weeklyOn === dateOfWallClock(localStart).getUTCDay();
    return repeatNamesTheDay ? clock(localStart) : `${weekday(t, localStart)} ${clock(localStart)}`;
  };
  const soon = wait > 0 && wait < SOON_MS && t('time.inMinutes', { minutes: Math.ceil(wait / MINUTE_MS) });
  return [zoned(t, when(), timeZone), soon, repeatText(t, night)].filter(Boolean).join(' · ');
}

export function crowdText(t: TFunction, { goingCount, universityCount }: Omit<GoingState, 'going'>): string {
  if (goingCount === 0) return t('night.nobody');
  const all = t('night.going', { count: goingCount });
  return universityCount === null ? all : `${all} · ${t('night.fromUniversity', { count: universityCount })}`;
}

/** "Ana", "Ana and Rui" or "Ana, Rui and 2 more". */
export function friendsText(t: TFunction, names: string[], friendCount: number): string {
  // A name may begin with an emoji.
  const [first, second] = names.map(
    (name) => name.split(' ').find((word) => word.toLowerCase() !== word.toUpperCase()) ?? name,
  );
  if (!first) return t('night.friends', { count: friendCount });
  if (friendCount === 1) return first;
  if (friendCount === 2 && second) return t('night.twoFriends', { first, second });
  return t('night.friendsAndMore', {
    names: second ? `${first}, ${second}` : first,
    more: friendCount - (second ? 2 : 1),
  });
}

export function distanceText(t: TFunction, km: number): string {
  // The position is rounded to about 100 m, so finer steps would be made up.
  if (km < 0.95) return `${Math.max(1, Math.round(km * 10)) * 100} m`;
  return `${km < 9.95 ? km.toFixed(1).replace('.', t('decimalMark')) : Math.round(km)} km`;
}

export function ageText(t: TFunction, since: number, now: number): string {
  const minutes = Math.floor((now - since) / MINUTE_MS);
  if (minutes < 1) return t('time.justNow');
  if (minutes < 60) return t('time.minutesAgo', { minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? t('time.hoursAgo', { hours }) : t('time.daysAgo', { count: Math.floor(hours / 24) });
}
