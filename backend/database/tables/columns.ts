import { customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
export const generatedId = () => uuid().primaryKey().defaultRandom();
// The process's clock, never the database's, so that there is only one.
export const stamp = () =>
  instant()
    .notNull()
    .$defaultFn(() => new Date());
