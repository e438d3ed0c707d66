import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_FOLDER } from '@/foundation/paths';
import { only, rowsOf, type Db } from './database';

// A schema's version is the time stamp of its last migration, which is what Drizzle's migrator goes by.

/** This release's migrations, oldest first. */
export const knownMigrations = () =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER }).map(({ folderMillis, sql: statements }) => ({
    version: folderMillis,
    statements,
  }));

export const isFromLaterRelease = (version: number) => knownMigrations().every((known) => known.version < version);

/** Undefined for a database that was never migrated. */
export async function schemaVersionOf(db: Db): Promise<number | undefined> {
  const journal = 'drizzle.__drizzle_migrations';
  const { found } = only(
    await rowsOf<{ found: boolean }>(db, sql`select to_regclass(${journal}) is not null as found`),
  );
  if (!found) return undefined;
  const latest = sql`select max(created_at)::float8 as version from ${sql.raw(journal)}`;
  return only(await rowsOf<{ version: number | null }>(db, latest)).version ?? undefined;
}
