import { endpoints } from '@nightlife/contract';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { COIMBRA, signInFlow } from '@/testing/client';
import { useSite } from '@/testing/test-site';

const site = useSite({ RATE_LIMIT_SCALE: '1000' });

const cursor = (key) => Buffer.from(JSON.stringify(key)).toString('base64url');
const TEXTS = [
  '',
  ' ',
  'a\u0000b',
  'x'.repeat(1500),
  "'; --",
  '1e999',
  '-1',
  '0000-00-00',
  '9999-12-31',
  '2999-12-31T23:59',
  '\u0301\u0301',
  'ﷺ'.repeat(20),
  crypto.randomUUID(),
  cursor(['\u0000']),
  cursor([1e300]),
  cursor(['2027-02-31T00:00:00Z', crypto.randomUUID()]),
];
const VALUES = [
  ...TEXTS,
  '\ud800',
  null,
  true,
  1e308,
  -1,
  0.5,
  [],
  {},
  [null],
  [{}],
  [{ name: '\u0000' }],
  Array(300).fill(crypto.randomUUID()),
  { toString: 1 },
];

const fieldsOf = (schema) => {
  const described = schema && z.toJSONSchema(schema, { io: 'input' });
  return Object.keys((described?.anyOf?.[0] ?? described)?.properties ?? {});
};

async function validInput() {
  const moderator = await site.moderator();
  const night = await moderator.publish({ weekly: true, lineup: [{ name: 'Test artist' }] });
  const ids = {
    nights: night.id,
    artists: night.lineup[0].id,
    cities: site.cities.Chaves,
    universities: site.universities.UA,
  };
  const values = {
    ...(await moderator.nightBody()),
    ...signInFlow().params,
    ...COIMBRA,
    scope: 'tonight',
    q: 'test',
    reason: 'Test',
    name: 'Test name',
    shortName: 'TN',
    cityId: site.cities.Porto,
    size: 'poster.jpg',
    date: night.occurrenceDate,
    code: 'code',
    codeVerifier: 'verifier',
    acceptTerms: true,
    userId: (await site.member()).id,
    username: 'someone',
  };
  return { moderator, ids, values };
}

const withInput = Object.entries(endpoints).filter(([, { params, query, body }]) => params || query || body);

test.each(withInput)('%s names the field at fault, and never fails', async (_, endpoint) => {
  const { moderator, ids, values } = await validInput();
  const [method, path] = endpoint.route.split(' ');
  values.id = ids[path.split('/').find((part) => part in ids)] ?? crypto.randomUUID();
  if (path.includes('dates')) delete values.status;
  if (path.includes('requests')) values.status = 'accepted';
  const isForm = Boolean(endpoint.consumes);
  const valid = Object.fromEntries(
    ['params', 'query', 'body'].map((part) => [
      part,
      Object.fromEntries(
        fieldsOf(endpoint[part])
          .filter((field) => field in values)
          .map((field) => [field, values[field]]),
      ),
    ]),
  );
  const send = ({ params, query, body }) =>
    moderator.send(
      method,
      `${path.replaceAll(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]))}?${new URLSearchParams(query)}`,
      endpoint.body && (isForm ? new URLSearchParams(body) : body),
    );

  for (const part of ['params', 'query', 'body']) {
    for (const field of fieldsOf(endpoint[part])) {
      const candidates = part === 'body' && !isForm ? VALUES : TEXTS.filter((text) => part !== 'params' || text);
      for (const value of candidates) {
        const input = { ...valid[part], [field]: value };
        const { status, error } = await send({ ...valid, [part]: input });
        const label = `${field} = ${JSON.stringify(value).slice(0, 40)}`;
        expect(status, label).toBeLessThan(500);
        const issue = endpoint[part].safeParse(
          part === 'query' ? Object.fromEntries(new URLSearchParams(input)) : input,
        ).error?.issues[0];
        if (!issue) continue;
        expect(status, label).toBe(400);
        expect(error.message, label).toContain(issue.path[0]);
      }
    }
  }
});

test.each(withInput.filter(([, { body }]) => body))(
  '%s refuses a broken or huge body, and changes nothing',
  async (_, endpoint) => {
    const moderator = await site.moderator();
    const [method, path] = endpoint.route.split(' ');
    const send = (body, headers) =>
      moderator.send(method, path.replace(':id', crypto.randomUUID()).replace(':date', '2027-01-13'), body, headers);
    const before = await site.dump();
    const empty = endpoint.body.safeParse(null).success ? [] : ['null', ''];
    for (const body of ['{', '[]', '"text"', '{"__proto__":{"role":"moderator"}}', ...empty])
      expect((await send(body)).error.fields).toHaveProperty('body');
    expect(await send({ title: 'x'.repeat(65_536) })).toMatchObject({
      status: 413,
      error: { fields: { body: 'too_long' } },
    });
    expect((await send('<x/>', { 'content-type': 'application/xml' })).status).toBe(415);
    expect(await site.dump()).toEqual(before);
  },
);

test('an upload that is not a whole multipart file names the field', async () => {
  const organizer = await site.organizer();
  const multipart = { 'content-type': 'multipart/form-data; boundary=x' };
  const cut = '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
  for (const [body, headers] of [
    [{}],
    [new FormData()],
    ['nonsense', multipart],
    [cut, multipart],
    ['x', { 'content-type': 'multipart/form-data' }],
  ]) {
    const { status, error } = await organizer.send('POST', '/posters', body, headers);
    expect([status < 500, Object.keys(error.fields)]).toEqual([true, ['file']]);
  }
});

test('a bad path or an unknown route is answered in the same shape', async () => {
  expect((await site.send('GET', '/nights/%E0%A4%A')).error.fields).toEqual({ path: 'invalid' });
  for (const method of ['GET', 'PUT']) expect((await site.send(method, '/nowhere')).error.code).toBe('not_found');
});
