import { directionsLink, systemOfBrowser, type Destination } from '@nightlife/contract/directions';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import { toastShown } from '@/store/notices';
import type { Thunk } from '@/store/store';
import { openOutside } from './page-address';

const thisSystem = () =>
  Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : systemOfBrowser(navigator.userAgent);

export const openDirections =
  (destination: Destination): Thunk =>
  (dispatch) => {
    openOutside(directionsLink(destination, thisSystem())).catch(() => dispatch(toastShown(i18n.t('map.noMapsApp'))));
  };
