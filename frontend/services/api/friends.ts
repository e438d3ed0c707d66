import { api, calls, lists, onceFetched } from './base';

export const FRIENDSHIP_TOPICS = ['Friends', 'Lists', 'Night', 'Alerts'] as const;

export const friendsApi = api.injectEndpoints({
  endpoints: (build) => ({
    friends: build.query({ ...calls('GET /friends'), providesTags: onceFetched('Friends') }),
    people: build.query({ ...lists('GET /users'), providesTags: ['Friends'], keepUnusedDataFor: 0 }),
    person: build.query({ ...calls('GET /users/:id'), providesTags: ['Friends'], keepUnusedDataFor: 0 }),
    requestFriend: build.mutation({ ...calls('POST /friends/requests'), invalidatesTags: FRIENDSHIP_TOPICS }),
    answerFriend: build.mutation({ ...calls('PATCH /friends/requests/:id'), invalidatesTags: FRIENDSHIP_TOPICS }),
    removeFriend: build.mutation({ ...calls('DELETE /friends/:userId'), invalidatesTags: FRIENDSHIP_TOPICS }),
    blocked: build.query({ ...lists('GET /blocks'), providesTags: ['Friends'] }),
    block: build.mutation({ ...calls('POST /blocks/:userId'), invalidatesTags: FRIENDSHIP_TOPICS }),
    unblock: build.mutation({ ...calls('DELETE /blocks/:userId'), invalidatesTags: ['Friends'] }),
  }),
});
