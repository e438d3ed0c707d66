import { useState } from 'react';
import type { ViewToken } from 'react-native';

/** Where the rows around a long list's screen begin. It follows `onReach` in steps, so that not every row sends a request. */
export function useWindowStart(step: number) {
  const [start, setStart] = useState(0);
  const [onReach] = useState(() => (index: number) => setStart(Math.max(0, Math.floor(index / step) - 1) * step));
  return [start, onReach] as const;
}

/** A FlatList's way to call `onReach`. It refuses a function that changes. */
export function useViewableRows(onReach: (index: number) => void) {
  return useState(
    () =>
      ({ viewableItems }: { viewableItems: ViewToken[] }) =>
        onReach(viewableItems[0]?.index ?? 0),
  )[0];
}
