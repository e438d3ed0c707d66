import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COIMBRA, inHours, kmNorthOf } from '@/testing/client';
import { POSTGRES_URL } from '@/testing/scratch-database';
import { useSite } from '@/testing/test-site';
import { runUpkeep } from './upkeep';

const site = useSite({ RATE_LIMIT_SCALE: '1000' }, { twoServers: true });
const CALLS_AT_ONCE = 16;
const DATES = ['2027-01-13', '2027-01-20', '2027-01-27'];

/** A few people who all organize, attend and know one another, so that their writes meet on the same rows. */
async function makeCast() {
  const moderator = await site.moderator();
  const people = await Promise.all(
    Array.from({ length: 6 }, (_, at) => site.organizer({ university: 'UC', pushToken: `phone ${at}` })),
  );
  const nights = await Promise.all(
    people.map((person) => person.publish({ weekly: true, lineup: [{ name: 'Act 0' }, { name: 'Act 1' }] })),
  );
  await Promise.all(
    people.map(async (person, at) => {
      await person.befriend(people[(at + 1) % people.length]);
      for (const night of nights) for (const date of DATES.toReversed()) await person.go(night, date);
    }),
  );
  return { moderator, people, nights };
}

/** Each takes a person and their night, another person and theirs, and a number. */
function writesOf({ moderator }) {
  const { UC, UP } = site.universities;
  const lineup = (n) => [n % 4, (n + 1) % 3].map((act) => ({ name: `Act ${act}` }));
  const anyArtist = async (n) => (await moderator.list('/artists')).at(n % 2)?.id ?? crypto.randomUUID();
  const edit =
    (changes) =>
    ({ person, own, n }) =>
      person.send('PATCH', `/nights/${own.id}`, changes(n));
  const onDate =
    (method, body) =>
    ({ person, own, n }) =>
      person.send(method, `/nights/${own.id}/dates/${DATES[n % 3]}`, body);
  const mark =
    (method) =>
    ({ person, theirs, n }) =>
      person.send(method, `/nights/${theirs.id}/going?occurrenceDate=${DATES[n % 3]}`);
  const decide =
    (decision) =>
    ({ theirs }) =>
      moderator.send('POST', `/moderation/nights/${theirs.id}/${decision}`);
  const usual = [
    ({ person, n }) => person.send('PATCH', '/me', { universityId: n % 2 ? UC : UP }),
    ({ person, n }) => person.send('PATCH', '/me', { pushToken: `phone ${n % 6}`, displayName: `Test ${n}` }),
    edit((n) => ({ startAt: inHours(2 + 2 * (n % 3)), ...kmNorthOf(COIMBRA, n % 5) })),
    edit((n) => ({ lineup: lineup(n), universityIds: n % 8 ? [] : [UC] })),
    onDate('PATCH', kmNorthOf(COIMBRA, 9)),
    mark('POST'),
    mark('POST'),
    mark('DELETE'),
    async ({ person, n }) =>
      person.send(
        'POST',
        '/nights',
        await person.nightBody({ lineup: lineup(n), status: n % 2 ? 'draft' : 'published' }),
      ),
    ({ person, other }) => person.send('POST', '/friends/requests', { userId: other.id }),
    ({ person, other, n }) => person.send(n % 3 ? 'DELETE' : 'POST', `/blocks/${other.id}`),
    ({ person, other }) => person.send('DELETE', `/friends/${other.id}`),
    ({ person, other }) => person.send('POST', `/users/${other.id}/report`, { reason: 'Test' }),
    ({ person, theirs }) => person.send('POST', `/nights/${theirs.id}/report`, { reason: 'Test' }),
    ({ person }) => person.send('POST', '/notifications/read'),
    async ({ person, n }) => person.send(n % 3 ? 'POST' : 'DELETE', `/artists/${await anyArtist(n)}/follow`),
    decide('restore'),
  ];
  const rare = [
    decide('hide'),
    onDate('DELETE'),
    edit((n) => ({ weekly: n % 2 === 0 })),
    ({ other }) => moderator.send('POST', `/moderation/users/${other.id}/dismiss`),
    async ({ other }) => {
      const suspended = await moderator.send('POST', '/moderation/suspensions', { userId: other.id });
      return suspended.body.id ? moderator.send('DELETE', `/moderation/suspensions/${suspended.body.id}`) : suspended;
    },
    async () =>
      moderator.send('POST', `/moderation/artists/${await anyArtist(0)}/merge`, { intoId: await anyArtist(1) }),
    async ({ n }) => moderator.send('DELETE', `/moderation/artists/${await anyArtist(n)}`),
    ({ n }) => moderator.send('PATCH', `/moderation/cities/${site.cities.Tomar}`, kmNorthOf(COIMBRA, n % 20)),
    () => runUpkeep(site.database).then(() => ({ status: 200 })),
  ];
  const final = [
    ({ person, own }) => person.send('DELETE', `/nights/${own.id}`),
    ({ person }) => person.send('DELETE', '/me'),
  ];
  return { early: [...usual, ...usual, ...usual, ...rare], late: [...usual, ...rare, ...final] };
}

// The embedded database runs one transaction at a time.
test.runIf(POSTGRES_URL).each([1, 2])(
  'every write raced against every other meets no deadlock and keeps the counts right: seed %i',
  async (seed) => {
    const cast = await makeCast();
    const { early, late } = writesOf(cast);
    const steps = fc.sample(fc.noBias(fc.tuple(fc.nat(9999), fc.nat(5), fc.nat(5), fc.nat(999))), {
      seed,
      numRuns: 800,
    });
    const statuses = new Set();
    async function takeSteps() {
      for (let step; (step = steps.pop());) {
        const [write, one, another, n] = step;
        const writes = steps.length > 100 ? early : late;
        const { people, nights } = cast;
        const answer = await writes[write % writes.length]({
          person: people[one],
          own: nights[one],
          other: people[another],
          theirs: nights[another],
          n,
        });
        statuses.add(Math.floor(answer.status / 100));
      }
    }
    await Promise.all(Array.from({ length: CALLS_AT_ONCE }, takeSteps));

    expect([...statuses].sort()).toEqual([2, 4]);
    expect(
      await site.rows(
        'select from occurrences where going_count <> (select count(*) from attendances where occurrence_id = id)',
      ),
    ).toEqual([]);
    // A connection reports its deadlocks at the latest when it ends.
    await site.rows(`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and state = 'idle' and query not like 'LISTEN%'`);
    await expect
      .poll(() => site.rows('select deadlocks::int from pg_stat_database where datname = current_database()'))
      .toEqual([{ deadlocks: 0 }]);
  },
  180_000,
);
