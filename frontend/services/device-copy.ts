import type { GoingState } from '@nightlife/contract';
import debounce from 'lodash.debounce';
import { countsLoaded, NOBODY } from '@/store/counts';
import type { RootState, Store, Thunk } from '@/store/store';
import { occurrenceKey } from '@/utils/occurrence-key';
import { accountApi } from './api/account';
import { api } from './api/base';
import { catalogApi } from './api/catalog';
import { friendsApi } from './api/friends';
import { forDevice, pinsApi, type PinList } from './api/pins';
import { keptCards, todayApi } from './api/today';
import { readPart, writePart } from './device-storage';

// The answers that are kept on the device, so that the app opens at once and works offline. Each is stored under its
// endpoint's name. Devices hold what earlier releases stored, `pins` among it: rename a part if its form changes.
const KEPT = {
  me: accountApi.endpoints.me.select(),
  alerts: accountApi.endpoints.alerts.select(),
  cities: catalogApi.endpoints.cities.select(),
  universities: catalogApi.endpoints.universities.select(),
  friends: friendsApi.endpoints.friends.select(),
  pinList: pinsApi.endpoints.pinList.select(),
  today: todayApi.endpoints.today.select({}),
  myGoing: todayApi.endpoints.myGoing.select(),
};

/** Puts the device's copy into the cache, where the server's answers will replace it. */
export const restoreCopy =
  (token: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    const names = Object.keys(KEPT);
    const [counts, ...values] = await Promise.all(['counts', ...names].map((name) => readPart(token, name)));
    const entries = names.map((endpointName, at) => ({
      endpointName,
      arg: endpointName === 'today' ? {} : undefined,
      value: values[at],
    }));
    dispatch(countsLoaded({ counts: (counts ?? {}) as Record<string, GoingState>, askedAt: 0 }));
    dispatch(api.util.upsertQueryEntries(entries.filter(({ value }) => value) as never));
  };

function keptPartOf(name: string, data: unknown) {
  // The position is not kept.
  if (name === 'today') return { ...(data as object), asked: undefined };
  return name === 'pinList' ? forDevice(data as PinList) : data;
}

function keptCounts(state: RootState): Record<string, GoingState> {
  return Object.fromEntries(
    keptCards(state).map((card) => {
      const { going, goingCount, universityCount } = state.counts[occurrenceKey(card)] ?? NOBODY;
      return [occurrenceKey(card), { going, goingCount, universityCount }];
    }),
  );
}

/** Keeps the device's copy in step with the cache. Returns the function that stops it. */
export function keepCopy(store: Store): () => void {
  const written = new Map<string, unknown>();
  function write() {
    const state = store.getState();
    const { token } = state.session;
    if (!token) return written.clear();
    const writeChanged = (name: string, source: unknown, toJson: () => string) => {
      if (source && source !== written.get(name)) void writePart(token, name, toJson());
      written.set(name, source);
    };
    for (const [name, select] of Object.entries(KEPT)) {
      const { data } = select(state);
      writeChanged(name, data, () => JSON.stringify(keptPartOf(name, data)));
    }
    const counts = JSON.stringify(keptCounts(state));
    writeChanged('counts', counts, () => counts);
  }
  return store.subscribe(debounce(write, 250, { maxWait: 10_000 }));
}
