import type { OccurrenceRef } from '@nightlife/contract';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';
import { countsHeard } from '@/store/counts';
import { markSettled, markWanted } from '@/store/pending-marks';
import type { Thunk } from '@/store/store';
import { occurrenceKey } from '@/utils/occurrence-key';
import { nightsApi } from './api/nights';
import { watchAgain } from './live';
import { showRefusal } from './refusals';

/** Shows the tap at once. Requests go one at a time until the server has the last tap, so they cannot cross. */
export const tapGoing =
  (occurrence: OccurrenceRef, going: boolean): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const key = occurrenceKey({ id: occurrence.nightId, ...occurrence });
    const wanted = () => getState().pendingMarks[key];
    const alreadySending = wanted() !== undefined;
    dispatch(markWanted({ key, going }));
    if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Medium).catch(() => {});
    if (alreadySending) return;

    try {
      for (let sent, next = wanted(); next !== undefined && next !== sent; sent = next, next = wanted()) {
        const counts = await dispatch(nightsApi.endpoints.setGoing.initiate({ ...occurrence, going: next })).unwrap();
        dispatch(countsHeard({ updates: [{ ...occurrence, ...counts }], at: performance.now() }));
      }
    } catch (error) {
      dispatch(showRefusal(error));
    }
    dispatch(markSettled(key));
    // Live updates were set aside meanwhile.
    watchAgain();
    dispatch(nightsApi.util.invalidateTags(['Going', { type: 'Night', id: occurrence.nightId }]));
  };
