import type { Input, Me } from '@nightlife/contract';
import type { Dispatch } from '@reduxjs/toolkit';
import { api, calls, lists, onceFetched, pages } from './base';

async function keepProfile(
  _: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Me }> },
): Promise<void> {
  const answer = await queryFulfilled.catch(() => undefined);
  if (answer)
    dispatch(
      accountApi.util.upsertQueryEntries([{ endpointName: 'me', arg: undefined, value: answer.data }], {
        ignoreEarlierFetches: true,
      }),
    );
}

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkHealth: build.mutation(calls('GET /health')),
    appConfig: build.query({ ...calls('GET /config'), providesTags: ['Catalog'], keepUnusedDataFor: 86_400 }),
    openSession: build.mutation(calls('POST /auth/session')),
    me: build.query({ ...calls('GET /me'), providesTags: onceFetched('Me') }),
    updateMe: build.mutation<Me, Input<'PATCH /me'>>({
      ...calls('PATCH /me'),
      onQueryStarted: keepProfile,
      invalidatesTags: (me, _, { body }) => (me && 'universityId' in body ? ['Lists', 'Pins', 'Night', 'Alerts'] : []),
    }),
    lostMarks: build.mutation(lists('GET /me/lost-marks')),
    becomeOrganizer: build.mutation<Me, Input<'POST /me/organizer'>>({
      ...calls('POST /me/organizer'),
      onQueryStarted: keepProfile,
    }),
    changePassword: build.mutation(calls('POST /me/password')),
    renewRecoveryCode: build.mutation(calls('POST /me/recovery-code')),
    deleteMe: build.mutation(calls('DELETE /me')),
    alerts: build.infiniteQuery({ ...pages('GET /notifications'), providesTags: onceFetched('Alerts') }),
    readAlerts: build.mutation({
      ...calls('POST /notifications/read'),
      invalidatesTags: (_, error) => (error ? [] : ['Alerts']),
    }),
  }),
});
