import type { NightType, Section } from '@nightlife/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { appendPage, nightsApi, type TodayArgs } from '@/services/api/nights';
import { locate } from '@/services/locator';
import { showRefusal } from '@/services/refusals';
import { todayLoaded } from '@/store/saved';
import { cardsAt } from '@/utils/today-rows';
import { useMe } from './use-me';
import { useNow } from './use-now';
import { usePlace } from './use-place';
import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useAppDispatch, useAppSelector } from './use-store';

export interface TodayFilters {
  types: NightType[];
  myUniversity: boolean;
}

const HOUR_MS = 60 * 60_000;

/** The Today list: the server's answer when there is one, and until then the last one kept on the device. */
export function useToday(filters: TodayFilters) {
  const dispatch = useAppDispatch();
  const now = useNow();
  const { cityId, universityId } = useMe();
  const { place, point, status } = usePlace();
  const kept = useAppSelector((state) => state.saved.lastToday);
  const [refreshing, setRefreshing] = useState(false);

  const myUniversity = filters.myUniversity && universityId !== null;
  const filtered = myUniversity || filters.types.length > 0;
  // A fix usually comes in a moment. Waiting for it saves a call, and a list that would be replaced at once.
  const awaitingFix = status === 'looking' || (status === 'slow' && kept?.located);
  const args: TodayArgs | undefined =
    place && !awaitingFix
      ? { ...place, type: filters.types.join() || undefined, myUniversity: myUniversity || undefined }
      : undefined;

  const query = nightsApi.useTodayQuery(args ?? skipToken);
  const [fetchPage, paging] = nightsApi.useNextPageMutation();
  const { currentData: fresh, fulfilledTimeStamp, error, isFetching } = query;
  const reload = async () => void (args && (await query.refetch()));
  useRefetchOnFocus(reload);
  useOnChange(Math.floor(now / HOUR_MS), reload);

  const located = point !== undefined;
  useEffect(() => {
    if (fresh && fulfilledTimeStamp && !filtered)
      dispatch(todayLoaded({ today: fresh, located, loadedAt: fulfilledTimeStamp }));
  }, [fresh, fulfilledTimeStamp, filtered, located, dispatch]);

  const keptFits =
    kept && (kept.located ? status !== 'off' && status !== 'failed' : kept.today.nearestCityId === cityId);
  const stopgap = !myUniversity && (keptFits || error) ? kept : undefined;
  const shown = fresh ? { today: fresh, located, loadedAt: fulfilledTimeStamp } : stopgap;

  return {
    shown,
    cards: shown && cardsAt(shown.today, now, ({ type }) => filters.types.length === 0 || filters.types.includes(type)),
    filtered,
    /** Only the server's own answer can say that there is nothing on. */
    confirmed: Boolean(fresh) && !error,
    error: isFetching ? undefined : error,
    refreshing,
    pagingSection: paging.isLoading ? paging.originalArgs?.section : undefined,
    hasMore: (section: Section) => Boolean(fresh?.[section].nextCursor),

    async refresh() {
      setRefreshing(true);
      if (status !== 'off') void dispatch(locate('again'));
      await reload();
      setRefreshing(false);
    },

    async loadMore(section: Section) {
      const cursor = fresh?.[section].nextCursor;
      if (!args || !cursor) return;
      const page = await fetchPage({ args, section, cursor });
      if (!page.data) return void dispatch(showRefusal(page.error));
      dispatch(
        nightsApi.util.updateQueryData(
          'today',
          args,
          (today) => void (today[section].nextCursor === cursor && appendPage(today[section], page.data)),
        ),
      );
    },
  };
}

// The server sorts nights into Tonight and Weekend anew at midnight, which is on the hour in every zone.
function useOnChange(value: number, handler: () => unknown) {
  const seen = useRef(value);
  const onChange = useEffectEvent(handler);
  useEffect(() => {
    if (seen.current !== value) onChange();
    seen.current = value;
  }, [value]);
}
