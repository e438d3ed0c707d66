import type { Alert } from '@nightlife/contract';
import type { TFunction } from 'i18next';
import { startText } from './night-text';

/** The alerts of one night together, in the order of each night's newest. */
export function groupByNight(alerts: Alert[]): { id: string; alerts: Alert[] }[] {
  const groups = new Map<string, Alert[]>();
  for (const alert of alerts)
    groups.set(alert.nightId ?? alert.id, [...(groups.get(alert.nightId ?? alert.id) ?? []), alert]);
  return [...groups].map(([id, some]) => ({ id, alerts: some }));
}

export function alertDateText(t: TFunction, { localStart, timeZone, laterDates }: Alert): string | undefined {
  if (!localStart || !timeZone) return undefined;
  const date = startText(t, { localStart, timeZone });
  return laterDates > 0 ? t('alerts.andLater', { date, count: laterDates }) : date;
}
