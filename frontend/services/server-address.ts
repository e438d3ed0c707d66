import type { Language, LegalPage, Route } from '@nightlife/contract';
import { API_PREFIX } from '@nightlife/contract/vocabulary';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

function serverAddress(): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const setting = typeof extra?.apiUrl === 'string' ? extra.apiUrl : '';
  // A built web app is served by its own server, whatever the phones were given.
  if (Platform.OS === 'web') return (__DEV__ && setting) || window.location.origin;
  // Only in development can it be missing, and then the server is on the computer that runs Expo.
  return setting || `http://${hostUri?.split(':')[0]}:8000`;
}

export const SERVER_URL = new URL(serverAddress()).origin;

/** The address of a route that is not called through the cache. */
export const apiUrl = (route: Route) => SERVER_URL + API_PREFIX + route.split(' ')[1]!;

export const legalUrl = (page: LegalPage, language: Language) => `${SERVER_URL}/legal/${page}?lang=${language}`;
