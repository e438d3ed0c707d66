import { existsSync, readdirSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { openDatabase } from '@/database/open';
import { runUpkeep } from '@/server/upkeep';
import { useFaultKit } from '@/testing/fault-kit';
import { launch, patching, runCommand } from '@/testing/server-process';
import { eventually } from '@/testing/test-site';

const kit = useFaultKit();
// The tests follow one folder through its life, since creating a database takes seconds.
// Its path is longer than a socket's may be.
const env = { DATA_DIR: join(kit.folder(), 'long'.repeat(30)) };
const cluster = join(env.DATA_DIR, 'postgres');

const dieWhileCreating = patching(`
  const { openSync } = fs;
  fs.openSync = (path, ...rest) => {
    if (String(path).endsWith('pg_control')) process.kill(process.pid, 'SIGKILL');
    return openSync(path, ...rest);
  }`);

const reportWalSyncs = patching(`
  const { openSync, fsyncSync } = fs;
  const paths = new Map();
  fs.openSync = (path, ...rest) => {
    const file = openSync(path, ...rest);
    paths.set(file, String(path));
    return file;
  };
  fs.fsyncSync = (file) => {
    fsyncSync(file);
    if (paths.get(file).includes('/postgres/pg_wal/0')) console.log('log synced');
  }`);

let server;

test('a kill while the database is being created does not stop the next start', async () => {
  expect(await launch(['serve'], { env, nodeArgs: dieWhileCreating }).exited).toBe('SIGKILL');
  expect(readdirSync(env.DATA_DIR, { recursive: true }).length).toBeGreaterThan(10);

  server = await kit.serve(env, { nodeArgs: reportWalSyncs });
  expect(server.site.cities).toHaveProperty('Coimbra');
  expect(readdirSync(env.DATA_DIR)).toEqual(['control', 'lock', 'postgres']);
});

test('every acknowledged write has synced the log to the disk', async () => {
  const syncs = () => server.output().split('log synced').length;
  const student = await server.site.member();
  for (const displayName of ['Test One', 'Test Two', 'Test Three']) {
    const before = syncs();
    await student.patch('/me', { displayName });
    await eventually(() => expect(syncs()).toBeGreaterThan(before));
  }
});

test('a second server is refused', async () => {
  expect(runCommand(['serve'], env)).toEqual({
    status: 1,
    stdout: '',
    stderr: `DATA_DIR ${env.DATA_DIR} is open in another nightlife process. Stop that one first.\n`,
  });
  expect(await server.site.get('/health')).toEqual({ status: 'ok' });
});

test('moderator and backup work beside the server, through a socket that only the owner can open', async () => {
  const person = await server.site.member();
  expect(runCommand(['moderator', 'nobody'], env).stderr).toContain('No account is named');
  expect(runCommand(['moderator', person.username], env).status).toBe(0);
  expect((await person.get('/me')).role).toBe('moderator');

  const [file, restored] = [join(kit.folder(), 'backup'), { DATA_DIR: kit.folder() }];
  const backingUp = launch(['backup', file], { env });
  while (backingUp.child.exitCode === null) {
    await person.patch('/me', { displayName: 'Test Writer' });
    await pause(250);
  }
  expect([await backingUp.exited, runCommand(['restore', file], restored).status]).toEqual([0, 0]);
  expect(await (await kit.serve(restored)).as(person).get('/me')).toMatchObject({
    role: 'moderator',
    displayName: 'Test Writer',
  });

  const control = join(env.DATA_DIR, 'control');
  await eventually(() => expect(readdirSync(control)).toEqual(['nightlife.sock']));
  expect([control, join(control, 'nightlife.sock')].map((path) => statSync(path).mode & 0o777)).toEqual([0o700, 0o600]);
}, 120_000);

test('once the server has stopped, the moderator command works on its folder', async () => {
  const student = await server.site.member();
  expect(await server.stop()).toBe(0);
  expect(runCommand(['moderator', student.username], env).status).toBe(0);

  server = await kit.serve(env);
  expect((await server.as(student).get('/me')).role).toBe('moderator');
  await server.stop();
});

test('upkeep gives back the space of dead rows, and takes a checkpoint', async () => {
  const database = await openDatabase({ dataDir: env.DATA_DIR });
  const state = async () => {
    const { rows } = await database.db.execute(sql`
      select pg_relation_size('sign_in_attempts')::int as bytes, checkpoint_lsn from pg_control_checkpoint()`);
    return rows[0];
  };
  await database.db.execute(sql`
    insert into sign_in_attempts (source, created_at) select n, '2020-01-01' from generate_series(1, 5000) n`);
  const before = await state();
  await runUpkeep(database);
  const after = await state();
  await database.close();

  expect(after.bytes).toBeLessThan(before.bytes / 10);
  expect(after.checkpoint_lsn).not.toBe(before.checkpoint_lsn);
});

test.each(['global/pg_control', 'PG_VERSION'])('a database that lost %s is named, and not replaced', (file) => {
  rmSync(join(cluster, file));
  const { status, stderr } = runCommand(['serve'], env);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^DATA_DIR .* cannot be used: its database is damaged.*\n$/);
  expect(existsSync(join(cluster, file))).toBe(false);
});
