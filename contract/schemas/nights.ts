import { z } from 'zod';
import { DATE_FIELDS, LIMITS, NIGHT_GROUPS, NIGHT_STATUSES, NIGHT_TYPES, SECTIONS, TIME_ZONES } from '../vocabulary';
import { artist } from './catalog';
import {
  bothCoordinates,
  calendarDate,
  id,
  listOf,
  pageFields,
  positionFields,
  queryFlag,
  queryInteger,
  queryList,
  searchText,
} from './common';

/** The part of a card that is the same for every viewer. */
export const cardFacts = z.object({
  id: z.string(),
  occurrenceDate: z.string(),
  /** The occurrence's place in its series, which stays when it moves to another date. */
  sequence: z.number(),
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
  /** The weekday that it repeats on, where Sunday is 0. One date may have moved off it. */
  weeklyOn: z.number().nullable(),
});
export type CardFacts = z.infer<typeof cardFacts>;

export const goingState = z.object({
  going: z.boolean(),
  goingCount: z.number(),
  universityCount: z.number().nullable(),
});
export type GoingState = z.infer<typeof goingState>;

const viewerFields = z.object({
  ...goingState.shape,
  distanceKm: z.number().nullable(),
  friendCount: z.number(),
  /** Up to three of the friends who are going. */
  friendIds: z.array(z.string()),
});

export const card = cardFacts.extend({
  ...viewerFields.shape,
  /** Whether "My university" lists it. */
  myUniversity: z.boolean(),
});
export type Card = z.infer<typeof card>;

export const cardList = listOf(card);
export const today = z.object({
  now: cardList,
  later: cardList,
  tonight: cardList,
  weekend: cardList,
  upcoming: cardList,
  /** The city that was asked for, or the one that the position is in. */
  nearestCityId: z.string().nullable(),
  /** The server's time, and how many minutes each zone is ahead of UTC at it. */
  clock: z.object({ now: z.string(), utcOffsets: z.record(z.enum(TIME_ZONES), z.number()) }),
});
export type Today = z.infer<typeof today>;

/** A card without counts, and so the same for everyone who may see it. */
export type Pin = CardFacts;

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

const nightFacts = cardFacts.extend({ ...unsetInDrafts, status: z.enum(NIGHT_STATUSES) });

export const nightSummary = nightFacts.extend({ goingCount: z.number(), hasPastDates: z.boolean() });
export type NightSummary = z.infer<typeof nightSummary>;

/** What Detail adds for the night's organizer. */
const organizerFields = z.object({
  version: z.number(),
  universityIds: z.array(z.string()),
  hasEnd: z.boolean(),
  begun: z.boolean(),
  /** What was changed for this date alone, and so stays through edits of the series. */
  ownFields: z.array(z.enum(DATE_FIELDS)),
  /** The occurrence that an edit of the series starts from, unless it names another. */
  editable: z.object({ occurrenceDate: z.string(), localStart: z.string(), localEnd: z.string() }).optional(),
});
export type OrganizerFields = z.infer<typeof organizerFields>;

export const nightDetail = nightFacts.extend({
  ...viewerFields.shape,
  ...organizerFields.partial().shape,
  description: z.string().nullable(),
  lineup: z.array(artist),
  friendsGoing: z.array(z.object({ id: z.string(), displayName: z.string() })),
  own: z.boolean(),
  /** Whether it has an unended date besides this one. */
  hasOtherDates: z.boolean(),
});
export type NightDetail = z.infer<typeof nightDetail>;

/** Enough to name one date of a night. */
export const namedDate = cardFacts.pick({
  id: true,
  occurrenceDate: true,
  sequence: true,
  title: true,
  venueName: true,
  localStart: true,
  endAt: true,
  timeZone: true,
});
export type NamedDate = z.infer<typeof namedDate>;

export const nightDate = namedDate.extend(goingState.shape);
export type NightDate = z.infer<typeof nightDate>;
export const datesQuery = z.object({ past: queryFlag.optional(), ...pageFields });
export const myNightsQuery = z.object({ group: z.enum(NIGHT_GROUPS).optional(), ...pageFields });

const placeFields = { ...positionFields, cityId: id.optional(), ...pageFields };
const filterFields = {
  type: queryList(z.enum(NIGHT_TYPES)).optional(),
  myUniversity: queryFlag.optional(),
  friendsGoing: queryFlag.optional(),
};

export const placeQuery = z.object(placeFields).superRefine(bothCoordinates);
export type PlaceQuery = z.infer<typeof placeQuery>;
export const todayQuery = z.object({ ...placeFields, ...filterFields }).superRefine(bothCoordinates);
export type TodayQuery = z.infer<typeof todayQuery>;
export const sectionQuery = todayQuery.safeExtend({ scope: z.enum(SECTIONS) });

export const pinsQuery = z.object(filterFields);
export type Filters = z.infer<typeof pinsQuery>;
export const cardsQuery = z.object({
  /** Each is a night's id, a colon and the occurrence's `sequence`. */
  occurrences: queryList(
    z
      .string()
      .toLowerCase()
      .regex(/^[\da-f-]{36}:\d{1,5}$/),
  ).refine((all) => all.length <= LIMITS.page.max, 'too_many'),
});

export const searchQuery = placeQuery.safeExtend({ q: searchText.min(1) });
export const goingQuery = z.object({ ...positionFields, ...pageFields }).superRefine(bothCoordinates);

export const occurrenceQuery = z.object({ occurrenceDate: calendarDate.optional() });
export const detailQuery = occurrenceQuery
  .extend({ ...positionFields, sequence: queryInteger.optional() })
  .superRefine(bothCoordinates);
