import type { FriendCircle, Person, RequestOutcome } from '@nightlife/contract';
import { api, itemsOf } from './base';

export const FRIENDSHIP_TOPICS = ['Friends', 'Lists', 'Night'] as const;

export const friendsApi = api.injectEndpoints({
  endpoints: (build) => ({
    friends: build.query<FriendCircle, void>({ query: () => ({ path: '/friends' }), providesTags: ['Friends'] }),
    people: build.query<Person[], string>({
      query: (q) => ({ path: '/users', params: { q } }),
      transformResponse: itemsOf<Person>,
      providesTags: ['Friends'],
      keepUnusedDataFor: 0,
    }),
    requestFriend: build.mutation<RequestOutcome, string>({
      query: (userId) => ({ path: '/friends/requests', method: 'POST', body: { userId } }),
      invalidatesTags: FRIENDSHIP_TOPICS,
    }),
    answerFriend: build.mutation<RequestOutcome, { requestId: string; status: 'accepted' | 'declined' }>({
      query: ({ requestId, status }) => ({ path: `/friends/requests/${requestId}`, method: 'PATCH', body: { status } }),
      invalidatesTags: FRIENDSHIP_TOPICS,
    }),
    removeFriend: build.mutation<null, string>({
      query: (userId) => ({ path: `/friends/${userId}`, method: 'DELETE' }),
      invalidatesTags: FRIENDSHIP_TOPICS,
    }),
  }),
});
