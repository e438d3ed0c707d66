import type { Section } from '@nightlife/contract';
import { kmBetween } from '@nightlife/contract/distance';
import { LIMITS } from '@nightlife/contract/vocabulary';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';
import { api } from '@/services/api/base';
import {
  appendPage,
  cardsOf,
  placeKey,
  shownToday,
  todayApi,
  type ListedCard,
  type TodayArgs,
  type TodayList,
} from '@/services/api/today';
import { locate } from '@/services/locator';
import { savePreferences } from '@/services/profile';
import { showRefusal } from '@/services/refusals';
import { isOutdated, sortIntoSections } from '@/utils/today-sections';
import { useFilters } from './use-filters';
import { useKeptFresh } from './use-kept-fresh';
import { useCity, useMe } from './use-me';
import { useNow } from './use-now';
import { usePlace } from './use-place';
import { useAppDispatch, useAppSelector } from './use-store';

/** The server's list for a place and filters. It is asked again as it grows old, and when time outdates its sections. */
function useServerList(args: TodayArgs | undefined, now: number) {
  const query = todayApi.useTodayQuery(args ?? skipToken);
  const { currentData, originalArgs, isFetching } = query;
  useKeptFresh(query);

  // The cache ignores a new place while it is still fetching for the one before.
  const misplaced = args && originalArgs && !isFetching && placeKey(originalArgs) !== placeKey(args);
  const fresh = args && currentData?.asked === placeKey(args) ? currentData : undefined;
  const outdated = fresh && isOutdated(fresh, now);
  const reload = useEffectEvent(() => query.refetch());
  useEffect(() => void (misplaced && reload()), [misplaced]);
  useEffect(() => void (outdated && reload()), [outdated]);
  return { fresh, error: isFetching ? undefined : query.error };
}

/** While location is on, the saved city is the one that the position is in. */
function useCityOfPosition(list: TodayList | undefined) {
  const dispatch = useAppDispatch();
  const { cityId } = useMe();
  const follow = useEffectEvent(({ located, nearestCityId }: TodayList) => {
    if (located && nearestCityId && nearestCityId !== cityId)
      void dispatch(savePreferences({ cityId: nearestCityId }, { quietly: true }));
  });
  useEffect(() => list && follow(list), [list]);
}

/** The Today list: the server's answer when there is one, and until then what can be made of the last one. */
export function useToday() {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { cityId } = useMe();
  const { place, point, status } = usePlace();
  const kept = useAppSelector(shownToday);
  const [refreshing, setRefreshing] = useState(false);
  const [fetchPage, paging] = todayApi.useNextPageMutation();

  const { going, friendsGoing, myUniversity, types, narrowed, passes } = useFilters();
  // A fix usually comes in a moment. Waiting for it saves a call, and a list that would be replaced at once.
  const locating = status === 'looking' || status === 'slow';
  const here = status === 'looking' || (status === 'slow' && kept?.located) ? undefined : place;
  const narrowedArgs =
    here && narrowed && !going
      ? {
          ...here,
          type: types.length > 0 ? types : undefined,
          myUniversity: myUniversity || undefined,
          friendsGoing: friendsGoing || undefined,
        }
      : undefined;

  const whole = useServerList(here, now);
  const narrow = useServerList(narrowedArgs, now);
  const marks = todayApi.useMyGoingQuery(undefined, { skip: !going && !whole.fresh && !kept });
  useKeptFresh(marks);
  useCityOfPosition(whole.fresh);

  const { fresh, error } = narrowed ? narrow : whole;
  const last = useAppSelector((state) => narrowedArgs && shownToday(state, narrowedArgs)) ?? kept;
  const lastFits =
    last && (last.located ? status !== 'off' || last.nearestCityId === cityId : last.nearestCityId === cityId || point);
  const list = fresh ?? (lastFits || error ? last : undefined);
  const city = useCity(list?.nearestCityId ?? cityId);

  // Without a position, a list of the whole country keeps only what is around the city that it was made in.
  const isAround = (card: ListedCard) => !list?.located || point || !city || kmBetween(city, card) <= LIMITS.nearbyKm;
  const source = going ? marks.data : list && cardsOf(list).filter(isAround);
  const clock = (list ?? kept)?.clock;

  return {
    cards: source && sortIntoSections(source.filter(passes), { now, clock, point: going ? undefined : point }),
    /** Unknown while the list is still that of an earlier position. */
    city: point && list && !fresh && !whole.fresh && error ? undefined : city,
    located: Boolean(point) || locating,
    loadedAt: clock && Date.parse(clock.now),
    narrowed,
    /** Only the server's own answer can say that there is nothing on. */
    confirmed: going ? marks.isSuccess : Boolean(fresh) && !error,
    error: going ? (marks.isFetching ? undefined : marks.error) : error,
    refreshing,
    pagingSection: paging.isLoading ? paging.originalArgs?.scope : undefined,
    hasMore: (section: Section) => !going && Boolean(fresh?.[section].nextCursor),

    async refresh() {
      setRefreshing(true);
      if (status !== 'off') void dispatch(locate('again'));
      dispatch(api.util.invalidateTags(['Lists']));
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
      setRefreshing(false);
    },

    async loadMore(scope: Section) {
      const args = narrowedArgs ?? here;
      const cursor = fresh?.[scope].nextCursor;
      if (!args || !cursor) return;
      const page = await fetchPage({ ...args, scope, cursor, limit: LIMITS.page.max });
      if (!page.data) return void dispatch(showRefusal(page.error));
      dispatch(
        todayApi.util.updateQueryData(
          'today',
          args,
          (today) => void (today[scope].nextCursor === cursor && appendPage(today[scope], page.data)),
        ),
      );
    },
  };
}
