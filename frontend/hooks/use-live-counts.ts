import type { GoingState } from '@nightlife/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { watchNights } from '@/services/live';
import { occurrenceKey } from '@/utils/occurrence-key';
import { useAppSelector } from './use-store';

/** Keeps these nights' counts live while this screen is the one in view. */
export function useWatchedNights(nightIds: string[]) {
  const focused = useIsFocused();
  const ids = [...new Set(nightIds)].sort().join();
  useEffect(() => {
    if (focused) watchNights(ids ? ids.split(',') : []);
  }, [focused, ids]);
}

/** A night's counts, including a tap that the server has not yet answered. */
export function useGoingState(night: GoingState & { id: string; occurrenceDate: string | null }): GoingState {
  const going = useAppSelector((state) => state.pendingMarks[occurrenceKey(night)]) ?? night.going;
  const step = Number(going) - Number(night.going);
  return {
    going,
    goingCount: night.goingCount + step,
    universityCount: night.universityCount === null ? null : night.universityCount + step,
  };
}
