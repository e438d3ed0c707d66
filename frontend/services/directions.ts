import type { Point } from '@nightlife/contract/distance';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { toastShown } from '@/store/notices';
import type { Thunk } from '@/store/store';
import { openOutside } from './page-address';

export type Destination = Point & { venueName: string };

export function directionsLink({ lat, lng, venueName }: Destination, system: 'ios' | 'android' | 'other'): string {
  const point = `${lat},${lng}`;
  // Brackets would end Android's label early, and encodeURIComponent leaves them.
  const label = encodeURIComponent(venueName).replace(/\(/g, '%28').replace(/\)/g, '%29');
  if (system === 'android') return `geo:${point}?q=${point}(${label})`;
  // Most computers have no app for `geo:`, and Apple's map link opens in any browser.
  return `${system === 'ios' ? 'maps:' : 'https://maps.apple.com/'}?daddr=${point}&q=${label}`;
}

function thisSystem() {
  if (Platform.OS === 'ios' || Platform.OS === 'android') return Platform.OS;
  return /Android/.test(navigator.userAgent) ? 'android' : 'other';
}

export const openDirections =
  (destination: Destination): Thunk =>
  (dispatch) => {
    openOutside(directionsLink(destination, thisSystem())).catch(() => dispatch(toastShown(i18n.t('map.noMapsApp'))));
  };
