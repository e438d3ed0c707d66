import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { preloadBundles } from '@/navigation/deferred';
import { pinsApi } from '@/services/api/pins';
import { shownToday } from '@/services/api/today';
import { connectLive } from '@/services/live';
import { keepAppOffline } from '@/services/releases';
import { useAppDispatch, useAppSelector, useOffline } from './use-store';

const DRAWING_MS = 100;
const LIST_WAIT_MS = 1500;
const IDLE_AFTER_MS = 3000;
const PINS_EVERY_MS = 10 * 60_000;

function useElapsed(ms: number, started = true): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    if (!started) return;
    const timer = setTimeout(setElapsed, ms, true);
    return () => clearTimeout(timer);
  }, [ms, started]);
  return elapsed;
}

/** What a signed-in app does besides its screens, once that no longer delays the first of them. */
export function useBackgroundWork() {
  const dispatch = useAppDispatch();
  const token = useAppSelector((state) => state.session.token);
  const offline = useOffline();
  const listed = useAppSelector((state) => Boolean(shownToday(state)?.asked));
  const drawn = [useElapsed(DRAWING_MS, listed), useElapsed(LIST_WAIT_MS)].includes(true);
  const idle = useElapsed(IDLE_AFTER_MS);

  // Held here, so that the map works offline for someone who has only used Today.
  pinsApi.usePinListQuery(idle ? undefined : skipToken, {
    pollingInterval: PINS_EVERY_MS,
    selectFromResult: () => ({}),
  });
  useEffect(() => (token && drawn ? dispatch(connectLive(token)) : undefined), [token, drawn, dispatch]);
  useEffect(() => {
    if (Platform.OS === 'web' && idle && !offline) void preloadBundles().then(keepAppOffline);
  }, [idle, offline]);
}
