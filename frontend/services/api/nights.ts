import type { Card, GoingState, NightDetail, OccurrenceRef, Page, Pin, Section, Today } from '@nightlife/contract';
import { LIMITS, SECTIONS } from '@nightlife/contract/vocabulary';
import { api, itemsOf, type Call } from './base';

export type ListPlace = { lat?: number; lng?: number; cityId?: string };
export type TodayArgs = ListPlace & { type?: string; myUniversity?: boolean };

const nextPageCall = (args: TodayArgs, scope: Section, cursor: string, limit?: number): Call => ({
  path: '/nights',
  params: { ...args, scope, cursor, limit },
});

export function appendPage(list: Page<Card>, more: Page<Card>) {
  list.items.push(...more.items);
  list.nextCursor = more.nextCursor;
}

export const nightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    today: build.query<Today, TodayArgs>({
      async queryFn(args, { getState }, _, call) {
        const { data, error } = await call({ path: '/today', params: args });
        if (error) return { error };
        const today = data as Today;
        // A refresh loads as far as the person had paged, so that the list does not shrink under them.
        const before = shownToday(getState(), args);
        for (const section of SECTIONS) {
          const list = today[section];
          const missing = () => (before?.[section].items.length ?? 0) - list.items.length;
          while (list.nextCursor && missing() > 0) {
            const more = await call(nextPageCall(args, section, list.nextCursor, Math.min(missing(), LIMITS.page.max)));
            if (more.error) return { error: more.error };
            appendPage(list, more.data as Page<Card>);
          }
        }
        return { data: today };
      },
      providesTags: ['Lists'],
    }),
    nextPage: build.mutation<Page<Card>, { args: TodayArgs; section: Section; cursor: string }>({
      query: ({ args, section, cursor }) => nextPageCall(args, section, cursor),
    }),
    pins: build.query<Pin[], void>({
      query: () => ({ path: '/nights/pins' }),
      transformResponse: itemsOf<Pin>,
      providesTags: ['Lists'],
    }),
    night: build.query<NightDetail, { id: string; occurrenceDate?: string; lat?: number; lng?: number }>({
      async queryFn({ id, ...params }, _, __, call) {
        const path = `/nights/${encodeURIComponent(id)}`;
        let { data, error } = await call({ path, params });
        // The night may have moved to another date since the link was made.
        if (error?.code === 'not_found' && params.occurrenceDate)
          ({ data, error } = await call({ path, params: { ...params, occurrenceDate: null } }));
        return error ? { error } : { data: data as NightDetail };
      },
      providesTags: (_, __, { id }) => [{ type: 'Night', id }],
    }),
    setGoing: build.mutation<GoingState, OccurrenceRef & { going: boolean }>({
      query: ({ nightId, occurrenceDate, going }) => ({
        path: `/nights/${nightId}/going`,
        method: going ? 'POST' : 'DELETE',
        params: { occurrenceDate },
      }),
    }),
    reportNight: build.mutation<null, { id: string; reason: string }>({
      query: ({ id, reason }) => ({ path: `/nights/${id}/report`, method: 'POST', body: { reason } }),
      invalidatesTags: ['Reports'],
    }),
  }),
});

function shownToday(state: unknown, args: TodayArgs): Today | undefined {
  return nightsApi.endpoints.today.select(args)(state as { api: ReturnType<typeof api.reducer> }).data;
}
