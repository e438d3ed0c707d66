import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Loading, Notice } from '@/components/ui/states';
import { nightsApi } from '@/services/api/nights';
import { dayText } from '@/utils/night-text';

/** Says whether it is the night that is missing or only this date of it, and then offers the date that it has. */
export function MissingNight({ id, date, onOpen }: { id: string; date?: string; onOpen: (date: string) => void }) {
  const { t } = useTranslation();
  const { currentData: night, isFetching, error } = nightsApi.useNightQuery(date ? { id } : skipToken);
  if (isFetching && !night) return <Loading />;
  const other = !error && night?.occurrenceDate;
  if (!other) return <Notice icon="moon" text={t('night.missing')} />;
  return (
    <Notice icon="calendar-outline" text={t('night.missingDate', { title: night.title })}>
      <Button title={t('night.seeDate', { date: dayText(t, other) })} onPress={() => onOpen(other)} />
    </Notice>
  );
}
