import { useSyncExternalStore } from 'react';
import { serverTime } from '@/services/clock';

// Read each second and rounded, so that screens redraw rarely but catch up at once after the phone slept.
const STEP_MS = 10_000;
const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((notify) => notify()), 1000);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

export const useNow = () => useSyncExternalStore(subscribe, () => Math.floor(serverTime() / STEP_MS) * STEP_MS);
