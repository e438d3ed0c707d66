import { describe, expect, test } from 'vitest';
import { Caller, PASSWORD, signInFlow } from '@/testing/client';
import { eventually, setClock, useSite } from '@/testing/test-site';

const site = useSite({
  PUBLIC_URL: 'https://nights.example',
  DEV_APP_URLS: 'exp://127.0.0.1:8081',
  TRUST_PROXY: 'loopback',
});
const page = (params) =>
  site.send('GET', `/auth/sign-in?${new URLSearchParams({ ...signInFlow().params, ...params })}`);

describe('the hosted page', () => {
  test('speaks both languages and sets no cookie', async () => {
    expect((await page({ lang: 'pt-PT' })).text).toContain('Palavra-passe');
    const english = await page({ lang: 'en' });
    expect(english.text).toContain('Password');
    expect(english.headers.get('set-cookie')).toBeNull();
  });

  test.each(['nightlife://auth', 'https://nights.example/auth', 'exp://127.0.0.1:8081/--/auth'])(
    'returns to %s',
    async (uri) => {
      expect((await page({ redirect_uri: uri })).status).toBe(200);
    },
  );

  test.each([
    'https://nights.example.other.example/',
    'https://nights.example@other.example/',
    'http://nights.example/',
    'nightlife://other',
    'javascript:alert(1)',
    'exp://127.0.0.1:9',
  ])('refuses to return to %s', async (uri) => {
    expect((await page({ redirect_uri: uri })).error.fields).toEqual({ redirect_uri: 'invalid' });
    expect((await site.submit('sign-up', { username: 'someone', redirect_uri: uri })).status).toBe(400);
  });

  test('shows what was typed as text', async () => {
    const { text } = await site.submit('sign-in', { username: '"><script>x', state: '"><b>' });
    expect(text).not.toMatch(/<script>|<b>/);
    expect(text).toContain('&quot;&gt;&lt;script&gt;x');
  });
});

describe('accounts', () => {
  test('usernames ignore case and outer spaces', async () => {
    await site.account('Some.One');
    expect((await site.submit('sign-up', { username: ' SOME.one ' })).status).toBe(409);
    const signedIn = await site.submit('sign-in', { username: ' some.ONE ' });
    expect(signedIn.status).toBe(303);
    expect(new URL(signedIn.link).searchParams.get('state')).toBe('some state');
  });

  test.each([
    [9, 400],
    [10, 200],
    [200, 200],
    [201, 400],
  ])('a password of %i characters gives %i', async (length, status) => {
    expect(
      (await site.submit('sign-up', { username: 'someone', password: 'some words '.repeat(20).slice(0, length) }))
        .status,
    ).toBe(status);
  });

  test('a code works once, with its verifier, for a short while', async () => {
    const { username } = await site.account();
    const grant = async () => (await site.submit('sign-in', { username })).grant;
    const redeem = async (body) => (await site.send('POST', '/auth/session', body)).status;
    const [once, stolen, old] = [await grant(), await grant(), await grant()];
    expect([await redeem(once), await redeem(once)]).toEqual([200, 401]);
    expect(await redeem({ ...stolen, codeVerifier: 'another' })).toBe(401);
    setClock('2027-01-13T17:11');
    expect(await redeem(old)).toBe(401);
  });

  test('no secret is stored in clear', async () => {
    const { token, recoveryCode } = await site.account();
    const stored = JSON.stringify(await site.dump());
    for (const secret of [token, recoveryCode, recoveryCode.replaceAll('-', ''), PASSWORD])
      expect(stored).not.toContain(secret);
  });

  test('recovery sets a password, issues a new code and ends every session', async () => {
    const person = await site.member();
    const socket = await person.connect();
    const { username, recoveryCode } = person;
    const recovered = await site.submit('recover', {
      username,
      password: 'another password',
      recoveryCode: ` ${recoveryCode.toLowerCase().replaceAll('-', ' ')}`,
    });
    expect(recovered.recoveryCode).not.toBe(recoveryCode);
    expect((await person.send('GET', '/me')).status).toBe(401);
    expect((await site.submit('recover', { username, recoveryCode })).status).toBe(401);
    expect((await site.submit('sign-in', { username })).status).toBe(401);
    expect((await site.submit('sign-in', { username, password: 'another password' })).status).toBe(303);
    await eventually(() => expect(socket.connected).toBe(false));
  });

  test('ten failures pause that username at that address, even when sent together', async () => {
    const { username } = await site.account();
    const guesses = await Promise.all(
      Array.from({ length: 15 }, () => site.submit('sign-in', { username, password: 'not the password' })),
    );
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect((await site.submit('sign-in', { username })).status).toBe(429);
    expect((await site.submit('sign-in', { username }, { 'x-forwarded-for': '203.0.113.9' })).status).toBe(303);
    setClock('2027-01-13T17:16');
    expect((await site.submit('sign-in', { username })).status).toBe(303);
  });
});

describe('sessions', () => {
  test('last 90 days from their last use', async () => {
    const person = await site.member();
    for (const day of ['2027-04-12', '2027-07-10']) {
      setClock(`${day}T17:00`);
      expect((await person.send('GET', '/today')).status).toBe(200);
    }
    setClock('2027-10-08T17:01');
    expect((await person.send('GET', '/me')).status).toBe(401);
  });

  test('signing out ends that session, its socket and its pushes, and no other session', async () => {
    const person = await site.member({ pushToken: 'phone' });
    const elsewhere = await site.enter('sign-in', person.username);
    const socket = await person.connect();
    await person.delete('/auth/session');
    expect((await person.send('GET', '/me')).status).toBe(401);
    await eventually(() => expect(socket.connected).toBe(false));

    await (await site.member()).post('/friends/requests', { userId: person.id });
    await site.drainAlerts();
    expect(await elsewhere.alertKinds()).toEqual(['friend_request']);
    expect(site.pushes).toEqual([]);
  });

  test('a socket needs an onboarded session', async () => {
    await expect(new Caller(site.url, 'wrong').connect()).rejects.toThrow('no_session');
    await expect((await site.account()).connect()).rejects.toThrow('not_onboarded');
  });
});
