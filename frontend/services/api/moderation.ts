import type { ArtistInput, CityInput, UniversityInput } from '@nightlife/contract';
import { api, call, calls, pages } from './base';

export type CatalogName = 'cities' | 'universities' | 'artists';
export type Verdict = 'nights/:id/hide' | 'nights/:id/restore' | 'users/:id/dismiss';
type CatalogInput = CityInput & UniversityInput & ArtistInput;

const DECIDED = ['Reports', 'Lists', 'Pins', 'Night', 'Artists', 'Friends'] as const;
const CATALOG_CHANGED = ['Catalog', 'Artists', 'Lists', 'Pins', 'Night', 'Reports'] as const;

export const moderationApi = api.injectEndpoints({
  endpoints: (build) => ({
    hiddenNights: build.infiniteQuery({ ...pages('GET /moderation/hidden'), providesTags: ['Reports'] }),
    suspensions: build.infiniteQuery({ ...pages('GET /moderation/suspensions'), providesTags: ['Reports'] }),
    decisions: build.infiniteQuery({ ...pages('GET /moderation/decisions'), providesTags: ['Reports'] }),
    nightCase: build.query({ ...calls('GET /moderation/nights/:id'), providesTags: ['Reports'], keepUnusedDataFor: 0 }),
    decide: build.mutation<null, { id: string; decision: Verdict; reportIds: string[] }>({
      query: ({ id, decision, reportIds }) => call(`POST /moderation/${decision}`, { id, body: { reportIds } }),
      invalidatesTags: DECIDED,
    }),
    suspend: build.mutation({ ...calls('POST /moderation/suspensions'), invalidatesTags: DECIDED }),
    liftSuspension: build.mutation({ ...calls('DELETE /moderation/suspensions/:id'), invalidatesTags: DECIDED }),
    mergeArtist: build.mutation({ ...calls('POST /moderation/artists/:id/merge'), invalidatesTags: CATALOG_CHANGED }),
    // The server checks the row, and names each field at fault.
    saveCatalogRow: build.mutation<unknown, { catalog: CatalogName; id?: string; body: object }>({
      query: ({ catalog, id, body }) =>
        id
          ? call(`PATCH /moderation/${catalog}/:id`, { id, body })
          : call(`POST /moderation/${catalog}`, { body: body as CatalogInput }),
      invalidatesTags: CATALOG_CHANGED,
    }),
    deleteCatalogRow: build.mutation<null, { catalog: CatalogName; id: string }>({
      query: ({ catalog, id }) => call(`DELETE /moderation/${catalog}/:id`, { id }),
      invalidatesTags: CATALOG_CHANGED,
    }),
  }),
});
