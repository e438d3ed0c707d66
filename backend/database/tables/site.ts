import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, stamp } from './columns';

/** One row. Its revisions tell each server what its in-memory board of nights is missing. */
export const siteState = pgTable('site_state', {
  id: boolean().primaryKey().default(true),
  revision: integer().notNull().default(0),
  reloadRevision: integer().notNull().default(0),
  /** How many of the conversions in `server/conversions.ts` the data has been through. */
  conversions: integer().notNull().default(0),
  /** The key of the hashes that stand for network addresses. */
  addressKey: uuid().notNull().defaultRandom(),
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

/** One row for each thing done in the last day that a daily limit counts. */
export const usage = pgTable(
  'usage',
  {
    name: text().notNull(),
    /** An account's id, the hash of an address, or `site`. */
    who: text().notNull(),
    createdAt: stamp(),
  },
  (table) => [index().on(table.who, table.name, table.createdAt)],
);

/** Socket.IO's PostgreSQL adapter keeps long messages here for a moment. It sets the columns and the default. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
});
