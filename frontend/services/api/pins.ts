import type { Page, Pin } from '@nightlife/contract';
import { serverTime } from '@/services/clock';
import { byStart } from '@/utils/pin-order';
import { api, call, lists, onceFetched, type ApiState } from './base';
import { isOccurrence } from './today';

export interface PinList {
  items: Pin[];
  etag?: string;
  /** When the server last gave or confirmed them, on its clock. */
  loadedAt: number;
}

// The whole country takes a while on a poor network, and that must not count as being offline.
const TIMEOUT_MS = 60_000;
// About a megabyte. Android cannot read back a value of two.
const MOST_ON_DEVICE = 2000;

export const pinsApi = api.injectEndpoints({
  endpoints: (build) => ({
    pinList: build.query<PinList, void>({
      async queryFn(_, { getState }, __, send) {
        const known = shownPins(getState());
        const { data, error, meta } = await send({
          ...call('GET /nights/pins', undefined),
          timeout: TIMEOUT_MS,
          headers: { 'if-none-match': known?.etag },
          validateStatus: ({ status }) => status === 200 || status === 304,
        });
        if (error) return { error };
        const items = (data as Page<Pin> | null)?.items ?? known!.items;
        return { data: { items, etag: meta?.etag, loadedAt: serverTime() }, meta: {} };
      },
      providesTags: onceFetched('Pins'),
      keepUnusedDataFor: Infinity,
      structuralSharing: false,
    }),
    narrowedPins: build.query({ ...lists('GET /nights/pins'), providesTags: ['Lists'] }),
    pinCards: build.query({ ...lists('GET /nights/cards'), providesTags: ['Lists'] }),
  }),
});

export function shownPins(state: unknown): PinList | undefined {
  return pinsApi.endpoints.pinList.select()(state as ApiState).data;
}

export const keptPin = (state: unknown, id: string, date?: string) =>
  shownPins(state)?.items.find(isOccurrence(id, date));

/** A device keeps the soonest pins. A part of the list has no tag, so that the server sends the whole again. */
export function forDevice(list: PinList): PinList {
  if (list.items.length <= MOST_ON_DEVICE) return list;
  return { items: [...list.items].sort(byStart).slice(0, MOST_ON_DEVICE), loadedAt: list.loadedAt };
}
