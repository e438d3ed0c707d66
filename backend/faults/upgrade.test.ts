import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { checkBackupFile, readBackupFile, writeBackupFile } from '@/database/backup/backup-file';
import { restore } from '@/database/backup/restore';
import { openDatabase } from '@/database/open';
import { Caller } from '@/testing/client';
import { useFaultKit } from '@/testing/fault-kit';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { serveAt } from '@/testing/serve-at';

// What release 0.1.0 could store and its fixture happens not to hold, added to a copy of that fixture's backup.

const FIXTURE = fileURLToPath(new URL('fixtures/0.1.0', import.meta.url));
const kit = useFaultKit();

async function upgraded(addTo) {
  const { madeAt, life } = JSON.parse(brotliDecompressSync(readFileSync(join(FIXTURE, 'answers.json.br'))));
  const tables = {};
  const others = [];
  for await (const line of readBackupFile(join(FIXTURE, 'nightlife.backup')))
    if (line.rows) (tables[line.table] ??= []).push(...line.rows);
    else others.push(line);
  addTo(tables);

  const file = join(kit.folder(), 'changed.backup');
  const batches = Object.entries(tables).map(([table, rows]) => ({ table, rows }));
  await writeBackupFile(file, [others[0], ...batches, { ...others[1], rowCount: Object.values(tables).flat().length }]);
  const database = await openDatabase({ databaseUrl: POSTGRES_URL && (await kit.postgresUrl()) });
  onTestFinished(database.close);
  await restore(database.db, await checkBackupFile(file), 'The test database');

  const url = await serveAt(madeAt, database);
  return life.visits.map(({ token }) => new Caller(url, token));
}

test('edited weekly nights, cancellations, drafts, stray marks and old search text all carry over', async () => {
  let weekly, limited;
  const [student, friend, organizer] = await upgraded(
    ({ nights, artists, night_artists, artist_follows, attendances, occurrences, notifications, users }) => {
      [weekly, limited] = nights;
      const [draft, [artist], friendRow] = [
        nights[2],
        artists,
        users.find(({ alerts }) => alerts.friend_going === false),
      ];
      weekly.schedule.runs.push({
        from: 2,
        start: '2027-01-21T22:00:00',
        lengthMs: 3_600_000,
        timeZone: 'Europe/Lisbon',
      });

      const deleted = {
        ...weekly,
        id: randomUUID(),
        title: 'Cancelled night',
        status: 'deleted',
        poster_id: null,
        city_id: null,
      };
      nights.push(deleted);
      notifications.push({
        ...notifications[0],
        id: randomUUID(),
        serial: 0,
        user_id: friendRow.id,
        kind: 'night_cancelled',
        night_id: deleted.id,
        actor_id: null,
      });

      attendances.push({ ...attendances.at(-1), user_id: friendRow.id });
      occurrences[1].going_count++;

      const named = (name, search_name) =>
        artists[artists.push({ ...artist, id: randomUUID(), name, search_name }) - 1];
      const [straight, curly, secret] = [
        named("D'Água", "d'agua"),
        named('D’Água', 'd’agua'),
        named('Secret', 'secret'),
      ];
      night_artists.push(
        { night_id: weekly.id, artist_id: straight.id, position: 1 },
        { night_id: limited.id, artist_id: curly.id, position: 1 },
        { night_id: draft.id, artist_id: secret.id, position: 0 },
      );
      artist_follows.push(
        { ...artist_follows[0], artist_id: curly.id },
        { ...artist_follows[0], artist_id: straight.id, user_id: friendRow.id },
      );
      Object.assign(friendRow, { display_name: 'Łukasz', search_words: "'łukasz'" });
    },
  );

  const later = await student.get(`/nights/${weekly.id}?occurrenceDate=2027-01-28`);
  expect(later).toMatchObject({
    title: 'Test night',
    localEnd: '2027-01-28T23:00',
    lineup: [{ name: 'Test artist' }, { following: true }],
  });
  expect(await student.get(`/nights/${limited.id}`)).toMatchObject({ goingCount: 1, lineup: later.lineup });
  expect(await friend.list('/artists?q=dagua')).toEqual([later.lineup[1]]);
  expect([await friend.list('/artists?q=secret'), await organizer.list('/artists?q=secret')]).toMatchObject([
    [],
    [{ name: 'Secret' }],
  ]);
  expect((await friend.list('/notifications')).filter(({ kind }) => kind === 'night_cancelled')).toMatchObject([
    { nightId: limited.id, changes: ['audience'] },
    { nightTitle: 'Cancelled night' },
  ]);
  expect(await student.list('/users?q=lukasz')).toHaveLength(1);
  expect((await student.list('/universities')).find(({ shortName }) => shortName === 'UP').aliases).toContain('FEUP');
});

test("a hidden night's poster stops answering, and its organizer still sees it", async () => {
  let weekly;
  const [, , organizer] = await upgraded(({ nights }) => {
    [weekly] = nights;
    for (const night of nights.slice(0, 2)) Object.assign(night, { status: 'hidden', hidden_at: night.updated_at });
  });
  const { posterUrl } = await organizer.get(`/nights/${weekly.id}`);
  const statusAt = async (path) => (await fetch(organizer.url + path)).status;
  expect([await statusAt(posterUrl), await statusAt(posterUrl.split('?')[0])]).toEqual([200, 404]);
});
