import { kmBetween } from '@nightlife/contract/distance';
import { positionChanged, type LocationFault } from '@/store/position';
import type { Thunk } from '@/store/store';
import { FIX_TIMEOUT_MS, isPermissionOpen, readPosition } from './device-position';
import { savePreferences } from './profile';

const SLOW_AFTER_MS = 1500;
// A fix wanders. Less than this is not a move, and does not reload the list.
const MOVE_KM = 0.15;

const toThreeDecimals = (degrees: number) => Math.round(degrees * 1000) / 1000;

// Raised by every choice, so that a fix which arrives after one changes nothing.
let choice = 0;

export const stopLocating = (): Thunk => (dispatch) => {
  choice++;
  dispatch(positionChanged({ status: 'off' }));
};

/** `asked` is the person's own request, `start` the app opening, and `again` a quiet look for a move. */
export const locate =
  (reason: 'asked' | 'start' | 'again'): Thunk<Promise<void>> =>
  async (dispatch, getState) => {
    const mine = reason === 'again' ? choice : ++choice;
    const position = () => getState().position;
    const isWaiting = () => mine === choice && ['looking', 'slow'].includes(position().status);
    function fail(fault: LocationFault) {
      const refused = fault === 'denied' || fault === 'blocked' || (fault === 'servicesOff' && reason === 'asked');
      dispatch(
        positionChanged({
          status: 'failed',
          fault,
          needsChoice: reason === 'again' ? position().needsChoice : refused,
        }),
      );
    }

    const timers = [];
    if (reason !== 'again') {
      dispatch(positionChanged({ status: 'looking' }));
      timers.push(setTimeout(() => isWaiting() && dispatch(positionChanged({ status: 'slow' })), SLOW_AFTER_MS));
      timers.push(setTimeout(() => isWaiting() && fail('noFix'), FIX_TIMEOUT_MS));
    }
    const reading = await readPosition({
      ask: reason === 'asked' || (reason === 'start' && (await isPermissionOpen())),
    });
    timers.forEach(clearTimeout);
    if (mine !== choice) return;

    const known = position().point;
    if (typeof reading === 'string') {
      // Indoors a fix comes and goes, and the last one is still the best guess.
      if (reading !== 'noFix' || !known) fail(reading);
    } else if (!known || kmBetween(known, reading) >= MOVE_KM) {
      dispatch(
        positionChanged({
          status: 'found',
          point: { lat: toThreeDecimals(reading.lat), lng: toThreeDecimals(reading.lng) },
        }),
      );
    }
  };

export const chooseLocation = (): Thunk => (dispatch) => {
  void dispatch(locate('asked'));
  void dispatch(savePreferences({ locationEnabled: true }));
};

export const chooseCity =
  (cityId: string): Thunk =>
  (dispatch) => {
    void dispatch(savePreferences({ cityId, locationEnabled: false }));
    dispatch(stopLocating());
  };
