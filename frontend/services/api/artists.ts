import type { Artist, Card, Page } from '@nightlife/contract';
import { api, paged } from './base';
import type { ListPlace } from './nights';

type ArtistFilter = { q?: string; following?: boolean };
type ArtistPlace = ListPlace & { id: string };

const artistPath = (id: string) => `/artists/${encodeURIComponent(id)}`;

export const artistsApi = api.injectEndpoints({
  endpoints: (build) => ({
    artists: build.infiniteQuery<Page<Artist>, ArtistFilter, string | null>({
      ...paged((params: ArtistFilter) => ({ path: '/artists', params })),
      providesTags: ['Artists'],
    }),
    artist: build.query<Artist, string>({ query: (id) => ({ path: artistPath(id) }), providesTags: ['Artists'] }),
    artistNights: build.infiniteQuery<Page<Card>, ArtistPlace, string | null>({
      ...paged(({ id, ...params }: ArtistPlace) => ({ path: `${artistPath(id)}/nights`, params })),
      providesTags: ['Lists'],
    }),
    setFollowing: build.mutation<null, { id: string; following: boolean }>({
      query: ({ id, following }) => ({ path: `${artistPath(id)}/follow`, method: following ? 'POST' : 'DELETE' }),
      invalidatesTags: ['Artists', 'Night'],
    }),
  }),
});
