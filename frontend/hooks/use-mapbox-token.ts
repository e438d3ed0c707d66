import { Platform } from 'react-native';
import { accountApi } from '@/services/api/account';

/** Undefined until the server has answered or failed to; null when there is no token. */
export function useMapboxToken(): string | null | undefined {
  const { data, isError } = accountApi.useAppConfigQuery(undefined, { refetchOnMountOrArgChange: false });
  if (!data) return isError ? null : undefined;
  return Platform.OS === 'web' ? data.mapboxToken : data.mapboxPhoneToken;
}
