import type { GoingState } from '@nightlife/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { watchNights } from '@/services/live';
import { NOBODY } from '@/store/counts';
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

/** An occurrence's counts, including a tap that the server has not yet answered. */
export function useGoingState(night: { id: string; occurrenceDate: string | null }): GoingState {
  const key = occurrenceKey(night);
  return useAppSelector(({ counts, pendingMarks }) => {
    const { going, goingCount, universityCount } = counts[key] ?? NOBODY;
    const step = Number(pendingMarks[key] ?? going) - Number(going);
    return {
      going: pendingMarks[key] ?? going,
      goingCount: goingCount + step,
      universityCount: universityCount === null ? null : universityCount + step,
    };
  }, shallowEqual);
}
