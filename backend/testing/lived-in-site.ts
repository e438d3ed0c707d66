import { createHash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { Caller, inHours } from './client';

// Data of every kind, and two ways to see that it is all there: through the API and row by row.

/** Uses a site as its people would. Returns what `answersOf` needs to ask for it all again. */
export async function liveIn(site) {
  const organizer = await site.organizer({ university: 'UC' });
  const student = await site.member({ name: 'Test Ação "\\ 🎶', university: 'UC', pushToken: 'test-push-token' });
  const [friend, stranger] = await site.members(2);
  await student.befriend(friend);
  await stranger.post('/friends/requests', { userId: student.id });
  await friend.patch('/me', { alerts: { friend_going: false } });

  const weekly = await organizer.publish({ weekly: true, lineup: [{ name: 'Test artist' }] });
  const [artist] = await student.list('/artists');
  await student.post(`/artists/${artist.id}/follow`);
  const limited = await organizer.publish({
    startAt: inHours(50),
    endAt: inHours(55),
    universityIds: [site.universities.UC],
    lineup: [{ artistId: artist.id }],
  });
  await organizer.post('/nights', { title: 'Test draft' });
  for (const person of [student, friend]) await person.go(weekly);
  await student.go(limited);
  await stranger.post(`/nights/${weekly.id}/report`, { reason: 'Test reason' });
  await site.submit('sign-in', { username: friend.username });
  await site.submit('sign-in', { username: stranger.username, password: 'a wrong password' });

  const nightPaths = [weekly, limited].map(({ id }) => `/nights/${id}`);
  const visit = ({ username, token }, paths) => ({ username, token, paths });
  return {
    posterUrl: organizer.posterUrl,
    visits: [
      visit(student, ['/me', '/friends', '/notifications', '/artists?following=true', '/nights/pins', ...nightPaths]),
      visit(friend, ['/me', '/users?q=acao', '/nights/pins']),
      visit(organizer, ['/me/nights', '/cities', ...nightPaths]),
    ],
  };
}

export async function answersOf(url, { posterUrl, visits }) {
  const poster = await (await fetch(url + posterUrl)).arrayBuffer();
  const answers = { poster: createHash('sha256').update(Buffer.from(poster)).digest('hex') };
  for (const { username, token, paths } of visits)
    for (const path of paths) answers[`${username} ${path}`] = await new Caller(url, token).get(path);
  return answers;
}

/** Every row of every table in PostgreSQL's own text form, which a backup does not use. */
export function storedRows(db) {
  return db.transaction(async (tx) => {
    const ask = async (query) => (await tx.execute(sql.raw(query))).rows.map(({ text }) => text).sort();
    await tx.execute(sql`set local time zone 'UTC'`);
    const stored = {};
    // A restore raises the site's revision.
    const names = `select tablename as text from pg_tables where schemaname = 'public' and tablename <> 'site_state'`;
    for (const name of await ask(names)) stored[name] = await ask(`select stored::text as text from ${name} stored`);
    stored.foreignKeys = await ask(`select pg_get_constraintdef(oid) as text from pg_constraint where contype = 'f'`);
    return stored;
  });
}
