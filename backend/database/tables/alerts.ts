import { ALERT_CHANGES, ALERT_KINDS, type TimeZone } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { generatedId, instant, stamp } from './columns';
import { artists, nights, partOfNight } from './nights';
import { users, ownedByUser } from './people';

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
