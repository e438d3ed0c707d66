import { useEffect } from 'react';
import { AppState } from 'react-native';
import { onReturnToApp } from '@/services/connection';
import { locate, stopLocating } from '@/services/locator';
import { useMe } from './use-me';
import { useAppDispatch, useAppSelector } from './use-store';

const LOOK_AGAIN_MS = 60_000;

/** While location is on: finds the position and follows moves. */
export function useLocating() {
  const dispatch = useAppDispatch();
  const { locationEnabled } = useMe();
  const idle = useAppSelector((state) => state.position.status === 'off');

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
}
