import type { CardFacts } from '@nightlife/contract';
import type { TFunction } from 'i18next';

// Times are the venue's wall clock as the server wrote it. Reading them as UTC keeps the phone's own zone out of it.

type Timed = Pick<CardFacts, 'startAt' | 'endAt' | 'localStart' | 'localEnd' | 'timeZone' | 'weekly'>;

const MINUTE_MS = 60_000;
const WEEKDAY_SUFFICES_MS = 6 * 24 * 60 * MINUTE_MS;

export const dateOfWallClock = (local: string) => new Date(`${local}:00Z`);
export const wallClockOf = (date: Date) => date.toISOString().slice(0, 16);
const clock = (local: string) => local.slice(11, 16);
const nameFrom = (t: TFunction, list: 'weekdays' | 'months' | 'everyWeekday', at: number) =>
  t(`time.${list}`).split('|')[at]!;
const weekday = (t: TFunction, local: string) => nameFrom(t, 'weekdays', dateOfWallClock(local).getUTCDay());
const everyWeekday = (t: TFunction, local: string) => nameFrom(t, 'everyWeekday', dateOfWallClock(local).getUTCDay());
const zoned = (t: TFunction, text: string, timeZone: Timed['timeZone']) =>
  timeZone === 'Atlantic/Azores' ? `${text} ${t('time.azores')}` : text;

export function dayAndTime(t: TFunction, local: string): string {
  const date = dateOfWallClock(local);
  return `${weekday(t, local)} ${date.getUTCDate()} ${nameFrom(t, 'months', date.getUTCMonth())}, ${clock(local)}`;
}

export const startText = (t: TFunction, { localStart, timeZone }: Pick<Timed, 'localStart' | 'timeZone'>) =>
  zoned(t, dayAndTime(t, localStart), timeZone);

export const spanText = (t: TFunction, night: Timed) =>
  zoned(t, `${dayAndTime(t, night.localStart)} – ${clock(night.localEnd)}`, night.timeZone);

export const repeatText = (t: TFunction, { weekly, localStart }: Timed) =>
  weekly ? everyWeekday(t, localStart) : undefined;

/** A card's time: "23:00 – 05:00", "in 30 min", "Sat 23:00" or "23:00 · every Thursday". */
export function cardTimeText(t: TFunction, night: Timed, now: number): string {
  const { localStart, localEnd, timeZone, weekly } = night;
  const wait = Date.parse(night.startAt) - now;
  const when = () => {
    if (wait <= 0) return zoned(t, `${clock(localStart)} – ${clock(localEnd)}`, timeZone);
    if (wait < 60 * MINUTE_MS) return t('time.inMinutes', { minutes: Math.ceil(wait / MINUTE_MS) });
    if (wait > WEEKDAY_SUFFICES_MS) return startText(t, night);
    return zoned(t, weekly ? clock(localStart) : `${weekday(t, localStart)} ${clock(localStart)}`, timeZone);
  };
  return [when(), repeatText(t, night)].filter(Boolean).join(' · ');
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
