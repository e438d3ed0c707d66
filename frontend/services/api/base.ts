import type {
  FieldFaults,
  Input,
  Output,
  Page,
  ProblemBody,
  ProblemCode,
  ReachedLimit,
  Route,
} from '@nightlife/contract';
import { API_PREFIX } from '@nightlife/contract/vocabulary';
import {
  createApi,
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import { SERVER_URL } from '@/services/server-address';
import { countsLoaded, splitCounts, type Uncounted } from '@/store/counts';
import { offlineChanged } from '@/store/notices';
import { sessionEnded } from '@/store/session';

export interface Refusal {
  code: ProblemCode | 'offline';
  fields?: FieldFaults;
  limit?: ReachedLimit;
}

/** A route's answer as the cache holds it. */
export type Answer<R extends Route> = Uncounted<Output<R>>;

const TIMEOUT_MS = 10_000;
const UPLOAD_TIMEOUT_MS = 300_000;

const tokenIn = (state: unknown) => (state as { session: { token?: string } }).session.token;

const fetchJson = fetchBaseQuery({
  baseUrl: SERVER_URL + API_PREFIX,
  prepareHeaders(headers, { getState }) {
    const token = tokenIn(getState());
    if (token) headers.set('authorization', `Bearer ${token}`);
  },
});

function refusalOf(error: FetchBaseQueryError): Refusal {
  const status = error.status === 'PARSING_ERROR' ? error.originalStatus : error.status;
  // A page in place of an answer is a network's sign-in portal.
  if (typeof status !== 'number' || status > 500 || status < 400) return { code: 'offline' };
  // A proxy's own refusal has no code of ours.
  return (error.data as ProblemBody | null)?.error ?? { code: status === 413 ? 'too_large' : 'server_error' };
}

const callServer: BaseQueryFn<FetchArgs, unknown, Refusal, object, { etag?: string }> = async (request, api) => {
  const { dispatch, getState } = api;
  const [token, askedAt] = [tokenIn(getState()), performance.now()];
  const { data, error, meta } = await fetchJson(request, api, {});
  // An answer for an account that has since signed out must not reach the next one.
  if (tokenIn(getState()) !== token) return { error: { code: 'no_session' } };

  const refusal = error && refusalOf(error);
  dispatch(offlineChanged(refusal?.code === 'offline'));
  if (refusal?.code === 'under_age') dispatch(sessionEnded('underAge'));
  if (refusal?.code === 'no_session' && token) dispatch(sessionEnded('expired'));
  if (refusal) return { error: refusal };

  const { rest, counts } = splitCounts(data);
  if (Object.keys(counts).length > 0) dispatch(countsLoaded({ counts, askedAt }));
  return { data: rest, meta: { etag: meta?.response?.headers.get('etag') ?? undefined } };
};

export const TOPICS = [
  'Me',
  'Lists',
  'Pins',
  'Going',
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

export type ApiState = { api: ReturnType<typeof api.reducer> };

/** A request for a route of the contract. */
export function call<R extends Route>(route: R, input: Input<R>): FetchArgs {
  const { body, ...params } = (input ?? {}) as Record<string, unknown>;
  const [method, path] = route.split(' ') as [string, string];
  const url = path.replace(/:(\w+)/g, (_, name: string) => {
    const value = encodeURIComponent(String(params[name]));
    delete params[name];
    return value;
  });
  return { method, url, params, body, timeout: body instanceof FormData ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS };
}

/** The parts of an endpoint that is one call. */
export const calls = <R extends Route>(route: R) => ({
  query: (input: Input<R>) => call(route, input),
  transformResponse: (data: unknown) => data as Answer<R>,
});

type ListRoute = { [R in Route]: Output<R> extends Page<unknown> ? R : never }[Route];
type ItemOf<R extends ListRoute> = Answer<R> extends Page<infer Item> ? Item : never;

/** The same for a list that comes whole. */
export const lists = <R extends ListRoute>(route: R) => ({
  ...calls(route),
  transformResponse: (page: unknown) => (page as Page<ItemOf<R>>).items,
});

/** The same for a list that comes in pages. */
export const pages = <R extends ListRoute>(route: R) => ({
  infiniteQueryOptions: {
    initialPageParam: null as string | null,
    getNextPageParam: (page: Page<ItemOf<R>>) => page.nextCursor,
  },
  query: ({ queryArg, pageParam }: { queryArg: Input<R>; pageParam: string | null }) =>
    call(route, { ...(queryArg as object), cursor: pageParam ?? undefined } as Input<R>),
  transformResponse: (page: unknown) => page as Page<ItemOf<R>>,
});

export type Get = <R extends Route>(route: R, input: Input<R>) => Promise<Answer<R>>;

/** The parts of an endpoint that makes several calls, and fails with the first that does. */
export const composed = <Args, Result>(work: (get: Get, args: Args, getState: () => unknown) => Promise<Result>) => ({
  async queryFn(
    args: Args,
    { getState }: { getState: () => unknown },
    _: unknown,
    send: (request: FetchArgs) => ReturnType<typeof callServer>,
  ) {
    const get: Get = async (route, input) => {
      const { data, error } = await send(call(route, input));
      return error ? Promise.reject(error) : (data as never);
    };
    return work(get, args, getState).then(
      (data) => ({ data, meta: {} }),
      (error: Refusal) => ({ error }),
    );
  },
});

/** For an answer that is kept on the device. The restored copy gets no tag, or an invalidation would discard it unread. */
export const onceFetched =
  (...topics: (typeof TOPICS)[number][]) =>
  (_data: unknown, error: unknown, _args: unknown, meta: unknown) =>
    meta || error ? topics : [];
