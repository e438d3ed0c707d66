import type { Alert, Me, Page, ProfileChanges } from '@nightlife/contract';
import { api, paged } from './base';

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkHealth: build.mutation<unknown, void>({ query: () => ({ path: '/health' }) }),
    appConfig: build.query<{ mapboxToken: string | null }, void>({
      query: () => ({ path: '/config' }),
      providesTags: ['Catalog'],
      keepUnusedDataFor: 86_400,
    }),
    openSession: build.mutation<{ token: string }, { code: string; codeVerifier: string }>({
      query: (body) => ({ path: '/auth/session', method: 'POST', body }),
    }),
    me: build.query<Me, void>({ query: () => ({ path: '/me' }), providesTags: ['Me'] }),
    updateMe: build.mutation<Me, ProfileChanges>({
      query: (body) => ({ path: '/me', method: 'PATCH', body }),
      invalidatesTags: (me, _, changes) => (me && 'universityId' in changes ? ['Lists', 'Night'] : []),
    }),
    becomeOrganizer: build.mutation<Me, void>({
      query: () => ({ path: '/me/organizer', method: 'POST', body: { acceptTerms: true } }),
    }),
    deleteMe: build.mutation<null, void>({ query: () => ({ path: '/me', method: 'DELETE' }) }),
    alerts: build.infiniteQuery<Page<Alert>, void, string | null>({
      ...paged(() => ({ path: '/notifications' })),
      providesTags: ['Alerts'],
    }),
  }),
});
