import { cpSync, existsSync, readFileSync, statSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test } from 'vitest';
import { backUp } from '@/database/backup/back-up';
import { openDatabase, openExistingDatabase } from '@/database/open';
import { useFaultKit } from '@/testing/fault-kit';
import { answersOf, liveIn, storedRows } from '@/testing/lived-in-site';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { runCommand } from '@/testing/server-process';

const kit = useFaultKit();
const folder = kit.folder();
const original = { DATA_DIR: join(folder, 'original') };
const backup = join(folder, 'backup');
let life, answers, rows;

async function rowsIn({ DATA_DIR, DATABASE_URL }) {
  const database = await openExistingDatabase({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL });
  return storedRows(database.db).finally(database.close);
}

const succeeds = (...command) => expect(runCommand(...command)).toMatchObject({ status: 0, stderr: '' });
const fails = (message, ...command) =>
  expect(runCommand(...command)).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
const linesOf = (file) => gunzipSync(readFileSync(file)).toString().trimEnd().split('\n');

function fileWith(name, bytes) {
  writeFileSync(join(folder, name), bytes);
  return join(folder, name);
}

beforeAll(async () => {
  const server = await kit.serve(original);
  life = await liveIn(server.site);
  answers = await answersOf(server.url, life);
  await server.stop();
  succeeds(['backup', backup], original);
  rows = await rowsIn(original);
});

/** The same rows, the same answers, and counters that carry on where they were. */
async function expectSameSite(env) {
  expect(await rowsIn(env)).toEqual(rows);
  const server = await kit.serve(env);
  expect(await answersOf(server.url, life)).toEqual(answers);
  const organizer = await server.site.organizer();
  expect(await organizer.go(await organizer.publish())).toMatchObject({ goingCount: 1 });
  await server.stop();
}

test('only its owner may read a backup', () => {
  expect(statSync(backup).mode & 0o777).toBe(0o600);
});

test('backup does not overwrite a file', () => {
  const precious = fileWith('precious', 'keep this');
  fails(`${precious} already exists.`, ['backup', precious], original);
  expect(readFileSync(precious, 'utf8')).toBe('keep this');
});

test('a mistyped DATA_DIR creates neither a database nor a backup', () => {
  const [DATA_DIR, file] = [join(folder, 'mistyped'), join(folder, 'empty-backup')];
  fails(`DATA_DIR ${DATA_DIR} holds no nightlife database.`, ['backup', file], { DATA_DIR });
  expect([DATA_DIR, file].filter(existsSync)).toEqual([]);
});

test('restore refuses a database that is in use', async () => {
  fails('already holds people or nights', ['restore', backup], original);
  expect(await rowsIn(original)).toEqual(rows);
});

test.each([
  ['cut short', (bytes) => bytes.subarray(0, -4)],
  ['changed by one bit', (bytes) => bytes.map((byte, at) => (at === bytes.length >> 1 ? byte ^ 1 : byte))],
  ['without a batch', () => gzipSync(`${linesOf(backup).toSpliced(1, 1).join('\n')}\n`)],
  ['of another kind', () => gzipSync('some text\n')],
  ['empty', () => ''],
])('a file that is %s changes nothing', (name, damage) => {
  const DATA_DIR = join(folder, 'untouched');
  fails('is not a whole nightlife backup', ['restore', fileWith(name, damage(readFileSync(backup)))], { DATA_DIR });
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('a restore that fails midway changes nothing, and a good one then brings everything back', async () => {
  const env = { DATA_DIR: join(folder, 'restored') };
  const orphaned = linesOf(backup).map((line) =>
    line.startsWith('{"table":"posters"') ? line.replace(/"id":"\w{8}/, '"id":"00000000') : line,
  );
  fails('violates foreign key', ['restore', fileWith('orphaned', gzipSync(`${orphaned.join('\n')}\n`))], env);
  expect(await rowsIn(env)).toMatchObject({ users: [], posters: [], foreignKeys: rows.foreignKeys });

  succeeds(['restore', backup], env);
  await expectSameSite(env);
});

describe.runIf(POSTGRES_URL)('with PostgreSQL', () => {
  test('the embedded data moves to it, and its own backup restores too', async () => {
    const [moved, copy] = [{ DATABASE_URL: await kit.postgresUrl() }, { DATABASE_URL: await kit.postgresUrl() }];
    const secondBackup = join(folder, 'from-postgres');
    fails('DATABASE_URL holds no nightlife database.', ['backup', secondBackup], moved);

    succeeds(['restore', backup], moved);
    succeeds(['backup', secondBackup], moved);
    await expectSameSite(moved);
    succeeds(['restore', secondBackup], copy);
    expect(await rowsIn(copy)).toEqual(rows);
  });
});

/** A copy of the command with one more migration. */
function laterRelease(migration) {
  const root = kit.folder();
  const inProject = (path) => fileURLToPath(new URL(`../../${path}`, import.meta.url));
  for (const path of ['package.json', 'backend/dist/nightlife.js', 'backend/database/migrations'])
    cpSync(inProject(path), join(root, path), { recursive: true });
  for (const path of ['node_modules', 'backend/data']) symlinkSync(inProject(path), join(root, path));

  const migrations = join(root, 'backend/database/migrations');
  const journal = JSON.parse(readFileSync(join(migrations, 'meta/_journal.json')));
  journal.entries.push({ tag: 'later', when: journal.entries.at(-1).when + 1 });
  writeFileSync(join(migrations, 'meta/_journal.json'), JSON.stringify(journal));
  writeFileSync(join(migrations, 'later.sql'), migration.join('--> statement-breakpoint'));
  return join(root, 'backend/dist/nightlife.js');
}

test('a later release converts an old backup, and this one refuses what that one made', async () => {
  const later = laterRelease([
    'alter table reports rename column reason to complaint',
    'update reports set complaint = upper(complaint)',
  ]);
  const env = POSTGRES_URL ? { DATABASE_URL: await kit.postgresUrl() } : { DATA_DIR: join(folder, 'later') };
  const laterBackup = join(folder, 'later-backup');
  succeeds(['restore', backup], env, later);
  succeeds(['backup', laterBackup], env, later);
  expect(linesOf(laterBackup).join()).toContain('"complaint":"TEST REASON"');

  fails('was made by a later release', ['restore', laterBackup], env);
  fails('was upgraded by a later release', ['serve'], env);
});

test('no line of a backup holds more than two posters, however small those before them are', async () => {
  const database = await openDatabase({});
  await database.db.execute(sql`
    with owner as (insert into users (tag, created_at) values ('TEST', now()) returning id)
    insert into posters (owner_id, image, thumbnail, created_at)
    select id, repeat('x', case when n > 84 then 100000 else 10 end)::bytea, '', now() from owner, generate_series(1, 104) n`);
  await backUp(database.db, join(folder, 'posters')).finally(database.close);
  const batches = linesOf(join(folder, 'posters'))
    .map((line) => JSON.parse(line))
    .filter(({ table }) => table === 'posters');
  expect(batches.map((batch) => batch.rows.length)).toEqual(Array(52).fill(2));
});
