import type { AddressMatch, NewNight, NightDetail, NightSummary, Page } from '@nightlife/contract';
import type { Point } from '@nightlife/contract/distance';
import { api, itemsOf, paged } from './base';

export const organizingApi = api.injectEndpoints({
  endpoints: (build) => ({
    myNights: build.infiniteQuery<Page<NightSummary>, void, string | null>({
      ...paged(() => ({ path: '/me/nights' })),
      providesTags: ['MyNights'],
    }),
    addresses: build.query<AddressMatch[], string>({
      query: (q) => ({ path: '/geo/search', params: { q } }),
      transformResponse: itemsOf<AddressMatch>,
    }),
    describePoint: build.mutation<Omit<AddressMatch, 'label'>, Point>({
      query: (point) => ({ path: '/geo/point', params: { ...point } }),
    }),
    uploadPoster: build.mutation<{ posterUrl: string }, Blob>({
      query(file) {
        const body = new FormData();
        body.append('file', file);
        return { path: '/posters', method: 'POST', body };
      },
    }),
    saveNight: build.mutation<NightDetail, { id?: string; body: NewNight }>({
      query: ({ id, body }) =>
        id ? { path: `/nights/${id}`, method: 'PATCH', body } : { path: '/nights', method: 'POST', body },
      invalidatesTags: (night) => (night ? ['MyNights', 'Lists', 'Night', 'Artists'] : []),
    }),
    deleteNight: build.mutation<null, string>({
      query: (id) => ({ path: `/nights/${id}`, method: 'DELETE' }),
      invalidatesTags: ['MyNights', 'Lists'],
    }),
  }),
});
