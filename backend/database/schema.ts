import {
  ALERT_CHANGES,
  ALERT_KINDS,
  DATE_FIELDS,
  NIGHT_STATUSES,
  NIGHT_TYPES,
  ROLES,
  TIME_ZONES,
  type Me,
  type TimeZone,
} from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
const instant = () => timestamp({ withTimezone: true, precision: 3 });
const generatedId = () => uuid().primaryKey().defaultRandom();
// The process's clock, never the database's, so that there is only one.
const stamp = () =>
  instant()
    .notNull()
    .$defaultFn(() => new Date());
const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
const partOfNight = () =>
  uuid()
    .notNull()
    .references(() => nights.id, { onDelete: 'cascade' });

/** One row. Its revisions tell each server what its in-memory board of nights is missing. */
export const siteState = pgTable('site_state', {
  id: boolean().primaryKey().default(true),
  revision: integer().notNull().default(0),
  reloadRevision: integer().notNull().default(0),
  /** How many of the conversions in `server/conversions.ts` the data has been through. */
  conversions: integer().notNull().default(0),
});

/** The revision at which each thing on the board last changed. Only the triggers of migration 0001 write it. */
export const revisions = pgTable(
  'revisions',
  {
    id: uuid().primaryKey(),
    kind: text({ enum: ['night', 'organizer', 'city'] }).notNull(),
    revision: integer().notNull(),
  },
  (table) => [index().on(table.revision)],
);

export const cities = pgTable('cities', {
  id: generatedId(),
  name: text().notNull(),
  searchName: text().notNull().unique(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  timeZone: text({ enum: TIME_ZONES }).notNull(),
  municipalityCode: text().notNull(),
});

export const universities = pgTable('universities', {
  id: generatedId(),
  name: text().notNull(),
  searchName: text().notNull().unique(),
  shortName: text().notNull(),
  aliases: text().array().notNull().default([]),
  cityId: uuid()
    .notNull()
    .references(() => cities.id),
});

export const users = pgTable(
  'users',
  {
    id: generatedId(),
    tag: text().notNull(),
    displayName: text(),
    searchWords: tsvector(),
    birthDate: date(),
    universityId: uuid().references(() => universities.id),
    cityId: uuid().references(() => cities.id),
    locationEnabled: boolean().notNull().default(false),
    role: text({ enum: ROLES }).notNull().default('student'),
    alerts: jsonb().$type<Partial<Me['alerts']>>().notNull().default({}),
    /** When this person last changed a going count. */
    countedAt: instant(),
    createdAt: stamp(),
    deletionRequestedAt: instant(),
  },
  (table) => [
    index().using('gin', table.searchWords),
    index()
      .on(table.deletionRequestedAt)
      .where(sql`deletion_requested_at is not null`),
  ],
);

/** Onboarding is done once a person has a name and a birth date. */
export const isOnboarded = sql<boolean>`(${users.displayName} is not null and ${users.birthDate} is not null)`;

/** The auth subject: credentials, kept apart from the profile. */
export const accounts = pgTable('accounts', {
  userId: ownedByUser().primaryKey(),
  username: text().notNull().unique(),
  passwordHash: text().notNull(),
  recoveryHash: text().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownedByUser(),
    pushToken: text().unique(),
    lastUsedAt: stamp(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  codeHash: text().primaryKey(),
  userId: ownedByUser(),
  challenge: text().notNull(),
  expiresAt: instant().notNull(),
});

export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    id: generatedId(),
    /** A hash of the username and the address. */
    source: text().notNull(),
    createdAt: stamp(),
  },
  (table) => [index().on(table.source)],
);

export const friendships = pgTable(
  'friendships',
  {
    id: generatedId(),
    requesterId: ownedByUser(),
    addresseeId: ownedByUser(),
    status: text({ enum: ['pending', 'accepted', 'declined'] }).notNull(),
    /** A declined request stays when its sender takes it back, so that asking again alerts no one. */
    withdrawn: boolean().notNull().default(false),
    createdAt: stamp(),
  },
  (table) => [
    uniqueIndex('friendships_pair').on(
      sql`least(requester_id, addressee_id)`,
      sql`greatest(requester_id, addressee_id)`,
    ),
    index().on(table.requesterId, table.status, table.addresseeId),
    index().on(table.addresseeId, table.status, table.requesterId),
  ],
);

export const artists = pgTable('artists', {
  id: generatedId(),
  name: text().notNull(),
  searchName: text().notNull().unique(),
  searchLine: text().notNull().default(''),
  createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  /** False while it has been named only in drafts. */
  listed: boolean().notNull().default(true),
});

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
    /** Raised by each edit of its organizer. */
    version: integer().notNull().default(0),
    createdAt: stamp(),
    updatedAt: stamp(),
  },
  (table) => [unique().on(table.organizerId, table.requestKey), index().on(table.lastEndAt)],
);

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

/**
 * The counts of an occurrence, from its first mark on. It is known by its place in the series, so it keeps its marks when
 * it moves, and it outlives a purged night, so that attendees keep their levels.
 */
export const occurrences = pgTable(
  'occurrences',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    nightId: uuid().references(() => nights.id, { onDelete: 'set null' }),
    sequence: integer().notNull(),
    date: date().notNull(),
    endAt: instant().notNull(),
    goingCount: integer().notNull().default(0),
    universityCounts: jsonb().$type<Record<string, number>>().notNull().default({}),
    /** Raised by every change to the counts. */
    revision: integer().notNull().default(0),
  },
  (table) => [unique().on(table.nightId, table.sequence), unique().on(table.id, table.endAt)],
);

export const attendances = pgTable(
  'attendances',
  {
    occurrenceId: integer().notNull(),
    userId: ownedByUser(),
    /** Kept equal to the occurrence's by the foreign key, so that finding upcoming marks never reads past ones. */
    endAt: instant().notNull(),
    /** The start and point that the attendee knows of. Null while those are still the occurrence's. */
    told: jsonb().$type<{ start: number; lat: number; lng: number }>(),
    /** Set by the upkeep once it has ended, which takes it out of the small index that every list reads. */
    archived: boolean().notNull().default(false),
    createdAt: stamp(),
  },
  (table) => [
    primaryKey({ columns: [table.occurrenceId, table.userId] }),
    index().on(table.userId, table.endAt, table.occurrenceId),
    index('attendances_current')
      .on(table.userId, table.endAt, table.occurrenceId)
      .where(sql`not archived`),
    foreignKey({
      name: 'attendances_occurrence',
      columns: [table.occurrenceId, table.endAt],
      foreignColumns: [occurrences.id, occurrences.endAt],
    })
      .onUpdate('cascade')
      .onDelete('cascade'),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: generatedId(),
    nightId: partOfNight(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: text().notNull(),
    status: text({ enum: ['open', 'resolved'] })
      .notNull()
      .default('open'),
    createdAt: stamp(),
  },
  (table) => [unique().on(table.nightId, table.reporterId), index().on(table.reporterId)],
);

/** The alerts listed in Profile, and the outbox of their pushes. */
export const notifications = pgTable(
  'notifications',
  {
    id: generatedId(),
    /** Orders alerts stored in the same millisecond. */
    serial: bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity(),
    userId: ownedByUser(),
    kind: text({ enum: ALERT_KINDS }).notNull(),
    nightId: uuid().references(() => nights.id, { onDelete: 'set null' }),
    sequence: integer(),
    actorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    artistId: uuid().references(() => artists.id, { onDelete: 'set null' }),
    changes: text({ enum: ALERT_CHANGES }).array().notNull().default([]),
    laterDates: integer().notNull().default(0),
    /** What a cancellation is about, since that is gone. Those of release 0.1.0 have no date. */
    cancelled: jsonb().$type<{ title: string; localStart?: string; timeZone?: TimeZone }>(),
    read: boolean().notNull().default(false),
    sentAt: stamp(),
    /** Null once the push is delivered or given up. */
    pushDueAt: instant(),
    pushedAt: instant(),
    pushAttempts: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.userId, table.serial),
    index().on(table.nightId),
    index().on(table.artistId),
    index().on(table.actorId),
    index()
      .on(table.pushDueAt)
      .where(sql`push_due_at is not null`),
    uniqueIndex('one_artist_alert')
      .on(table.userId, table.nightId)
      .where(sql`kind = 'artist_nearby'`),
    uniqueIndex('one_friend_going_alert')
      .on(table.userId, table.actorId, table.nightId, table.sequence)
      .where(sql`kind = 'friend_going'`),
  ],
);

/** Followers of an artist who have yet to hear of a night: those after `afterUserId`. */
export const artistAnnouncements = pgTable('artist_announcements', {
  id: generatedId(),
  nightId: partOfNight(),
  artistId: uuid()
    .notNull()
    .references(() => artists.id, { onDelete: 'cascade' }),
  afterUserId: uuid(),
  /** The followers who had their turn before this edit. */
  reached: jsonb().$type<{ cityIds: string[]; universityIds: string[] }>(),
});

/** Socket.IO's PostgreSQL adapter keeps long messages here for a moment. It sets the columns and the default. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
});

export type NightRow = typeof nights.$inferSelect;
export type OccurrenceRow = typeof occurrences.$inferSelect;
export type CityRow = typeof cities.$inferSelect;
