import { expect, test } from 'vitest';
import { RATE_LIMITS } from '@/foundation/rate-limits';
import { PASSWORD } from '@/testing/client';
import { useSite } from '@/testing/test-site';

const site = useSite();
const times = (count, call) => Promise.all(Array.from({ length: count }, call));

test('an account that goes too fast is refused, and its neighbour is not', async () => {
  const [hasty, neighbour] = await site.members(2);
  const answers = await times(RATE_LIMITS.search[0] + 5, () => hasty.send('GET', '/users?q=nobody'));
  const refused = answers.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(5);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect([(await hasty.send('GET', '/today')).status, (await neighbour.send('GET', '/users?q=nobody')).status]).toEqual(
    [200, 200],
  );
});

test('socket messages are limited too', async () => {
  const socket = await (await site.member()).connect();
  // Connecting took one.
  const replies = await times(RATE_LIMITS.socket[0] + 4, () => socket.watch());
  expect(replies.filter(({ error }) => error?.code === 'too_fast')).toHaveLength(5);
});

test('200 students behind one address sign up at once and get in, and none of it is logged', async () => {
  const students = await site.members(200);
  const answers = await Promise.all(students.map((student) => student.send('GET', '/today')));
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(200);
  for (const secret of [PASSWORD, students[0].token, students[0].username])
    expect(site.logs.join()).not.toContain(secret);
}, 120_000);

test('forms that cost no hash, and sign-ups past their own limit, keep nobody from signing in', async () => {
  const { username } = await site.account();
  await times(RATE_LIMITS.passwordCheck[0], () => site.submit('sign-in', { username: '', password: '' }));
  const address = site.context.addressOf({ ip: '127.0.0.1' });
  await times(RATE_LIMITS.newPassword[0], () => site.context.limit('newPassword', address).catch(() => {}));

  const refused = await site.submit('sign-up', { username: 'one-too-many' });
  expect([refused.status, refused.text]).toEqual([429, expect.stringContaining('value="one-too-many"')]);
  expect((await site.submit('sign-in', { username })).status).toBe(303);
});
