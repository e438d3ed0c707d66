import type { Pin } from '@nightlife/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { pinsApi } from '@/services/api/pins';
import { useKeptFresh } from './use-kept-fresh';
import { useWatchedNights } from './use-live-counts';
import { useWindowStart } from './use-window-start';

const STEP = 25;

const keyOf = ({ id, sequence }: Pin) => `${id}:${sequence}`;

/** The cards, with live counts, of the pins near the screen. `rows` is the list, with gaps for its headings. */
export function usePinCards(rows: (Pin | undefined)[]) {
  const [start, onReach] = useWindowStart(STEP);
  const pins = rows.slice(start, start + 3 * STEP).flatMap((pin) => pin ?? []);
  const query = pinsApi.usePinCardsQuery(pins.length > 0 ? { occurrences: pins.map(keyOf) } : skipToken);
  useKeptFresh(query);
  useWatchedNights(pins.map(({ id }) => id));
  return { onReach, cardOf: (pin: Pin) => query.data?.find((card) => keyOf(card) === keyOf(pin)) };
}
