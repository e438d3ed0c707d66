import { useRef, useState } from 'react';

// Long enough for the tap that lifting the finger makes.
const AFTER_TOUCH_MS = 300;

/** Holds a list's data still while a finger is on it. Spread `touchHandlers` on the list. */
export function useSteady<Value>(value: Value) {
  const [held, setHeld] = useState<{ value: Value }>();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  function hold() {
    clearTimeout(timer.current);
    setHeld((before) => before ?? { value });
  }
  function release() {
    timer.current = setTimeout(() => setHeld(undefined), AFTER_TOUCH_MS);
  }
  return {
    steady: held ? held.value : value,
    touchHandlers: { onTouchStart: hold, onTouchEnd: release, onTouchCancel: release },
  };
}
