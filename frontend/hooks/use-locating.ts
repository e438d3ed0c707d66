import { directionOf, nearestTo } from '@nightlife/contract/distance';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReturnToApp } from '@/services/connection';
import { locate, stopLocating } from '@/services/locator';
import { savePreferences } from '@/services/profile';
import { useCities, useMe } from './use-me';
import { usePlace } from './use-place';
import { useAppDispatch, useAppSelector } from './use-store';

const LOOK_AGAIN_MS = 60_000;

/** While location is on: finds the position, follows moves, and keeps the saved city on the nearest one. */
export function useLocating() {
  const dispatch = useAppDispatch();
  const { locationEnabled, cityId } = useMe();
  const idle = useAppSelector((state) => state.position.status === 'off');
  const { point } = usePlace();
  const cities = useCities();

  useEffect(() => {
    if (locationEnabled && idle) void dispatch(locate('start'));
  }, [locationEnabled, idle, dispatch]);

  useEffect(() => {
    if (!locationEnabled) return;
    const lookAgain = () => void (AppState.currentState !== 'background' && dispatch(locate('again')));
    const timer = setInterval(lookAgain, LOOK_AGAIN_MS);
    const stopReturns = onReturnToApp(lookAgain);
    return () => {
      clearInterval(timer);
      stopReturns();
      dispatch(stopLocating());
    };
  }, [locationEnabled, dispatch]);

  const nearestId =
    point &&
    cities &&
    nearestTo(
      directionOf(point),
      cities.map((city) => ({ id: city.id, direction: directionOf(city) })),
    )?.id;
  useEffect(() => {
    if (nearestId && nearestId !== cityId) void dispatch(savePreferences({ cityId: nearestId }, { quietly: true }));
  }, [nearestId, cityId, dispatch]);
}
