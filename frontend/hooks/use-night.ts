import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackRoutes } from '@/navigation/routes';
import { nightsApi, type NightView } from '@/services/api/nights';
import { keptCard, shownToday } from '@/services/api/today';
import { serverTime } from '@/services/clock';
import { isMissing } from '@/services/refusals';
import { useKeptFresh } from './use-kept-fresh';
import { useWatchedNights } from './use-live-counts';
import { useAppSelector } from './use-store';

/** A night's detail. Until it loads, and offline, its kept card stands in, and `whole` is false. */
export function useNight(id: string, date?: string) {
  const navigation = useNavigation<NavigationProp<StackRoutes, 'Night'>>();
  const query = nightsApi.useNightQuery({ id, date });
  const card = useAppSelector((state) => keptCard(state, id, date));
  const cardLoadedAt = useAppSelector((state) => shownToday(state)?.clock.now);
  useKeptFresh(query);
  useWatchedNights(query.data ? [query.data.id] : []);

  // The link follows a night that moved to another date.
  const movedTo = date && query.currentData?.occurrenceDate;
  useEffect(() => {
    if (movedTo && movedTo !== date) navigation.setParams({ date: movedTo });
  }, [movedTo, date, navigation]);

  const missing = isMissing(query.error);
  const loaded =
    query.currentData ?? (query.data?.id === id && query.data.occurrenceDate === date ? query.data : undefined);
  const fromCard: NightView | undefined = card && {
    ...card,
    posterUrl: null,
    address: null,
    description: null,
    status: 'published',
    lineup: [],
    friendsGoing: [],
    own: false,
    hasOtherDates: false,
  };

  return {
    query,
    missing,
    night: missing ? undefined : (loaded ?? fromCard),
    whole: Boolean(loaded),
    loadedAt: loaded ? serverTime(query.fulfilledTimeStamp) : cardLoadedAt ? Date.parse(cardLoadedAt) : undefined,
  };
}
