import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

const DEADLINE_MS = 10_000;

/**
 * Calls `onFailure` unless the returned function is called in time. A map's own errors say too little: Android reports
 * none, and iOS and Leaflet report each lost tile.
 */
export function useTileDeadline(onFailure: () => void): () => void {
  const [loaded, setLoaded] = useState(false);
  const focused = useIsFocused();
  const fail = useEffectEvent(onFailure);
  useEffect(() => {
    if (loaded || !focused) return;
    const timer = setTimeout(() => fail(), DEADLINE_MS);
    return () => clearTimeout(timer);
  }, [loaded, focused]);
  return () => setLoaded(true);
}
