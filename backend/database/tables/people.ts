import { LANGUAGE_TAGS, PUSH_PLATFORMS, ROLES, type Me } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { boolean, date, index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { generatedId, instant, stamp, tsvector } from './columns';
import { cities, universities } from './places';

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
    /** Whether a row of `suspensions` names this person, kept here because every request reads it. */
    suspended: boolean().notNull().default(false),
    alerts: jsonb().$type<Partial<Me['alerts']>>().notNull().default({}),
    /** When this person last changed a going count. */
    countedAt: instant(),
    termsAcceptedAt: instant(),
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

export const ownedByUser = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/** Onboarding is done once a person has a name and a birth date. */
export const isOnboarded = sql<boolean>`(${users.displayName} is not null and ${users.birthDate} is not null)`;

/** The auth subject: credentials, kept apart from the profile. */
export const accounts = pgTable(
  'accounts',
  {
    userId: ownedByUser().primaryKey(),
    username: text().notNull().unique(),
    passwordHash: text().notNull(),
    recoveryHash: text().notNull(),
    /** Lets the form that was given the recovery code be sent again, until `repeatUntil`. */
    repeatSeed: text(),
    repeatUntil: instant(),
  },
  (table) => [
    index()
      .on(table.repeatUntil)
      .where(sql`repeat_until is not null`),
  ],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: ownedByUser(),
    pushToken: text().unique(),
    pushPlatform: text({ enum: PUSH_PLATFORMS }),
    pushLanguage: text({ enum: LANGUAGE_TAGS }),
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
    /** A hash of what is guessed and from where. */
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

export const blocks = pgTable('blocks', { blockerId: ownedByUser(), blockedId: ownedByUser() }, (table) => [
  primaryKey({ columns: [table.blockerId, table.blockedId] }),
  index().on(table.blockedId),
]);
