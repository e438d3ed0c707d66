import { useMemo } from 'react';
import { Platform } from 'react-native';
import { accountApi } from '@/services/api/account';
import { nightsApi } from '@/services/api/nights';
import { useKeptFresh } from './use-kept-fresh';
import { useNow } from './use-now';

/** The unended nights' pins. */
export function usePins() {
  const query = nightsApi.usePinsQuery();
  const kept = query.data;
  const now = useNow();
  useKeptFresh(query);
  // The list changes only when a night ends, and not with every tick, so the map is not drawn again for nothing.
  const lastEnd =
    kept?.reduce((last, { endAt }) => (Date.parse(endAt) <= now && endAt > last ? endAt : last), '') ?? '';
  const pins = useMemo(() => kept?.filter(({ endAt }) => endAt > lastEnd), [kept, lastEnd]);
  return { query, pins };
}

/** Undefined until the server has answered or failed to; null when there is no token. */
export function useMapboxToken(): string | null | undefined {
  const { data, isError } = accountApi.useAppConfigQuery(undefined, { refetchOnMountOrArgChange: false });
  if (!data) return isError ? null : undefined;
  return Platform.OS === 'web' ? data.mapboxToken : data.mapboxPhoneToken;
}
