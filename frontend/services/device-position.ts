import type { Point } from '@nightlife/contract/distance';
import * as Location from 'expo-location';
import type { LocationFault } from '@/store/position';

export const FIX_TIMEOUT_MS = 10_000;

/** One reading of where the device is. It may never settle, so the caller keeps the time. */
export async function readPosition({
  ask,
  exact = false,
}: {
  ask: boolean;
  exact?: boolean;
}): Promise<Point | LocationFault> {
  try {
    const { status, canAskAgain } = await (ask
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    // With services off, iOS reports the permission as denied too.
    if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff';
    if (status !== 'granted') return canAskAgain ? 'denied' : 'blocked';
    // `maximumAge` is for the web, which would otherwise give its first position for ever.
    const options = { accuracy: exact ? Location.Accuracy.High : Location.Accuracy.Balanced, maximumAge: 0 };
    const { coords } = await Location.getCurrentPositionAsync(options);
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'noFix';
  }
}

/** Whether the system has yet to ask, or has forgotten a permission that was given just once. */
export const isPermissionOpen = () =>
  Location.getForegroundPermissionsAsync().then(
    ({ status }) => status === 'undetermined',
    () => false,
  );
