import type { FieldFaults, Page, ProblemBody, ProblemCode } from '@nightlife/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { apiUrl, type QueryParams } from '@/services/server-address';
import { offlineChanged } from '@/store/notices';
import { sessionEnded } from '@/store/session';

export interface Call {
  path: string;
  method?: 'POST' | 'PATCH' | 'DELETE';
  params?: QueryParams;
  body?: object;
}

export interface Refusal {
  code: ProblemCode | 'offline';
  fields?: FieldFaults;
}

const PATIENCE_MS = 10_000;
const UPLOAD_PATIENCE_MS = 120_000;

async function exchange(
  { path, method, params, body }: Call,
  token?: string,
): Promise<{ data: unknown } | { error: Refusal }> {
  const isUpload = body instanceof FormData;
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), isUpload ? UPLOAD_PATIENCE_MS : PATIENCE_MS);
  try {
    const response = await fetch(apiUrl(path, params), {
      method,
      signal: patience.signal,
      body: isUpload ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && !isUpload && { 'content-type': 'application/json' }),
      },
    });
    if (response.ok) return { data: response.status === 204 ? null : await response.json() };
    if (response.status > 500) return { error: { code: 'offline' } };
    // A proxy's own refusal has no code of ours.
    const problem = (await response.json().catch(() => undefined)) as ProblemBody | undefined;
    return { error: problem?.error ?? { code: response.status === 413 ? 'too_large' : 'server_error' } };
  } catch {
    return { error: { code: 'offline' } };
  } finally {
    clearTimeout(timer);
  }
}

const callServer: BaseQueryFn<Call, unknown, Refusal> = async (call, { dispatch, getState }) => {
  const tokenNow = () => (getState() as { session: { token?: string } }).session.token;
  const token = tokenNow();
  const outcome = await exchange(call, token);
  // An answer for an account that has since signed out must not reach the next one.
  if (tokenNow() !== token) return { error: { code: 'no_session' } };

  const code = 'error' in outcome ? outcome.error.code : undefined;
  dispatch(offlineChanged(code === 'offline'));
  if (code === 'under_age') dispatch(sessionEnded('underAge'));
  if (code === 'no_session' && token) dispatch(sessionEnded('expired'));
  return outcome;
};

export const TOPICS = [
  'Me',
  'Lists',
  'Night',
  'Friends',
  'Artists',
  'Alerts',
  'MyNights',
  'Reports',
  'Catalog',
] as const;

export const api = createApi({
  baseQuery: callServer,
  tagTypes: TOPICS,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const itemsOf = <Item>(page: Page<Item>) => page.items;

/** The parts of an infinite query that every paged list shares. */
export function paged<Args>(callFor: (args: Args) => Call) {
  return {
    infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page: Page<unknown>) => page.nextCursor },
    query({ queryArg, pageParam }: { queryArg: Args; pageParam: string | null }): Call {
      const call = callFor(queryArg);
      return { ...call, params: { ...call.params, cursor: pageParam } };
    },
  };
}
