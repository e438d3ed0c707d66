import type { Page, Report } from '@nightlife/contract';
import { api, paged } from './base';

export type CatalogName = 'cities' | 'universities' | 'artists';

export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    reports: build.infiniteQuery<Page<Report>, void, string | null>({
      ...paged(() => ({ path: '/moderation/reports' })),
      providesTags: ['Reports'],
    }),
    decideNight: build.mutation<null, { nightId: string; decision: 'hide' | 'restore' }>({
      query: ({ nightId, decision }) => ({ path: `/moderation/nights/${nightId}/${decision}`, method: 'POST' }),
      invalidatesTags: ['Reports', 'Lists', 'Night'],
    }),
    saveCatalogRow: build.mutation<unknown, { catalog: CatalogName; id?: string; body: object }>({
      query: ({ catalog, id, body }) =>
        id
          ? { path: `/moderation/${catalog}/${id}`, method: 'PATCH', body }
          : { path: `/moderation/${catalog}`, method: 'POST', body },
      invalidatesTags: ['Catalog', 'Artists'],
    }),
    deleteCatalogRow: build.mutation<null, { catalog: CatalogName; id: string }>({
      query: ({ catalog, id }) => ({ path: `/moderation/${catalog}/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Catalog', 'Artists'],
    }),
  }),
});
