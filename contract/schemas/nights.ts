import { z } from 'zod';
import { NIGHT_STATUSES, NIGHT_TYPES, SECTIONS, TIME_ZONES } from '../vocabulary';
import { artist } from './catalog';
import { bothCoordinates, calendarDate, id, listOf, pageFields, positionFields, queryFlag } from './common';

/** The part of a card that is the same for every viewer. */
export const cardFacts = z.object({
  id: z.string(),
  occurrenceDate: z.string(),
  title: z.string(),
  type: z.enum(NIGHT_TYPES),
  thumbnailUrl: z.string(),
  venueName: z.string(),
  lat: z.number(),
  lng: z.number(),
  cityId: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  localStart: z.string(),
  localEnd: z.string(),
  timeZone: z.enum(TIME_ZONES),
  weekly: z.boolean(),
});
export type CardFacts = z.infer<typeof cardFacts>;

export const goingState = z.object({
  going: z.boolean(),
  goingCount: z.number(),
  universityCount: z.number().nullable(),
});
export type GoingState = z.infer<typeof goingState>;

export const card = cardFacts.extend({
  ...goingState.shape,
  distanceKm: z.number().nullable(),
  friendCount: z.number(),
});
export type Card = z.infer<typeof card>;

export const cardList = listOf(card);
export const today = z.object({
  now: cardList,
  later: cardList,
  tonight: cardList,
  weekend: cardList,
  nearestCityId: z.string().nullable(),
});
export type Today = z.infer<typeof today>;

export const pin = cardFacts.pick({
  id: true,
  occurrenceDate: true,
  title: true,
  venueName: true,
  localStart: true,
  endAt: true,
  timeZone: true,
  lat: true,
  lng: true,
});
export type Pin = z.infer<typeof pin>;

// A draft needs only a title.
const unsetInDrafts = {
  occurrenceDate: z.string().nullable(),
  type: z.enum(NIGHT_TYPES).nullable(),
  thumbnailUrl: z.string().nullable(),
  posterUrl: z.string().nullable(),
  venueName: z.string().nullable(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  cityId: z.string().nullable(),
  startAt: z.string().nullable(),
  endAt: z.string().nullable(),
  localStart: z.string().nullable(),
  localEnd: z.string().nullable(),
};

export const nightSummary = cardFacts.extend({
  ...unsetInDrafts,
  status: z.enum(NIGHT_STATUSES),
  goingCount: z.number(),
});
export type NightSummary = z.infer<typeof nightSummary>;

export const nightDetail = card.extend({
  ...nightSummary.shape,
  lineup: z.array(artist),
  friendsGoing: z.array(z.object({ id: z.string(), displayName: z.string() })),
  universityIds: z.array(z.string()).optional(),
  hasEnd: z.boolean().optional(),
  /** The times of the occurrence that an edit applies to, which is not the running one of a weekly night. */
  editable: z.object({ localStart: z.string(), localEnd: z.string() }).optional(),
});
export type NightDetail = z.infer<typeof nightDetail>;

const placeFields = { ...positionFields, cityId: id.optional(), ...pageFields };
const filterFields = {
  type: z
    .string()
    .transform((text) => text.split(','))
    .pipe(z.array(z.enum(NIGHT_TYPES)))
    .optional(),
  myUniversity: queryFlag.optional(),
};

export const placeQuery = z.object(placeFields).superRefine(bothCoordinates);
export type PlaceQuery = z.infer<typeof placeQuery>;
export const todayQuery = z.object({ ...placeFields, ...filterFields }).superRefine(bothCoordinates);
export type TodayQuery = z.infer<typeof todayQuery>;
export const sectionQuery = todayQuery.safeExtend({ scope: z.enum(SECTIONS) });

export const occurrenceQuery = z.object({ occurrenceDate: calendarDate.optional() });
export const detailQuery = occurrenceQuery.extend(positionFields).superRefine(bothCoordinates);
