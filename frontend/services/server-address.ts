import { API_PREFIX } from '@nightlife/contract/vocabulary';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra, hostUri } = Constants.expoConfig ?? {};
// Without a setting: the page's own server on the web, and in development the computer that runs Expo.
const usual = Platform.OS === 'web' ? window.location.origin : `http://${hostUri?.split(':')[0] ?? 'localhost'}:8000`;

export const SERVER_URL = new URL(typeof extra?.apiUrl === 'string' ? extra.apiUrl : usual).origin;

export type QueryParams = Record<string, string | number | boolean | null | undefined>;

export function apiUrl(path: string, params: QueryParams = {}): string {
  const given = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  const query = new URLSearchParams(given.map(([name, value]) => [name, String(value)])).toString();
  return `${SERVER_URL}${API_PREFIX}${path}${query && '?'}${query}`;
}
