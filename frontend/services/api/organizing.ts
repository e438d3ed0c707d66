import { api, calls, composed, lists, pages } from './base';

// After a failure too: it may be only the answer that was lost.
const AFTER_AN_EDIT = ['MyNights', 'Lists', 'Pins', 'Night', 'Artists'] as const;

export const organizingApi = api.injectEndpoints({
  endpoints: (build) => ({
    myNights: build.infiniteQuery({ ...pages('GET /me/nights'), providesTags: ['MyNights'] }),
    /** Untagged, so that it does not change under the form. With no date it gives the next one that can be edited. */
    editedNight: build.query({
      ...composed(async (get, { id, date }: { id: string; date?: string }) => {
        const night = await get('GET /nights/:id', { id, occurrenceDate: date });
        const next = night.editable?.occurrenceDate;
        return date || !next || next === night.occurrenceDate
          ? night
          : get('GET /nights/:id', { id, occurrenceDate: next });
      }),
      keepUnusedDataFor: 0,
    }),
    rereadNight: build.mutation(calls('GET /nights/:id')),
    impact: build.mutation(calls('GET /nights/:id/impact')),
    addresses: build.query(lists('GET /geo/search')),
    point: build.query(calls('GET /geo/point')),
    uploadPoster: build.mutation(calls('POST /posters')),
    createNight: build.mutation({ ...calls('POST /nights'), invalidatesTags: AFTER_AN_EDIT }),
    updateNight: build.mutation({ ...calls('PATCH /nights/:id'), invalidatesTags: AFTER_AN_EDIT }),
    updateDate: build.mutation({ ...calls('PATCH /nights/:id/dates/:date'), invalidatesTags: AFTER_AN_EDIT }),
    deleteNight: build.mutation({ ...calls('DELETE /nights/:id'), invalidatesTags: AFTER_AN_EDIT }),
    cancelDate: build.mutation({ ...calls('DELETE /nights/:id/dates/:date'), invalidatesTags: AFTER_AN_EDIT }),
  }),
});
