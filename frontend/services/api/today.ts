import type { Input, Page, Section } from '@nightlife/contract';
import { LIMITS, SECTIONS } from '@nightlife/contract/vocabulary';
import { setServerTime } from '@/services/clock';
import { api, calls, composed, onceFetched, type Answer, type ApiState } from './base';

export type TodayArgs = Exclude<Input<'GET /today'>, void>;
export type ListedCard = Answer<'GET /me/going'>['items'][number];

export interface TodayList extends Answer<'GET /today'> {
  /** Whether it was ordered from a position. */
  located: boolean;
  /** The place that it answers, as `placeKey` gives it. The device's copy has none, since it would hold a position. */
  asked?: string;
}

export const placeKey = ({ lat, lng, cityId }: TodayArgs) => cityId ?? `${lat} ${lng}`;

export function appendPage(list: Page<ListedCard>, more: Page<ListedCard>) {
  list.items.push(...more.items);
  list.nextCursor = more.nextCursor;
}

export const todayApi = api.injectEndpoints({
  endpoints: (build) => ({
    today: build.query({
      ...composed(async (get, args: TodayArgs, getState): Promise<TodayList> => {
        const today = await get('GET /today', args);
        setServerTime(Date.parse(today.clock.now));
        // A refresh loads as far as the person had paged, so that the list does not shrink under them.
        const before = shownToday(getState(), args);
        for (const scope of before?.asked ? SECTIONS : []) {
          const list = today[scope];
          const missing = () => before![scope].items.length - list.items.length;
          while (list.nextCursor && missing() > 0)
            appendPage(
              list,
              await get('GET /nights', {
                ...args,
                scope,
                cursor: list.nextCursor,
                limit: Math.min(missing(), LIMITS.page.max),
              }),
            );
        }
        return { ...today, located: args.lat !== undefined, asked: placeKey(args) };
      }),
      // One entry for each set of filters, wherever the person is, so that a move keeps the list and their place in it.
      serializeQueryArgs: ({ queryArgs: { type, myUniversity, friendsGoing } }) => ({
        type,
        myUniversity,
        friendsGoing,
      }),
      providesTags: onceFetched('Lists'),
    }),
    nextPage: build.mutation(calls('GET /nights')),
    /** All of them, so that they are there offline. */
    myGoing: build.query({
      ...composed(async (get, _: void) => {
        const marks = await get('GET /me/going', { limit: LIMITS.page.max });
        while (marks.nextCursor)
          appendPage(marks, await get('GET /me/going', { limit: LIMITS.page.max, cursor: marks.nextCursor }));
        return marks.items;
      }),
      providesTags: onceFetched('Lists', 'Going'),
    }),
  }),
});

export function shownToday(state: unknown, args: TodayArgs = {}): TodayList | undefined {
  return todayApi.endpoints.today.select(args)(state as ApiState).data;
}

export function todayLoadedAt(state: unknown): number | undefined {
  const today = shownToday(state);
  return today && Date.parse(today.clock.now);
}

export const cardsOf = (today: Record<Section, Page<ListedCard>>) =>
  SECTIONS.flatMap((section) => today[section].items);

/** Every card that is kept on the device. */
export function keptCards(state: unknown): ListedCard[] {
  const today = shownToday(state);
  return [...(today ? cardsOf(today) : []), ...(todayApi.endpoints.myGoing.select()(state as ApiState).data ?? [])];
}

/** Without a date, any of that night's. */
export const isOccurrence = (id: string, date?: string) => (one: Pick<ListedCard, 'id' | 'occurrenceDate'>) =>
  one.id === id && one.occurrenceDate === (date ?? one.occurrenceDate);

export const keptCard = (state: unknown, id: string, date?: string) => keptCards(state).find(isOccurrence(id, date));
