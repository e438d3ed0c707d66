import type { ArtistInput, CityInput, UniversityInput } from '@nightlife/contract';
import { api, call, pages } from './base';

export type CatalogName = 'cities' | 'universities' | 'artists';
type CatalogInput = CityInput & UniversityInput & ArtistInput;

export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    reports: build.infiniteQuery({ ...pages('GET /moderation/reports'), providesTags: ['Reports'] }),
    decideNight: build.mutation<null, { nightId: string; decision: 'hide' | 'restore' }>({
      query: ({ nightId, decision }) => call(`POST /moderation/nights/:id/${decision}`, { id: nightId }),
      invalidatesTags: ['Reports', 'Lists', 'Night'],
    }),
    // The server checks the row, and names each field at fault.
    saveCatalogRow: build.mutation<unknown, { catalog: CatalogName; id?: string; body: object }>({
      query: ({ catalog, id, body }) =>
        id
          ? call(`PATCH /moderation/${catalog}/:id`, { id, body })
          : call(`POST /moderation/${catalog}`, { body: body as CatalogInput }),
      invalidatesTags: ['Catalog', 'Artists'],
    }),
    deleteCatalogRow: build.mutation<null, { catalog: CatalogName; id: string }>({
      query: ({ catalog, id }) => call(`DELETE /moderation/${catalog}/:id`, { id }),
      invalidatesTags: ['Catalog', 'Artists'],
    }),
  }),
});
