import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, stamp } from './columns';
import { nights } from './nights';
import { ownedByUser } from './people';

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

export type OccurrenceRow = typeof occurrences.$inferSelect;
