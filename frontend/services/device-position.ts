import type { Point } from '@nightlife/contract/distance';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationFault } from '@/store/position';

export const FIX_TIMEOUT_MS = 10_000;
const BROWSER_REFUSED = 1;

/** `accuracyM` is how far out it may be. */
export type Reading = Point & { accuracyM: number };

// Safari goes on saying "prompt" after the person has allowed it.
let browserAllowed = false;

/** One reading of where the device is. It may never settle, so the caller keeps the time. */
export async function readPosition({
  ask,
  exact = false,
}: {
  ask: boolean;
  exact?: boolean;
}): Promise<Reading | LocationFault> {
  try {
    const { status, canAskAgain } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    // With services off, iOS reports the permission as denied too.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    const allowed = status === 'granted' || (status === 'undetermined' && browserAllowed);
    browserAllowed = allowed && Platform.OS === 'web';
    if (!allowed) return canAskAgain ? 'denied' : 'blocked';

    const options = {
      accuracy: exact ? Location.Accuracy.High : Location.Accuracy.Balanced,
      // Closing Android's dialog counts as returning to the app, which reads the position again.
      mayShowUserSettingsDialog: ask,
      // The web would otherwise give its first position for ever.
      maximumAge: 0,
    };
    const { coords } = await Location.getCurrentPositionAsync(options);
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy ?? Infinity };
  } catch (error) {
    if ((error as { code?: unknown }).code !== BROWSER_REFUSED) return 'noFix';
    browserAllowed = false;
    return 'denied';
  }
}

/** Whether the system has yet to ask, or has forgotten a permission that was given just once. */
export const isPermissionOpen = () =>
  Location.getForegroundPermissionsAsync().then(
    ({ status }) => status === 'undetermined',
    () => false,
  );
