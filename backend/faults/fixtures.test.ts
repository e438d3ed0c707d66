import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { checkBackupFile, readBackupFile } from '@/database/backup/backup-file';
import { restore } from '@/database/backup/restore';
import { openDatabase } from '@/database/open';
import { Site } from '@/testing/client';
import { useFaultKit } from '@/testing/fault-kit';
import { answersOf } from '@/testing/lived-in-site';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { serveAt } from '@/testing/serve-at';

// A failure here means that an upgrade would lose an operator's data. Mend the migration; never remake a fixture of a
// version that was released.

const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));
const kit = useFaultKit();

describe.each(readdirSync(FIXTURES))('what release %s stored', (release) => {
  const unpack = (name) => brotliDecompressSync(readFileSync(join(FIXTURES, release, name)));
  const backup = join(FIXTURES, release, 'nightlife.backup');
  const { madeAt, life, answers } = JSON.parse(unpack('answers.json.br'));

  async function expectEveryRow(db) {
    const counts = {};
    for await (const { table, rows } of readBackupFile(backup))
      if (rows) counts[table] = (counts[table] ?? 0) + rows.length;
    expect(counts.attendances).toBeGreaterThan(0);
    for (const [table, count] of Object.entries(counts))
      expect(await db.$count(sql.identifier(table)), table).toBe(count);
  }

  async function expectWhole(database) {
    onTestFinished(database.close);
    await expectEveryRow(database.db);

    const url = await serveAt(madeAt, database);

    expect(await answersOf(url, life)).toMatchObject(answers);
    const returning = await (await Site.at(url)).enter('sign-in', life.visits[0].username);
    expect(await returning.get('/me')).toMatchObject({ onboarded: true });
  }

  test('its data folder opens whole', async () => {
    const dataDir = kit.folder();
    execFileSync('tar', ['-xf', '-'], { cwd: dataDir, input: unpack('data-dir.tar.br') });
    await expectWhole(await openDatabase({ dataDir }));
  });

  test('its backup restores whole', async () => {
    const database = await openDatabase({ databaseUrl: POSTGRES_URL && (await kit.postgresUrl()) });
    await restore(database.db, await checkBackupFile(backup), 'The test database');
    await expectWhole(database);
  });
});
