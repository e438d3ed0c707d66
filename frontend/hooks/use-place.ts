import { kmBetween, type Point } from '@nightlife/contract/distance';
import { useCity, useMe } from './use-me';
import { useAppSelector, useOffline } from './use-store';

/** Where lists are for: the position if there is one, else the saved city. */
export function usePlace() {
  const { locationEnabled, cityId } = useMe();
  const position = useAppSelector((state) => state.position);
  // A choice cannot be saved offline, and the kept list is more use than a picker.
  const offline = useOffline();
  const point = locationEnabled ? position.point : undefined;
  const status = !locationEnabled ? 'off' : position.status === 'off' ? 'looking' : position.status;
  const place: Point | { cityId: string } | undefined = point ?? (cityId ? { cityId } : undefined);
  const failed = status === 'failed';
  return {
    place,
    point,
    status,
    fault: failed ? position.fault : undefined,
    mustChoose: failed && (!cityId || (Boolean(position.needsChoice) && !offline)),
  };
}

/** From the present position, if there is one. */
export function useDistanceKm({ lat, lng }: { lat: number | null; lng: number | null }): number | undefined {
  const point = useAppSelector((state) => state.position.point);
  return point && lat !== null && lng !== null ? kmBetween(point, { lat, lng }) : undefined;
}

/** What "near" is measured from: the position, else the centre of the saved city. */
export function useOrigin(): Point | undefined {
  const city = useCity(useMe().cityId);
  return usePlace().point ?? city;
}
