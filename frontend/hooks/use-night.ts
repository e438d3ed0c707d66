import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect } from 'react';
import type { StackRoutes } from '@/navigation/routes';
import { nightsApi, type NightView } from '@/services/api/nights';
import { keptPin, shownPins } from '@/services/api/pins';
import { keptCard, todayLoadedAt } from '@/services/api/today';
import { serverTime } from '@/services/clock';
import { isMissing } from '@/services/refusals';
import { useKeptFresh } from './use-kept-fresh';
import { useWatchedNights } from './use-live-counts';
import { useAppSelector } from './use-store';

/** A night's detail. Until it loads, and offline, its kept card or pin stands in, and `whole` is false. */
export function useNight(id: string, date?: string) {
  const navigation = useNavigation<NavigationProp<StackRoutes, 'Night'>>();
  const query = nightsApi.useNightQuery({ id, date });
  const card = useAppSelector((state) => keptCard(state, id, date));
  const pin = useAppSelector((state) => (card ? undefined : keptPin(state, id, date)));
  const keptAt = useAppSelector((state) => (pin ? shownPins(state)?.loadedAt : todayLoadedAt(state)));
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
  const kept = card ?? pin;
  const fromCard: NightView | undefined = kept && {
    friendCount: 0,
    friendIds: [],
    ...kept,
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
    /** A pin has no counts. */
    counted: Boolean(loaded ?? card),
    loadedAt: loaded ? serverTime(query.fulfilledTimeStamp) : keptAt,
  };
}
