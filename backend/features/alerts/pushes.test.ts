import { expect, test } from 'vitest';
import { eventually, setClock, useSite } from '@/testing/test-site';

const site = useSite();
const ask = async (person) =>
  (await site.member({ name: 'Test Asker' })).post('/friends/requests', { userId: person.id });

test("a push has its platform, its date, and its words in the device's language", async () => {
  const [organizer, friend] = [await site.organizer(), await site.member({ name: 'Test Friend' })];
  const night = await organizer.publish({ weekly: true });
  for (const device of [{ pushToken: 'a', pushPlatform: 'ios', pushLanguage: 'en' }, { pushToken: 'b' }])
    await (await site.member(device)).befriend(friend);
  await friend.go(night, '2027-01-20');
  await site.drainAlerts();

  const about = { kind: 'friend_going', nightId: night.id, occurrenceDate: '2027-01-20', title: 'Test night' };
  expect(site.pushes.toSorted((a, b) => a.token.localeCompare(b.token))).toEqual([
    { ...about, token: 'a', platform: 'ios', body: 'Test Friend is going · 20 January at 20:00' },
    { ...about, token: 'b', platform: null, body: 'Test Friend vai · 20 de janeiro às 20:00' },
  ]);
});

test('a token that the sender calls dead gets no more pushes', async () => {
  const person = await site.member({ pushToken: 'gone' });
  site.sendPush = async (push) => site.pushes.push(push) && 'dead_token';
  for (let requests = 0; requests < 2; requests++) {
    await ask(person);
    await site.drainAlerts();
  }
  expect(site.pushes).toHaveLength(1);
});

test('a send that never settles holds up no other push, and is given up and tried again', async () => {
  const [stuck, other] = [await site.member({ pushToken: 'stuck' }), await site.member({ pushToken: 'other' })];
  const { sendPush } = site;
  let signal;
  site.sendPush = (push, given) =>
    push.token === 'stuck' && !signal ? new Promise(() => (signal = given)) : sendPush(push);
  await ask(stuck);
  await eventually(() => expect(signal).toBeDefined());
  await ask(other);
  await site.drainAlerts();
  expect([site.pushes.map(({ token }) => token), signal.aborted]).toEqual([['other'], false]);

  await expect.poll(() => site.logs.join(), { timeout: 20_000 }).toContain('A push failed');
  await eventually(async () => {
    setClock('2027-01-13T17:00:55');
    await site.drainAlerts();
    expect(site.pushes.map(({ token }) => token)).toEqual(['other', 'stuck']);
  });
});
