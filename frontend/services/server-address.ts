import type { Route } from '@nightlife/contract';
import { API_PREFIX } from '@nightlife/contract/vocabulary';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { extra, hostUri } = Constants.expoConfig ?? {};
// Without a setting: the page's own server on the web, and in development the computer that runs Expo.
const usual = Platform.OS === 'web' ? window.location.origin : `http://${hostUri?.split(':')[0] ?? 'localhost'}:8000`;

export const SERVER_URL = new URL(typeof extra?.apiUrl === 'string' ? extra.apiUrl : usual).origin;

/** The address of a route that is not called through the cache. */
export const apiUrl = (route: Route) => SERVER_URL + API_PREFIX + route.split(' ')[1]!;
