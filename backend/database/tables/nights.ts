import { DATE_FIELDS, HIDING_CAUSES, NIGHT_STATUSES, NIGHT_TYPES, TIME_ZONES } from '@nightlife/contract';
import { gt, isNull, or, sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, generatedId, instant, stamp } from './columns';
import { users, ownedByUser } from './people';
import { cities } from './places';

export const artists = pgTable(
  'artists',
  {
    id: generatedId(),
    name: text().notNull(),
    searchName: text().notNull().unique(),
    searchLine: text().notNull().default(''),
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** False while it has been named only in drafts, or only by someone who is suspended or gone. */
    listed: boolean().notNull().default(true),
  },
  (table) => [index().on(table.createdBy)],
);

export const artistFollows = pgTable(
  'artist_follows',
  {
    artistId: uuid()
      .notNull()
      .references(() => artists.id),
    userId: ownedByUser(),
    createdAt: stamp(),
  },
  (table) => [primaryKey({ columns: [table.artistId, table.userId] }), index().on(table.userId)],
);

export const posters = pgTable(
  'posters',
  {
    id: generatedId(),
    ownerId: ownedByUser(),
    image: bytes().notNull(),
    thumbnail: bytes().notNull(),
    /** Set for good when a night with it is hidden. It is then public only while a published night uses it. */
    restricted: boolean().notNull().default(false),
    createdAt: stamp(),
  },
  (table) => [index().on(table.ownerId)],
);

/** What is the same for all the dates of a night. */
export const nights = pgTable(
  'nights',
  {
    id: generatedId(),
    organizerId: ownedByUser(),
    requestKey: uuid(),
    /** How many dates it has, cancelled ones included; null while it is weekly. */
    dateCount: integer(),
    /** When its last date ends; null while it is weekly, or a draft without a start. */
    lastEndAt: instant(),
    /** The end that a draft was given before it had a start. */
    draftEnd: text(),
    universityIds: uuid().array().notNull().default([]),
    status: text({ enum: NIGHT_STATUSES }).notNull(),
    hiddenAt: instant(),
    hiddenBy: text({ enum: HIDING_CAUSES }).array().notNull().default([]),
    /** While it is hidden, opens its posters to its organizer and the moderators. */
    posterKey: uuid(),
    /** Its `version` when a moderator last let it stand. */
    approvedVersion: integer(),
    /** Set once it has come back because a reporter was suspended. */
    released: boolean().notNull().default(false),
    /** Raised by each edit of its organizer. */
    version: integer().notNull().default(0),
    createdAt: stamp(),
    updatedAt: stamp(),
  },
  (table) => [
    unique().on(table.organizerId, table.requestKey),
    index().on(table.lastEndAt),
    index()
      .on(table.hiddenAt)
      .where(sql`status = 'hidden'`),
  ],
);

/** Holds for the nights with a date that has yet to end, and for drafts without a start. */
export const isUnended = () => or(isNull(nights.lastEndAt), gt(nights.lastEndAt, new Date()));

export const partOfNight = () =>
  uuid()
    .notNull()
    .references(() => nights.id, { onDelete: 'cascade' });

/**
 * A row is a run, which holds every fact of the dates from `sequence` until the next run, or with `alone` an
 * exception, which holds only the `ownFields` of that one date. `features/nights/series.ts` puts them together.
 */
export const nightFacts = pgTable(
  'night_facts',
  {
    nightId: partOfNight(),
    sequence: integer().notNull(),
    alone: boolean().notNull(),
    ownFields: text({ enum: DATE_FIELDS }).array().notNull().default([]),
    cancelled: boolean().notNull().default(false),
    title: text(),
    type: text({ enum: NIGHT_TYPES }),
    description: text(),
    posterId: uuid().references(() => posters.id),
    venueName: text(),
    address: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    cityId: uuid().references(() => cities.id),
    timeZone: text({ enum: TIME_ZONES }).notNull().default('Europe/Lisbon'),
    start: text(),
    lengthMs: integer(),
  },
  (table) => [primaryKey({ columns: [table.nightId, table.sequence, table.alone] }), index().on(table.posterId)],
);

export const nightArtists = pgTable(
  'night_artists',
  {
    nightId: uuid().notNull(),
    sequence: integer().notNull().default(0),
    alone: boolean().notNull().default(false),
    artistId: uuid()
      .notNull()
      .references(() => artists.id),
    position: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.nightId, table.sequence, table.alone, table.artistId] }),
    index().on(table.artistId),
    foreignKey({
      name: 'night_artists_facts',
      columns: [table.nightId, table.sequence, table.alone],
      foreignColumns: [nightFacts.nightId, nightFacts.sequence, nightFacts.alone],
    }).onDelete('cascade'),
  ],
);

export type NightRow = typeof nights.$inferSelect;
