import { api, call, calls, pages } from './base';

export const artistsApi = api.injectEndpoints({
  endpoints: (build) => ({
    artists: build.infiniteQuery({ ...pages('GET /artists'), providesTags: ['Artists'] }),
    artist: build.query({ ...calls('GET /artists/:id'), providesTags: ['Artists'] }),
    artistNights: build.infiniteQuery({ ...pages('GET /artists/:id/nights'), providesTags: ['Lists'] }),
    setFollowing: build.mutation<null, { id: string; following: boolean }>({
      query: ({ id, following }) => call(following ? 'POST /artists/:id/follow' : 'DELETE /artists/:id/follow', { id }),
      invalidatesTags: ['Artists', 'Night'],
    }),
  }),
});
