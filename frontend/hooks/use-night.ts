import type { NightDetail } from '@nightlife/contract';
import { SECTIONS } from '@nightlife/contract/vocabulary';
import { nightsApi } from '@/services/api/nights';
import { asRefusal } from '@/services/refusals';
import { useWatchedNights } from './use-live-counts';
import { usePlace } from './use-place';
import { useRefetchOnFocus } from './use-refetch-on-focus';
import { useAppSelector } from './use-store';

/** A night's detail. Until it loads, and offline, its card from the kept list stands in, and `whole` is false. */
export function useNight(id: string, occurrenceDate?: string) {
  const { point } = usePlace();
  const query = nightsApi.useNightQuery({ id, occurrenceDate, ...point });
  const kept = useAppSelector((state) => state.saved.lastToday);
  useRefetchOnFocus(query.refetch);
  useWatchedNights(query.data ? [query.data.id] : []);

  const missing = query.error !== undefined && ['not_found', 'invalid'].includes(asRefusal(query.error).code);
  // While only the position changed, the earlier answer is still this night's.
  const loaded = query.currentData ?? (query.data?.id === id ? query.data : undefined);
  const card =
    kept &&
    SECTIONS.flatMap((section) => kept.today[section].items).find(
      (one) => one.id === id && one.occurrenceDate === (occurrenceDate ?? one.occurrenceDate),
    );
  const fromCard: NightDetail | undefined = card && {
    ...card,
    posterUrl: null,
    address: null,
    status: 'published',
    lineup: [],
    friendsGoing: [],
  };

  return {
    query,
    missing,
    night: missing ? undefined : (loaded ?? fromCard),
    whole: Boolean(loaded),
    loadedAt: loaded ? query.fulfilledTimeStamp : kept?.loadedAt,
  };
}
