import type { OccurrenceRef } from '@nightlife/contract';
import { api, call, composed, pages, type Answer, type ApiState } from './base';
import { keptPin } from './pins';
import { keptCard } from './today';

export type NightView = Answer<'GET /nights/:id'>;

interface NightArgs {
  id: string;
  date?: string;
}

export const nightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    searchNights: build.infiniteQuery({ ...pages('GET /nights/search'), providesTags: ['Lists'] }),
    night: build.query({
      ...composed((get, { id, date }: NightArgs, getState) => {
        // An occurrence that is known already is asked for by its number, and so is followed if it has moved.
        const known = date
          ? (shownNight(getState(), { id, date }) ?? keptCard(getState(), id, date) ?? keptPin(getState(), id, date))
          : undefined;
        return get('GET /nights/:id', known ? { id, sequence: known.sequence } : { id, occurrenceDate: date });
      }),
      providesTags: (_, __, { id }) => [{ type: 'Night', id }],
      keepUnusedDataFor: 0,
    }),
    dates: build.infiniteQuery({
      ...pages('GET /nights/:id/dates'),
      providesTags: (_, __, { id }) => [{ type: 'Night', id }],
    }),
    setGoing: build.mutation<Answer<'POST /nights/:id/going'>, OccurrenceRef & { going: boolean }>({
      query: ({ nightId: id, occurrenceDate, going }) =>
        call(going ? 'POST /nights/:id/going' : 'DELETE /nights/:id/going', { id, occurrenceDate }),
    }),
  }),
});

function shownNight(state: unknown, args: NightArgs): NightView | undefined {
  return nightsApi.endpoints.night.select(args)(state as ApiState).data;
}
