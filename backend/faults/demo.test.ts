import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { endpoints } from '@nightlife/contract';
import { beforeAll, expect, test } from 'vitest';
import { Caller } from '@/testing/client';
import { useFaultKit } from '@/testing/fault-kit';

const kit = useFaultKit();
const DATA_DIR = join(kit.folder(), 'data');
let demo;

beforeAll(async () => {
  demo = await kit.serve({ DATA_DIR }, { command: 'demo' });
});

async function signInAsPrinted() {
  const [, names, password] = /Sample sign-ins: (.+), each with the password (\S+)/.exec(demo.output());
  const people = {};
  for (const username of names.split(/, | or /)) {
    const { grant } = await demo.site.submit('sign-in', { username, password });
    people[username] = new Caller(demo.url, (await demo.site.post('/auth/session', grant)).token);
  }
  return people;
}

test('the printed sign-ins work, each with its role', async () => {
  const people = await signInAsPrinted();
  expect(Object.keys(people)).toEqual(['student', 'organizer', 'moderator']);
  for (const [role, person] of Object.entries(people))
    expect(await person.get('/me')).toMatchObject({ role, onboarded: true });
});

test('there are nights now, tonight and at the weekend, and friends going', async () => {
  const { student } = await signInAsPrinted();
  const { now, tonight, weekend } = await student.get('/today');
  for (const section of [now, tonight, weekend]) expect(section.items).not.toEqual([]);
  expect([...now.items, ...tonight.items].some(({ friendCount }) => friendCount > 0)).toBe(true);
  expect((await fetch(demo.url + now.items[0].thumbnailUrl)).status).toBe(200);
});

test('it stores nothing', () => {
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('the OpenAPI document lists every endpoint of the contract, and no other', async () => {
  const { paths } = await demo.site.get('/docs/json');
  const listed = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replaceAll(/{(\w+)}/g, ':$1')}`),
  );
  const routes = Object.values(endpoints).map(({ route }) => route.replace(' ', ' /api/v1'));
  expect(listed.sort()).toEqual(routes.sort());
});

test('the OpenAPI page loads all its assets from this server, and forbids any other', async () => {
  const page = await fetch(`${demo.url}/api/v1/docs`);
  const assets = [...(await page.text()).matchAll(/(?:src|href)="([^"]+)"/g)].map(([, to]) => new URL(to, page.url));
  expect(assets).not.toEqual([]);
  for (const asset of assets) {
    expect(asset.origin).toBe(demo.url);
    expect((await fetch(asset)).status).toBe(200);
  }
  const policy = page.headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).not.toMatch(/https?:|\*|\w\.\w|upgrade-insecure-requests/);
});
