import { sql } from 'drizzle-orm';
import { explainFailure } from '@/foundation/operator-error';
import { rowsOf, type Db } from '../database';
import { schemaVersionOf } from '../schema-version';
import { FORMAT, writeBackupFile, type BackupLine } from './backup-file';

// A row with bytes may be a poster of megabytes. No other row is more than a few kilobytes.
const ROWS_A_BATCH = { withBytes: 2, plain: 2000 };

/** Writes every row, as of one moment, to a new file. */
export function backUp(db: Db, file: string): Promise<void> {
  return explainFailure(`The backup to ${file} failed`, () =>
    db.transaction((tx) => writeBackupFile(file, linesOf(tx)), {
      isolationLevel: 'repeatable read',
      accessMode: 'read only',
    }),
  );
}

async function* linesOf(tx: Db): AsyncGenerator<BackupLine> {
  yield { format: FORMAT, schemaVersion: (await schemaVersionOf(tx))!, madeAt: new Date().toISOString() };

  // The database's own list and not this release's, since it may not have been migrated yet.
  const tables = await rowsOf<{ name: string; hasBytes: boolean }>(
    tx,
    sql`select tablename as name, bool_or(atttypid = 'bytea'::regtype) as "hasBytes"
      from pg_tables join pg_attribute on attrelid = format('%I.%I', schemaname, tablename)::regclass
      where schemaname = 'public' group by 1 order by 1`,
  );
  let rowCount = 0;
  for (const { name, hasBytes } of tables) {
    for await (const rows of batchesOf(tx, name, ROWS_A_BATCH[hasBytes ? 'withBytes' : 'plain'])) {
      rowCount += rows.length;
      yield { table: name, rows };
    }
  }

  const sequences = await rowsOf<{ name: string; value: string }>(
    tx,
    sql`select sequencename as name, last_value::text as value from pg_sequences
      where schemaname = 'public' and last_value is not null`,
  );
  yield { sequences: Object.fromEntries(sequences.map(({ name, value }) => [name, value])), rowCount };
}

async function* batchesOf(tx: Db, table: string, size: number): AsyncGenerator<unknown[]> {
  await tx.execute(
    sql`declare backup cursor for select row_to_json(stored)::text as json from ${sql.identifier(table)} stored`,
  );
  for (;;) {
    const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${size} from backup`));
    if (rows.length === 0) break;
    yield rows.map(({ json }): unknown => JSON.parse(json));
  }
  await tx.execute(sql`close backup`);
}
