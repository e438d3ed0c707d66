import type { Pin, Section } from '@nightlife/contract';
import { SECTIONS } from '@nightlife/contract/vocabulary';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { pinsApi } from '@/services/api/pins';
import { cardsOf, shownToday, todayApi, todayLoadedAt } from '@/services/api/today';
import { sectionAt } from '@/utils/today-sections';
import { useFilters } from './use-filters';
import { useKeptFresh } from './use-kept-fresh';
import { useNow } from './use-now';
import { useAppSelector, useOffline } from './use-store';

const PERIODS = { tonight: ['now', 'later', 'tonight'], weekend: ['weekend'], all: SECTIONS } as const;
export type Period = keyof typeof PERIODS;

/** The same array for as long as it has the same pins, so that the clock's tick does not gather them all again. */
function useUnchanged(pins: Pin[] | undefined) {
  const [kept, setKept] = useState(pins);
  if (shallowEqual(kept, pins)) return kept;
  setKept(pins);
  return pins;
}

/** The unended nights that the chips keep. Where the server's pins are not to be had, Today's cards stand in. */
export function usePins(period: Period) {
  const now = useNow();
  const offline = useOffline();
  const { going, friendsGoing, myUniversity, narrowed, hasType, passes } = useFilters();
  const today = useAppSelector(shownToday);
  const todayAt = useAppSelector(todayLoadedAt);

  const byServer = !going && (friendsGoing || myUniversity);
  const all = pinsApi.usePinListQuery();
  const some = pinsApi.useNarrowedPinsQuery(byServer ? { friendsGoing, myUniversity } : skipToken);
  const marks = todayApi.useMyGoingQuery(going ? undefined : skipToken);
  const query = going ? marks : byServer ? some : all;
  useKeptFresh(query);

  const fetched = going ? marks.data?.filter(passes) : (byServer ? some.currentData : all.data?.items)?.filter(hasType);
  const standIn = !fetched && !going && offline && today ? cardsOf(today).filter(passes) : undefined;
  const sections: readonly (Section | undefined)[] = PERIODS[period];
  return {
    query,
    pins: useUnchanged((fetched ?? standIn)?.filter((pin) => sections.includes(sectionAt(pin, now, today?.clock)))),
    /** Only the server's own answer can say that there is nothing on. */
    confirmed: Boolean(fetched) && !query.error && !offline,
    filtered: going || narrowed || period !== 'all',
    loadedAt: query === all && fetched ? all.data?.loadedAt : todayAt,
  };
}
