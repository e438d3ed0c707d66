import type { Card, GoingState, OccurrenceRef } from '@nightlife/contract';
import { SECTIONS } from '@nightlife/contract/vocabulary';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform } from 'react-native';
import { markSettled, markWanted } from '@/store/pending-marks';
import type { Thunk } from '@/store/store';
import { occurrenceKey } from '@/utils/occurrence-key';
import { nightsApi } from './api/nights';
import { showRefusal } from './refusals';

type Change = OccurrenceRef & { counts: Partial<GoingState> };

/** Writes counts into every loaded card and detail of those occurrences. */
export const patchCounts =
  (changes: Change[]): Thunk =>
  (dispatch, getState) => {
    const byKey = new Map(
      changes.map(({ nightId, occurrenceDate, counts }) => [occurrenceKey({ id: nightId, occurrenceDate }), counts]),
    );
    const patch = (night: Pick<Card, 'id'> & { occurrenceDate: string | null }) =>
      void Object.assign(night, byKey.get(occurrenceKey(night)));
    const { selectCachedArgsForQuery, updateQueryData } = nightsApi.util;
    for (const args of selectCachedArgsForQuery(getState(), 'today')) {
      dispatch(
        updateQueryData('today', args, (today) => SECTIONS.forEach((section) => today[section].items.forEach(patch))),
      );
    }
    for (const args of selectCachedArgsForQuery(getState(), 'night')) dispatch(updateQueryData('night', args, patch));
  };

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
        dispatch(patchCounts([{ ...occurrence, counts }]));
      }
    } catch (error) {
      dispatch(showRefusal(error));
    }
    dispatch(markSettled(key));
    // Live updates were set aside meanwhile.
    dispatch(nightsApi.util.invalidateTags([{ type: 'Night', id: occurrence.nightId }]));
  };
