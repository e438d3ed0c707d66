import { describe, expect, test } from 'vitest';
import { Caller, PASSWORD, signInFlow } from '@/testing/client';
import { setClock, useSite } from '@/testing/test-site';

const site = useSite({ TRUST_PROXY: 'loopback' }, { twoServers: true });
const from = (address) => ({ 'x-forwarded-for': address });
const NEW_PASSWORD = 'another test password';
const signIn = async (username, password, headers) =>
  (await site.submit('sign-in', { username, password }, headers)).status;

describe('the same form sent twice', () => {
  test.each(['sign-up', 'recover'])('%s succeeds each time, and the code shown works', async (mode) => {
    const { recoveryCode = '' } = mode === 'recover' ? await site.account('someone') : {};
    const { params, verifier } = signInFlow();
    const form = { ...params, username: 'someone', password: NEW_PASSWORD, recoveryCode };
    const answers = [
      ...(await Promise.all([site.submit(mode, form), site.submit(mode, form)])),
      await site.submit(mode, form),
    ];
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(new Set(answers.map((answer) => answer.recoveryCode)).size).toBe(1);
    await site.post('/auth/session', { ...answers[2].grant, codeVerifier: verifier });

    const refused = mode === 'recover' ? 401 : 409;
    expect((await site.submit(mode, { ...form, password: 'yet another password' })).status).toBe(refused);
    expect((await site.submit(mode, { ...form, ...signInFlow().params })).status).toBe(refused);
    setClock('2027-01-13T17:10');
    expect((await site.submit(mode, form)).status).toBe(refused);
    expect((await site.submit('recover', { username: 'someone', recoveryCode: answers[2].recoveryCode })).status).toBe(
      200,
    );
  });
});

describe('guessing', () => {
  test('wrong passwords do not lock recovery', async () => {
    const { username, recoveryCode } = await site.account();
    for (let guess = 0; guess < 10; guess++) await signIn(username, 'not the password');
    expect(await signIn(username, PASSWORD)).toBe(429);
    expect((await site.submit('recover', { username, recoveryCode })).status).toBe(200);
  });

  test('a whole IPv6 /64 is one address, which is not stored', async () => {
    const { username } = await site.account();
    for (let guess = 1; guess <= 10; guess++)
      await signIn(username, 'not the password', from(`2001:db8:0:1::${guess}`));
    expect(await signIn(username, PASSWORD, from('2001:db8:0:1:ffff::1'))).toBe(429);
    expect(await signIn(username, PASSWORD, from('2001:db8:0:2::1'))).toBe(303);
    expect(JSON.stringify(await site.dump())).not.toContain('2001:db8');
  });

  test.each([
    '1234567890',
    'Password123',
    '0987654321',
    'aaaaaaaaaa',
    'Benfica1904!',
    'palavra-passe',
    'some.username',
  ])('%s is too common', async (password) => {
    const { status, text } = await site.submit('sign-up', { username: 'some.username', password });
    expect([status, text]).toEqual([400, expect.stringContaining('too common')]);
  });
});

describe('with the password', () => {
  test('a person sets a new one, which ends their other sessions and can be sent twice', async () => {
    const person = await site.member();
    const elsewhere = await site.enter('sign-in', person.username);
    const change = (body) =>
      person.send('POST', '/me/password', { password: PASSWORD, newPassword: NEW_PASSWORD, ...body });
    expect((await change({ password: 'wrong' })).error.fields).toEqual({ password: 'wrong_password' });
    expect((await change({ newPassword: '1234567890' })).error.fields).toEqual({ newPassword: 'common_password' });
    expect([(await change()).status, (await change()).status]).toEqual([204, 204]);

    expect([await signIn(person.username, PASSWORD), await signIn(person.username, NEW_PASSWORD)]).toEqual([401, 303]);
    expect((await elsewhere.send('GET', '/me')).status).toBe(401);
  });

  test('a person gets a new recovery code in place of the old one', async () => {
    const person = await site.member();
    const { recoveryCode } = await person.post('/me/recovery-code', { password: PASSWORD });
    const recover = async (code) =>
      (await site.submit('recover', { username: person.username, recoveryCode: code })).status;
    expect([await recover(person.recoveryCode), await recover(recoveryCode)]).toEqual([401, 200]);
  });

  test('a session alone gets ten guesses', async () => {
    const thief = new Caller(site.url, (await site.member()).token);
    const guess = (password) => thief.send('POST', '/me/recovery-code', { password });
    for (let tries = 0; tries < 10; tries++) expect((await guess('not the password')).status).toBe(400);
    expect((await guess(PASSWORD)).error.code).toBe('paused');
  });
});
