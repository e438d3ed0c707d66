import { describe, expect, test } from 'vitest';
import { eventually, useSite } from '@/testing/test-site';

const site = useSite();
const ask = (from, to) => from.post('/friends/requests', { userId: to.id });
const names = async (viewer, q) =>
  (await viewer.list(`/users?q=${encodeURIComponent(q)}`)).map(({ displayName }) => displayName);

describe('people search', () => {
  test('matches the start of any word, whatever the case, accents and spaces, and leaves you out', async () => {
    const viewer = await site.member({ name: 'João Viewer' });
    await site.member({ name: "João d'Ávila-Teste" });
    for (const q of ['joao', ' JOÃO  ', 'avi', 'teste jo', "d'av"])
      expect(await names(viewer, q)).toEqual(["João d'Ávila-Teste"]);
    for (const q of ['oao', '%%', "' | 'j", '\\\\', 'j:*', '..']) expect(await names(viewer, q)).toEqual([]);
    expect((await viewer.send('GET', '/users?q=j')).error.fields).toEqual({ q: 'too_short' });
  });

  test('gives at most 20 people with three fields each, and a tag finds one namesake', async () => {
    const [viewer, wanted] = await site.members(23, { name: 'Same Name' });
    const found = await viewer.list('/users?q=same');
    expect(found).toHaveLength(20);
    expect(Object.keys(found[0])).toEqual(['id', 'displayName', 'tag']);
    expect(await viewer.list(`/users?q=same+%23${(await wanted.get('/me')).tag}`)).toMatchObject([{ id: wanted.id }]);
  });
});

describe('requests', () => {
  test('arrive on the socket and as an alert, and only the addressee answers', async () => {
    const [sender, addressee] = await site.members(2);
    const socket = await addressee.connect();
    const { requestId } = await ask(sender, addressee);
    const { incoming } = await addressee.get('/friends');
    expect(incoming).toMatchObject([{ requestId, user: { id: sender.id } }]);
    await eventually(() => expect(socket.heard).toEqual([['friend:request', incoming[0]]]));
    expect(await addressee.alertKinds()).toEqual(['friend_request']);
    expect((await sender.send('PATCH', `/friends/requests/${requestId}`, { status: 'accepted' })).status).toBe(404);
    expect((await sender.send('POST', '/friends/requests', { userId: sender.id })).status).toBe(400);
  });

  test('that cross become one friendship', async () => {
    const [one, other] = await site.members(2);
    const outcomes = await Promise.all([ask(one, other), ask(other, one)]);
    expect(outcomes.map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
    expect(await one.get('/friends')).toMatchObject({ friends: [{ id: other.id }], incoming: [], outgoing: [] });
  });

  test('once declined still look pending, and alert no one again, even after being withdrawn', async () => {
    const [sender, addressee] = await site.members(2);
    const { requestId } = await ask(sender, addressee);
    await addressee.patch(`/friends/requests/${requestId}`, { status: 'declined' });
    expect((await sender.get('/friends')).outgoing).toMatchObject([{ requestId }]);
    await sender.delete(`/friends/${addressee.id}`);
    expect((await sender.get('/friends')).outgoing).toEqual([]);
    expect(await ask(sender, addressee)).toEqual({ requestId, status: 'pending' });
    expect((await addressee.get('/friends')).incoming).toEqual([]);
    expect(await addressee.alertKinds()).toEqual(['friend_request']);
  });

  test('that were withdrawn make no friendship when the other person asks', async () => {
    const [sender, addressee] = await site.members(2);
    await addressee.patch(`/friends/requests/${(await ask(sender, addressee)).requestId}`, { status: 'declined' });
    await sender.delete(`/friends/${addressee.id}`);
    expect((await ask(addressee, sender)).status).toBe('pending');
  });
});
