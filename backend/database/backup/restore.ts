import { is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { explainFailure, OperatorError } from '@/foundation/operator-error';
import { rowsOf, type Db } from '../database';
import * as schema from '../schema';
import { knownMigrations } from '../schema-version';
import { readBackupFile, type CheckedBackup } from './backup-file';

const allTables = sql.join(
  Object.values(schema).filter((exported) => is(exported, PgTable)),
  sql`, `,
);

/**
 * Fills a migrated, unused database from a backup, in one transaction. The tables are rebuilt as they were when the
 * backup was made, so that the later migrations convert its rows just as they would have in the original.
 */
export function restore(db: Db, { file, schemaVersion }: CheckedBackup, setting: string): Promise<void> {
  const migrations = knownMigrations();
  const statementsOf = (which: typeof migrations) => which.flatMap(({ statements }) => statements);

  return explainFailure(`${file} was not restored`, () =>
    db.transaction(async (tx) => {
      // Before the lock, so as not to stall a database in use, and after it, in case someone has just signed up.
      await requireUnused(tx, setting);
      await tx.execute(sql`lock table ${allTables}`);
      await requireUnused(tx, setting);

      const [state] = await tx.select().from(schema.siteState);
      await tx.execute(sql`drop table ${allTables}`);
      await runAll(tx, statementsOf(migrations.filter(({ version }) => version <= schemaVersion)));
      await withoutKeysOrTriggers(tx, () => load(tx, file));
      await runAll(tx, statementsOf(migrations.filter(({ version }) => version > schemaVersion)));
      // Past what any running server has seen, so that it loads its board again.
      const revision = sql`${schema.siteState.revision} + ${state?.revision ?? 0} + 1`;
      await tx.update(schema.siteState).set({ revision, reloadRevision: revision });
      await tx.execute(sql`analyze ${allTables}`);
    }),
  );
}

async function requireUnused(tx: Db, setting: string) {
  if ((await tx.$count(schema.users)) + (await tx.$count(schema.nights)) === 0) return;
  throw new OperatorError(`${setting} already holds people or nights. Restore into a new one.`);
}

async function runAll(tx: Db, statements: string[]) {
  for (const statement of statements) await tx.execute(sql.raw(statement));
}

// Lets the tables arrive in any order, and as they were. Adding the keys back checks every row.
async function withoutKeysOrTriggers(tx: Db, work: () => Promise<void>) {
  const keys = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
      from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
      union all
      select format('alter table %s disable trigger %I', tgrelid::regclass, tgname),
        format('alter table %s enable trigger %I', tgrelid::regclass, tgname)
      from pg_trigger where not tgisinternal`,
  );
  for (const { drop } of keys) await tx.execute(sql.raw(drop));
  await work();
  for (const { add } of keys) await tx.execute(sql.raw(add));
}

async function load(tx: Db, file: string) {
  for await (const line of readBackupFile(file)) {
    if ('rows' in line) {
      const table = sql.identifier(line.table);
      await tx.execute(sql`insert into ${table} overriding system value
        select * from json_populate_recordset(null::${table}, ${JSON.stringify(line.rows)}::text::json)`);
    } else if ('sequences' in line) {
      for (const [name, value] of Object.entries(line.sequences))
        await tx.execute(sql`select setval(quote_ident(${name}), ${value}::text::bigint)`);
    }
  }
}
