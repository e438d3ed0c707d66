import { once } from 'node:events';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readSettings, SETTING_DESCRIPTIONS } from '@/foundation/settings';
import { useFaultKit } from '@/testing/fault-kit';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { freePort, runCommand } from '@/testing/server-process';

const kit = useFaultKit();
const SETTING_NAMES = SETTING_DESCRIPTIONS.map(([name]) => name);

/** The one line with which a command gives up. */
function refusal(env, args = ['serve']) {
  const { status, stderr } = runCommand(args, env);
  expect(status).toBe(1);
  expect(stderr).toMatch(/^.+\n$/);
  return stderr;
}

test.each([
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['HOST', 'not a host'],
  ['DATABASE_URL', 'mysql://localhost/nightlife'],
  ['PUBLIC_URL', 'nights.example.org'],
  ['PUBLIC_URL', 'https://example.org/nights'],
  ['TRUST_PROXY', 'true'],
  ['DEV_APP_URLS', 'nowhere'],
  ['MAPBOX_TOKEN', 'sk.secret'],
  ['RATE_LIMIT_SCALE', '0'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be .+\\.$`));
});

test('a wrong setting stops the start before anything is created', () => {
  const DATA_DIR = join(kit.folder(), 'data');
  expect(refusal({ DATA_DIR, PORT: 'eighty' })).toBe('PORT must be a port from 1 to 65535.\n');
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('a busy PORT is named', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  await once(occupant, 'listening');
  kit.defer(() => occupant.close());
  const { port } = occupant.address();
  const DATABASE_URL = POSTGRES_URL && (await kit.postgresUrl());
  expect(refusal({ PORT: String(port), DATABASE_URL })).toContain(`PORT ${port} is in use.`);
});

test('a DATA_DIR that cannot be a folder is named', () => {
  const file = join(kit.folder(), 'file');
  writeFileSync(file, '');
  expect(refusal({ DATA_DIR: join(file, 'data') })).toMatch(/^DATA_DIR .* cannot be used: ENOTDIR/);
});

test('a DATABASE_URL that leads nowhere is named, without its password', async () => {
  for (const [host, cause] of [
    [`localhost:${await freePort()}`, 'ECONNREFUSED'],
    ['localhost:no-port', 'Invalid URL'],
  ]) {
    const line = refusal({ DATABASE_URL: `postgres://someone:the-password@${host}/nightlife` });
    expect(line).toMatch(new RegExp(`^DATABASE_URL cannot be used: .*${cause}`));
    expect(line).not.toContain('the-password');
  }
});

test.runIf(POSTGRES_URL)('a DATABASE_URL of a database that does not exist is named', () => {
  const DATABASE_URL = Object.assign(new URL(POSTGRES_URL), { pathname: 'no_such_database' }).href;
  expect(refusal({ DATABASE_URL })).toMatch(/^DATABASE_URL cannot be used: .*no_such_database/);
});

test('--help lists every command and setting', () => {
  const { status, stdout } = runCommand(['--help']);
  expect(status).toBe(0);
  for (const name of ['serve', 'demo', 'moderator', 'backup', 'restore', ...SETTING_NAMES])
    expect(stdout).toContain(`\n  ${name} `);
});

test('.env.example shows every setting, each with a value that is accepted', () => {
  const example = readFileSync(new URL('../../.env.example', import.meta.url), 'utf8');
  const variables = parseEnv(example.replaceAll(/^#(?=\w)/gm, ''));
  expect(Object.keys(variables).sort()).toEqual(SETTING_NAMES.toSorted());
  expect(Object.values(readSettings(variables))).not.toContain(undefined);
});
