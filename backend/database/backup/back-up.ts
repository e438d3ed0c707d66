import { sql } from 'drizzle-orm';
import { explainFailure } from '@/foundation/operator-error';
import { rowsOf, type Db } from '../database';
import { schemaVersionOf } from '../schema-version';
import { FORMAT, writeBackupFile, type BackupLine } from './backup-file';

const BATCH_CHARACTERS = 2_000_000;
const MOST_ROWS_A_BATCH = 5000;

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
  const tables = await rowsOf<{ name: string }>(
    tx,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  let rowCount = 0;
  for (const { name } of tables) {
    for await (const rows of batchesOf(tx, name)) {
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

// Each batch is sized from the one before, because a poster is thousands of times larger than a mark.
async function* batchesOf(tx: Db, table: string): AsyncGenerator<unknown[]> {
  await tx.execute(
    sql`declare backup cursor for select row_to_json(stored)::text as json from ${sql.identifier(table)} stored`,
  );
  for (let size = 4; ;) {
    const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${size} from backup`));
    if (rows.length === 0) break;
    yield rows.map(({ json }): unknown => JSON.parse(json));
    const characters = rows.reduce((sum, { json }) => sum + json.length, 0);
    size = Math.min(MOST_ROWS_A_BATCH, 4 * size, Math.ceil((BATCH_CHARACTERS * rows.length) / characters));
  }
  await tx.execute(sql`close backup`);
}
