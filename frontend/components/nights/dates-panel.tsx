import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Panel, Row } from '@/components/ui/rows';
import { Pending } from '@/components/ui/states';
import { useKeptFresh } from '@/hooks/use-kept-fresh';
import { useGoingState } from '@/hooks/use-live-counts';
import type { Answer } from '@/services/api/base';
import { nightsApi, type NightView } from '@/services/api/nights';
import { startText } from '@/utils/night-text';
import { GoingToggle } from './going-bar';

const DATES_AT_A_TIME = 5;

type ListedDate = Answer<'GET /nights/:id/dates'>['items'][number];

function DateRow({ date, shown, onOpen }: { date: ListedDate; shown: NightView; onOpen: () => void }) {
  const { t } = useTranslation();
  const { goingCount } = useGoingState(date);
  const differences = [date.title !== shown.title && date.title, date.venueName !== shown.venueName && date.venueName];
  const detail = [...differences, goingCount > 0 ? t('night.going', { count: goingCount }) : t('night.nobody')];
  return (
    <Row
      icon="calendar-outline"
      title={startText(t, date)}
      detail={detail.filter(Boolean).join(' · ')}
      onPress={onOpen}
    >
      {shown.status === 'published' && (
        <GoingToggle night={date} label={t('night.imGoingOn', { date: startText(t, date) })} />
      )}
    </Row>
  );
}

/** A night's other unended dates, each with its own count and mark. */
export function DatesPanel({ night, onOpen }: { night: NightView; onOpen: (date: string) => void }) {
  const { t } = useTranslation();
  const query = nightsApi.useDatesInfiniteQuery({ id: night.id, limit: DATES_AT_A_TIME });
  useKeptFresh(query);
  const dates = query.currentData?.pages
    .flatMap(({ items }) => items)
    .filter(({ sequence }) => sequence !== night.sequence);
  if (dates?.length === 0) return null;
  return (
    <Panel title={t('night.otherDates')}>
      <View style={{ gap: 6 }}>
        {dates?.map((date) => (
          <DateRow key={date.sequence} date={date} shown={night} onOpen={() => onOpen(date.occurrenceDate)} />
        )) ?? <Pending query={query} />}
      </View>
      {query.hasNextPage && (
        <Button
          title={t('night.moreDates')}
          look="outlined"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Panel>
  );
}
