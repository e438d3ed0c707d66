import { DECISIONS } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, unique, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { generatedId, stamp } from './columns';
import { nights } from './nights';
import { users, ownedByUser } from './people';

export const reports = pgTable(
  'reports',
  {
    id: generatedId(),
    /** A report is of a night or of a person. */
    nightId: uuid().references(() => nights.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    byNewAccount: boolean().notNull().default(false),
    reason: text().notNull(),
    status: text({ enum: ['open', 'resolved'] })
      .notNull()
      .default('open'),
    createdAt: stamp(),
  },
  (table) => [
    unique().on(table.nightId, table.reporterId),
    index().on(table.reporterId),
    index().on(table.userId),
    uniqueIndex('one_open_report_of_person')
      .on(table.userId, table.reporterId)
      .where(sql`status = 'open'`),
  ],
);

/** One made through a report is a row of its own, so that nothing ties it to a name that a moderator knows. */
export const suspensions = pgTable(
  'suspensions',
  {
    id: generatedId(),
    userId: ownedByUser(),
    reportId: uuid(),
    /** The words of that report, which may go before the suspension does. */
    reason: text(),
    createdAt: stamp(),
  },
  (table) => [unique().on(table.userId, table.reportId).nullsNotDistinct()],
);

export const decisions = pgTable(
  'decisions',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    kind: text({ enum: DECISIONS }).notNull(),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Whose night or name `subject` is. The record goes with their account. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    subject: text(),
    createdAt: stamp(),
  },
  (table) => [index().on(table.moderatorId), index().on(table.userId)],
);
