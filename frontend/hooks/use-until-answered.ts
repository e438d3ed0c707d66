import { useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import { untilAnswered } from '@/services/connection';
import type { RootState } from '@/store/store';

/** `untilAnswered`, for as long as this component is on screen. */
export function useUntilAnswered() {
  const store = useStore<RootState>();
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);
  return <Outcome extends { error?: unknown }>(send: () => Promise<Outcome>) =>
    untilAnswered(store, send, () => mounted.current);
}
